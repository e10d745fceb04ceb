import { sum } from '../numbers';
import { quotasOf, type Quota, type Share } from './quotas';

/** A quota that bids for its player. Its weight grows for as long as it is missed. */
export interface Bid extends Quota {
  weight: number;
}

const BAND_WEIGHT = 6;
const LEADER_WEIGHT = 2;
const FITTING_ROUNDS = 50;

export const isBand = ({ seat }: Share): boolean => seat === 'member';

/** A player cannot lead more teams than his band lets him into. The others take up what he sheds, by their weights. */
function fitLeadersToBands(shares: readonly Share[], teams: number): readonly Share[] {
  const bands = shares.filter(isBand);
  const leaders = shares.filter((share) => !isBand(share)).map((share) => ({ ...share }));
  const seats = ['captain', 'vice'].map((seat) => leaders.filter((share) => share.seat === seat));
  const caps = quotasOf(bands, teams).map(({ place, most }) => ({
    own: leaders.filter((share) => share.place === place),
    most,
  }));
  if (caps.every(({ own, most }) => sum(quotasOf(own, teams), ({ fewest }) => fewest) <= most)) return shares;

  const totalOf = (group: Share[]) => sum(group, ({ min }) => min);
  const scaleTo = (goal: number, group: Share[]) => {
    const total = totalOf(group) || 1;
    for (const share of group) share.min = share.max = (share.min * goal) / total;
  };
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    for (const { own, most } of caps) scaleTo(Math.min(totalOf(own), (100 * most) / teams), own);
    for (const seat of seats) scaleTo(100, seat);
  }
  return [...bands, ...leaders];
}

export const bidsOf = (shares: readonly Share[], teams: number): Bid[] =>
  quotasOf(fitLeadersToBands(shares, teams), teams).map((quota) => ({
    ...quota,
    // A band that holds no whole number of teams settles for the number on either side.
    fewest: Math.min(quota.fewest, quota.most),
    most: Math.max(quota.fewest, quota.most),
    weight: isBand(quota) ? BAND_WEIGHT : LEADER_WEIGHT,
  }));
