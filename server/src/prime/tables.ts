import type { Store } from '@elevenfold/core/api/prime';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { instant, shortId } from '../database/columns';
import { matches } from '../matches/tables';

export const primeTeams = pgTable(
  'prime_teams',
  {
    id: shortId(),
    matchId: text()
      .notNull()
      .references(() => matches.id),
    /** The order in which editors added them. */
    position: integer().generatedAlwaysAsIdentity(),
    playerIds: text().array().notNull(),
    captainId: text().notNull(),
    vcId: text().notNull(),
    note: text().notNull(),
    /** Null for a draft, and for a team that was withdrawn. */
    publishedAt: instant(),
  },
  (table) => [index().on(table.matchId)],
);

/** The store subscriptions that a user's `isPrime` and `primeExpiresAt` follow. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<Store>().notNull(),
    reference: text().notNull(),
    /** Null once a newer purchase has taken its place. The row then only keeps anyone from using it again. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    /** When its access ends, or ended. */
    endsAt: instant().notNull(),
    checkAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.reference] }),
    index().on(table.userId),
    index().on(table.checkAt),
  ],
);
