import { APP_ID } from '@elevenfold/core/api/prime';
import dayjs from 'dayjs';
import { z } from 'zod';
import { appleKeyFile, signForApple } from '../vendors/appleKey';
import { keepFor } from '../vendors/keepFor';
import { required, webAddress } from '../vendors/settings';
import { gatewayAt } from './gateway';
import type { PushSender } from './sender';

export const apnsSettings = z.object({
  APNS_KEY_FILE: appleKeyFile,
  APNS_KEY_ID: required("the key's 10-character id"),
  APNS_TEAM_ID: required("your Apple developer team's id"),
  APNS_URL: webAddress.default('https://api.push.apple.com'),
});

// APNs refuses a token older than an hour, and a new one within 20 minutes of the last.
const TOKEN_MINUTES = 40;
const SECONDS_AFTER_SERVER_ERROR = 15 * 60;

const failureSchema = z.object({ reason: z.string() });

export function createApnsSender(settings: z.infer<typeof apnsSettings>): PushSender {
  const post = gatewayAt(settings.APNS_URL);
  const providerToken = keepFor(TOKEN_MINUTES, () =>
    signForApple(settings.APNS_KEY_FILE, settings.APNS_KEY_ID, { iss: settings.APNS_TEAM_ID }),
  );

  return {
    async send(token, { title, body, matchId, expiresAt }) {
      const answer = await post(
        `/3/device/${token}`,
        {
          authorization: `bearer ${await providerToken()}`,
          'apns-topic': APP_ID,
          'apns-push-type': 'alert',
          'apns-priority': 10,
          'apns-expiration': dayjs(expiresAt).unix(),
          'apns-collapse-id': matchId,
        },
        // expo-notifications hands the app only what is under `body`.
        { aps: { alert: { title, body }, sound: 'default' }, body: { matchId } },
      );
      const { status } = answer;
      if (status === 200) return { outcome: 'sent' };
      if (status === 410) return { outcome: 'dead' };
      if (status >= 500)
        return { outcome: 'later', reason: `HTTP ${status}`, afterSeconds: SECONDS_AFTER_SERVER_ERROR };
      const { reason } = failureSchema.parse(JSON.parse(answer.body));
      return { outcome: status === 429 || reason === 'IdleTimeout' ? 'later' : 'refused', reason };
    },
  };
}
