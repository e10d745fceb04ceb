import {
  inboxReplySchema,
  primeDeskSchema,
  type NewPrimeTeam,
  type PrimeChange,
  type Publication,
} from '@elevenfold/core/api/staff';
import type { Ticket } from '@elevenfold/core/api/support';
import { client, replyOf } from './client';
import { matchPath } from './desk';

const primePath = (matchId: string) => `${matchPath(matchId)}/prime`;

export const fetchPrime = (matchId: string) => replyOf(primeDeskSchema, client.get(primePath(matchId)));

export const addPrimeTeams = (matchId: string, teams: NewPrimeTeam[]) =>
  replyOf(primeDeskSchema, client.post(primePath(matchId), { teams }));

export const changePrimeTeam = (matchId: string, teamId: string, change: PrimeChange) =>
  replyOf(primeDeskSchema, client.patch(`${primePath(matchId)}/${teamId}`, change));

export const publishPrimeTeams = (matchId: string, publication: Publication) =>
  replyOf(primeDeskSchema, client.post(`${primePath(matchId)}/publication`, publication));

export const deletePrimeTeam = (matchId: string, teamId: string) =>
  replyOf(primeDeskSchema, client.delete(`${primePath(matchId)}/${teamId}`));

export const fetchInbox = (params: { status: Ticket['status']; offset: number }) =>
  replyOf(inboxReplySchema, client.get('/staff/tickets', { params }));

export const answerTicket = (id: string, reply: string) => client.put(`/staff/tickets/${id}/reply`, { reply });

export const closeTicket = (id: string) => client.post(`/staff/tickets/${id}/close`, {});
