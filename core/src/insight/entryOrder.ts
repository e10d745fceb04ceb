import type { Lineup } from '../records/team';
import { playerOf, type Squad } from '../rules/squad';

// Looking further ahead than this saves few changes, and costs a visible pause with 2,000 teams.
const LOOKAHEAD = 500;

function bitCount(bits: number): number {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count++;
  return count;
}

/** Starts at the first team, and always goes on to the one that needs the fewest swaps and changes of leader. */
export function orderForEntry<T extends Lineup>(teams: readonly T[], squad: Squad): T[] {
  const waiting = teams.map((team) => {
    const slots = team.playerIds.map((id) => playerOf(id, squad).slot);
    const mask = (half: number) => slots.reduce((bits, slot) => (slot >> 5 === half ? bits | (1 << slot) : bits), 0);
    return { team, low: mask(0), high: mask(1) };
  });

  const ordered: T[] = [];
  for (let last = waiting.shift(); last;) {
    const { team, low, high } = last;
    ordered.push(team);
    let nearest = 0;
    let fewest = Infinity;
    for (let index = 0; index < waiting.length && index < LOOKAHEAD && fewest > 1; index++) {
      const next = waiting[index]!;
      let changes = Number(next.team.captainId !== team.captainId) + Number(next.team.vcId !== team.vcId);
      if (changes < fewest) changes += bitCount(next.low & ~low) + bitCount(next.high & ~high);
      if (changes < fewest) [nearest, fewest] = [index, changes];
    }
    [last] = waiting.splice(nearest, 1);
  }
  return ordered;
}
