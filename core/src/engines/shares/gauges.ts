import { ROLES } from '../../rules/limits';
import { halfCredits } from '../../rules/scoring';
import { mixedHeadcounts, roleHeadcount, type Headcount } from '../space/headcounts';
import type { Roster } from '../space/roster';

/**
 * Several limits packed into one small integer, so that a search checks them all with a few additions. A team's
 * reading is the sum of its players' `loads`.
 */
export interface Gauge {
  loads: number[];
  allows: (reading: number) => boolean;
}

const HEADCOUNT_BITS = 4;
const CREDIT_BITS = 9;

/** Each limit gets a field with a guard bit above it. Subtracting past a limit borrows that bit, and clears it. */
function pack(limits: (Headcount & { bits?: number })[]): Gauge {
  const loads = limits[0]!.counts.map(() => 0);
  let [guards, mins, maxes, shift] = [0, 0, 0, 0];
  for (const { counts, min, max, bits = HEADCOUNT_BITS } of limits) {
    for (let place = 0; place < loads.length; place++) loads[place]! += counts[place]! << shift;
    mins += min << shift;
    maxes += max << shift;
    guards += 1 << (shift + bits);
    shift += bits + 1;
  }
  const floor = guards - mins;
  const ceiling = guards + maxes;
  return { loads, allows: (reading) => ((floor + reading) & (ceiling - reading) & guards) === guards };
}

/** Between them, the two gauges hold every limit on an eleven. */
export function gaugesOf(roster: Roster): { shape: Gauge; mix: Gauge } {
  const { entrants, rules } = roster;
  const credits = {
    counts: entrants.map(({ cost }) => cost),
    min: halfCredits(rules.creditMin),
    max: halfCredits(rules.creditMax),
    bits: CREDIT_BITS,
  };
  return {
    shape: pack([...ROLES.map((role) => roleHeadcount(roster, role)), credits]),
    mix: pack(mixedHeadcounts(roster)),
  };
}
