import type { Match } from '@elevenfold/core';
import type { Api } from '@elevenfold/server/http/api';
import { notFound } from '@elevenfold/server/http/refusal';
import { z } from 'zod';
import { STEPS, type Step } from '../league/fixtures';
import { renderDevPage, type DevState } from './render';

interface DevControls extends DevState {
  listMatches: () => Promise<Match[]>;
  moveOn: (matchId: string, step: Step) => Promise<void>;
}

export function addDevPage(api: Api, controls: DevControls): void {
  const config = { public: true };
  // The page's buttons say everything in their path.
  api.addContentTypeParser('application/x-www-form-urlencoded', (_request, _body, done) => done(null));

  api.get('/dev', { config }, async (_, reply) =>
    reply.type('text/html').send(renderDevPage(controls, await controls.listMatches())),
  );

  api.get('/dev/alerts', { config }, () => controls.alerts);

  api.post(
    '/dev/matches/:id/:step',
    { config, schema: { params: z.object({ id: z.string(), step: z.enum(STEPS) }) } },
    async ({ params }, reply) => {
      await controls.moveOn(params.id, params.step);
      return reply.redirect('/dev', 303);
    },
  );

  api.post(
    '/dev/switches/:name/:option',
    { config, schema: { params: z.object({ name: z.string(), option: z.string() }) } },
    ({ params }, reply) => {
      const chosen = new Map(Object.entries(controls.switches)).get(params.name);
      if (!chosen?.options.includes(params.option)) throw notFound('switch');
      chosen.value = params.option;
      return reply.redirect('/dev', 303);
    },
  );
}
