import type { Job, Picked, Source } from '../pickers/picker';
import type { Entry } from '../space/entry';
import { stage, type Work } from '../work';
import { createClimber, type Effort } from './climber';
import { Crowd } from './crowd';
import { Draft } from './draft';
import { interleave } from './interleave';
import { mend, type Workshop } from './mend';
import { bidsOf, createPricer, type Bid, type Taste } from './prices';
import { sharesOf } from './quotas';

const EFFORT: Effort = { trials: 16, pairings: 2 };
/** After this many draws in a row that sit too near the teams chosen, the batch is taken to be full. */
const MAX_CROWDED_DRAWS = 1000;

/**
 * Adds teams one by one. Each starts as a uniform draw, and climbs toward what the batch so far lacks. Tells whether
 * the minimum difference turned any draw away.
 */
function* build({ draft, price, climb }: Workshop, draw: Source, bids: readonly Bid[], count: number): Work<boolean> {
  const { entries, taken, crowd } = draft;
  // A draw never comes up again, so those that were climbed away from are kept for when a small space runs out.
  const passedOver: Entry[] = [];
  let crowded = false;
  for (let refused = 0; entries.length < count && refused < MAX_CROWDED_DRAWS;) {
    yield entries.length / count;
    const start = draw() ?? passedOver.pop();
    if (!start) break;
    if (taken.has(start)) continue;
    if (!crowd.admits(start.members)) {
      crowded = true;
      refused++;
      continue;
    }
    refused = 0;
    const teams = entries.length + 1;
    draft.put(entries.length, climb(start, price(bids, teams, teams / count), EFFORT));
    passedOver.push(start);
  }
  return crowded;
}

/** Plans a whole batch to a taste, so that it holds the plan's bands, captaincy weights and minimum difference. */
export function* planBatch(
  { plan, space, taken, random }: Job,
  draw: Source,
  total: number,
  taste: Taste,
): Work<Picked> {
  const { roster } = space;
  const players = roster.entrants.length;
  const shares = sharesOf(plan, roster);
  const draft = new Draft(players, taken, new Crowd(players, plan.minDifference, taste.overlapPenalty));
  const workshop = {
    draft,
    price: createPricer(taste, draft.held, random),
    climb: createClimber(roster, draft),
    random,
  };

  const count = Math.min(plan.count, total);
  const crowded = yield* stage(0, 0.75, build(workshop, draw, bidsOf(shares, count), count));
  const made = draft.entries.length;
  const entries = made === total ? draft.entries : yield* stage(0.75, 0.95, mend(workshop, bidsOf(shares, made)));
  return { entries: yield* stage(0.95, 1, interleave(entries, players)), crowded };
}
