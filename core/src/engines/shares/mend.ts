import { clamp, sum } from '../numbers';
import type { Entry } from '../space/entry';
import { sumSeats } from '../space/seats';
import type { Work } from '../work';
import { isBand, type Bid } from './bids';
import type { Effort } from './climber';
import { fills } from './quotas';
import type { Workshop } from './workshop';

const EFFORT: Effort = { trials: 30, pairings: 8, shedsOverlap: false };
const SCOUTED_START_CHANCE = 0.4;
const RANDOM_START_CHANCE = 0.2;

/** One team outside a band counts for more than any number outside a captaincy share. */
const BAND_MISS = 10_000;

// Work is counted in climbs, not time, so that a slow phone searches as far as a fast one.
const MAX_CLIMBS = 4000;
const USUAL_CLIMBS = 300;
/** The search has made progress once the miss falls to this part of what it was. */
const PROGRESS = 0.85;
/** How many climbs may pass without progress. The nearer a miss, the likelier that it can be mended. */
const patienceFor = (teamsOff: number) => (teamsOff > 150 ? 150 : teamsOff > 6 ? 600 : MAX_CLIMBS);

/** A team climbs from where it stands, or from a scouted or random start whose result must then beat it. */
function* rework(
  { draft, numbering, price, climb, scout, random }: Workshop,
  position: number,
  bids: readonly Bid[],
): Work<void> {
  const team = draft.lift(position);
  const prices = price(bids, draft.entries.length, 1);
  let start: Entry | null = null;
  if (random() < SCOUTED_START_CHANCE) start = yield* scout(prices);
  else if (random() < RANDOM_START_CHANCE) start = numbering.entryAt(Math.floor(random() * numbering.total));
  if (!start || !draft.admits(start)) start = team;
  const climbed = climb(start, prices, EFFORT);
  draft.put(position, start === team || sumSeats(prices, climbed) > sumSeats(prices, team) ? climbed : team);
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
    const stalled = climbs - milestone.climbs >= patienceFor(milestone.teamsOff);
    if (miss === 0 || stalled || climbs === MAX_CLIMBS) return best;

    const bid = missed[Math.floor(random() * missed.length)]!;
    // Captaincies push harder only once a batch that holds every band is safe.
    if (isBand(bid) || best.miss < BAND_MISS) bid.weight++;
    const wantsMore = gapOf(bid) > 0;
    do position = (position + 1) % entries.length;
    while (fills(entries[position]!, bid) === wantsMore);
    yield* rework(workshop, position, bids);
    yield climbs / (climbs + USUAL_CLIMBS);
  }
}
