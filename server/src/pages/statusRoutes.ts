import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';

/** What anyone may read: the server's health and the API's description. */
export const statusRoutes: Routes = (api, { db }) => {
  const config = { public: true };

  api.get(
    '/health',
    {
      config,
      schema: {
        summary: 'Whether the server can reach its database',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await db.execute(sql`select 1`).catch(() => {
        throw new Refusal(503, 'no_database', 'The database does not answer');
      });
      return { status: 'ok' as const };
    },
  );

  api.get('/openapi.json', { config, schema: { summary: 'This description' } }, () => api.swagger());
};
