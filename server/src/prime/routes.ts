import { hasPrime, userSchema } from '@elevenfold/core';
import {
  NOT_PRIME,
  primeCountReplySchema,
  primeParamsSchema,
  primeTeamsReplySchema,
  receiptSchema,
  storesReplySchema,
  type PrimeTeam,
} from '@elevenfold/core/api/prime';
import { eq } from 'drizzle-orm';
import { readUser } from '../account/users';
import { sessionOf } from '../auth/guard';
import type { Queries } from '../database/connect';
import type { Routes } from '../http/api';
import { Refusal, notFound } from '../http/refusal';
import { matches } from '../matches/tables';
import { storesOf } from './checkers';
import { redeemReceipt } from './purchases';
import { primeTeams } from './tables';

async function publishedTeams(db: Queries, matchId: string): Promise<PrimeTeam[]> {
  const rows = await db
    .select({ team: primeTeams })
    .from(matches)
    .leftJoin(primeTeams, eq(primeTeams.matchId, matches.id))
    .where(eq(matches.id, matchId))
    .orderBy(primeTeams.position);
  if (rows.length === 0) throw notFound('match');
  return rows.flatMap(({ team }) =>
    team?.publishedAt ? { ...team, publishedAt: team.publishedAt.toISOString() } : [],
  );
}

export const primeRoutes: Routes = (api, context) => {
  const { db, now, purchaseCheckers } = context;

  api.get(
    '/prime/:matchId',
    {
      schema: {
        summary: "A match's ready-made teams, for Prime members",
        params: primeParamsSchema,
        response: { 200: primeTeamsReplySchema },
      },
    },
    async (request) => {
      if (!hasPrime(await readUser(db, sessionOf(request).userId), now().getTime()))
        throw new Refusal(403, NOT_PRIME, 'Ready-made teams are for Prime members');
      return { teams: await publishedTeams(db, request.params.matchId) };
    },
  );

  api.get(
    '/prime/:matchId/count',
    {
      schema: {
        summary: 'How many ready-made teams a match has',
        params: primeParamsSchema,
        response: { 200: primeCountReplySchema },
      },
    },
    async ({ params }) => ({ count: (await publishedTeams(db, params.matchId)).length }),
  );

  api.get(
    '/purchases/stores',
    { schema: { summary: 'The stores whose purchases this server can check', response: { 200: storesReplySchema } } },
    () => ({ stores: storesOf(purchaseCheckers) }),
  );

  api.post(
    '/purchases',
    {
      schema: { summary: 'Check a Prime purchase with its store', body: receiptSchema, response: { 200: userSchema } },
    },
    async (request) => {
      const { userId } = sessionOf(request);
      await redeemReceipt(context, userId, request.body);
      return readUser(db, userId);
    },
  );
};
