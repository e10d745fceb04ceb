import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { failureOf, patience } from './call';
import { keepFor } from './keepFor';
import { fileOf, webAddress } from './settings';

const accountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key_id: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: webAddress,
});

export const googleAccountFile = fileOf("a Google service account's JSON key", (bytes) =>
  accountSchema.parse(JSON.parse(bytes.toString())),
);

const grantSchema = z.object({ access_token: z.string() });

/** The source of a service account's access tokens, which last an hour. */
export const accessTokens = (account: z.infer<typeof accountSchema>, scope: string): (() => Promise<string>) =>
  keepFor(45, async () => {
    const assertion = await new SignJWT({ iss: account.client_email, aud: account.token_uri, scope })
      .setProtectedHeader({ alg: 'RS256', kid: account.private_key_id, typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('30m')
      .sign(account.private_key);
    const response = await fetch(account.token_uri, {
      method: 'POST',
      body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
      signal: patience(),
    });
    if (!response.ok) throw failureOf("Google's token service", response);
    return grantSchema.parse(await response.json()).access_token;
  });
