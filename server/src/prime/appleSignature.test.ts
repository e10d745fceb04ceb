import { X509Certificate } from 'node:crypto';
import fc from 'fast-check';
import { SignJWT, decodeProtectedHeader } from 'jose';
import { expect, it } from 'vitest';
import { newSigningChain } from '../../../test/gateways/appleKeys';
import { readSigned } from './appleSignature';

const DAY = 86_400_000;
const genuine = newSigningChain();
const { root } = genuine;
const read = async (jws) => readSigned(await jws, new X509Certificate(root.der));
const lapsed = { notAfter: new Date(Date.now() - DAY) };

it("reads what the store's chain signed", async () => {
  expect(await read(genuine.sign({ productId: 'p' }))).toMatchObject({ productId: 'p' });
});

it('reads what was signed before its certificate ran out', async () => {
  const signedDate = Date.now() - 2 * DAY;
  expect(await read(newSigningChain({ root, signer: lapsed }).sign({ signedDate }))).toEqual({ signedDate });
});

it.each([
  ['a root of its own', {}, /not the App Store's/],
  ['a root of its own that shows ours', { shownRoot: root }, /not the App Store's/],
  [
    'a signer that another authority issued',
    { root, signer: { issuer: newSigningChain().authority } },
    /not the App Store's/,
  ],
  ["a developer's certificate", { root, signer: { mark: '1.2.840.113635.100.6.1.2' } }, /not the App Store's/],
  ['an unmarked authority', { root, authority: { mark: null } }, /not the App Store's/],
  ['an authority that may not issue', { root, authority: { ca: false } }, /not the App Store's/],
  ['a signer that has run out', { root, signer: lapsed }, /out of date/],
  ['an authority that has run out', { root, authority: lapsed }, /out of date/],
])('refuses a chain with %s', async (_name, changes, message) => {
  await expect(read(newSigningChain(changes).sign({}))).rejects.toThrow(message);
});

it("refuses the store's certificates on another kind of signature", async () => {
  const { x5c } = decodeProtectedHeader(await genuine.sign({}));
  const jws = new SignJWT({ signedDate: Date.now() })
    .setProtectedHeader({ alg: 'HS256', x5c })
    .sign(Buffer.from(x5c[0]));
  await expect(read(jws)).rejects.toThrow(/"alg"/);
});

it('refuses any other content under a genuine signature', async () => {
  const [header, , signature] = (await genuine.sign({ productId: 'p' })).split('.');
  await fc.assert(
    fc.asyncProperty(fc.dictionary(fc.string(), fc.jsonValue()), async (content) => {
      const payload = Buffer.from(JSON.stringify({ ...content, signedDate: Date.now() })).toString('base64url');
      await expect(read([header, payload, signature].join('.'))).rejects.toThrow(/signature/);
    }),
    { numRuns: 25 },
  );
});
