import type { Results } from '@elevenfold/core/api/results';
import { doublePrecision, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../account/tables';

/** Boards are named by their match's id. This one ranks each user's best team from any match. */
export const OVERALL = 'overall';

/** A row for each published leaderboard. A match's results are out once it has one. */
export const boards = pgTable('boards', {
  board: text().primaryKey(),
  entrants: integer().notNull(),
  dreamTeam: jsonb().$type<Results['dreamTeam']>(),
});

export const leaderboardEntries = pgTable(
  'leaderboard_entries',
  {
    board: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    bestScore: doublePrecision().notNull(),
    /** Ties share a rank. `position` tells them apart, for paging. */
    rank: integer().notNull(),
    position: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.board] }), index().on(table.board, table.position)],
);
