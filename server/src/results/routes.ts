import { idParamsSchema } from '@elevenfold/core/api/matches';
import {
  LEADERBOARD_PAGE,
  NO_RESULTS,
  leaderboardQuerySchema,
  leaderboardReplySchema,
  resultsReplySchema,
} from '@elevenfold/core/api/results';
import { and, between, eq, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import { sessionOf } from '../auth/guard';
import type { Queries } from '../database/connect';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { loadSquad } from '../matches/squads';
import { OVERALL, boards, leaderboardEntries } from './tables';

const { board: boardName, userId, bestScore, rank, position } = leaderboardEntries;

const entriesOf = (db: Queries, board: string, which: SQL) =>
  db
    .select({ userId, bestScore, rank, position, displayName: users.displayName })
    .from(leaderboardEntries)
    .innerJoin(users, eq(users.id, userId))
    .where(and(eq(boardName, board), which));

async function standingIn(db: Queries, board: string, askerId: string) {
  const [published] = await db.select().from(boards).where(eq(boards.board, board));
  const [me = null] = await entriesOf(db, board, eq(userId, askerId));
  return published && { ...published, me };
}

export const resultRoutes: Routes = (api, { db, now }) => {
  // A correction may be published between two statements, and a reply must not mix old and new.
  const inOneMoment = <T>(read: (tx: Queries) => Promise<T>) =>
    db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });

  api.get(
    '/matches/:id/results',
    {
      schema: {
        summary: 'Points, dream team and rank, once completed',
        params: idParamsSchema,
        response: { 200: resultsReplySchema },
      },
    },
    (request) =>
      inOneMoment(async (tx) => {
        const { match, players } = await loadSquad(tx, request.params.id, now());
        const standing = await standingIn(tx, match.id, sessionOf(request).userId);
        if (match.status !== 'completed' || !standing) throw new Refusal(409, 'no_results', NO_RESULTS[match.status]);
        return { ...standing, match, players: [...players] };
      }),
  );

  api.get(
    '/leaderboard',
    {
      schema: {
        summary: 'Users by best team score',
        querystring: leaderboardQuerySchema,
        response: { 200: leaderboardReplySchema },
      },
    },
    (request) =>
      inOneMoment(async (tx) => {
        const board = request.query.matchId || OVERALL;
        const last = request.query.after + LEADERBOARD_PAGE;
        const entries = await entriesOf(tx, board, between(position, request.query.after + 1, last)).orderBy(position);
        const { entrants = 0, me = null } = (await standingIn(tx, board, sessionOf(request).userId)) ?? {};
        return { entrants, me, entries, next: last < entrants ? last : null };
      }),
  );
};
