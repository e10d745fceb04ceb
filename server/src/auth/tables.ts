import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { instant } from '../database/columns';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted. The row then names nobody, and only tells its device to wipe its copy. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

export const allowances = pgTable('allowances', {
  keyHash: text().primaryKey(),
  used: integer().notNull(),
  expiresAt: instant().notNull(),
});
