import type { Match } from '../records/match';
import type { Team } from '../records/team';
import { isLate } from '../rules/lock';
import { packLineup } from '../rules/packing';
import type { Squad } from '../rules/squad';
import type { Change } from './changes';
import type { Clamps } from './clamp';

/** A packed lineup, and when the server received it. */
export interface Received {
  lineup: string;
  at: string;
}

/** A record as the server keeps it. */
export interface Kept {
  change: Change;
  clamps: Clamps | null;
  /** A team's latest lineup. Null for a deleted team and for other kinds. */
  latest: Received | null;
  /** The lineup that it had at the lock, set apart where later syncs cannot touch it. */
  ranked: Received | null;
}

/** The lineup that ranks. It is decided by `startsAt` as it now stands, since staff can move that. */
export const rankingLineup = ({ latest, ranked }: Kept, match: Match): Received | null =>
  [latest, ranked].find((received) => received && !isLate({ receivedAt: received.at }, match)) ?? null;

export function keepTeam(team: Team, held: Kept | undefined, squad: Squad<Match>, now: string): Omit<Kept, 'clamps'> {
  const lineup = team.deleted ? null : packLineup(team, squad);
  const earlier = [held?.latest, held?.ranked].find((received) => received?.lineup === lineup);
  const latest = lineup === null ? null : (earlier ?? { lineup, at: now });
  const locked = isLate({ receivedAt: now }, squad.match);
  return {
    change: { kind: 'team', record: { ...team, receivedAt: latest?.at ?? null } },
    latest,
    ranked: locked ? (held ? rankingLineup(held, squad.match) : null) : latest,
  };
}
