import { newTicketSchema, ticketSchema, ticketsReplySchema } from '@elevenfold/core/api/support';
import { desc, eq } from 'drizzle-orm';
import { spend } from '../auth/allowances';
import { sessionOf } from '../auth/guard';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { tickets, toTicket } from './tables';

const TICKETS_A_DAY = 20;
const TICKETS_LISTED = 200;

export const supportRoutes: Routes = (api, { db, now }) => {
  api.post(
    '/support',
    { schema: { summary: 'Open a ticket', body: newTicketSchema, response: { 201: ticketSchema } } },
    async (request, reply) => {
      const { userId } = sessionOf(request);
      await spend(db, { key: `tickets/${userId}`, most: TICKETS_A_DAY, minutes: 24 * 60 }, now());
      const [ticket] = await db
        .insert(tickets)
        .values({ ...request.body, userId, createdAt: now() })
        .onConflictDoUpdate({
          target: tickets.id,
          set: { message: request.body.message },
          setWhere: eq(tickets.userId, userId),
        })
        .returning();
      if (!ticket) throw new Refusal(403, 'not_yours', 'This belongs to another account');
      return reply.code(201).send(toTicket(ticket));
    },
  );

  api.get(
    '/support',
    { schema: { summary: "The user's tickets, newest first", response: { 200: ticketsReplySchema } } },
    async (request) => {
      const rows = await db
        .select()
        .from(tickets)
        .where(eq(tickets.userId, sessionOf(request).userId))
        .orderBy(desc(tickets.createdAt))
        .limit(TICKETS_LISTED);
      return { tickets: rows.map(toTicket) };
    },
  );
};
