import { sortedBy } from '../collections';
import type { Player } from '../records/match';
import type { Lineup } from '../records/team';
import { checkLineup } from '../rules/checkLineup';
import { lineupKey } from '../rules/lineup';
import { playerProjection } from '../rules/scoring';
import { isNotPlaying, playerOf, type Squad } from '../rules/squad';
import type { TeamRules } from '../rules/teamRules';
import type { Seat } from './spread';

/** The newcomer takes the other's place, and his seat if he led. */
export function swapPlayer({ playerIds, captainId, vcId }: Lineup, outId: string, inId: string): Lineup {
  const after = (id: string) => (id === outId ? inId : id);
  return { playerIds: playerIds.map(after), captainId: after(captainId), vcId: after(vcId) };
}

/** Naming one leader for the other's seat makes the two change places. */
export function nameLeader(lineup: Lineup, seat: Seat, id: string): Lineup {
  const other = seat === 'captainId' ? 'vcId' : 'captainId';
  return { ...lineup, [seat]: id, [other]: lineup[other] === id ? lineup[seat] : lineup[other] };
}

export interface Workbench {
  squad: Squad;
  rules: TeamRules;
  /** The labels of the user's other teams, by lineup key. */
  others: ReadonlyMap<string, string>;
}

export interface Candidate {
  player: Player;
  /** Why he does not fit, or null when he does. */
  objection: string | null;
}

/** Everyone who could take a player's place: those who fit first, then by likeness of role and by projection. */
export function swapCandidates(lineup: Lineup, outId: string, { squad, rules, others }: Workbench): Candidate[] {
  const { role } = playerOf(outId, squad);
  const candidates = squad.players
    .filter(({ id, withdrawn }) => !withdrawn && !lineup.playerIds.includes(id))
    .map((player) => {
      const swapped = swapPlayer(lineup, outId, player.id);
      const twin = others.get(lineupKey(swapped));
      const objections = checkLineup(swapped, squad, rules).map(({ message }) => message);
      if (twin) objections.push(`Same as team ${twin}`);
      return { player, objections };
    });
  return sortedBy(
    candidates,
    ({ player, objections }) =>
      1e4 * Number(isNotPlaying(player, squad.match)) +
      1e3 * objections.length +
      100 * Number(player.role !== role) -
      playerProjection(player),
  ).map(({ player, objections }) => ({ player, objection: objections.join('. ') || null }));
}
