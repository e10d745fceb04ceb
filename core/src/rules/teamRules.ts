import type { Player } from '../records/match';
import type { GroupRule, Plan, Weight } from '../records/strategy';
import type { RelaxableRule } from '../records/team';
import { BASE_LIMITS, perRole, type Limits } from './limits';
import { isNotPlaying, type Squad } from './squad';

/** What a plan asks of each single team. A null set means anyone. */
export interface TeamRules extends Limits {
  pool: ReadonlySet<string> | null;
  fixedIds: readonly string[];
  /** Engines and repairs take leaders from these. By hand, a user may name any teammate. */
  captains: ReadonlySet<string> | null;
  viceCaptains: ReadonlySet<string> | null;
  groupRules: readonly GroupRule[];
}

export const BASE_RULES: TeamRules = {
  ...BASE_LIMITS,
  pool: null,
  fixedIds: [],
  captains: null,
  viceCaptains: null,
  groupRules: [],
};

const candidates = (weights: readonly Weight[]) =>
  weights.length > 0 ? new Set(weights.map(({ playerId }) => playerId)) : null;

/** A band with a maximum of 0 removes its player, and one with a minimum of 100 fixes him. */
export function rulesOf(plan: Plan): TeamRules {
  const never = plan.selBands.filter((band) => band.max === 0).map((band) => band.playerId);
  const always = plan.selBands.filter((band) => band.min === 100).map((band) => band.playerId);
  return {
    roleMin: perRole((role) => Math.max(plan.roleMin[role], BASE_LIMITS.roleMin[role])),
    roleMax: perRole((role) => Math.min(plan.roleMax[role], BASE_LIMITS.roleMax[role])),
    maxPerTeam: Math.min(plan.maxPerTeam, BASE_LIMITS.maxPerTeam),
    creditMin: plan.creditMin,
    creditMax: Math.min(plan.creditMax, BASE_LIMITS.creditMax),
    pool: new Set(plan.poolIds.filter((id) => !never.includes(id))),
    fixedIds: [...new Set([...plan.fixedIds, ...always])],
    captains: candidates(plan.captainWeights),
    viceCaptains: candidates(plan.vcWeights),
    groupRules: plan.groupRules,
  };
}

const WAIVERS: Record<RelaxableRule, Partial<TeamRules>> = {
  fixed: { fixedIds: [] },
  captains: { captains: null, viceCaptains: null },
  pool: { pool: null },
  split: { roleMin: BASE_LIMITS.roleMin, roleMax: BASE_LIMITS.roleMax, maxPerTeam: BASE_LIMITS.maxPerTeam },
  credits: { creditMin: BASE_LIMITS.creditMin, creditMax: BASE_LIMITS.creditMax },
  groups: { groupRules: [] },
};

export const relax = (rules: TeamRules, relaxed: readonly RelaxableRule[]): TeamRules =>
  relaxed.reduce((loosened, rule) => ({ ...loosened, ...WAIVERS[rule] }), rules);

/** The players whom an engine may pick today. `xiOnly` waits for the announcement. */
export function eligiblePlayers(plan: Plan, { players, match }: Squad): Player[] {
  const { pool } = rulesOf(plan);
  return players.filter(
    (player) => pool?.has(player.id) && !player.withdrawn && !(plan.xiOnly && isNotPlaying(player, match)),
  );
}

/** The whole squad under the base limits. It is valid as soon as a captain is chosen. */
export const defaultPlan = ({ players, match }: Squad): Plan => ({
  ...BASE_LIMITS,
  poolIds: players.filter((player) => !player.withdrawn).map((player) => player.id),
  xiOnly: match.xiAnnounced,
  fixedIds: [],
  captainWeights: [],
  vcWeights: [],
  selBands: [],
  groupRules: [],
  minDifference: 0,
  engine: 'balanced',
  count: 20,
});

export const namesOnlyPlayersOf = (plan: Plan, squad: Squad): boolean =>
  [
    ...plan.poolIds,
    ...plan.fixedIds,
    ...[...plan.captainWeights, ...plan.vcWeights, ...plan.selBands].map(({ playerId }) => playerId),
    ...plan.groupRules.flatMap((rule) => ('playerIds' in rule ? rule.playerIds : [rule.captainId, rule.playerId])),
  ].every((id) => squad.byId.has(id));
