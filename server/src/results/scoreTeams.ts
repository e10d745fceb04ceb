import { bestScoreOf, unpackLineup, type Match, type Squad } from '@elevenfold/core';
import { sql } from 'drizzle-orm';
import type { Queries } from '../database/connect';
import { records } from '../sync/tables';
import { gatherScores } from './boards';

// Small enough that requests are answered between pages, and that memory does not grow with the match.
const PAGE = sql.raw('5000');

/** Gathers each user's best score among the lineups that the server received before the start. */
export async function scoreTeams(tx: Queries, squad: Squad<Match>): Promise<void> {
  const { id, startsAt } = squad.match;
  await tx.execute(sql`create temporary table page_bests (user_id uuid, score float8) on commit drop`);
  await tx.execute(sql`
    declare ranked no scroll cursor for
    select user_id, case when received_at < ${startsAt} then lineup else ranked_lineup end as lineup
    from ${records} where scope = ${id} and (received_at < ${startsAt} or ranked_at < ${startsAt})`);

  for (;;) {
    const { rows } = await tx.execute<{ user_id: string; lineup: string }>(sql`fetch ${PAGE} from ranked`);
    if (rows.length === 0) break;
    const bests = new Map<string, number>();
    for (const row of rows) {
      const best = bestScoreOf(bests.get(row.user_id) ?? null, unpackLineup(row.lineup, squad), squad);
      if (best !== null) bests.set(row.user_id, best);
    }
    await tx.execute(sql`
      insert into page_bests
      select * from unnest(${sql.param([...bests.keys()])}::uuid[], ${sql.param([...bests.values()])}::float8[])`);
  }
  await gatherScores(tx, sql`select user_id, max(score) from page_bests group by user_id`);
}
