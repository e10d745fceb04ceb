import type { Change, Clamps, RecordKind, Tally } from '@elevenfold/core/sync';
import { bigint, index, json, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { instant } from '../database/columns';

const scoped = () => ({
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** A match id, or "account". */
  scope: text().notNull(),
  version: bigint({ mode: 'number' }).notNull(),
});

/** Strategies, teams, presets and settings. The lineup columns are set for teams alone. */
export const records = pgTable(
  'records',
  {
    ...scoped(),
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    lineup: text(),
    receivedAt: instant(),
    rankedLineup: text(),
    rankedAt: instant(),
    clamps: json().$type<Clamps>(),
    body: json().$type<Change['record']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id, table.kind] }),
    index().on(table.userId, table.version),
    index().on(table.scope, table.userId),
  ],
);

/** What each user holds in each scope, kept up by every write. */
export const holdings = pgTable('holdings', { ...scoped(), tally: jsonb().$type<Tally>().notNull() }, (table) => [
  primaryKey({ columns: [table.userId, table.scope] }),
  index().on(table.scope),
]);
