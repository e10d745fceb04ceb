import type { Lineup, RelaxableRule, Team } from '../records/team';
import { lineupKey } from '../rules/lineup';
import type { Options } from './options';
import type { Spread } from './spread';

/** A team's new lineup, with every rule that it now waives. */
export interface Revision {
  team: Team;
  lineup: Lineup;
  relaxed: RelaxableRule[];
}

interface Bid extends Omit<Revision, 'lineup'> {
  options: Options;
  swaps: number;
  lineup?: Lineup;
  /** It has been asked to make way and could not, or is being asked now. */
  settled?: boolean;
}

// How many teams may move along in a chain to make way for one.
const LONGEST_CHAIN = 20;

/** Gives teams new lineups, no two alike and none like a lineup that the user already has. */
export function createPlacements(teams: readonly Team[], spread: Spread) {
  const holders = new Map<string, Bid | null>(teams.map((team) => [lineupKey(team), null]));
  const revisions = new Map<Team, Revision>();

  function award(bid: Bid, lineup: Lineup, key: string): true {
    if (bid.lineup) spread.count(bid.team, bid.lineup, -1);
    spread.count(bid.team, lineup, 1);
    Object.assign(bid, { lineup, settled: false });
    holders.set(key, bid);
    revisions.set(bid.team, { team: bid.team, lineup, relaxed: bid.relaxed });
    return true;
  }

  /** When all its options are taken, a team that took one moves to another of its own, at no cost in swaps. */
  function place(bid: Bid, chain = 0): boolean {
    const taken: { lineup: Lineup; key: string; holder: Bid }[] = [];
    bid.settled = true;
    const placed = bid.options(bid.swaps, (lineup) => {
      const key = lineupKey(lineup);
      const holder = holders.get(key);
      if (holder) taken.push({ lineup, key, holder });
      return holder === undefined && award(bid, lineup, key);
    });
    if (placed || chain === LONGEST_CHAIN) return placed;
    return taken.some(
      ({ lineup, key, holder }) => !holder.settled && place(holder, chain + 1) && award(bid, lineup, key),
    );
  }

  return {
    place,
    isFree: (lineup: Lineup) => !holders.has(lineupKey(lineup)),
    revisions: () => teams.flatMap((team) => revisions.get(team) ?? []),
  };
}
