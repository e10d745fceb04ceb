import type { Ticket } from '@elevenfold/core/api/support';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { instant, shortId } from '../database/columns';

export const tickets = pgTable(
  'tickets',
  {
    id: shortId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    message: text().notNull(),
    appVersion: text().notNull(),
    status: text().$type<Ticket['status']>().notNull().default('open'),
    reply: text(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.status, table.createdAt)],
);

export const toTicket = (row: typeof tickets.$inferSelect): Ticket => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});
