import { clamp } from '../numbers';
import type { Random } from '../random';
import { zerosBySeat, type BySeat } from '../space/seats';
import type { Bid } from './bids';

/** What an engine wants of a team, where bands and weights leave it free. */
export interface Taste {
  /** How much it wants a player in the last of `teams` teams, when `held` of the others have him. */
  appeal: (place: number, held: number, teams: number) => number;
  /** How much more it wants each player as vice-captain. */
  viceAppeals?: readonly number[];
  /** The range of the chance that is added to every appeal. */
  whim: number;
  /** The cost of each player above eight shared with another team. */
  overlapPenalty: number;
}

/** A captaincy's bid stops growing at this many teams, so where it conflicts with a band, the band wins. */
const MAX_LEADER_GAP = 6;

/** Prices each player in each seat for the last of `teams` teams, by when `part` of every bid is due. */
export type Pricer = (bids: readonly Bid[], teams: number, part: number) => BySeat;

/** On a strict schedule, two stars with equal bands fall due together. So each sways across this many teams. */
const SWAY = 4;
const CHANCES = 4096;

/** 1 at a share of a half, and 0 at none and all, where a schedule has no room to sway. */
const swayRoom = (percent: number) => (percent * (100 - percent)) / 2500;

export function createPricer({ appeal, viceAppeals, whim }: Taste, held: BySeat, random: Random): Pricer {
  const players = held.member.length;
  const prices = zerosBySeat(players);
  const { member, captain, vice } = prices;
  // Reading a stretch of ready-made chance costs far less than drawing it afresh for every team.
  const chances = Array.from({ length: CHANCES + 3 * players }, () => random() - 0.5);

  return (bids, teams, part) => {
    let next = Math.floor(random() * CHANCES);
    for (let place = 0; place < players; place++) {
      member[place] = appeal(place, held.member[place]!, teams) + chances[next++]! * whim;
      captain[place] = (chances[next++]! * whim) / 8;
      vice[place] = (viceAppeals ? viceAppeals[place]! : 0) - captain[place]!;
    }
    for (let index = 0; index < bids.length; index++) {
      const { seat, place, min, max, fewest, most, weight } = bids[index]!;
      const others = held[seat][place]!;
      const sway = seat === 'member' && part < 1 ? chances[next++]! * SWAY : 0;
      const short = fewest * part + sway * swayRoom(min) - others;
      const over = others + 1 - most * part - sway * swayRoom(max);
      const gap = (short > 0 ? short : 0) - (over > 0 ? over : 0);
      prices[seat][place]! += weight * (seat === 'member' ? gap : clamp(gap, -MAX_LEADER_GAP, MAX_LEADER_GAP));
    }
    return prices;
  };
}
