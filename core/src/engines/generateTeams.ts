import type { Engine, Plan } from '../records/strategy';
import type { Lineup } from '../records/team';
import type { Squad } from '../rules/squad';
import { missNotices, shortfallNotices } from './notices';
import { ai } from './pickers/ai';
import { balanced } from './pickers/balanced';
import { classic } from './pickers/classic';
import { curated } from './pickers/curated';
import type { Picker } from './picking';
import { precision } from './pickers/precision';
import { createRandom } from './random';
import { EntrySet, toEntry, toLineups } from './space/entry';
import { rosterOf, type Roster } from './space/roster';
import { buildSpace } from './space/space';
import { adviseOn } from './validation/advice';
import { readPlan } from './validation/problem';
import { problemsOf } from './validation/validatePlan';
import { runSliced, stage, type RunOptions, type Work } from './work';

export interface BatchRequest {
  plan: Plan;
  squad: Squad;
  seed: number;
  /** Teams that the user already has. None of them is made again. */
  existing?: readonly Lineup[];
}

export interface Batch {
  /** How many different teams fit the plan, whether or not the user has them. */
  total: number;
  lineups: Lineup[];
  /** Sentences for the user on where the batch falls short of the plan. */
  notices: string[];
}

const PICKERS: Record<Engine, Picker> = { ai, balanced, classic, curated, precision };

function* fileExisting(existing: readonly Lineup[], roster: Roster): Work<EntrySet> {
  const taken = new EntrySet();
  for (const lineup of existing) {
    const entry = toEntry(lineup, roster);
    if (entry) taken.add(entry);
    yield 0;
  }
  return taken;
}

function* generate({ plan, squad, seed, existing = [] }: BatchRequest): Work<Batch> {
  const reading = readPlan(plan, squad);
  const [problem] = problemsOf(reading);
  if (problem) return { total: 0, lineups: [], notices: [problem.message] };

  const roster = rosterOf(reading.pool, reading.rules, squad.match);
  const taken = yield* fileExisting(existing, roster);
  const space = yield* stage(0, 0.1, buildSpace(roster));
  const job = { plan, space, taken, random: createRandom(seed) };
  const { total, ...picked } = yield* stage(0.1, 0.98, PICKERS[plan.engine](job));
  if (total === 0) return { total, lineups: [], notices: [(yield* adviseOn(reading)).message] };

  const notices = [...shortfallNotices(plan, total, picked), ...missNotices(plan, roster, picked.entries)];
  return { total, lineups: toLineups(picked.entries, roster), notices };
}

/** Makes a batch of valid, different teams. The same request always gives the same batch. */
export const generateTeams = (request: BatchRequest, options?: RunOptions): Promise<Batch> =>
  runSliced(generate(request), options);
