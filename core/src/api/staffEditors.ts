import { z } from 'zod';
import { idSchema, instantSchema, lineSchema } from '../records/common';
import { matchSchema, playerSchema } from '../records/match';
import { lineupSchema } from '../records/team';
import { offsetSchema } from './staffDesk';
import { TICKET_STATUSES, messageSchema, ticketSchema } from './support';

export const MAX_PRIME_TEAMS = 100;
export const INBOX_PAGE = 30;

export const primeNoteSchema = lineSchema('The note', 0, 280);

export const primeUploadSchema = z.object({
  teams: z
    .array(lineupSchema.extend({ note: primeNoteSchema }))
    .min(1, 'There are no teams')
    .max(MAX_PRIME_TEAMS, `At most ${MAX_PRIME_TEAMS} Prime teams a match`),
});
export type NewPrimeTeam = z.infer<typeof primeUploadSchema>['teams'][number];

export const primeTeamParamsSchema = z.object({ id: idSchema, teamId: idSchema });

export const primeChangeSchema = z.object({ note: primeNoteSchema, lineup: lineupSchema.optional() });
export type PrimeChange = z.infer<typeof primeChangeSchema>;

export const publicationSchema = z.object({
  teamIds: z.array(idSchema).min(1).max(MAX_PRIME_TEAMS),
  published: z.boolean(),
});
export type Publication = z.infer<typeof publicationSchema>;

export const primeDeskSchema = z.object({
  match: matchSchema,
  players: z.array(playerSchema),
  teams: z.array(lineupSchema.extend({ id: idSchema, note: z.string(), publishedAt: instantSchema.nullable() })),
});
export type PrimeDesk = z.infer<typeof primeDeskSchema>;
export type DeskPrimeTeam = PrimeDesk['teams'][number];

export const inboxQuerySchema = z.object({ status: z.enum(TICKET_STATUSES).default('open'), offset: offsetSchema });

export const inboxReplySchema = z.object({
  tickets: z.array(ticketSchema.omit({ userId: true }).extend({ displayName: z.string(), isPrime: z.boolean() })),
  counts: z.record(z.enum(TICKET_STATUSES), z.int()),
});
export type Inbox = z.infer<typeof inboxReplySchema>;
export type InboxTicket = Inbox['tickets'][number];

export const ticketAnswerSchema = z.object({ reply: messageSchema(2) });
