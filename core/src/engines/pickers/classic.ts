import { collect, fromDraws } from './picker';

/** Every valid team is as likely as any other. */
export const classic = fromDraws(function* ({ plan, taken }, draw) {
  return { entries: yield* collect(draw, plan.count, taken) };
});
