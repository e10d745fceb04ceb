import type { Plan } from '../records/strategy';
import { createDealer, type Random } from './random';
import { numberSpace, type Numbering } from './space/counting';
import type { Entry, EntrySet } from './space/entry';
import type { Space } from './space/space';
import { stage, type Work } from './work';

export interface Job {
  plan: Plan;
  space: Space;
  /** Teams that must not be picked. It starts as those that the user already has. */
  taken: EntrySet;
  random: Random;
}

export interface Picked {
  entries: Entry[];
  /** Whether the minimum difference turned any team away. */
  crowded?: boolean;
}

/** An engine: one way to pick a batch from the space of valid teams. */
export type Picker = (job: Job) => Work<Picked & { total: number }>;

/** Hands out different teams, then null once it has none left. */
export type Source = () => Entry | null;

const TEAMS_PER_STEP = 16;

/** The next `count` teams of a source that are not taken, or as many as it has. */
export function* collect(source: Source, count: number, taken: EntrySet): Work<Entry[]> {
  const entries: Entry[] = [];
  for (let seen = 1; entries.length < count; seen++) {
    const entry = source();
    if (!entry) break;
    if (!taken.has(entry)) entries.push(entry);
    if (seen % TEAMS_PER_STEP === 0) yield entries.length / count;
  }
  return entries;
}

/** Uniform draws, in which no team comes up twice. */
export function drawsOf({ total, entryAt }: Numbering, random: Random): Source {
  const deal = createDealer(total, random);
  return () => {
    const number = deal();
    return number === null ? null : entryAt(number);
  };
}

/** Makes an engine that draws teams by their numbers. */
export const byNumber = (pick: (job: Job, numbering: Numbering) => Work<Picked>): Picker =>
  function* (job) {
    const numbering = yield* stage(0, 0.15, numberSpace(job.space));
    const { total } = numbering;
    return total === 0 ? { total, entries: [] } : { total, ...(yield* stage(0.15, 1, pick(job, numbering))) };
  };
