import rateLimit from '@fastify/rate-limit';
import type { Api } from './api';
import { clientOf } from './client';
import { Refusal } from './refusal';

export const BODY_LIMIT = 64 * 1024;
const MAX_NESTING = 12;

// Per server process. One carrier address can stand for thousands of people who have not signed in yet.
const PER_MINUTE = { user: 600, address: 12_000 };

function isNestedPast(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => isNestedPast(inner, levels - 1));
}

export async function limitRequests(api: Api): Promise<void> {
  await api.register(rateLimit, {
    timeWindow: 60_000,
    keyGenerator: (request) => request.session?.userId ?? clientOf(request),
    max: (request) => (request.session ? PER_MINUTE.user : PER_MINUTE.address),
    cache: 100_000,
    errorResponseBuilder: (_, { after }) =>
      new Refusal(429, 'too_frequent', `Too many requests. Try again in ${after}.`),
  });
  api.addHook('preValidation', async ({ body }) => {
    if (isNestedPast(body, MAX_NESTING))
      throw new Refusal(400, 'too_deep', `A request can be nested at most ${MAX_NESTING} levels deep`);
  });
}
