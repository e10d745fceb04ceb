import { countSpace } from '../space/counting';
import { rankSpace } from '../space/ranking';
import { projectionsBySeat } from '../space/seats';
import { stage } from '../work';
import { collect, type Picker } from '../picking';

/** The teams that project highest, captaincy included, from the best down. */
export const precision: Picker = function* ({ plan, space, taken }) {
  const total = yield* stage(0, 0.2, countSpace(space));
  const nextBest = yield* stage(0.2, 0.5, rankSpace(space, projectionsBySeat(space.roster)));
  return { total, entries: yield* stage(0.5, 1, collect(nextBest, plan.count, taken)) };
};
