import { TEAM_SIZE } from '../rules/limits';
import { listOf } from '../rules/words';

/** Why these are not eleven a side, as in "North has 10 and South has 12", or null when they are. */
export function xiMiscount(xi: readonly { realTeam: string }[], sides: readonly string[]): string | null {
  const wrong = sides
    .map((side) => ({ side, count: xi.filter((player) => player.realTeam === side).length }))
    .filter(({ count }) => count !== TEAM_SIZE);
  return wrong.length > 0 ? listOf(wrong.map(({ side, count }) => `${side} has ${count}`)) : null;
}
