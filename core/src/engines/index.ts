export { countTeams, type TeamCount } from './countTeams';
export { findDreamTeam, type DreamTeam } from './dreamTeam';
export { generateTeams, type Batch, type BatchRequest } from './generateTeams';
export { createRandom, type Random } from './random';
export { usesShares } from './shares/quotas';
export type { PlanProblem, PlanStep } from './validation/problem';
export { validatePlan } from './validation/validatePlan';
export type { RunOptions } from './work';
