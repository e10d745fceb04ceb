import type { Match, Role } from '@elevenfold/core';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  smallint,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { instant, shortId } from '../database/columns';

export const matches = pgTable(
  'matches',
  {
    id: shortId(),
    providerId: text().notNull().default(''),
    format: text().$type<Match['format']>().notNull(),
    teamA: text().notNull(),
    teamB: text().notNull(),
    startsAt: instant().notNull(),
    /** Null until staff end the match. Upcoming and Live follow the clock. */
    outcome: text().$type<'completed' | 'abandoned'>(),
    xiAnnounced: boolean().notNull().default(false),
    featured: boolean().notNull().default(false),
    /** Raised by every change to the match or its players. Cached replies are good while it stands. */
    revision: integer().notNull().default(0),
  },
  (table) => [index().on(table.startsAt)],
);

export const players = pgTable(
  'players',
  {
    id: shortId(),
    matchId: text()
      .notNull()
      .references(() => matches.id),
    slot: smallint().notNull(),
    name: text().notNull(),
    realTeam: text().notNull(),
    role: text().$type<Role>().notNull(),
    credits: numeric({ precision: 3, scale: 1, mode: 'number' }).notNull(),
    selectionPct: doublePrecision().notNull(),
    selectionEstimated: boolean().notNull().default(false),
    inXI: boolean('in_xi').notNull().default(false),
    substitute: boolean().notNull().default(false),
    withdrawn: boolean().notNull().default(false),
    /** What staff have entered. Users never see it. */
    enteredPoints: doublePrecision(),
    /** What the scoring job published, together with the dream team and the ranks. */
    points: doublePrecision(),
  },
  (table) => [unique().on(table.matchId, table.slot)],
);
