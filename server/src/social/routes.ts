import { providersReplySchema, socialStartReplySchema, socialStartSchema } from '@elevenfold/core/api/social';
import { z } from 'zod';
import { spend } from '../auth/allowances';
import type { Routes } from '../http/api';
import { clientOf } from '../http/client';
import { beginAttempt, endAttempt } from './attempts';
import { CALLBACK_PATH } from './providers';

const OVER_PAGE = `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>Elevenfold</title></head>
<body style="margin: 0; padding: 2rem 1rem; background: #2b0540; color: #fff; font: 16px/1.6 system-ui, sans-serif">
<main><h1>This sign-in is over</h1><p>Close this page, and sign in again from Elevenfold.</p></main></body></html>`;

export const socialRoutes: Routes = (api, context) => {
  const config = { public: true };

  api.get(
    '/auth/social/providers',
    { config, schema: { summary: 'The social sign-ins that are set up', response: { 200: providersReplySchema } } },
    () => ({ providers: context.social?.providers.map(({ id, name }) => ({ id, name })) ?? [] }),
  );

  api.post(
    '/auth/social/start',
    {
      config,
      schema: { summary: 'Begin a social sign-in', body: socialStartSchema, response: { 200: socialStartReplySchema } },
    },
    async (request) => {
      await spend(context.db, { key: `social/client/${clientOf(request)}`, most: 2000, minutes: 10 }, context.now());
      return { url: (await beginAttempt(context, request.body)).href };
    },
  );

  api.get(
    CALLBACK_PATH,
    {
      config,
      exposeHeadRoute: false,
      // In a browser the sign-in is a pop-up, and this header would cut it off from the app that opened it.
      helmet: { crossOriginOpenerPolicy: false },
      schema: {
        summary: 'Where a provider sends the browser back to',
        querystring: z.object({ state: z.string().default('') }).catchall(z.string()),
      },
    },
    async ({ query }, reply) => {
      const way = await endAttempt(context, new URLSearchParams(query));
      return way ? reply.redirect(way.href, 303) : reply.code(400).type('text/html; charset=utf-8').send(OVER_PAGE);
    },
  );
};
