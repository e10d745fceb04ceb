import type { Player } from '../../records/match';
import { CAPTAIN_MULTIPLIER, VC_MULTIPLIER, playerProjection } from '../../rules/scoring';
import type { Entry } from './entry';
import type { Roster } from './roster';

export type Seat = 'member' | 'captain' | 'vice';

/** One figure for each player in each seat. A leader is also a member, so his figures add up. */
export type BySeat = Record<Seat, number[]>;

export function zerosBySeat(players: number): BySeat {
  const zeros = () => new Array<number>(players).fill(0);
  return { member: zeros(), captain: zeros(), vice: zeros() };
}

/** What each player adds to a team, given his worth under a multiplier. Whole numbers make equal teams really tie. */
export function worthsBySeat({ entrants }: Roster, worth: (player: Player, multiplier: number) => number): BySeat {
  const extra = (multiplier: number) => entrants.map(({ player }) => worth(player, multiplier) - worth(player, 1));
  const member = entrants.map(({ player }) => worth(player, 1));
  return { member, captain: extra(CAPTAIN_MULTIPLIER), vice: extra(VC_MULTIPLIER) };
}

export const projectionsBySeat = (roster: Roster): BySeat =>
  worthsBySeat(roster, (player, multiplier) => Math.round(playerProjection(player) * multiplier * 1e9));

export function addSeats(figures: BySeat, { members, captain, vice }: Entry, amount: number): void {
  const { member } = figures;
  for (let seat = 0; seat < members.length; seat++) member[members[seat]!]! += amount;
  figures.captain[captain]! += amount;
  figures.vice[vice]! += amount;
}

export function sumAt(figures: readonly number[], places: readonly number[]): number {
  let total = 0;
  for (let index = places.length - 1; index >= 0; index--) total += figures[places[index]!]!;
  return total;
}

export const sumSeats = (figures: BySeat, { members, captain, vice }: Entry): number =>
  sumAt(figures.member, members) + figures.captain[captain]! + figures.vice[vice]!;
