import type { Limits } from '../../rules/limits';
import { halfCredits } from '../../rules/scoring';
import { clamp } from '../numbers';
import type { Work } from '../work';
import { ROOT, type Links } from './graph';

/* A cell holds four figures, one for each set of leaders that a partial team still lacks. */
export const NEEDS_CAPTAIN = 1;
export const NEEDS_VICE = 2;
export const NEEDS_BOTH = 3;
export const CELL_SIZE = 4;
/** The first cell of every layer stands for all partial teams that cannot be finished. */
const NO_CELL = 0;

/** Where one layer's figures lie in a table: a cell for each node and each sum spent that can make a difference. */
export interface Cells {
  size: number;
  /** A node has cells for the sums from `first` to `last`. */
  first: Int16Array;
  last: Int16Array;
  at: (node: number, spent: number) => number;
}

/** The lowest and highest sum of half-credits, for each node of a layer. */
interface Span {
  low: Int16Array;
  high: Int16Array;
}

const FAR = 10_000;

const emptySpan = (nodes: number): Span => ({
  low: new Int16Array(nodes).fill(FAR),
  high: new Int16Array(nodes).fill(-FAR),
});

const rootSpan = (): Span => ({ low: Int16Array.of(FAR, 0), high: Int16Array.of(-FAR, 0) });

/** Carries sums across one layer's links, forward (what was spent) or backward (what is still to pay). */
function carry({ entrant, leave, take, takeAsCaptain }: Links, from: Span, nodes: number, forward: boolean): Span {
  const { low: fromLow, high: fromHigh } = from;
  const { low, high } = emptySpan(nodes);
  for (const targets of new Set([leave, take, takeAsCaptain])) {
    const cost = targets === leave ? 0 : entrant.cost;
    for (let node = targets.length - 1; node > 0; node--) {
      const target = targets[node];
      if (!target) continue;
      const source = forward ? node : target;
      const into = forward ? target : node;
      const lowest = fromLow[source]! + cost;
      const highest = fromHigh[source]! + cost;
      if (lowest < low[into]!) low[into] = lowest;
      if (highest > high[into]!) high[into] = highest;
    }
  }
  return { low, high };
}

function layOut(spent: Span, toPay: Span, floor: number, cap: number): Cells {
  const nodes = spent.low.length;
  // The spans are not needed again, so they are narrowed in place to the sums from which a team can be finished.
  const { low: least, high: last } = spent;
  const { low: cheapest, high: dearest } = toPay;
  const first = new Int16Array(nodes);
  const origin = new Int32Array(nodes);
  let size = CELL_SIZE;
  for (let node = 0; node < nodes; node++) {
    const clearsFloor = least[node]! + cheapest[node]! >= floor;
    const from = (least[node] = Math.max(least[node]!, floor - dearest[node]!));
    const to = (last[node] = Math.min(last[node]!, cap - cheapest[node]!));
    // Sums so low that even the dearest finish fits are all alike, and share one cell.
    const start = (first[node] = clearsFloor && from <= to ? clamp(cap - dearest[node]!, from, to) : from);
    origin[node] = size - start * CELL_SIZE;
    if (start <= to) size += (to - start + 1) * CELL_SIZE;
  }
  const at = (node: number, sum: number) => {
    if (sum > last[node]!) return NO_CELL;
    const start = first[node]!;
    if (sum >= start) return origin[node]! + sum * CELL_SIZE;
    return sum < least[node]! ? NO_CELL : origin[node]! + start * CELL_SIZE;
  };
  return { size, first, last, at };
}

/** One layout for each layer of the graph, and one more for the finished team. */
export function* layOutCells(graph: readonly Links[], { creditMin, creditMax }: Limits): Work<Cells[]> {
  const spent = [rootSpan()];
  for (let place = 0; place < graph.length; place++) {
    spent.push(carry(graph[place]!, spent[place]!, graph[place + 1]?.take.length ?? ROOT + 1, true));
    yield place / graph.length / 2;
  }
  const layouts: Cells[] = [];
  let toPay = rootSpan();
  for (let place = graph.length; place >= 0; place--) {
    const links = graph[place];
    if (links) toPay = carry(links, toPay, links.take.length, false);
    layouts.push(layOut(spent[place]!, toPay, halfCredits(creditMin), halfCredits(creditMax)));
    yield 1 - place / spent.length / 2;
  }
  return layouts.reverse();
}
