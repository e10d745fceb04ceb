import { z } from 'zod';
import { TEAM_SIZE } from '../rules/limits';
import { idSchema, instantSchema, syncedShape } from './common';

export const lineupSchema = z.object({
  playerIds: z.array(idSchema).length(TEAM_SIZE),
  captainId: idSchema,
  vcId: idSchema,
});
export type Lineup = z.infer<typeof lineupSchema>;

/** The strategy's rules that a user can waive for one team. The base limits always hold. */
export const RELAXABLE_RULES = ['fixed', 'captains', 'pool', 'split', 'credits', 'groups'] as const;
export type RelaxableRule = (typeof RELAXABLE_RULES)[number];

export const TEAM_SOURCES = ['generated', 'prime', 'edited'] as const;

/** A team as its owner decides it. Credits, projection and score follow from the squad, so none is kept here. */
export const teamSchema = lineupSchema.extend({
  ...syncedShape,
  matchId: idSchema,
  strategyId: idSchema.nullable(),
  /** A device letter (none for the first device) and a per-match counter that is never reused. */
  label: z.string().regex(/^[A-Z]{0,3}[1-9]\d{0,6}$/, 'Not a team label'),
  source: z.enum(TEAM_SOURCES),
  relaxed: z.array(z.enum(RELAXABLE_RULES)).max(RELAXABLE_RULES.length),
  /** What was exported and when; a null lineup means unmarked then. It merges by its own time, not `updatedAt`. */
  exportMark: z.object({ lineup: lineupSchema.nullable(), at: instantSchema }).nullable(),
  /** Set by the server alone: when this lineup reached it. Only a lineup received before the lock is ranked. */
  receivedAt: instantSchema.nullable().default(null),
  createdAt: instantSchema,
});
export type Team = z.infer<typeof teamSchema>;
