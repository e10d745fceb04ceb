import type { Engine, Plan, Weight } from '../../records/strategy';
import { sum } from '../numbers';
import type { Entry } from '../space/entry';
import type { Roster } from '../space/roster';
import type { Seat } from '../space/seats';

/** Whether an engine honours selection bands, captaincy weights and the minimum difference. */
export const usesShares = (engine: Engine): boolean => engine === 'balanced' || engine === 'ai';

/** The percentage of a batch in which a plan wants one player in one seat. */
export interface Share {
  seat: Seat;
  place: number;
  min: number;
  max: number;
}

/** A share in whole teams. A band too narrow to hold a whole number has `fewest` above `most`. */
export interface Quota extends Share {
  fewest: number;
  most: number;
}

export const fills = (entry: Entry, { seat, place }: Share): boolean =>
  seat === 'member' ? entry.members.includes(place) : entry[seat] === place;

/** A band on a player outside the roster asks for nothing. */
export function sharesOf(plan: Plan, { placeOf }: Roster): Share[] {
  const weighted = (seat: Seat, weights: Weight[]) => {
    const whole = sum(weights, ({ weight }) => weight);
    return weights.map(({ playerId, weight }) => {
      const due = (100 * weight) / whole;
      return { seat, playerId, min: due, max: due };
    });
  };
  return [
    ...plan.selBands
      .filter(({ min, max }) => min > 0 || max < 100)
      .map((band) => ({ seat: 'member' as const, ...band })),
    ...weighted('captain', plan.captainWeights),
    ...weighted('vice', plan.vcWeights),
  ].flatMap(({ seat, playerId, min, max }) => {
    const place = placeOf.get(playerId);
    return place === undefined ? [] : [{ seat, place, min, max }];
  });
}

const ROUNDING_ERROR = 1e-9;

/** A band holds to the letter. A captaincy may round either way. */
export function quotasOf(shares: readonly Share[], teams: number): Quota[] {
  const down = (share: number) => Math.floor((share * teams) / 100 + ROUNDING_ERROR);
  const up = (share: number) => teams - down(100 - share);
  return shares.map(({ seat, place, min, max }) => {
    const [fewest, most] = seat === 'member' ? [up(min), down(max)] : [down(min), up(max)];
    return { seat, place, min, max, fewest, most };
  });
}
