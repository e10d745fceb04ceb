import { idParamsSchema } from '@elevenfold/core/api/matches';
import {
  announcementSchema,
  completionSchema,
  deskListQuerySchema,
  deskListReplySchema,
  deskMatchSchema,
  fixtureChangeSchema,
  fixtureInputSchema,
  lastSquadsReplySchema,
  squadEditSchema,
  squadImportSchema,
} from '@elevenfold/core/api/staff';
import type { FastifyRequest } from 'fastify';
import {
  abandonMatch,
  announceXI,
  completeMatch,
  createFixture,
  editSquad,
  findTwin,
  importSquad,
  updateFixture,
  type Desk,
} from '../desk';
import { refuse } from '../desk/change';
import { lastSquads, listFixtures, viewMatch } from '../desk/views';
import type { Routes } from '../http/api';
import { deskOf } from './deskOf';

export const matchDeskRoutes: Routes = (api, context) => {
  const oneMatch = { params: idParamsSchema, response: { 200: deskMatchSchema } };

  /** Every change answers with the match as it now stands. */
  async function change(
    request: Pick<FastifyRequest, 'session'> & { params: { id: string } },
    work: (desk: Desk, matchId: string) => Promise<unknown>,
  ) {
    const desk = deskOf(context, request);
    await work(desk, request.params.id);
    return viewMatch(desk, request.params.id);
  }

  api.get(
    '/staff/matches',
    {
      schema: {
        summary: 'Fixtures at one stage',
        querystring: deskListQuerySchema,
        response: { 200: deskListReplySchema },
      },
    },
    (request) => listFixtures(deskOf(context, request), request.query),
  );

  api.post(
    '/staff/matches',
    { schema: { summary: 'Create a fixture', body: fixtureInputSchema, response: { 201: deskMatchSchema } } },
    async (request, reply) => {
      const desk = deskOf(context, request);
      if (await findTwin(desk, request.body)) throw refuse('These sides already have a fixture at that time');
      const { id } = await createFixture(desk, request.body);
      return reply.code(201).send(await viewMatch(desk, id));
    },
  );

  api.get(
    '/staff/matches/:id',
    { schema: { summary: 'A match with its entered points and its history', ...oneMatch } },
    (request) => viewMatch(deskOf(context, request), request.params.id),
  );

  api.patch(
    '/staff/matches/:id',
    { schema: { summary: 'Edit, feature or move a fixture', ...oneMatch, body: fixtureChangeSchema } },
    (request) => change(request, (desk, id) => updateFixture(desk, id, request.body)),
  );

  api.get(
    '/staff/matches/:id/last-squads',
    {
      schema: {
        summary: "Each side's squad in its last match",
        params: idParamsSchema,
        response: { 200: lastSquadsReplySchema },
      },
    },
    async (request) => ({ squads: await lastSquads(deskOf(context, request), request.params.id) }),
  );

  api.post(
    '/staff/matches/:id/squad',
    { schema: { summary: "Import a sheet's players", ...oneMatch, body: squadImportSchema } },
    (request) => change(request, (desk, id) => importSquad(desk, id, request.body.rows, request.body)),
  );

  api.patch(
    '/staff/matches/:id/squad',
    { schema: { summary: 'Edit, withdraw and add players', ...oneMatch, body: squadEditSchema } },
    (request) => change(request, (desk, id) => editSquad(desk, id, request.body)),
  );

  api.put(
    '/staff/matches/:id/xi',
    { schema: { summary: 'Announce or correct the XI', ...oneMatch, body: announcementSchema } },
    (request) => change(request, (desk, id) => announceXI(desk, id, request.body)),
  );

  api.put(
    '/staff/matches/:id/points',
    { schema: { summary: 'Complete the match, or correct its points', ...oneMatch, body: completionSchema } },
    (request) => change(request, (desk, id) => completeMatch(desk, id, request.body.points)),
  );

  api.post('/staff/matches/:id/abandon', { schema: { summary: 'Abandon the match', ...oneMatch } }, (request) =>
    change(request, abandonMatch),
  );
};
