import { z } from 'zod';
import { ROLES } from '../rules/limits';
import { idSchema, instantSchema, lineSchema } from './common';

export const FORMATS = ['T20', 'ODI', 'Test', 'T10'] as const;
export const MATCH_STATUSES = ['upcoming', 'live', 'completed', 'abandoned'] as const;
export type MatchStatus = (typeof MATCH_STATUSES)[number];

const sideSchema = lineSchema('The side', 1, 40);

export const matchSchema = z.object({
  id: idSchema,
  /** The staff's own reference for the fixture, such as "Match 12". It may be empty. */
  providerId: lineSchema('The reference', 0, 60),
  format: z.enum(FORMATS),
  teamA: sideSchema,
  teamB: sideSchema,
  startsAt: instantSchema,
  status: z.enum(MATCH_STATUSES),
  xiAnnounced: z.boolean(),
  featured: z.boolean(),
});
export type Match = z.infer<typeof matchSchema>;

export const playerSchema = z.object({
  id: idSchema,
  matchId: idSchema,
  /** Permanent within the match, from 0 to 63. Packed lineups refer to it. */
  slot: z.int().min(0).max(63),
  name: lineSchema('The name', 1, 60),
  /** The match's `teamA` or `teamB`. */
  realTeam: sideSchema,
  role: z.enum(ROLES),
  credits: z
    .number()
    .min(0.5, 'Credits must be at least 0.5')
    .max(25, 'Credits can be at most 25')
    .multipleOf(0.5, 'Credits go in steps of 0.5'),
  selectionPct: z.number().min(0, 'Selection runs from 0 to 100%').max(100, 'Selection runs from 0 to 100%'),
  selectionEstimated: z.boolean(),
  inXI: z.boolean(),
  substitute: z.boolean(),
  withdrawn: z.boolean(),
  /** Null until the match is completed, and for anyone who took no part. */
  points: z.number().nullable(),
});
export type Player = z.infer<typeof playerSchema>;
