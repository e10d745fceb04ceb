import { ticketSchema, ticketsReplySchema, type NewTicket } from '@elevenfold/core/api/support';
import type { Client } from '../api/client';

export const fetchTickets = async (api: Client) => ticketsReplySchema.parse((await api.get('/support')).data).tickets;

export const sendTicket = async (api: Client, ticket: NewTicket) =>
  ticketSchema.parse((await api.post('/support', ticket)).data);
