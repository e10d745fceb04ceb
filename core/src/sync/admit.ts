import type { Match } from '../records/match';
import { malformation } from '../rules/checkLineup';
import type { Squad } from '../rules/squad';
import { namesOnlyPlayersOf } from '../rules/teamRules';
import { counted } from '../rules/words';
import { ACCOUNT_SCOPE, keyOf, scopeOf, type Change, type RecordKind } from './changes';
import { clampTimes } from './clamp';
import { keepTeam, type Kept } from './kept';
import { mergeChanges } from './merge';

/** Per user and scope. They are well above what the app allows, so two offline devices cannot trip them. */
const HARD_CAPS: Record<RecordKind, number> = { team: 10_000, strategy: 2_000, preset: 200, settings: 1 };
const HARD_CAP_WITH_MARKERS = 100_000;

export const REFUSAL_CODES = ['malformed', 'not_yours', 'locked', 'too_many'] as const;

export interface RecordRefusal {
  code: (typeof REFUSAL_CODES)[number];
  message: string;
}

/** A scope's live records of each kind, and all its rows, delete markers included. */
export type Tally = Record<RecordKind | 'rows', number>;

export const EMPTY_TALLY: Readonly<Tally> = { team: 0, strategy: 0, preset: 0, settings: 0, rows: 0 };

/** What the server holds for one user, as far as a request touches it. `admit` keeps it up to date. */
export interface Ledger {
  userId: string;
  now: string;
  squads: ReadonlyMap<string, Squad<Match>>;
  kept: Map<string, Kept>;
  tallies: Map<string, Tally>;
}

function whyMalformed(change: Change, held: Kept | undefined, squad: Squad | undefined): string | null {
  if (held && scopeOf(held.change) !== scopeOf(change)) return 'A record cannot move to another match';
  if (!('matchId' in change.record)) return null;
  if (!squad) return 'There is no such match';
  if (change.kind === 'team') {
    const exported = change.record.exportMark?.lineup;
    return malformation(change.record, squad) ?? (exported ? malformation(exported, squad) : null);
  }
  const known = change.kind !== 'strategy' || namesOnlyPlayersOf(change.record, squad);
  return known ? null : 'A player is not in this match';
}

/** Decides one incoming record. `changed` is false when the server already had it, or something later. */
export function admit(incoming: Change, ledger: Ledger): RecordRefusal | { kept: Kept; changed: boolean } {
  if (incoming.record.userId !== ledger.userId)
    return { code: 'not_yours', message: 'This belongs to another account' };
  const scope = scopeOf(incoming);
  const squad = ledger.squads.get(scope);
  const held = ledger.kept.get(keyOf(incoming));
  const malformed = whyMalformed(incoming, held, squad);
  if (malformed) return { code: 'malformed', message: malformed };

  const { change: clamped, clamps } = clampTimes(incoming, held?.change, held?.clamps ?? null, Date.parse(ledger.now));
  const change = held ? mergeChanges(held.change, clamped) : clamped;
  if (change === held?.change) return { kept: held, changed: false };

  const kept: Kept =
    squad && change.kind === 'team'
      ? { ...keepTeam(change.record, held, squad, ledger.now), clamps }
      : { change, clamps, latest: null, ranked: null };
  const edited = change.kind !== 'team' || kept.latest?.lineup !== held?.latest?.lineup;
  if (squad && edited && Date.parse(change.record.updatedAt) >= Date.parse(squad.match.startsAt))
    return { code: 'locked', message: 'This was changed after the match locked' };

  const tally = { ...(ledger.tallies.get(scope) ?? EMPTY_TALLY) };
  tally[change.kind] += Number(!change.record.deleted) - Number(held?.change.record.deleted === false);
  tally.rows += Number(!held);
  const where = scope === ACCOUNT_SCOPE ? 'An account' : 'A match';
  if (tally[change.kind] > HARD_CAPS[change.kind])
    return {
      code: 'too_many',
      message: `${where} holds at most ${counted(HARD_CAPS[change.kind], `${change.kind} record`)}`,
    };
  if (tally.rows > HARD_CAP_WITH_MARKERS)
    return {
      code: 'too_many',
      message: `${where} holds at most ${counted(HARD_CAP_WITH_MARKERS, 'record')}, deleted ones included`,
    };

  ledger.tallies.set(scope, tally);
  ledger.kept.set(keyOf(change), kept);
  return { kept, changed: true };
}
