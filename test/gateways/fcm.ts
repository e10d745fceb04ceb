import { createServer } from 'node:http2';
import { PROJECT_ID, googleError, serveGoogleApi } from './googleAccount';

const ERRORS = {
  INVALID_ARGUMENT: [400, 'INVALID_ARGUMENT'],
  SENDER_ID_MISMATCH: [403, 'PERMISSION_DENIED'],
  UNREGISTERED: [404, 'NOT_FOUND'],
  QUOTA_EXCEEDED: [429, 'RESOURCE_EXHAUSTED'],
  INTERNAL: [500, 'INTERNAL'],
  UNAVAILABLE: [503, 'UNAVAILABLE'],
};

const refuse = (errorCode, retryAfter = undefined) => [
  ...googleError(...ERRORS[errorCode], [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }]),
  retryAfter && { 'retry-after': retryAfter },
];

/** Google's push gateway. `failures` maps a device token to the `[errorCode, retryAfter]` that it gets. */
export async function startFcm() {
  const accepted = [];
  const failures = new Map();

  const server = await serveGoogleApi(
    'https://www.googleapis.com/auth/firebase.messaging',
    createServer({ settings: { maxConcurrentStreams: 100 } }),
    ({ method, url }, body) => {
      if (`${method} ${url}` !== `POST /v1/projects/${PROJECT_ID}/messages:send`) return googleError(404, 'NOT_FOUND');
      const { message } = JSON.parse(body);
      const allText = Object.values(message.data).every((value) => typeof value === 'string');
      if (!message.token || !allText || !/^\d+(\.\d+)?s$/.test(message.android.ttl)) return refuse('INVALID_ARGUMENT');
      if (parseFloat(message.android.ttl) > 28 * 86_400) return refuse('INVALID_ARGUMENT');
      if (failures.has(message.token)) return refuse(...failures.get(message.token));
      return [200, { name: `projects/${PROJECT_ID}/messages/${accepted.push(message)}` }];
    },
  );
  return { ...server, env: { FCM_URL: server.url, FCM_KEY_FILE: server.keyFile }, accepted, failures };
}
