import type { SocialReturn, SocialStart } from '@elevenfold/core/api/social';
import dayjs from 'dayjs';
import { eq } from 'drizzle-orm';
import {
  AuthorizationResponseError,
  authorizationCodeGrant,
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
} from 'openid-client';
import { hashOf, randomToken } from '../auth/secrets';
import type { Context } from '../context';
import { Refusal, notFound } from '../http/refusal';
import { issueSocialToken } from './redeem';
import { socialAttempts } from './tables';

const ATTEMPT_MINUTES = 15;

// The standard's word for it, and Apple's.
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

type Attempt = typeof socialAttempts.$inferSelect;

function setupFor({ social }: Context, providerId: string) {
  const provider = social?.providers.find(({ id }) => id === providerId);
  if (!social || !provider) throw notFound('sign-in provider');
  return { ...social, provider };
}

/** Resolves to the provider's page, for the app to open. */
export async function beginAttempt(context: Context, start: SocialStart): Promise<URL> {
  const { db, log, now } = context;
  const { provider, callbackUrl, returnUrls } = setupFor(context, start.providerId);
  if (!returnUrls.includes(start.returnUrl))
    throw new Refusal(400, 'unlisted_address', "Sign-in returns only to the addresses in the server's settings");
  const configuration = await provider.discover().catch((err: unknown) => {
    log.error({ err, provider: provider.id }, 'A sign-in provider could not be reached');
    throw new Refusal(503, 'provider_unavailable', 'Sign-in unavailable, try again');
  });

  const [state, nonce, codeVerifier] = [randomToken(), randomToken(), randomToken()];
  const expiresAt = dayjs(now()).add(ATTEMPT_MINUTES, 'minute').toDate();
  await db.insert(socialAttempts).values({ ...start, stateHash: hashOf(state), nonce, codeVerifier, expiresAt });
  return buildAuthorizationUrl(configuration, {
    redirect_uri: callbackUrl,
    scope: 'openid',
    state,
    nonce,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
}

async function confirm(
  context: Context,
  attempt: Attempt,
  state: string,
  answer: URLSearchParams,
): Promise<SocialReturn> {
  if (attempt.expiresAt <= context.now()) return { error: 'failed' };
  try {
    const { provider, callbackUrl } = setupFor(context, attempt.providerId);
    const tokens = await authorizationCodeGrant(
      await provider.discover(),
      new URL(`?${answer.toString()}`, callbackUrl),
      {
        expectedState: state,
        expectedNonce: attempt.nonce,
        pkceCodeVerifier: attempt.codeVerifier,
      },
    );
    const claims = tokens.claims();
    if (!claims) throw new Error('The provider sent no ID token');
    // An issuer has no fragment, so no two pairs read alike.
    return { socialToken: await issueSocialToken(context, `oidc:${claims.iss}#${claims.sub}`, attempt.secretHash) };
  } catch (err) {
    if (err instanceof AuthorizationResponseError && CANCELLED.includes(err.error)) return { error: 'cancelled' };
    context.log.warn({ err, provider: attempt.providerId }, 'A social sign-in failed');
    return { error: 'failed' };
  }
}

/** Takes a provider's answer, once. Resolves to the way back into the app, or to null if no sign-in awaits it. */
export async function endAttempt(context: Context, answer: URLSearchParams): Promise<URL | null> {
  const state = answer.get('state') ?? '';
  const [attempt] = await context.db
    .delete(socialAttempts)
    .where(eq(socialAttempts.stateHash, hashOf(state)))
    .returning();
  if (!attempt) return null;
  const way = new URL(attempt.returnUrl);
  for (const [name, value] of Object.entries(await confirm(context, attempt, state, answer)))
    way.searchParams.set(name, value);
  return way;
}
