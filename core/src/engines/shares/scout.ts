import { sum } from '../numbers';
import type { Source } from '../picking';
import type { Entry } from '../space/entry';
import { rankSpace } from '../space/ranking';
import type { BySeat } from '../space/seats';
import type { Space } from '../space/space';
import { stage, type Work } from '../work';
import type { Draft } from './draft';

/** Finds a team that the draft has room for, from among the best in the whole space at recent prices. */
export type Scout = (prices: BySeat) => Work<Entry | null>;

// A ranking costs a pass over the space, so the larger the space, the more calls it has to serve.
const MIN_CALLS_PER_RANKING = 16;
const FIGURES_PER_CALL = 1500;
const TEAMS_PER_CALL = 20;

/** Swaps cannot reach every team: one more star may need the credits of five changes that gain nothing alone. */
export function createScout(space: Space, draft: Draft): Scout {
  const figures = sum(space.cells, ({ size }) => size);
  const callsPerRanking = Math.max(MIN_CALLS_PER_RANKING, Math.ceil(figures / FIGURES_PER_CALL));
  let calls = 0;
  let nextBest: Source;
  return function* (prices) {
    if (calls++ % callsPerRanking === 0) nextBest = yield* stage(0, 0, rankSpace(space, prices));
    for (let seen = 0; seen < TEAMS_PER_CALL; seen++) {
      const entry = nextBest();
      if (!entry || draft.admits(entry)) return entry;
    }
    return null;
  };
}
