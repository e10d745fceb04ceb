import { clamp, sum } from '../numbers';
import type { Entry } from '../space/entry';
import { sumSeats } from '../space/seats';
import type { Work } from '../work';
import { isBand, type Bid } from './bids';
import type { Effort } from './climber';
import { fills } from './quotas';
import type { Workshop } from './workshop';

const EFFORT: Effort = { trials: 30, pairings: 8, shedsOverlap: false };
const FRESH_START_CHANCE = 0.2;
const FRESH_START_DRAWS = 8;

/** One team outside a band counts for more than any number outside a captaincy share. */
const BAND_MISS = 10_000;

// Work is counted in climbs, not time, so that a seed gives the same batch on every device. The search goes on while
// each PATIENCE climbs cut the miss to PROGRESS of what it was, or while the miss is so near that it may well be mended.
const PATIENCE = 300;
const PROGRESS = 0.85;
const NEAR_MISS = 6;
const MAX_CLIMBS = 4000;

function freshStart({ draft, numbering, random }: Workshop): Entry | null {
  for (let draw = 0; draw < FRESH_START_DRAWS; draw++) {
    const entry = numbering.entryAt(Math.floor(random() * numbering.total));
    if (!draft.taken.has(entry)) return draft.crowd.admits(entry.members) ? entry : null;
  }
  return null;
}

/** Under tight limits no chain of swaps links some teams, so now and then a fresh draw competes for the position. */
function rework(workshop: Workshop, position: number, bids: readonly Bid[]): void {
  const { draft, price, climb, random } = workshop;
  const team = draft.lift(position);
  const prices = price(bids, draft.entries.length, 1);
  const fresh = random() < FRESH_START_CHANCE ? freshStart(workshop) : null;
  const climbed = climb(fresh ?? team, prices, EFFORT);
  draft.put(position, fresh && sumSeats(prices, climbed) <= sumSeats(prices, team) ? team : climbed);
}

/**
 * Reworks one team after another until every bid is met or progress stops, and gives the closest batch that it saw.
 * A bid that stays missed gains weight until it can take a seat from one that is met, which then looks elsewhere.
 */
export function* mend(workshop: Workshop, bids: readonly Bid[]): Work<{ entries: Entry[]; miss: number }> {
  const { draft, random } = workshop;
  const { entries, held } = draft;
  const gapOf = ({ seat, place, fewest, most }: Bid) => clamp(held[seat][place]!, fewest, most) - held[seat][place]!;
  let best = { entries, miss: Infinity };
  let milestone = { teamsOff: Infinity, climbs: 0 };
  let position = 0;

  for (let climbs = 0; ; climbs++) {
    const missed = bids.filter((bid) => gapOf(bid) !== 0);
    const teamsOff = sum(missed, (bid) => Math.abs(gapOf(bid)));
    const miss = sum(missed, (bid) => Math.abs(gapOf(bid)) * (isBand(bid) ? BAND_MISS : 1));
    if (miss < best.miss) best = { entries: entries.slice(), miss };
    if (teamsOff <= milestone.teamsOff * PROGRESS) milestone = { teamsOff, climbs };
    const stalled = milestone.teamsOff > NEAR_MISS && climbs - milestone.climbs >= PATIENCE;
    if (miss === 0 || stalled || climbs === MAX_CLIMBS) return best;

    const bid = missed[Math.floor(random() * missed.length)]!;
    // Captaincies push harder only once a batch that holds every band is safe.
    if (isBand(bid) || best.miss < BAND_MISS) bid.weight++;
    const wantsMore = gapOf(bid) > 0;
    do position = (position + 1) % entries.length;
    while (fills(entries[position]!, bid) === wantsMore);
    rework(workshop, position, bids);
    yield climbs / (climbs + PATIENCE);
  }
}
