import { idParamsSchema } from '@elevenfold/core/api/matches';
import { inboxQuerySchema, inboxReplySchema, ticketAnswerSchema } from '@elevenfold/core/api/staff';
import { answerTicket, closeTicket, listTickets } from '../desk/inbox';
import type { Routes } from '../http/api';
import { deskOf } from './deskOf';

export const inboxRoutes: Routes = (api, context) => {
  api.get(
    '/staff/tickets',
    { schema: { summary: 'The support inbox', querystring: inboxQuerySchema, response: { 200: inboxReplySchema } } },
    (request) => listTickets(deskOf(context, request), request.query),
  );

  api.put(
    '/staff/tickets/:id/reply',
    { schema: { summary: 'Answer a ticket', params: idParamsSchema, body: ticketAnswerSchema } },
    async (request, reply) => {
      await answerTicket(deskOf(context, request), request.params.id, request.body.reply);
      return reply.code(204).send();
    },
  );

  api.post(
    '/staff/tickets/:id/close',
    { schema: { summary: 'Close a ticket', params: idParamsSchema } },
    async (request, reply) => {
      await closeTicket(deskOf(context, request), request.params.id);
      return reply.code(204).send();
    },
  );
};
