import { ACCOUNT_DELETED } from '@elevenfold/core/api/error';
import { sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { readUser } from '../account/users';
import { batched } from '../database/batched';
import type { Routes } from '../http/api';
import { Refusal } from '../http/refusal';
import { hashOf } from './secrets';
import { sessions } from './tables';

export interface Session {
  tokenHash: string;
  userId: string;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no session. */
    public?: boolean;
  }
  interface FastifyRequest {
    session: Session | null;
  }
}

export const signedOut = () => new Refusal(401, 'signed_out', 'Sign in to continue');

export const accountDeleted = () => new Refusal(401, ACCOUNT_DELETED, 'This account was deleted');

export function sessionOf({ session }: Pick<FastifyRequest, 'session'>): Session {
  if (!session) throw signedOut();
  return session;
}

/** Every route needs a session unless it says that it is public, and every route under /staff needs an editor's. */
export const guardRoutes: Routes = (api, { db, now }) => {
  const findSessions = db
    .select()
    .from(sessions)
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')})`)
    .prepare('find_sessions');
  const findSession = batched(async (hashes) =>
    (await findSessions.execute({ hashes })).map((session) => [session.tokenHash, session]),
  );

  api.decorateRequest('session', null);
  api.addHook('onRequest', async (request) => {
    const { config, url } = request.routeOptions;
    if (url === undefined || config.public) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const session = token && (await findSession(hashOf(token)));
    if (!session) throw signedOut();
    const { tokenHash, userId, expiresAt } = session;
    if (!userId) throw accountDeleted();
    if (expiresAt <= now()) throw signedOut();
    if (url.startsWith('/staff') && !(await readUser(db, userId)).isEditor)
      throw new Refusal(403, 'not_editor', 'This account is not an editor');
    request.session = { tokenHash, userId };
  });
};
