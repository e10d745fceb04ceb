import type { Plan } from '../../records/strategy';
import type { Squad } from '../../rules/squad';
import { checkBandSums, checkBands } from './bandChecks';
import { checkGroupRules } from './groupChecks';
import { checkFigures, checkPool, checkSplit } from './limitChecks';
import { checkFixed, checkLeaders } from './playerChecks';
import { PLAN_STEPS, readPlan, type PlanProblem, type PlanStep, type Reading } from './problem';

const CHECKS = [checkPool, checkSplit, checkFigures, checkFixed, checkLeaders, checkBands, checkGroupRules];

export function problemsOf(reading: Reading): PlanProblem[] {
  const problems: PlanProblem[] = [];
  const report = (step: PlanStep, message: string) => {
    if (!problems.some((known) => known.message === message)) problems.push({ step, message });
  };
  for (const check of CHECKS) check(reading, report);
  // A pool or a split that cannot make a team throws the sums out too, through no fault of the bands.
  if (!problems.some(({ step }) => ['pool', 'fixed', 'split', 'bands'].includes(step))) checkBandSums(reading, report);
  return problems.sort((a, b) => PLAN_STEPS.indexOf(a.step) - PLAN_STEPS.indexOf(b.step));
}

/** What is plainly wrong with a plan, in the order of the steps. A plan that passes may still fit no team. */
export const validatePlan = (plan: Plan, squad: Squad): PlanProblem[] => problemsOf(readPlan(plan, squad));
