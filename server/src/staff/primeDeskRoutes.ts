import { idParamsSchema } from '@elevenfold/core/api/matches';
import {
  primeChangeSchema,
  primeDeskSchema,
  primeTeamParamsSchema,
  primeUploadSchema,
  publicationSchema,
} from '@elevenfold/core/api/staff';
import { addPrimeTeams, changePrimeTeam, deletePrimeTeam, publishPrimeTeams, viewPrime } from '../desk/primeTeams';
import type { Routes } from '../http/api';
import { deskOf } from './deskOf';

const UPLOAD_LIMIT = 256 * 1024;

export const primeDeskRoutes: Routes = (api, context) => {
  const ofMatch = { params: idParamsSchema, response: { 200: primeDeskSchema } };
  const ofTeam = { ...ofMatch, params: primeTeamParamsSchema };

  api.get(
    '/staff/matches/:id/prime',
    { schema: { summary: "A match's Prime teams, drafts included", ...ofMatch } },
    (request) => viewPrime(deskOf(context, request), request.params.id),
  );

  api.post(
    '/staff/matches/:id/prime',
    { bodyLimit: UPLOAD_LIMIT, schema: { summary: 'Add Prime teams as drafts', ...ofMatch, body: primeUploadSchema } },
    (request) => addPrimeTeams(deskOf(context, request), request.params.id, request.body.teams),
  );

  api.post(
    '/staff/matches/:id/prime/publication',
    { schema: { summary: 'Publish or withdraw Prime teams', ...ofMatch, body: publicationSchema } },
    (request) => publishPrimeTeams(deskOf(context, request), request.params.id, request.body),
  );

  api.patch(
    '/staff/matches/:id/prime/:teamId',
    { schema: { summary: "Change a Prime team's note or players", ...ofTeam, body: primeChangeSchema } },
    (request) => changePrimeTeam(deskOf(context, request), request.params.id, request.params.teamId, request.body),
  );

  api.delete(
    '/staff/matches/:id/prime/:teamId',
    { schema: { summary: 'Delete a Prime team that is not published', ...ofTeam } },
    (request) => deletePrimeTeam(deskOf(context, request), request.params.id, request.params.teamId),
  );
};
