import type { Plan } from '../records/strategy';
import type { Squad } from '../rules/squad';
import { countSpace } from './space/counting';
import { rosterOf } from './space/roster';
import { buildSpace } from './space/space';
import { adviseOn } from './validation/advice';
import { readPlan, type PlanProblem } from './validation/problem';
import { problemsOf } from './validation/validatePlan';
import { runSliced, stage, type RunOptions, type Work } from './work';

export interface TeamCount {
  total: number;
  /** What to change, when no team fits. */
  advice: PlanProblem | null;
}

function* count(plan: Plan, squad: Squad): Work<TeamCount> {
  const reading = readPlan(plan, squad);
  const [problem] = problemsOf(reading);
  if (problem) return { total: 0, advice: problem };
  const space = yield* stage(0, 0.4, buildSpace(rosterOf(reading.pool, reading.rules, squad.match)));
  const total = yield* stage(0.4, 0.9, countSpace(space));
  return { total, advice: total > 0 ? null : yield* stage(0.9, 1, adviseOn(reading)) };
}

/** The exact number of different teams that fit a plan. */
export const countTeams = (plan: Plan, squad: Squad, options?: RunOptions): Promise<TeamCount> =>
  runSliced(count(plan, squad), options);
