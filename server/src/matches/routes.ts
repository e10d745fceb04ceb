import { fixturesReplySchema, idParamsSchema, squadReplySchema } from '@elevenfold/core/api/matches';
import dayjs from 'dayjs';
import { gt, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { batched } from '../database/batched';
import { only } from '../database/connect';
import type { Routes } from '../http/api';
import { notFound } from '../http/refusal';
import { prepareShared, sendShared, type SharedReply } from '../http/sharedReplies';
import { loadSquad, toMatch } from './squads';
import { matches } from './tables';

const LISTED_DAYS = 30;
const LIST = 'list';

/** Every request asks the database whether anything changed, so no process ever serves a stale XI. */
export const matchRoutes: Routes = (api, { db, now }) => {
  const replies = new LRUCache<string, SharedReply, () => Promise<unknown>>({
    max: 500,
    fetchMethod: async (_key, _stale, { context: read }) => prepareShared(await read()),
  });

  const edition = sql<string>`concat_ws('/', ${matches.id}, ${matches.revision}, ${matches.startsAt} <= ${sql.placeholder('now')})`;
  const listed = gt(matches.startsAt, sql.placeholder('from'));
  const listEdition = db
    .select({ key: sql<string | null>`md5(string_agg(${edition}, ',' order by ${matches.id}))` })
    .from(matches)
    .where(listed)
    .prepare('list_edition');
  const list = db.select().from(matches).where(listed).orderBy(matches.startsAt).prepare('list_matches');
  const squadEditions = db
    .select({ id: matches.id, key: edition })
    .from(matches)
    .where(sql`${matches.id} = any(${sql.placeholder('ids')})`)
    .prepare('squad_editions');

  const listMoment = () => ({ now: now(), from: dayjs(now()).subtract(LISTED_DAYS, 'day').toDate() });
  const editionOfList = batched(async () => [[LIST, only(await listEdition.execute(listMoment())).key]]);
  const editionOfSquad = batched(async (ids) =>
    (await squadEditions.execute({ ids, now: now() })).map(({ id, key }) => [id, key]),
  );

  async function readList() {
    const moment = listMoment();
    const rows = await list.execute(moment);
    return { matches: rows.map((row) => ({ ...toMatch(row, moment.now), revision: row.revision })) };
  }

  api.get(
    '/matches',
    {
      compress: false,
      schema: {
        summary: `Fixtures to come, and those of the last ${LISTED_DAYS} days`,
        response: { 200: fixturesReplySchema },
      },
    },
    async (_request, reply) =>
      sendShared(reply, await replies.forceFetch(`${LIST}/${await editionOfList(LIST)}`, { context: readList })),
  );

  api.get(
    '/matches/:id/players',
    {
      compress: false,
      schema: { summary: 'A fixture with both squads', params: idParamsSchema, response: { 200: squadReplySchema } },
    },
    async ({ params: { id } }, reply) => {
      const current = await editionOfSquad(id);
      if (!current) throw notFound('match');
      const read = () => loadSquad(db, id, now()).then(({ match, players }) => ({ match, players }));
      return sendShared(reply, await replies.forceFetch(current, { context: read }));
    },
  );
};
