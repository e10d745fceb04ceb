import type { Player } from '../../records/match';
import type { Weight } from '../../records/strategy';
import { BASE_LIMITS, MAX_FIXED, ROLES, TEAM_SIZE, type Limits } from '../../rules/limits';
import { sumCredits } from '../../rules/scoring';
import { countRoles } from '../../rules/squad';
import { countedRole } from '../../rules/words';
import { sum } from '../numbers';
import {
  absenceOf,
  fromSide,
  hasRepeats,
  nameOf,
  sidesOf,
  type Check,
  type PlanProblem,
  type Reading,
} from './problem';

/** How players who are in every team break some limits. Each problem names the step that sets the limit. */
function overruns(fixed: readonly Player[], limits: Limits, { squad, pool }: Reading): PlanProblem[] {
  if (fixed.length === 0) return [];
  const problems: PlanProblem[] = [];
  const tooMany = (what: string, most: number) =>
    problems.push({ step: 'split', message: `You fixed ${what}, but a team can have at most ${most}` });

  const roles = countRoles(fixed);
  for (const role of ROLES)
    if (roles[role] > limits.roleMax[role]) tooMany(countedRole(roles[role], role), limits.roleMax[role]);
  for (const side of sidesOf(squad)) {
    const count = fromSide(fixed, side).length;
    if (count > limits.maxPerTeam) tooMany(`${count} from ${side}`, limits.maxPerTeam);
  }
  const seats = sum(ROLES, (role) => Math.max(roles[role], limits.roleMin[role]));
  if (problems.length === 0 && seats > TEAM_SIZE && sum(ROLES, (role) => limits.roleMin[role]) <= TEAM_SIZE)
    problems.push({
      step: 'split',
      message: `Your fixed players and the role minimums need ${seats} places. A team has ${TEAM_SIZE}.`,
    });

  const byPrice = [...pool].sort((a, b) => a.credits - b.credits);
  const cheapestWith = (players: readonly Player[]) =>
    sumCredits([...new Set([...players, ...byPrice])].slice(0, TEAM_SIZE));
  const cost = cheapestWith(fixed);
  if (cost > limits.creditMax && cheapestWith([]) <= limits.creditMax)
    problems.push({
      step: 'credits',
      message: `A team with your fixed players costs at least ${cost} credits, over the limit of ${limits.creditMax}`,
    });
  return problems;
}

export const checkFixed: Check = (reading, report) => {
  const { plan, squad, rules, poolIds, fixed } = reading;
  if (new Set(plan.fixedIds).size > MAX_FIXED) return report('fixed', `At most ${MAX_FIXED} fixed players`);

  for (const id of rules.fixedIds) {
    if (poolIds.has(id)) continue;
    if (plan.fixedIds.includes(id)) report('fixed', `${nameOf(id, squad)} is fixed but ${absenceOf(id, reading)}`);
    else report('bands', `${nameOf(id, squad)} has a selection minimum of 100% but ${absenceOf(id, reading)}`);
  }

  // The blame goes to the earliest step whose choices are enough to break a limit.
  const withBands = overruns(fixed, rules, reading);
  if (withBands.length === 0) return;
  const chosen = fixed.filter(({ id }) => plan.fixedIds.includes(id));
  const underBase = overruns(chosen, BASE_LIMITS, reading);
  const underPlan = overruns(chosen, rules, reading);
  if (underBase.length > 0) for (const { message } of underBase) report('fixed', message);
  else if (underPlan.length > 0) for (const { step, message } of underPlan) report(step, message);
  else for (const { message } of withBands) report('bands', `A minimum of 100% fixes a player. ${message}`);
};

export const checkLeaders: Check = (reading, report) => {
  const { plan, squad, poolIds } = reading;
  const checkCandidates = (seat: string, weights: Weight[]) => {
    const ids = weights.map(({ playerId }) => playerId);
    if (hasRepeats(ids)) report('leaders', `A ${seat} candidate is listed twice`);
    for (const id of ids)
      if (!poolIds.has(id))
        report('leaders', `${nameOf(id, squad)} is a ${seat} candidate but ${absenceOf(id, reading)}`);
    return ids;
  };
  const captains = checkCandidates('captain', plan.captainWeights);
  const vices = checkCandidates('vice-captain', plan.vcWeights);

  if (captains.length === 0) report('leaders', 'Choose at least one captain');
  if (captains.length === 1 && vices.length === 1 && captains[0] === vices[0])
    report('leaders', `${nameOf(captains[0]!, squad)} cannot be both captain and vice-captain. Add another candidate.`);
};
