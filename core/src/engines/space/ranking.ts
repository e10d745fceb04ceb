import { TEAM_SIZE } from '../../rules/limits';
import type { Work } from '../work';
import { NEEDS_BOTH, NEEDS_CAPTAIN, NEEDS_VICE } from './cells';
import type { Entry } from './entry';
import { ROOT } from './graph';
import { MaxHeap } from './heap';
import type { BySeat } from './seats';
import { fillTable, type Measure, type Space } from './space';

const seatWorths = ({ member, captain, vice }: BySeat) =>
  member.map((plain, place) => ({ plain, asCaptain: plain + captain[place]!, asVice: plain + vice[place]! }));

/** The worth of the best way to finish. */
const bestFinish = (worths: ReturnType<typeof seatWorths>): Measure => ({
  impossible: -Infinity,
  finished: 0,
  filler({ mayCaptain, mayVice }, bests, next, place) {
    const { plain, asCaptain, asVice } = worths[place]!;
    return (cell, leave, take, takeAsCaptain) => {
      for (let needs = 0; needs <= NEEDS_BOTH; needs++) {
        let best = next[take + needs]! + plain;
        let other = next[leave + needs]!;
        if (other > best) best = other;
        if (mayCaptain && needs & NEEDS_CAPTAIN) {
          other = next[takeAsCaptain + needs - NEEDS_CAPTAIN]! + asCaptain;
          if (other > best) best = other;
        }
        if (mayVice && needs & NEEDS_VICE) {
          other = next[take + needs - NEEDS_VICE]! + asVice;
          if (other > best) best = other;
        }
        bests[cell + needs] = best;
      }
    };
  },
});

/** The players taken so far, last first. `fills` is the need that each one met, or 0. */
interface Taken {
  place: number;
  fills: number;
  count: number;
  before: Taken | null;
}

/** A partial team. Its `value` is that of the best team that starts this way. */
interface Branch {
  value: number;
  gained: number;
  place: number;
  node: number;
  spent: number;
  needs: number;
  taken: Taken | null;
}

function entryOf(last: Taken | null): Entry {
  const entry: Entry = { members: [], captain: -1, vice: -1 };
  for (let taken = last; taken; taken = taken.before) {
    entry.members.push(taken.place);
    if (taken.fills === NEEDS_CAPTAIN) entry.captain = taken.place;
    if (taken.fills === NEEDS_VICE) entry.vice = taken.place;
  }
  entry.members.reverse();
  return entry;
}

/** Gives a function that hands out the teams of a space from the best down, then null. */
export function* rankSpace(space: Space, bySeat: BySeat): Work<() => Entry | null> {
  const { graph, cells } = space;
  const worths = seatWorths(bySeat);
  const bests = yield* fillTable(space, bestFinish(worths));
  const waiting = new MaxHeap<Branch>();

  function branchAt(gained: number, place: number, node: number, spent: number, needs: number, taken: Taken | null) {
    return {
      value: gained + bests[place]![cells[place]!.at(node, spent) + needs]!,
      gained,
      place,
      node,
      spent,
      needs,
      taken,
    };
  }

  /** Gives the better of two branches, and leaves the other waiting for its turn. */
  function prefer(first: Branch, second: Branch): Branch {
    const worse = second.value > first.value ? first : second;
    if (worse.value > -Infinity) waiting.push(worse);
    return worse === first ? second : first;
  }

  function bestStep({ gained, place, node, spent, needs, taken }: Branch): Branch {
    const { entrant, leave, take, takeAsCaptain } = graph[place]!;
    const { plain, asCaptain, asVice } = worths[place]!;
    const seated = (gain: number, target: number, fills: number) =>
      branchAt(gained + gain, place + 1, target, spent + entrant.cost, needs - fills, {
        place,
        fills,
        count: (taken?.count ?? 0) + 1,
        before: taken,
      });
    let best = prefer(seated(plain, take[node]!, 0), branchAt(gained, place + 1, leave[node]!, spent, needs, taken));
    if (entrant.mayCaptain && needs & NEEDS_CAPTAIN)
      best = prefer(best, seated(asCaptain, takeAsCaptain[node]!, NEEDS_CAPTAIN));
    if (entrant.mayVice && needs & NEEDS_VICE) best = prefer(best, seated(asVice, take[node]!, NEEDS_VICE));
    return best;
  }

  const root = branchAt(0, 0, ROOT, 0, NEEDS_BOTH, null);
  if (root.value > -Infinity) waiting.push(root);
  return () => {
    let branch = waiting.pop();
    if (!branch) return null;
    while (branch.taken?.count !== TEAM_SIZE) branch = bestStep(branch);
    return entryOf(branch.taken);
  };
}
