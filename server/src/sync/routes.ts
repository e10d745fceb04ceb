import { strategySchema, teamSchema } from '@elevenfold/core';
import { idParamsSchema } from '@elevenfold/core/api/matches';
import * as contract from '@elevenfold/core/api/sync';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { sessionOf } from '../auth/guard';
import { only } from '../database/connect';
import type { Api, Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { pullChanges, summarise } from './pull';
import { pushChanges } from './push';

type Asker = Pick<FastifyRequest, 'session' | 'headers'>;

/** Where the asker's records are kept. */
export interface SyncStore {
  push(asker: Asker, changes: readonly unknown[]): Promise<contract.PushReply>;
  pull(asker: Asker, query: contract.PullQuery): Promise<contract.PullReply>;
  summarise(asker: Asker, since: number): Promise<contract.Summary>;
}

const PUSH_LIMIT = 2 * 1024 * 1024;

// Every record was checked on its way in. Checking a thousand again on their way out would double the cost.
const unchecked = { serializerCompiler: () => (body: unknown) => JSON.stringify(body) };

const SINGLE_ROUTES = [
  { url: '/strategies/:id', kind: 'strategy', body: strategySchema, served: strategySchema },
  { url: '/teams/:id', kind: 'team', body: teamSchema, served: contract.servedTeamSchema },
] as const;

export function addSyncRoutes(api: Api, store: SyncStore): void {
  api.post(
    '/sync',
    {
      ...unchecked,
      bodyLimit: PUSH_LIMIT,
      schema: { summary: 'Store many records', body: contract.pushSchema, response: { 200: contract.pushReplySchema } },
    },
    (request) => store.push(request, request.body.changes),
  );

  api.get(
    '/sync',
    {
      ...unchecked,
      schema: {
        summary: 'Records changed since a version',
        querystring: contract.pullQuerySchema,
        response: { 200: contract.pullReplySchema },
      },
    },
    (request) => store.pull(request, request.query),
  );

  api.get(
    '/sync/summary',
    {
      schema: {
        summary: 'What the user holds in each match',
        querystring: contract.sinceQuerySchema,
        response: { 200: contract.summaryReplySchema },
      },
    },
    (request) => store.summarise(request, request.query.since),
  );

  for (const { url, kind, body, served } of SINGLE_ROUTES)
    api.put(
      url,
      { schema: { summary: `Store one ${kind}`, params: idParamsSchema, body, response: { 200: served } } },
      async (request) => {
        const record = request.body;
        if (record.id !== request.params.id)
          throw new Refusal(400, 'malformed', 'The path and the record name different ids');
        const {
          changes,
          refused: [refusal],
        } = await store.push(request, [{ kind, record }]);
        if (refusal) throw new Refusal(contract.REFUSAL_STATUS[refusal.code], refusal.code, refusal.message);
        return only(changes).record as z.output<typeof served>;
      },
    );
}

export const syncRoutes: Routes = (api, { db, now }) =>
  addSyncRoutes(api, {
    push: (asker, changes) => pushChanges(db, sessionOf(asker).userId, changes, now()),
    pull: (asker, query) => pullChanges(db, sessionOf(asker).userId, query, now()),
    summarise: (asker, since) => summarise(db, sessionOf(asker).userId, since, now()),
  });
