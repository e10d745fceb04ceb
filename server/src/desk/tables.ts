import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { instant } from '../database/columns';
import { matches } from '../matches/tables';
import { tickets } from '../support/tables';

/** Who changed what. People are held only by keys that empty themselves, so a deleted account leaves no trace. */
export const staffChanges = pgTable(
  'staff_changes',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    at: instant().notNull(),
    via: text().$type<'site' | 'command'>().notNull(),
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    matchId: text().references(() => matches.id, { onDelete: 'cascade' }),
    ticketId: text().references(() => tickets.id, { onDelete: 'set null' }),
    /** Never an e-mail address, a user's id or a ticket's text. */
    summary: text().notNull(),
  },
  (table) => [index().on(table.matchId), index().on(table.editorId), index().on(table.ticketId)],
);
