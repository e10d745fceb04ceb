import { z } from 'zod';
import { idSchema, instantSchema, lineSchema } from '../records/common';

export const MESSAGE_LENGTH = { min: 10, max: 2000 } as const;
export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;

export const messageSchema = (min: number) =>
  z
    .string()
    .trim()
    .min(min, `Write at least ${min} characters`)
    .max(MESSAGE_LENGTH.max, 'Write at most 2,000 characters')
    .regex(/^[^\0\p{Cs}]*$/u, 'The text has a character that cannot be stored');

export const newTicketSchema = z.object({
  /** Made on the device, so that sending again after a lost reply opens no second ticket. */
  id: idSchema.optional(),
  message: messageSchema(MESSAGE_LENGTH.min),
  appVersion: lineSchema('The app version', 1, 60),
});
export type NewTicket = z.infer<typeof newTicketSchema>;

export const ticketSchema = z.object({
  id: idSchema,
  userId: idSchema,
  message: z.string(),
  appVersion: z.string(),
  status: z.enum(TICKET_STATUSES),
  reply: z.string().nullable(),
  createdAt: instantSchema,
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketsReplySchema = z.object({ tickets: z.array(ticketSchema) });
