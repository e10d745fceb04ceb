export { countTeams, type TeamCount } from './countTeams';
export { findDreamTeam } from './dreamTeam';
export { generateTeams, type Batch } from './generateTeams';
export { createRandom } from './random';
export { usesShares } from './shares/quotas';
export { PLAN_STEPS, type PlanProblem } from './validation/problem';
export { validatePlan } from './validation/validatePlan';
