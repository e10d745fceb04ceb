import { z } from 'zod';
import { idSchema } from '../records/common';

/** The Android notification channel that the app creates and the server sends to. */
export const ALERT_CHANNEL = 'lineups';

/**
 * The body of `POST /devices`, which answers 204. A session has one token, which ends with it, so send this after
 * every sign-in, at every launch and whenever the token changes. Repeating it is harmless. The alert toggle needs no
 * call: the server reads it from the synced settings.
 */
export const deviceSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[\w:-]{1,2048}$/, 'Not a push token'),
});
export type Device = z.infer<typeof deviceSchema>;

/** What a lineup alert carries besides its text. */
export const alertDataSchema = z.object({ matchId: idSchema });
export type AlertData = z.infer<typeof alertDataSchema>;
