import { randomInt, randomUUID } from 'node:crypto';
import { DEFAULT_PREFERENCES, SETTINGS_ID, preferencesSchema, type User } from '@elevenfold/core';
import { accountChangeSchema, neutralName } from '@elevenfold/core/api/account';
import { codeCredentialsSchema, codeRequestSchema, deviceLetterFor } from '@elevenfold/core/api/auth';
import { deviceSchema } from '@elevenfold/core/api/devices';
import { receiptSchema } from '@elevenfold/core/api/prime';
import { newTicketSchema, type Ticket } from '@elevenfold/core/api/support';
import { recordKey } from '@elevenfold/core/sync';
import { emailIdentity } from '@elevenfold/server/account/users';
import { wrongCode } from '@elevenfold/server/auth/codes';
import type { Api } from '@elevenfold/server/http/api';
import { Refusal } from '@elevenfold/server/http/refusal';
import type { CodeBox } from '../codeBox';
import { STAND_IN_STORE, standInChecker } from '../outside/receipts';
import { tokenOf, type Account, type Memory } from './memory';

export function accountFor({ accounts }: Memory, email: string): Account {
  const known = [...accounts.values()].find(({ user }) => user.email === email);
  if (known) return known;
  const user: User = {
    ...DEFAULT_PREFERENCES,
    ...emailIdentity(email),
    id: randomUUID(),
    displayName: neutralName(),
    createdAt: new Date().toISOString(),
    isPrime: false,
    primeExpiresAt: null,
    isEditor: false,
  };
  const account: Account = {
    user,
    devicesSeen: 0,
    kept: new Map(),
    tallies: new Map(),
    versions: new Map(),
    version: 0,
    tickets: new Map(),
  };
  accounts.set(user.id, account);
  return account;
}

const userOf = ({ user, kept }: Account): User => ({
  ...user,
  ...preferencesSchema.parse(kept.get(recordKey('settings', SETTINGS_ID))?.change.record ?? user),
});

export function addAccountRoutes(api: Api, memory: Memory, box: CodeBox): void {
  const { accounts, sessions, accountOf } = memory;
  const config = { public: true };
  const openCodes = new Map<string, string>();

  api.post('/auth/code', { config, schema: { body: codeRequestSchema } }, ({ body: { email } }, reply) => {
    const code = String(randomInt(100_000, 1_000_000));
    openCodes.set(email, code);
    box.add({ to: email, code });
    return reply.code(204).send();
  });

  api.post('/auth/signin', { config, schema: { body: codeCredentialsSchema } }, ({ body: { email, code } }) => {
    if (openCodes.get(email) !== code) throw wrongCode();
    openCodes.delete(email);
    const account = accountFor(memory, email);
    const token = randomUUID();
    sessions.set(token, account.user.id);
    return {
      token,
      user: userOf(account),
      deviceLetter: deviceLetterFor(++account.devicesSeen),
      serverTime: new Date(),
    };
  });

  api.post('/auth/signout', (request, reply) => {
    sessions.delete(tokenOf(request));
    return reply.code(204).send();
  });

  api.get('/auth/social/providers', { config }, () => ({ providers: [] }));
  api.get('/account', (request) => userOf(accountOf(request)));

  api.patch('/account', { schema: { body: accountChangeSchema } }, (request) => {
    Object.assign(accountOf(request).user, request.body);
    return userOf(accountOf(request));
  });

  api.delete('/account', (request, reply) => {
    accounts.delete(accountOf(request).user.id);
    return reply.code(204).send();
  });

  api.post('/devices', { schema: { body: deviceSchema } }, (_, reply) => reply.code(204).send());
  api.get('/purchases/stores', () => ({ stores: [STAND_IN_STORE] }));

  api.post('/purchases', { schema: { body: receiptSchema } }, async (request) => {
    const purchase = await standInChecker.lookUp(request.body.token);
    if (!purchase) throw new Refusal(400, 'bad_receipt', 'The store does not know this purchase');
    Object.assign(accountOf(request).user, { isPrime: true, primeExpiresAt: purchase.paidUntil?.toISOString() });
    return userOf(accountOf(request));
  });

  api.get('/support', (request) => ({ tickets: [...accountOf(request).tickets.values()].reverse() }));

  api.post('/support', { schema: { body: newTicketSchema } }, (request, reply) => {
    const { user, tickets } = accountOf(request);
    const ticket: Ticket = {
      id: randomUUID(),
      ...request.body,
      userId: user.id,
      status: 'open',
      reply: null,
      createdAt: new Date().toISOString(),
    };
    tickets.set(ticket.id, ticket);
    return reply.code(201).send(ticket);
  });
}
