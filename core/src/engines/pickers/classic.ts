import { byNumber, collect, drawsOf } from '../picking';

/** Every valid team is as likely as any other. */
export const classic = byNumber(function* ({ plan, taken, random }, numbering) {
  return { entries: yield* collect(drawsOf(numbering, random), plan.count, taken) };
});
