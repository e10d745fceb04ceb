import { createDealer } from '../random';
import { projectionsBySeat, sumSeats } from '../space/seats';
import { stage } from '../work';
import { byNumber, collect, drawsOf } from '../picking';

const CANDIDATES_PER_TEAM = 10;
const TOP_PERCENT = 30;

/** Draws ten candidates for each team wanted, and picks at random among those that project best. */
export const curated = byNumber(function* ({ plan, space, taken, random }, numbering) {
  const candidates = yield* stage(0, 0.9, collect(drawsOf(numbering, random), CANDIDATES_PER_TEAM * plan.count, taken));
  const count = Math.min(plan.count, candidates.length);
  const shortlistSize = Math.max(count, Math.floor((candidates.length * TOP_PERCENT) / 100));

  const worths = projectionsBySeat(space.roster);
  const projections = candidates.map((entry) => sumSeats(worths, entry));
  yield 0.95;

  // A typed array sorts natively, many times faster than teams sort by a comparator.
  const cutoff = new Float64Array(projections).sort()[candidates.length - shortlistSize]!;
  const shortlist = [
    ...candidates.filter((_, index) => projections[index]! > cutoff),
    ...candidates.filter((_, index) => projections[index] === cutoff),
  ];
  const deal = createDealer(shortlistSize, random);
  return { entries: Array.from({ length: count }, () => shortlist[deal()!]!) };
});
