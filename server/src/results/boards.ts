import type { Results } from '@elevenfold/core/api/results';
import { eq, sql, type SQL } from 'drizzle-orm';
import { users } from '../account/tables';
import type { Queries } from '../database/connect';
import { OVERALL, boards, leaderboardEntries } from './tables';

/** Where a transaction gathers the (user_id, score) rows of the board that it publishes next. */
const SCORES = sql.identifier('gathered_scores');

/** Runs work on the leaderboards alone and in one transaction, so that users see all of it or none. */
export const withBoards = (db: Queries, work: (tx: Queries) => Promise<void>): Promise<void> =>
  db.transaction(async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('boards'))`);
    await tx.execute(sql`create temporary table ${SCORES} (user_id uuid, score float8) on commit drop`);
    await work(tx);
  });

export async function gatherScores(tx: Queries, rows: SQL): Promise<void> {
  await tx.execute(sql`insert into ${SCORES} ${rows}`);
}

export async function removeBoard(tx: Queries, board: string): Promise<void> {
  await tx.delete(leaderboardEntries).where(eq(leaderboardEntries.board, board));
  await tx.delete(boards).where(eq(boards.board, board));
}

/** Replaces a board with the gathered scores, ranked. Accounts deleted in the meantime drop out. */
export async function publishBoard(tx: Queries, board: string, dreamTeam: Results['dreamTeam']): Promise<void> {
  await removeBoard(tx, board);
  await tx.execute(sql`analyze ${SCORES}`);
  const { rowCount } = await tx.execute(sql`
    insert into ${leaderboardEntries} (board, user_id, best_score, rank, position)
    select ${board}, user_id, score, rank() over (order by score desc), row_number() over (order by score desc, user_id)
    from ${SCORES} join ${users} on ${users.id} = user_id`);
  await tx.execute(sql`truncate ${SCORES}`);
  await tx.insert(boards).values({ board, entrants: rowCount ?? 0, dreamTeam });
}

export async function publishOverall(tx: Queries): Promise<void> {
  await gatherScores(
    tx,
    sql`select user_id, max(best_score) from ${leaderboardEntries} where board <> ${OVERALL} group by user_id`,
  );
  await publishBoard(tx, OVERALL, null);
  // Everyone opens the leaderboard in the next minute, before the planner would learn of the new rows by itself.
  await tx.execute(sql`analyze ${leaderboardEntries}`);
}
