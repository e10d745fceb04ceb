import { userSchema } from '@elevenfold/core';
import { accountChangeSchema } from '@elevenfold/core/api/account';
import { eq } from 'drizzle-orm';
import { sessionOf } from '../auth/guard';
import type { Routes } from '../http/api';
import { deleteAccount } from './deleteAccount';
import { users } from './tables';
import { readUser } from './users';

export const accountRoutes: Routes = (api, { db }) => {
  api.get('/account', { schema: { summary: 'The signed-in user', response: { 200: userSchema } } }, (request) =>
    readUser(db, sessionOf(request).userId),
  );

  api.patch(
    '/account',
    { schema: { summary: 'Change the public name', body: accountChangeSchema, response: { 200: userSchema } } },
    async (request) => {
      const { userId } = sessionOf(request);
      await db.update(users).set(request.body).where(eq(users.id, userId));
      return readUser(db, userId);
    },
  );

  api.delete('/account', { schema: { summary: 'Delete the account and all its data' } }, async (request, reply) => {
    await deleteAccount(db, sessionOf(request).userId);
    return reply.code(204).send();
  });
};
