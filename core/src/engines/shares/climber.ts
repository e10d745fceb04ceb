import type { Entry } from '../space/entry';
import type { Roster } from '../space/roster';
import { sumAt, sumSeats, type BySeat } from '../space/seats';
import type { Draft } from './draft';
import { gaugesOf } from './gauges';
import { createLeaderChooser } from './leaders';

/** How hard one climb may work. */
export interface Effort {
  /** Elevens that it may weigh in full. */
  trials: number;
  /** Swaps that break a limit, for which it may seek a second swap that makes up for them. */
  pairings: number;
  /** Whether it also tries swaps that can pay only by lowering the overlap penalty. */
  shedsOverlap: boolean;
}

/** Improves a team that is outside the draft, at the given prices. Each step keeps it valid, and new to the draft. */
export type Climb = (start: Entry, prices: BySeat, effort: Effort) => Entry;

interface Swap {
  leaver: number;
  joiner: number;
  gain: number;
}

const MIN_GAIN = 1e-6;

function swapped(members: readonly number[], leaver: number, joiner: number): number[] {
  const result = members.slice();
  let seat = result.indexOf(leaver);
  for (; seat > 0 && result[seat - 1]! > joiner; seat--) result[seat] = result[seat - 1]!;
  for (; seat < result.length - 1 && result[seat + 1]! < joiner; seat++) result[seat] = result[seat + 1]!;
  result[seat] = joiner;
  return result;
}

export function createClimber(roster: Roster, { taken, crowd }: Draft): Climb {
  const { entrants } = roster;
  const gauges = gaugesOf(roster);
  const { loads: shapes, allows: allowsShape } = gauges.shape;
  const { loads: mixes, allows: allowsMix } = gauges.mix;
  const chooseLeaders = createLeaderChooser(roster, taken);
  const movable = entrants.flatMap(({ fixed }, place) => (fixed ? [] : [place]));

  return (start, prices, effort) => {
    const price = prices.member;
    let { trials, pairings } = effort;
    let team = start;
    let penalty = crowd.penalty(team.members);
    let value = sumSeats(prices, team) - penalty;

    /** Moves to an eleven if, under its best leaders, it beats the team in hand. */
    function tryEleven(members: number[]): boolean {
      trials--;
      const rival = chooseLeaders(members, prices, value + MIN_GAIN - sumAt(price, members));
      if (!rival) return false;
      const worth = sumSeats(prices, rival);
      const rivalPenalty = members === team.members ? penalty : crowd.penalty(members, worth - value);
      const rivalValue = worth - rivalPenalty;
      if (rivalValue <= value) return false;
      team = rival;
      penalty = rivalPenalty;
      value = rivalValue;
      return true;
    }

    /** The most that a newcomer could bring: his price, a better leader, and an end to the overlap. */
    function promiseOf(joiner: number): number {
      const { mayCaptain, mayVice } = entrants[joiner]!;
      const asCaptain = mayCaptain ? prices.captain[joiner]! - prices.captain[team.captain]! : 0;
      const asVice = mayVice ? prices.vice[joiner]! - prices.vice[team.vice]! : 0;
      return price[joiner]! + Math.max(0, asCaptain, asVice) + (effort.shedsOverlap ? penalty : 0);
    }

    /** Offers each outsider the seat of the cheapest member that he can replace. Gives the swaps that limits barred. */
    function swapSingles(joiners: number[], leavers: number[]): Swap[] {
      const barred: Swap[] = [];
      let shape = sumAt(shapes, team.members);
      let mix = sumAt(mixes, team.members);
      for (let next = 0; next < joiners.length; next++) {
        const joiner = joiners[next]!;
        const promise = promiseOf(joiner);
        for (let seat = 0; seat < leavers.length && trials > 0; seat++) {
          const leaver = leavers[seat]!;
          const gain = promise - price[leaver]!;
          if (gain <= 0) break;
          const newShape = shape + shapes[joiner]! - shapes[leaver]!;
          const newMix = mix + mixes[joiner]! - mixes[leaver]!;
          if (!allowsShape(newShape) || !allowsMix(newMix)) {
            if (barred.length < pairings) barred.push({ leaver, joiner, gain });
          } else if (tryEleven(swapped(team.members, leaver, joiner))) {
            shape = newShape;
            mix = newMix;
            leavers.splice(seat, 1);
            break;
          }
        }
      }
      return barred;
    }

    /** Seeks a second swap that brings a barred one back within the limits, and costs less than the first gains. */
    function swapPair(first: Swap, joiners: number[], leavers: number[]): boolean {
      pairings--;
      const halfway = swapped(team.members, first.leaver, first.joiner);
      const shape = sumAt(shapes, halfway);
      const mix = sumAt(mixes, halfway);
      for (let seat = 0; seat < leavers.length; seat++) {
        const leaver = leavers[seat]!;
        if (leaver === first.leaver) continue;
        const lowestPrice = price[leaver]! - first.gain;
        const shapeLeft = shape - shapes[leaver]!;
        for (let next = 0; next < joiners.length; next++) {
          const joiner = joiners[next]!;
          if (price[joiner]! <= lowestPrice) break;
          if (!allowsShape(shapeLeft + shapes[joiner]!) || joiner === first.joiner) continue;
          if (!allowsMix(mix + mixes[joiner]! - mixes[leaver]!)) continue;
          if (trials <= 0) return false;
          if (tryEleven(swapped(halfway, leaver, joiner))) return true;
        }
      }
      return false;
    }

    tryEleven(team.members);
    movable.sort((a, b) => price[b]! - price[a]!);
    for (let before: Entry | null = null; team !== before && trials > 0;) {
      before = team;
      const joiners: number[] = [];
      const leavers: number[] = [];
      for (let rank = 0; rank < movable.length; rank++)
        (team.members.includes(movable[rank]!) ? leavers : joiners).push(movable[rank]!);
      const barred = swapSingles(joiners, leavers.reverse());
      if (team === before) barred.some((swap) => swapPair(swap, joiners, leavers));
    }
    return team;
  };
}
