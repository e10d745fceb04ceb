import { strategySchema, teamSchema } from '@elevenfold/core';
import { idParamsSchema } from '@elevenfold/core/api/matches';
import {
  REFUSAL_STATUS,
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushSchema,
  servedTeamSchema,
  sinceQuerySchema,
  summaryReplySchema,
} from '@elevenfold/core/api/sync';
import { sessionOf } from '../auth/guard';
import { only } from '../database/connect';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { pullChanges, summarise } from './pull';
import { pushChanges } from './push';

const PUSH_LIMIT = 2 * 1024 * 1024;

// Every record was checked on its way in. Checking a thousand again on their way out would double the cost.
const unchecked = { serializerCompiler: () => (body: unknown) => JSON.stringify(body) };

const SINGLE_ROUTES = [
  { url: '/strategies/:id', kind: 'strategy', body: strategySchema, served: strategySchema },
  { url: '/teams/:id', kind: 'team', body: teamSchema, served: servedTeamSchema },
] as const;

export const syncRoutes: Routes = (api, { db, now }) => {
  api.post(
    '/sync',
    {
      ...unchecked,
      bodyLimit: PUSH_LIMIT,
      schema: { summary: 'Store many records', body: pushSchema, response: { 200: pushReplySchema } },
    },
    (request) => pushChanges(db, sessionOf(request).userId, request.body.changes, now()),
  );

  api.get(
    '/sync',
    {
      ...unchecked,
      schema: {
        summary: 'Records changed since a version',
        querystring: pullQuerySchema,
        response: { 200: pullReplySchema },
      },
    },
    (request) => pullChanges(db, sessionOf(request).userId, request.query, now()),
  );

  api.get(
    '/sync/summary',
    {
      schema: {
        summary: 'What the user holds in each match',
        querystring: sinceQuerySchema,
        response: { 200: summaryReplySchema },
      },
    },
    (request) => summarise(db, sessionOf(request).userId, request.query.since, now()),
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
        } = await pushChanges(db, sessionOf(request).userId, [{ kind, record }], now());
        if (refusal) throw new Refusal(REFUSAL_STATUS[refusal.code], refusal.code, refusal.message);
        return only(changes).record as typeof served._output;
      },
    );
};
