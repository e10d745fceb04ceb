import type { Entry } from './entry';

export type Seat = 'member' | 'captain' | 'vice';

/** One figure for each player in each seat. */
export type BySeat = Record<Seat, number[]>;

export function zerosBySeat(players: number): BySeat {
  const zeros = () => new Array<number>(players).fill(0);
  return { member: zeros(), captain: zeros(), vice: zeros() };
}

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
