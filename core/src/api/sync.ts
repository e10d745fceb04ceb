import { z } from 'zod';
import { idSchema, instantSchema } from '../records/common';
import { matchSchema } from '../records/match';
import { teamSchema } from '../records/team';
import { REFUSAL_CODES, type RecordRefusal } from '../sync/admit';
import { changeSchemaWith } from '../sync/changes';

/** The most records in one request or one reply. */
export const SYNC_PAGE = 1000;

export const REFUSAL_STATUS: Record<RecordRefusal['code'], number> = {
  malformed: 400,
  not_yours: 403,
  locked: 409,
  too_many: 409,
};

export const servedTeamSchema = teamSchema.extend({
  credits: z.number(),
  projected: z.number(),
  finalScore: z.number().nullable(),
  exported: z.boolean(),
});

const servedChangeSchema = changeSchemaWith(servedTeamSchema);
export type ServedChange = z.infer<typeof servedChangeSchema>;

export const pushSchema = z.object({
  changes: z
    .array(z.unknown().describe('{ kind, record }, as in the reply. Each is checked on its own.'))
    .max(SYNC_PAGE, `Send at most ${SYNC_PAGE} records at a time`),
});

export const pushReplySchema = z.object({
  /** The server's version of every record that it did not refuse. */
  changes: z.array(servedChangeSchema),
  refused: z.array(z.object({ index: z.int(), code: z.enum(REFUSAL_CODES), message: z.string() })),
  flagged: z.array(z.object({ id: idSchema, reasons: z.array(z.string()) })),
  /** A device that had a scope up to `from` now has it up to `to`, and need not fetch its own writes. */
  advanced: z.array(z.object({ scope: idSchema, from: z.int(), to: z.int() })),
  serverTime: instantSchema,
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const sinceQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

export const pullQuerySchema = sinceQuerySchema.extend({
  scope: idSchema.optional().describe('A match id, or "account" for settings and presets. Without it, everything.'),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

export const pullReplySchema = z.object({
  changes: z.array(servedChangeSchema),
  /** The `since` of the next request. */
  version: z.int(),
  more: z.boolean(),
});
export type PullReply = z.infer<typeof pullReplySchema>;

export const holdingSchema = z.object({ scope: idSchema, version: z.int(), teams: z.int(), strategies: z.int() });
export type Holding = z.infer<typeof holdingSchema>;

export const summaryReplySchema = z.object({
  /** The scopes that changed after `since`, and their fixtures. */
  holdings: z.array(holdingSchema),
  matches: z.array(matchSchema),
  serverTime: instantSchema,
});
export type Summary = z.infer<typeof summaryReplySchema>;
