import { ALERT_CHANNEL } from '@elevenfold/core/api/devices';
import dayjs from 'dayjs';
import { z } from 'zod';
import { bearer } from '../vendors/call';
import { accessTokens, googleAccountFile } from '../vendors/googleAccount';
import { webAddress } from '../vendors/settings';
import { gatewayAt } from './gateway';
import type { PushSender } from './sender';

export const fcmSettings = z.object({
  FCM_KEY_FILE: googleAccountFile,
  FCM_URL: webAddress.default('https://fcm.googleapis.com'),
});

const SECONDS_OVER_QUOTA = 60;
const LONGEST_TTL_SECONDS = 28 * 86_400;

const failureSchema = z.object({
  error: z.object({ status: z.string(), details: z.array(z.object({ errorCode: z.string().optional() })).default([]) }),
});

export function createFcmSender({ FCM_KEY_FILE: account, FCM_URL }: z.infer<typeof fcmSettings>): PushSender {
  const post = gatewayAt(FCM_URL);
  const accessToken = accessTokens(account, 'https://www.googleapis.com/auth/firebase.messaging');

  return {
    async send(token, { title, body, matchId, expiresAt }) {
      const answer = await post(`/v1/projects/${account.project_id}/messages:send`, bearer(await accessToken()), {
        message: {
          token,
          notification: { title, body },
          data: { matchId },
          android: {
            priority: 'HIGH',
            ttl: `${Math.min(Math.max(0, dayjs(expiresAt).diff(dayjs(), 'second')), LONGEST_TTL_SECONDS)}s`,
            notification: { channel_id: ALERT_CHANNEL, tag: matchId },
          },
        },
      });
      const { status, headers } = answer;
      if (status === 200) return { outcome: 'sent' };
      if (status === 429 || status >= 500) {
        const afterSeconds = Number(headers['retry-after']) || (status === 429 ? SECONDS_OVER_QUOTA : undefined);
        return { outcome: 'later', reason: `HTTP ${status}`, afterSeconds };
      }
      const { error } = failureSchema.parse(JSON.parse(answer.body));
      const reason = error.details.find((detail) => detail.errorCode)?.errorCode ?? error.status;
      return reason === 'UNREGISTERED' ? { outcome: 'dead' } : { outcome: 'refused', reason };
    },
  };
}
