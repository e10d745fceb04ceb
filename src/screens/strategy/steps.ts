import { eligiblePlayers, type Plan, type Player, type Squad } from '@elevenfold/core';
import type { PlanProblem } from '@elevenfold/core/engines';
import type { MatchData } from '../../hooks/useMatchData';
import { builderStepSchema } from '../../store/notes';

export const STEPS = builderStepSchema.options;
export type Step = (typeof STEPS)[number];

export const STEP_NAMES: Record<Step, string> = {
  pool: 'Pool',
  fixed: 'Fixed',
  leaders: 'C/VC',
  split: 'Split',
  credits: 'Credits',
  bands: 'Selection %',
  engine: 'Engine and count',
};

/** "More rules" sit on the last step. */
export const stepOf = ({ step }: PlanProblem): Step => (step === 'more' ? 'engine' : step);

export interface StepProps {
  data: MatchData;
  plan: Plan;
  /** Given a function of the plan, a row's handler need not depend on the plan, so a tap redraws only its own row. */
  change: (choices: Partial<Plan> | ((plan: Plan) => Partial<Plan>)) => void;
  onStep: (step: Step) => void;
  /** The batch takes the place of the user's unexported teams. */
  replacing: boolean;
  setReplacing: (replacing: boolean) => void;
}

/** The pool, and anyone whom the step already names although he has left it, so that he can be taken off. */
export function playersOnStep(plan: Plan, squad: Squad, namedIds: readonly string[]): Player[] {
  const pool = new Set(eligiblePlayers(plan, squad));
  return squad.players.filter((player) => pool.has(player) || namedIds.includes(player.id));
}
