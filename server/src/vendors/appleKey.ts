import { createPrivateKey, type KeyObject } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import { fileOf } from './settings';

export const appleKeyFile = fileOf('a .p8 key from Apple', (bytes) => {
  const key = createPrivateKey(bytes);
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not a P-256 key');
  return key;
});

export const signForApple = (key: KeyObject, keyId: string, claims: JWTPayload): Promise<string> =>
  new SignJWT(claims).setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' }).setIssuedAt().sign(key);
