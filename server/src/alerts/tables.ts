import type { Device } from '@elevenfold/core/api/devices';
import { bigint, boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';
import { sessions } from '../auth/tables';
import { instant } from '../database/columns';
import { matches } from '../matches/tables';

const platform = () => text().$type<Device['platform']>().notNull();

export const devices = pgTable(
  'devices',
  {
    sessionHash: text()
      .primaryKey()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    /** A session's row outlives a deleted account, and its token must not. */
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    platform: platform(),
    token: text().notNull().unique(),
  },
  (table) => [index().on(table.userId)],
);

/** One announcement or correction on its way through one gateway. It is removed once nothing is left to send. */
export const alerts = pgTable('alerts', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  matchId: text()
    .notNull()
    .references(() => matches.id, { onDelete: 'cascade' }),
  platform: platform(),
  correction: boolean().notNull(),
  /** Its deliveries have been listed, which happens once. */
  addressed: boolean().notNull().default(false),
});

/** The devices that an alert has yet to reach. */
export const deliveries = pgTable(
  'deliveries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    alertId: integer()
      .notNull()
      .references(() => alerts.id, { onDelete: 'cascade' }),
    sessionHash: text()
      .notNull()
      .references(() => devices.sessionHash, { onDelete: 'cascade' }),
    dueAt: instant().notNull(),
    tries: integer().notNull().default(0),
  },
  (table) => [index().on(table.alertId, table.dueAt), index().on(table.sessionHash)],
);
