import { fixturesReplySchema, idParamsSchema, squadReplySchema } from '@elevenfold/core/api/matches';
import dayjs from 'dayjs';
import { eq, gt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { only } from '../database/connect';
import type { Routes } from '../http/api';
import { notFound } from '../http/refusal';
import { prepareShared, sendShared, type SharedReply } from '../http/sharedReplies';
import { loadSquad, toMatch } from './squads';
import { matches } from './tables';

const LISTED_DAYS = 30;

/** Every request asks the database whether anything changed, so no process ever serves a stale XI. */
export const matchRoutes: Routes = (api, { db, now }) => {
  const replies = new LRUCache<string, SharedReply, () => Promise<unknown>>({
    max: 500,
    fetchMethod: async (_key, _stale, { context: read }) => prepareShared(await read()),
  });

  const edition = sql<string>`concat_ws('/', ${matches.id}, ${matches.revision}, ${matches.startsAt} <= ${sql.placeholder('now')})`;
  const listed = gt(matches.startsAt, sql.placeholder('from'));
  const listEdition = db
    .select({ key: sql<string>`concat('list/', md5(string_agg(${edition}, ',' order by ${matches.id})))` })
    .from(matches)
    .where(listed)
    .prepare('list_edition');
  const list = db.select().from(matches).where(listed).orderBy(matches.startsAt).prepare('list_matches');
  const squadEdition = db
    .select({ key: edition })
    .from(matches)
    .where(eq(matches.id, sql.placeholder('id')))
    .prepare('squad_edition');

  api.get(
    '/matches',
    {
      compress: false,
      schema: {
        summary: `Fixtures to come, and those of the last ${LISTED_DAYS} days`,
        response: { 200: fixturesReplySchema },
      },
    },
    async (_request, reply) => {
      const moment = { now: now(), from: dayjs(now()).subtract(LISTED_DAYS, 'day').toDate() };
      const read = async () => ({
        matches: (await list.execute(moment)).map((row) => ({ ...toMatch(row, moment.now), revision: row.revision })),
      });
      return sendShared(
        reply,
        await replies.forceFetch(only(await listEdition.execute(moment)).key, { context: read }),
      );
    },
  );

  api.get(
    '/matches/:id/players',
    {
      compress: false,
      schema: { summary: 'A fixture with both squads', params: idParamsSchema, response: { 200: squadReplySchema } },
    },
    async ({ params: { id } }, reply) => {
      const moment = now();
      const [current] = await squadEdition.execute({ id, now: moment });
      if (!current) throw notFound('match');
      const read = () => loadSquad(db, id, moment).then(({ match, players }) => ({ match, players }));
      return sendShared(reply, await replies.forceFetch(current.key, { context: read }));
    },
  );
};
