import {
  BASE_LIMITS,
  MAX_BATCH,
  MAX_MIN_DIFFERENCE,
  ROLES,
  ROLE_NAMES,
  TEAM_SIZE,
  type RoleCounts,
} from '../../rules/limits';
import { countRoles } from '../../rules/squad';
import { counted, countedRole } from '../../rules/words';
import { sum } from '../numbers';
import { fromSide, sidesOf, type Check } from './problem';

/** A shortfall under the base limits is mended in the pool. One that only the user's split causes is mended there. */
export const checkPool: Check = ({ squad, rules, pool }, report) => {
  if (pool.length < TEAM_SIZE)
    return report('pool', `Your pool needs at least ${TEAM_SIZE} players. It has ${pool.length}.`);

  const sizes = countRoles(pool);
  for (const role of ROLES) {
    const has = `Your pool has ${countedRole(sizes[role], role)}`;
    if (sizes[role] < BASE_LIMITS.roleMin[role]) report('pool', `${has}. A team needs ${BASE_LIMITS.roleMin[role]}.`);
    else if (sizes[role] < rules.roleMin[role])
      report('split', `${has}. Lower your minimum of ${rules.roleMin[role]}.`);
  }
  for (const side of sidesOf(squad)) {
    const size = fromSide(pool, side).length;
    const has = `Your pool has ${counted(size, 'player')} from ${side}`;
    if (size + BASE_LIMITS.maxPerTeam < TEAM_SIZE)
      report('pool', `${has}. A team needs ${TEAM_SIZE - BASE_LIMITS.maxPerTeam}.`);
    else if (size + rules.maxPerTeam < TEAM_SIZE && size < rules.maxPerTeam)
      report('split', `${has}. Allow ${TEAM_SIZE - size} from one side.`);
  }
};

export const checkSplit: Check = ({ rules: { roleMin, roleMax, maxPerTeam }, pool }, report) => {
  if (2 * maxPerTeam < TEAM_SIZE)
    report(
      'split',
      `At most ${maxPerTeam} a side cannot make ${TEAM_SIZE}. Allow at least ${Math.ceil(TEAM_SIZE / 2)}.`,
    );

  const crossed = ROLES.filter((role) => roleMin[role] > roleMax[role]);
  for (const role of crossed) report('split', `The minimum for ${ROLE_NAMES[role].many} is above the maximum`);
  if (crossed.length > 0) return;

  const sizes = countRoles(pool);
  const fewest = sum(ROLES, (role) => roleMin[role]);
  const most = sum(ROLES, (role) => roleMax[role]);
  const seatsUnder = (limits: RoleCounts) => sum(ROLES, (role) => Math.min(limits[role], sizes[role]));
  if (fewest > TEAM_SIZE) report('split', `Your role minimums add up to ${fewest}. A team has ${TEAM_SIZE} players.`);
  if (most < TEAM_SIZE) report('split', `Your role maximums add up to ${most}. A team needs ${TEAM_SIZE} players.`);
  else if (seatsUnder(roleMax) < TEAM_SIZE && seatsUnder(BASE_LIMITS.roleMax) >= TEAM_SIZE)
    report('split', `Your pool fills only ${seatsUnder(roleMax)} places under these role maximums. Raise one.`);
};

const isWithin = (value: number, min: number, max: number) => Number.isInteger(value) && value >= min && value <= max;

export const checkFigures: Check = ({ plan, rules }, report) => {
  if (![plan.creditMin, plan.creditMax].every((credits) => credits >= 0 && Number.isInteger(credits * 2)))
    report('credits', `Credits run from 0 to ${BASE_LIMITS.creditMax}, in steps of 0.5`);
  else if (rules.creditMin > rules.creditMax) report('credits', 'Minimum credits cannot be above the maximum');
  if (!isWithin(plan.count, 1, MAX_BATCH)) report('engine', `Choose from 1 to ${MAX_BATCH} teams`);
  if (!isWithin(plan.minDifference, 0, MAX_MIN_DIFFERENCE))
    report('more', `The minimum difference runs from 0 to ${MAX_MIN_DIFFERENCE} players`);
};
