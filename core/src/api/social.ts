import { z } from 'zod';
import { idSchema } from '../records/common';

/** Where social sign-in returns to on a phone. */
export const APP_RETURN_URL = 'elevenfold://signin';

const socialProviderSchema = z.object({ id: idSchema, name: z.string() });
export type SocialProvider = z.infer<typeof socialProviderSchema>;

/** `GET /auth/social/providers`, which needs no session: one "Continue with …" button each. */
export const providersReplySchema = z.object({ providers: z.array(socialProviderSchema) });

/**
 * The body of `POST /auth/social/start`, which needs no session.
 *
 * 1. Make a random secret of 32 to 200 characters, and post its hash here.
 * 2. Open the reply's `url` in the system browser, and wait for `returnUrl`.
 * 3. Read that address's query with `socialReturnSchema`.
 * 4. Post `{ socialToken, secret }` to `/auth/signin`.
 */
export const socialStartSchema = z.object({
  providerId: idSchema,
  secretHash: z.string().regex(/^[0-9a-f]{64}$/, 'Not a SHA-256 hash in lower-case hex'),
  /** Exactly one of the addresses that the server's settings list. */
  returnUrl: z.string().max(500),
});
export type SocialStart = z.infer<typeof socialStartSchema>;

export const socialStartReplySchema = z.object({ url: z.string() });

export const socialReturnSchema = z.union([
  z.object({ socialToken: z.string() }),
  z.object({ error: z.enum(['cancelled', 'failed']) }),
]);
export type SocialReturn = z.infer<typeof socialReturnSchema>;
