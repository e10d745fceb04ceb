import type { Player } from '../../records/match';
import type { Plan } from '../../records/strategy';
import type { Squad } from '../../rules/squad';
import { eligiblePlayers, rulesOf, type TeamRules } from '../../rules/teamRules';

/** The builder's steps, in order. `more` holds the group rules and the minimum difference. */
export const PLAN_STEPS = ['pool', 'fixed', 'leaders', 'split', 'credits', 'bands', 'engine', 'more'] as const;
export type PlanStep = (typeof PLAN_STEPS)[number];

export interface PlanProblem {
  /** Where the user mends it. */
  step: PlanStep;
  message: string;
}

/** A plan, with what every check needs to know about it. */
export interface Reading {
  plan: Plan;
  squad: Squad;
  rules: TeamRules;
  /** The players whom an engine may pick, and those of them who are in every team. */
  pool: Player[];
  poolIds: ReadonlySet<string>;
  fixed: Player[];
}

export type Check = (reading: Reading, report: (step: PlanStep, message: string) => void) => void;

export function readPlan(plan: Plan, squad: Squad): Reading {
  const rules = rulesOf(plan);
  const pool = eligiblePlayers(plan, squad);
  const fixed = pool.filter(({ id }) => rules.fixedIds.includes(id));
  return { plan, squad, rules, pool, poolIds: new Set(pool.map(({ id }) => id)), fixed };
}

export const nameOf = (id: string, squad: Squad): string => squad.byId.get(id)?.name ?? 'A player';

export const sidesOf = ({ match }: Squad): string[] => [match.teamA, match.teamB];

export const fromSide = (players: readonly Player[], side: string): Player[] =>
  players.filter(({ realTeam }) => realTeam === side);

export const hasRepeats = (ids: readonly string[]): boolean => new Set(ids).size < ids.length;

/** Why an engine may not pick this player, as words that follow his name. */
export function absenceOf(id: string, { plan, squad, rules }: Reading): string {
  const player = squad.byId.get(id);
  if (!player) return 'is not in this match';
  if (player.withdrawn) return 'has been withdrawn';
  if (!plan.poolIds.includes(id)) return 'is not in your pool';
  return rules.pool?.has(id) ? 'is not in the playing XI' : 'has a selection maximum of 0%';
}
