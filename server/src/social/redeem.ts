import type { SocialCredentials } from '@elevenfold/core/api/auth';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import type { Identity } from '../account/users';
import { hashOf, randomToken } from '../auth/secrets';
import type { Context } from '../context';
import { Refusal } from '../http/refusal';
import { socialTokens } from './tables';

const TOKEN_MINUTES = 2;

/** Any app can claim our return address, so the token is worth nothing without the secret behind `secretHash`. */
export async function issueSocialToken({ db, now }: Context, authSubject: string, secretHash: string): Promise<string> {
  const token = randomToken();
  const expiresAt = dayjs(now()).add(TOKEN_MINUTES, 'minute').toDate();
  await db.insert(socialTokens).values({ tokenHash: hashOf(token), authSubject, secretHash, expiresAt });
  return token;
}

/** A token has one try. The identity has no address, so a provider's claim can reach no other account or role. */
export async function redeemSocialToken(
  { db, now }: Context,
  { socialToken, secret }: SocialCredentials,
): Promise<Identity> {
  const [issued] = await db
    .delete(socialTokens)
    .where(eq(socialTokens.tokenHash, hashOf(socialToken)))
    .returning();
  if (!issued || issued.expiresAt <= now() || issued.secretHash !== hashOf(secret))
    throw new Refusal(401, 'wrong_token', 'Sign-in unavailable, try again');
  return { authSubject: issued.authSubject, email: null };
}
