import { z } from 'zod';
import {
  BASE_LIMITS,
  MAX_BATCH,
  MAX_GROUP_RULES,
  MAX_MIN_DIFFERENCE,
  MAX_SQUAD,
  MAX_WEIGHT,
  TEAM_SIZE,
  perRole,
} from '../rules/limits';
import { idSchema, instantSchema, lineSchema, syncedShape } from './common';

export const ENGINES = ['balanced', 'ai', 'classic', 'curated', 'precision'] as const;
export type Engine = (typeof ENGINES)[number];

export const ENGINE_NAMES: Record<Engine, string> = {
  balanced: 'Balanced',
  ai: 'AI Combination Logic',
  classic: 'Classic',
  curated: 'Curated',
  precision: 'Precision',
};

const playerIds = z.array(idSchema).max(MAX_SQUAD);
const headcount = z.int().min(0).max(TEAM_SIZE);
const roleCounts = z.object(perRole(() => headcount));
const percent = z.number().min(0).max(100);
const credits = z.number().min(0).max(BASE_LIMITS.creditMax).multipleOf(0.5);
const weights = z.array(z.object({ playerId: idSchema, weight: z.int().min(1).max(MAX_WEIGHT) })).max(MAX_SQUAD);

const groupRuleSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['atLeast', 'atMost']), count: headcount, playerIds }),
  z.object({ kind: z.enum(['captainWith', 'captainWithout']), captainId: idSchema, playerId: idSchema }),
]);
export type GroupRule = z.infer<typeof groupRuleSchema>;

/** The choices that the builder collects and the engines follow. This checks their form, not their sense. */
export const planSchema = z.object({
  poolIds: playerIds,
  xiOnly: z.boolean(),
  fixedIds: playerIds,
  captainWeights: weights,
  /** Empty means any teammate. */
  vcWeights: weights,
  roleMin: roleCounts,
  roleMax: roleCounts,
  maxPerTeam: headcount,
  creditMin: credits,
  creditMax: credits,
  /** The share of the batch that holds each player, in any seat. */
  selBands: z.array(z.object({ playerId: idSchema, min: percent, max: percent })).max(MAX_SQUAD),
  groupRules: z.array(groupRuleSchema).max(MAX_GROUP_RULES).default([]),
  /** Any two teams differ by at least this many players. With 0, an eleven may return under other leaders. */
  minDifference: z.int().min(0).max(MAX_MIN_DIFFERENCE).default(0),
  engine: z.enum(ENGINES),
  count: z.int().min(1).max(MAX_BATCH),
});
export type Plan = z.infer<typeof planSchema>;
export type Weight = Plan['captainWeights'][number];
export type Band = Plan['selBands'][number];

/** A plan as one Generate saved it. It never changes afterwards: it is the batch. */
export const strategySchema = planSchema.extend({ ...syncedShape, matchId: idSchema, createdAt: instantSchema });
export type Strategy = z.infer<typeof strategySchema>;

/** The part of a plan that names no player, and so carries over to another match. */
export const carryOverSchema = planSchema.pick({
  roleMin: true,
  roleMax: true,
  maxPerTeam: true,
  creditMin: true,
  creditMax: true,
  minDifference: true,
  engine: true,
  count: true,
});
export type CarryOver = z.infer<typeof carryOverSchema>;

export const presetSchema = carryOverSchema.extend({ ...syncedShape, name: lineSchema('The name', 1, 30) });
export type Preset = z.infer<typeof presetSchema>;
