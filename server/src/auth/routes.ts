import {
  codeRequestSchema,
  credentialsSchema,
  signInQuerySchema,
  signInReplySchema,
  type Credentials,
} from '@elevenfold/core/api/auth';
import { emailIdentity, type Identity } from '../account/users';
import type { Routes } from '../http/api';
import { clientOf } from '../http/client';
import { redeemSocialToken } from '../social/redeem';
import { redeemCode, sendCode } from './codes';
import { sessionOf } from './guard';
import { endSession, openSession } from './sessions';

export const authRoutes: Routes = (api, context) => {
  const { db, now } = context;

  async function identify(credentials: Credentials, client: string): Promise<Identity> {
    if ('socialToken' in credentials) return redeemSocialToken(context, credentials);
    await redeemCode(context, { email: credentials.email, client }, credentials.code);
    return emailIdentity(credentials.email);
  }

  api.post(
    '/auth/code',
    { config: { public: true }, schema: { summary: 'E-mail a sign-in code', body: codeRequestSchema } },
    async (request, reply) => {
      await sendCode(context, { email: request.body.email, client: clientOf(request) });
      return reply.code(204).send();
    },
  );

  api.post(
    '/auth/signin',
    {
      config: { public: true },
      schema: {
        summary: 'Trade a code or a social token for a session',
        querystring: signInQuerySchema,
        body: credentialsSchema,
        response: { 200: signInReplySchema },
      },
    },
    async (request) => openSession(db, await identify(request.body, clientOf(request)), request.query.client, now()),
  );

  api.post('/auth/signout', { schema: { summary: 'End this session' } }, async (request, reply) => {
    await endSession(db, sessionOf(request).tokenHash);
    return reply.code(204).send();
  });
};
