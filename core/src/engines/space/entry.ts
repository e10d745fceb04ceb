import type { Lineup } from '../../records/team';
import { MAX_SQUAD } from '../../rules/limits';
import type { Roster } from './roster';

/** A team as the engines hold it: places in the roster, with the members in rising order. */
export interface Entry {
  members: number[];
  captain: number;
  vice: number;
}

export function toLineups(entries: readonly Entry[], { entrants }: Roster): Lineup[] {
  const ids = entrants.map(({ player }) => player.id);
  const idAt = (place: number) => ids[place]!;
  return entries.map(({ members, captain, vice }) => ({
    playerIds: members.map(idAt),
    captainId: idAt(captain),
    vcId: idAt(vice),
  }));
}

/** Null when the lineup holds someone outside the roster. */
export function toEntry({ playerIds, captainId, vcId }: Lineup, { placeOf }: Roster): Entry | null {
  const find = (id: string) => placeOf.get(id) ?? -1;
  const members = playerIds.map(find);
  if (members.includes(-1)) return null;
  return { members: members.sort((a, b) => a - b), captain: find(captainId), vice: find(vcId) };
}

export const leaderPair = (captain: number, vice: number): number => captain * MAX_SQUAD + vice;

const keyOf = (members: number[]) => String.fromCharCode.apply(null, members);

/** A set of teams, filed by eleven so that a search can see at once which leaders an eleven has had. */
export class EntrySet {
  private readonly pairsByEleven = new Map<string, Set<number>>();

  leaderPairs(members: number[]): ReadonlySet<number> | undefined {
    return this.pairsByEleven.get(keyOf(members));
  }

  has({ members, captain, vice }: Entry): boolean {
    return this.leaderPairs(members)?.has(leaderPair(captain, vice)) ?? false;
  }

  add({ members, captain, vice }: Entry): void {
    const key = keyOf(members);
    const pairs = this.pairsByEleven.get(key) ?? new Set<number>();
    this.pairsByEleven.set(key, pairs.add(leaderPair(captain, vice)));
  }

  delete({ members, captain, vice }: Entry): void {
    this.pairsByEleven.get(keyOf(members))?.delete(leaderPair(captain, vice));
  }
}
