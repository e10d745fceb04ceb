import { createServer } from 'node:http2';
import { newApiKey } from './appleKeys';
import { bearerOf, serve } from './loopback';

const TEAM_ID = 'TEAM123456';

/** Apple's push gateway. `failures` maps a device token to the `[status, reason]` that it gets. */
export async function startApns() {
  const key = newApiKey();
  const accepted = [];
  const failures = new Map();
  const providerTokens = new Map();
  const widened = new WeakSet();
  const refuse = (status, reason) => [status, { reason, ...(status === 410 && { timestamp: Date.now() }) }];

  const server = await serve(createServer({ settings: { maxConcurrentStreams: 1 } }), async (request, body) => {
    const { method, url, headers } = request;
    const { session } = request.stream;
    if (!providerTokens.has(bearerOf(request)))
      providerTokens.set(bearerOf(request), key.accepts(request, { issuer: TEAM_ID }));
    if (!(await providerTokens.get(bearerOf(request)))) return refuse(403, 'InvalidProviderToken');
    if (session && !session.destroyed && !widened.has(session)) {
      widened.add(session);
      session.settings({ maxConcurrentStreams: 1000 });
    }

    const token = /^\/3\/device\/(.+)$/.exec(url)?.[1];
    if (method !== 'POST') return refuse(405, 'MethodNotAllowed');
    if (!token) return refuse(404, 'BadPath');
    if (headers['apns-topic'] !== 'app.elevenfold') return refuse(400, 'DeviceTokenNotForTopic');
    if (headers['apns-collapse-id']?.length > 64) return refuse(400, 'BadCollapseId');
    if (!body) return refuse(400, 'PayloadEmpty');
    if (Buffer.byteLength(body) > 4096) return refuse(413, 'PayloadTooLarge');
    if (failures.has(token)) return refuse(...failures.get(token));
    accepted.push({ token, headers, payload: JSON.parse(body) });
    return [200, undefined, { 'apns-id': crypto.randomUUID() }];
  });

  const env = {
    APNS_URL: server.url,
    APNS_KEY_FILE: server.file('apns.p8', key.pem),
    APNS_KEY_ID: key.id,
    APNS_TEAM_ID: TEAM_ID,
  };
  return { ...server, env, accepted, failures, providerTokens };
}
