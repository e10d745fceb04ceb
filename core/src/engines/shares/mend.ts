import { clamp, sum } from '../numbers';
import type { Random } from '../random';
import type { Entry } from '../space/entry';
import type { Work } from '../work';
import type { Climb, Effort } from './climber';
import type { Draft } from './draft';
import type { Bid, Pricer } from './prices';
import { fills } from './quotas';

export interface Workshop {
  draft: Draft;
  price: Pricer;
  climb: Climb;
  random: Random;
}

const EFFORT: Effort = { trials: 30, pairings: 8 };
/** One team outside a band counts for more than any number outside a captaincy share. */
const BAND_MISS = 10_000;

/** How many climbs in a row may bring nothing. A near miss can most likely be mended, so it gets far longer. */
const patienceFor = (teamsOff: number) => (teamsOff <= 4 ? 3000 : 300);

/**
 * Reworks one team after another until every bid is met or progress stops, and gives the closest batch that it saw.
 * A bid that stays missed gains weight until it can take a seat from one that is met, which then looks elsewhere.
 */
export function* mend({ draft, price, climb, random }: Workshop, bids: readonly Bid[]): Work<Entry[]> {
  const { entries, held } = draft;
  const gapOf = ({ seat, place, fewest, most }: Bid) => clamp(held[seat][place]!, fewest, most) - held[seat][place]!;
  let best = { entries, miss: Infinity };
  let patience = 0;
  let position = 0;

  for (let climbs = 0; ; climbs++) {
    const missed = bids.filter((bid) => gapOf(bid) !== 0);
    if (missed.length === 0) return entries;
    const miss = sum(missed, (bid) => Math.abs(gapOf(bid)) * (bid.seat === 'member' ? BAND_MISS : 1));
    if (miss < best.miss) {
      best = { entries: entries.slice(), miss };
      patience = patienceFor(sum(missed, (bid) => Math.abs(gapOf(bid))));
    }
    if (patience-- === 0) return best.entries;

    const bid = missed[Math.floor(random() * missed.length)]!;
    bid.weight += bid.seat === 'member' ? 1 : 0.5;
    const wantsMore = gapOf(bid) > 0;
    do position = (position + 1) % entries.length;
    while (fills(entries[position]!, bid) === wantsMore);
    const team = draft.lift(position);
    draft.put(position, climb(team, price(bids, entries.length, 1), EFFORT));
    yield climbs / (climbs + 300);
  }
}
