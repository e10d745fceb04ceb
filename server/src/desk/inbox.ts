import { hasPrime } from '@elevenfold/core';
import { INBOX_PAGE, type Inbox } from '@elevenfold/core/api/staff';
import type { Ticket } from '@elevenfold/core/api/support';
import { asc, count, desc, eq } from 'drizzle-orm';
import { users } from '../account/tables';
import { notFound } from '../http/refusal';
import { tickets, toTicket } from '../support/tables';
import { inTransaction, record, type Desk } from './change';

/** Open tickets come longest-waiting first, and the others newest first. */
export async function listTickets(
  { db, now }: Desk,
  { status, offset }: { status: Ticket['status']; offset: number },
): Promise<Inbox> {
  const rows = await db
    .select()
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId))
    .where(eq(tickets.status, status))
    .orderBy((status === 'open' ? asc : desc)(tickets.createdAt), tickets.id)
    .limit(INBOX_PAGE)
    .offset(offset);
  const counts = { open: 0, answered: 0, closed: 0 };
  for (const row of await db.select({ status: tickets.status, total: count() }).from(tickets).groupBy(tickets.status))
    counts[row.status] = row.total;
  return {
    counts,
    tickets: rows.map(({ tickets: ticket, users: { displayName, isPrime, primeExpiresAt } }) => ({
      ...toTicket(ticket),
      displayName,
      isPrime: hasPrime({ isPrime, primeExpiresAt: primeExpiresAt?.toISOString() ?? null }, now().getTime()),
    })),
  };
}

const changeTicket = (
  outer: Desk,
  ticketId: string,
  change: Partial<Pick<Ticket, 'status' | 'reply'>>,
  summary: string,
) =>
  inTransaction(outer, async (desk) => {
    const { rowCount } = await desk.db.update(tickets).set(change).where(eq(tickets.id, ticketId));
    if (!rowCount) throw notFound('ticket');
    await record(desk, summary, { ticketId });
  });

export const answerTicket = (desk: Desk, ticketId: string, reply: string): Promise<void> =>
  changeTicket(desk, ticketId, { status: 'answered', reply }, 'Answered a ticket');

export const closeTicket = (desk: Desk, ticketId: string): Promise<void> =>
  changeTicket(desk, ticketId, { status: 'closed' }, 'Closed a ticket');
