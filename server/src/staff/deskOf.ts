import type { FastifyRequest } from 'fastify';
import { sessionOf } from '../auth/guard';
import type { Context } from '../context';
import type { Desk } from '../desk';

/** The desk of the editor who is asking. */
export const deskOf = ({ db, now }: Context, request: Pick<FastifyRequest, 'session'>): Desk => ({
  db,
  now,
  editorId: sessionOf(request).userId,
});
