import { z } from 'zod';
import { idSchema } from '../records/common';
import type { MatchStatus } from '../records/match';
import { lineupSchema } from '../records/team';
import { squadReplySchema } from './matches';

export const LEADERBOARD_PAGE = 50;

/** Why a match has no results to show. */
export const NO_RESULTS: Record<MatchStatus, string> = {
  upcoming: 'Results appear once the match is completed',
  live: 'Results appear once the match is completed',
  completed: 'The scores are being worked out. Try again in a moment.',
  abandoned: 'This match was abandoned, so it has no results',
};

const entrySchema = z.object({ userId: idSchema, displayName: z.string(), bestScore: z.number(), rank: z.int() });
export type LeaderboardEntry = z.infer<typeof entrySchema>;

/** How many users are ranked, and where the one who asks stands. */
const standingShape = { entrants: z.int(), me: entrySchema.nullable() };

export const resultsReplySchema = squadReplySchema.extend({
  ...standingShape,
  /** Null only when the squad allows no valid team. */
  dreamTeam: z.object({ lineup: lineupSchema, score: z.number() }).nullable(),
});
export type Results = z.infer<typeof resultsReplySchema>;

export const leaderboardQuerySchema = z.object({
  /** Without it, the overall leaderboard. */
  matchId: idSchema.or(z.literal('')).optional(),
  after: z.coerce.number().int().min(0).max(1e9).default(0),
});

export const leaderboardReplySchema = z.object({
  ...standingShape,
  entries: z.array(entrySchema),
  /** The `after` of the next page. */
  next: z.int().nullable(),
});
