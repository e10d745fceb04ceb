import { stage, type Work } from '../work';
import { CELL_SIZE, layOutCells, type Cells } from './cells';
import { ROOT, buildGraph, type Links } from './graph';
import type { Entrant, Roster } from './roster';

/** Every valid team of a roster, folded so that none has to be listed. */
export interface Space {
  roster: Roster;
  graph: Links[];
  cells: Cells[];
}

export function* buildSpace(roster: Roster): Work<Space> {
  const graph = yield* stage(0, 0.6, buildGraph(roster));
  return { roster, graph, cells: yield* stage(0.6, 1, layOutCells(graph, roster.rules)) };
}

/** Something known about the ways to finish each partial team, layer by layer. */
export type Table = Float64Array[];

/** Works out one cell from the three cells of the next layer that its moves lead to. */
type FillCell = (cell: number, leave: number, take: number, takeAsCaptain: number) => void;

export interface Measure {
  /** The figure for a partial team that cannot be finished, and the one for a finished team. */
  impossible: number;
  finished: number;
  filler: (entrant: Entrant, figures: Float64Array, next: Float64Array, place: number) => FillCell;
}

const FIGURES_PER_STEP = 8192;

/** Fills nodes from `start` until a step's work is done, and gives the first node that it left. */
function fillNodes({ graph, cells }: Space, place: number, start: number, fill: FillCell): number {
  const { entrant, leave, take, takeAsCaptain } = graph[place]!;
  const { cost } = entrant;
  const { first, last, at } = cells[place]!;
  const nextAt = cells[place + 1]!.at;
  let node = start;
  for (let filled = 0; node < take.length && filled < FIGURES_PER_STEP; node++) {
    const left = leave[node]!;
    const taken = take[node]!;
    const leading = takeAsCaptain[node]!;
    const most = last[node]!;
    let spent = first[node]!;
    for (let cell = at(node, spent); spent <= most; spent++, cell += CELL_SIZE, filled += CELL_SIZE) {
      const takenCell = nextAt(taken, spent + cost);
      fill(cell, nextAt(left, spent), takenCell, leading === taken ? takenCell : nextAt(leading, spent + cost));
    }
  }
  return node;
}

/** Works a measure back from the finished team to the empty one. With `keep` off, only the first layer is kept. */
export function* fillTable(space: Space, { impossible, finished, filler }: Measure, keep = true): Work<Table> {
  const { graph, cells } = space;
  let next = new Float64Array(cells[graph.length]!.size).fill(impossible);
  for (let cell = CELL_SIZE; cell < next.length; cell += CELL_SIZE) next[cell] = finished;

  const later: Table = [];
  for (let place = graph.length - 1; place >= 0; place--) {
    const { entrant, take } = graph[place]!;
    const figures = new Float64Array(cells[place]!.size).fill(impossible, 0, CELL_SIZE);
    const fill = filler(entrant, figures, next, place);
    for (let node = ROOT; node < take.length;) {
      node = fillNodes(space, place, node, fill);
      yield 1 - (place + 1) / graph.length;
    }
    if (keep) later.unshift(next);
    next = figures;
  }
  return [next, ...later];
}
