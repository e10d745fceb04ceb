import { playerProjection } from '../../rules/scoring';
import { countSpace } from '../space/counting';
import { rankSpace, type Worth } from '../space/ranking';
import { stage } from '../work';
import { collect, type Picker } from '../picking';

const projected: Worth = (player, multiplier) => Math.round(playerProjection(player) * multiplier * 1e9);

/** The teams that project highest, captaincy included, from the best down. */
export const precision: Picker = function* ({ plan, space, taken }) {
  const total = yield* stage(0, 0.2, countSpace(space));
  const nextBest = yield* stage(0.2, 0.5, rankSpace(space, projected));
  return { total, entries: yield* stage(0.5, 1, collect(nextBest, plan.count, taken)) };
};
