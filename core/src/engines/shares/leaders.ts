import { leaderPair, type Entry, type EntrySet } from '../space/entry';
import { captainTies } from '../space/headcounts';
import type { Roster } from '../space/roster';
import type { BySeat } from '../space/seats';

/** Gives an eleven the best leaders that make it a new, valid team. Null when no pair is worth more than `toBeat`. */
export type ChooseLeaders = (members: number[], prices: BySeat, toBeat: number) => Entry | null;

export function createLeaderChooser(roster: Roster, taken: EntrySet): ChooseLeaders {
  const ties = captainTies(roster);
  const mayCaptain = roster.entrants.map((entrant) => entrant.mayCaptain);
  const mayVice = roster.entrants.map((entrant) => entrant.mayVice);
  const breaksTie = (captain: number, members: number[]) =>
    ties.some((tie) => tie.captain === captain && members.includes(tie.partner) !== tie.together);

  return (members, { captain: captainPrices, vice: vicePrices }, toBeat) => {
    const captains: number[] = [];
    const vices: number[] = [];
    let topVicePrice = -Infinity;
    for (let seat = 0; seat < members.length; seat++) {
      const place = members[seat]!;
      if (mayCaptain[place]) captains.push(place);
      if (!mayVice[place]) continue;
      vices.push(place);
      if (vicePrices[place]! > topVicePrice) topVicePrice = vicePrices[place]!;
    }

    const used = taken.leaderPairs(members);
    let best: Entry | null = null;
    let bestPrice = toBeat;
    for (let first = 0; first < captains.length; first++) {
      const captain = captains[first]!;
      const captainPrice = captainPrices[captain]!;
      if (captainPrice + topVicePrice <= bestPrice || breaksTie(captain, members)) continue;
      for (let second = 0; second < vices.length; second++) {
        const vice = vices[second]!;
        const price = captainPrice + vicePrices[vice]!;
        if (price <= bestPrice || vice === captain || used?.has(leaderPair(captain, vice))) continue;
        best = { members, captain, vice };
        bestPrice = price;
      }
    }
    return best;
  };
}
