import type { Work } from '../work';
import type { Entrant, Roster } from './roster';
import { BROKEN, LEAVE, START, TAKE, TAKE_AS_CAPTAIN, advance, decisionsOf, type Decision, type Move } from './states';

/** Node 0 of every layer is a dead end. */
const DEAD = 0;
/** The empty team in the first layer, and the finished team in the last. */
export const ROOT = 1;

/** Where each node of one layer leads in the next, once this layer's player is decided. */
export interface Links {
  entrant: Entrant;
  leave: Int32Array;
  take: Int32Array;
  /** The same as `take`, unless a group rule hangs on his captaincy. */
  takeAsCaptain: Int32Array;
}

const NODES_PER_STEP = 1024;

/** Numbers the states of a layer as they are first reached. */
class StateList {
  readonly states = [BROKEN];
  private readonly nodes = new Map([[BROKEN, DEAD]]);

  link(from: number[], start: number, decision: Decision, move: Move, targets: Int32Array): void {
    const { states, nodes } = this;
    const end = Math.min(from.length, start + NODES_PER_STEP);
    for (let node = start; node < end; node++) {
      const state = advance(from[node]!, decision, move);
      let target = nodes.get(state);
      if (target === undefined) nodes.set(state, (target = states.push(state) - 1));
      targets[node] = target;
    }
  }
}

/** Folds all partial teams into one layer of nodes a player. Each path through it is an eleven of a valid shape. */
export function* buildGraph(roster: Roster): Work<Links[]> {
  const graph: Links[] = [];
  let states = [BROKEN, START];

  function* follow(decision: Decision, move: Move, next: StateList): Work<Int32Array> {
    const targets = new Int32Array(states.length);
    for (let start = ROOT; start < states.length; start += NODES_PER_STEP) {
      if (start > ROOT) yield graph.length / roster.entrants.length;
      next.link(states, start, decision, move, targets);
    }
    return targets;
  }

  for (const decision of decisionsOf(roster)) {
    const entrant = roster.entrants[graph.length]!;
    const next = new StateList();
    const leave = entrant.fixed ? new Int32Array(states.length) : yield* follow(decision, LEAVE, next);
    const take = yield* follow(decision, TAKE, next);
    const tied = entrant.mayCaptain && decision.tallies.some(({ gains }) => gains[TAKE_AS_CAPTAIN] !== gains[TAKE]);
    graph.push({ entrant, leave, take, takeAsCaptain: tied ? yield* follow(decision, TAKE_AS_CAPTAIN, next) : take });
    states = next.states;
    yield graph.length / roster.entrants.length;
  }
  return graph;
}
