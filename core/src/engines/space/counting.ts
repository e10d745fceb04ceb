import { TEAM_SIZE } from '../../rules/limits';
import type { Work } from '../work';
import { NEEDS_BOTH, NEEDS_CAPTAIN, NEEDS_VICE } from './cells';
import type { Entry } from './entry';
import { ROOT } from './graph';
import { fillTable, type Measure, type Space, type Table } from './space';

/** How many ways there are to finish. 64 players give under 2⁴⁷ teams, so doubles count them exactly. */
const WAYS: Measure = {
  impossible: 0,
  finished: 1,
  filler:
    ({ mayCaptain, mayVice }, ways, next) =>
    (cell, leave, take, takeAsCaptain) => {
      const takenLed = next[take]!;
      const takenNeedingCaptain = next[take + NEEDS_CAPTAIN]!;
      let captain = next[leave + NEEDS_CAPTAIN]! + takenNeedingCaptain;
      let vice = next[leave + NEEDS_VICE]! + next[take + NEEDS_VICE]!;
      let both = next[leave + NEEDS_BOTH]! + next[take + NEEDS_BOTH]!;
      if (mayCaptain) {
        captain += next[takeAsCaptain]!;
        both += next[takeAsCaptain + NEEDS_VICE]!;
      }
      if (mayVice) {
        vice += takenLed;
        both += takenNeedingCaptain;
      }
      ways[cell] = next[leave]! + takenLed;
      ways[cell + NEEDS_CAPTAIN] = captain;
      ways[cell + NEEDS_VICE] = vice;
      ways[cell + NEEDS_BOTH] = both;
    },
};

const totalOf = ({ cells }: Space, ways: Table) => ways[0]![cells[0]!.at(ROOT, 0) + NEEDS_BOTH]!;

export function* countSpace(space: Space): Work<number> {
  return totalOf(space, yield* fillTable(space, WAYS, false));
}

/** Gives each team of a space its own number, from 0 to `total` - 1. */
export interface Numbering {
  total: number;
  entryAt: (number: number) => Entry;
}

export function* numberSpace(space: Space): Work<Numbering> {
  const table = yield* fillTable(space, WAYS);
  const steps = space.graph.map((links, place) => ({ links, at: space.cells[place + 1]!.at, ways: table[place + 1]! }));

  // At each player the teams are numbered in runs: without him, with him, with him as captain, as vice-captain.
  function entryAt(number: number): Entry {
    const entry: Entry = { members: [], captain: -1, vice: -1 };
    let rest = number;
    let node = ROOT;
    let spent = 0;
    let needs = NEEDS_BOTH;
    for (let place = 0, seats = TEAM_SIZE; seats > 0; place++) {
      const { links, at, ways } = steps[place]!;
      const left = links.leave[node]!;
      const without = ways[at(left, spent) + needs]!;
      if (rest < without) {
        node = left;
        continue;
      }
      rest -= without;
      spent += links.entrant.cost;
      entry.members.push(place);
      seats--;
      const from = node;
      node = links.take[from]!;
      const plain = needs === 0 ? Infinity : ways[at(node, spent) + needs]!;
      if (rest < plain) continue;
      rest -= plain;
      const leading = links.takeAsCaptain[from]!;
      const mayLead = links.entrant.mayCaptain && needs & NEEDS_CAPTAIN;
      const asCaptain = mayLead ? ways[at(leading, spent) + needs - NEEDS_CAPTAIN]! : 0;
      if (rest < asCaptain) {
        node = leading;
        entry.captain = place;
        needs -= NEEDS_CAPTAIN;
      } else {
        rest -= asCaptain;
        entry.vice = place;
        needs -= NEEDS_VICE;
      }
    }
    return entry;
  }

  return { total: totalOf(space, table), entryAt };
}
