import { drawsOf, type Job, type Picked } from '../picking';
import type { Numbering } from '../space/counting';
import type { Entry } from '../space/entry';
import { stage, type Work } from '../work';
import { bidsOf, type Bid } from './bids';
import type { Effort } from './climber';
import { interleave } from './interleave';
import { mend } from './mend';
import type { Taste } from './prices';
import { quotasOf, sharesOf, type Share } from './quotas';
import { openWorkshop, type Workshop } from './workshop';

const EFFORT: Effort = { trials: 16, pairings: 2, shedsOverlap: true };
const TOUCH_UP: Effort = { trials: 4, pairings: 0, shedsOverlap: false };
/** After this many draws in a row that sit too near the teams chosen, the batch is taken to be full. */
const MAX_CROWDED_DRAWS = 1000;
/** Only a band that is several teams off schedule moves a price this far. */
const URGENT_PRICE = 20;
const PARTS_TO_KEEP = [0.75, 0.5, 0.3];

/**
 * Adds teams one by one. Each starts as a uniform draw, or a scouted team when a band is slipping, and climbs toward
 * what the batch so far lacks. Tells whether the minimum difference turned any draw away.
 */
function* build(
  { draft, numbering, price, climb, scout, random }: Workshop,
  bids: readonly Bid[],
  count: number,
): Work<boolean> {
  const { entries, taken, crowd } = draft;
  const draw = drawsOf(numbering, random);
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
    const prices = price(bids, teams, teams / count);
    const urgency = Math.max(...prices.member, -Math.min(...prices.member)) - URGENT_PRICE;
    const scouted = urgency > 0 ? yield* scout(prices) : null;
    // Scouting is blind to overlap, so the need has to outweigh it.
    const worthIt = scouted && urgency > crowd.penalty(scouted.members);
    draft.put(entries.length, worthIt ? climb(scouted, prices, TOUCH_UP) : climb(start, prices, EFFORT));
    passedOver.push(start);
  }
  return crowded;
}

/**
 * A batch that the minimum difference cut short is packed so tightly that no team can move, and its last teams are
 * leftovers that suit no band. It is short in any case, so it sheds them, if that is what lets the shares hold.
 */
function* settle(workshop: Workshop, shares: readonly Share[], cutShort: boolean): Work<Entry[]> {
  const { draft } = workshop;
  const made = draft.entries.length;
  const whole = yield* mend(workshop, bidsOf(shares, made));
  if (whole.miss === 0 || !cutShort) return whole.entries;
  for (const part of PARTS_TO_KEEP) {
    const size = Math.ceil(made * part);
    if (quotasOf(shares, size).some(({ fewest, most }) => fewest > most)) continue;
    draft.trim(size);
    const trimmed = yield* mend(workshop, bidsOf(shares, size));
    if (trimmed.miss === 0) return trimmed.entries;
  }
  return whole.entries;
}

/** Plans a whole batch to a taste, so that it holds the plan's bands, captaincy weights and minimum difference. */
export function* planBatch(job: Job, numbering: Numbering, taste: Taste): Work<Picked> {
  const { plan, space } = job;
  const shares = sharesOf(plan, space.roster);
  const workshop = openWorkshop(job, numbering, taste);
  const count = Math.min(plan.count, numbering.total);

  const crowded = yield* stage(0, 0.75, build(workshop, bidsOf(shares, count), count));
  const built = workshop.draft.entries;
  const cutShort = built.length < plan.count;
  const tookEveryTeam = cutShort && !crowded;
  const entries = tookEveryTeam ? built : yield* stage(0.75, 0.95, settle(workshop, shares, cutShort));
  return { entries: yield* stage(0.95, 1, interleave(entries, space.roster.entrants.length)), crowded };
}
