import { generateKeyPairSync, sign } from 'node:crypto';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { SignJWT, jwtVerify } from 'jose';
import { bearerOf } from './loopback';

const YEAR = 365 * 86_400_000;
const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** A key as Apple issues it, and the check that Apple makes of the tokens signed with it. */
export function newApiKey() {
  const { publicKey, privateKey } = newKeys();
  const id = 'KEY1234567';
  return {
    id,
    pem: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    accepts: (request, expected) =>
      jwtVerify(bearerOf(request), publicKey, { algorithms: ['ES256'], maxTokenAge: '1h', ...expected }).then(
        ({ protectedHeader, payload }) => protectedHeader.kid === id && payload,
        () => false,
      ),
  };
}

function nameOf(commonName) {
  const value = new x509.AttributeValue({ utf8String: commonName });
  return new x509.Name([
    new x509.RelativeDistinguishedName([new x509.AttributeTypeAndValue({ type: '2.5.4.3', value })]),
  ]);
}

function issue({ name, issuer, ca, mark, notAfter = new Date(Date.now() + YEAR) }) {
  const keys = newKeys();
  const extension = (extnID, bytes) => new x509.Extension({ extnID, extnValue: new OctetString(bytes) });
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: Uint8Array.of(1).buffer,
    signature: ECDSA_WITH_SHA256,
    issuer: nameOf(issuer?.name ?? name),
    subject: nameOf(name),
    validity: new x509.Validity({ notBefore: new Date(Date.now() - YEAR), notAfter }),
    subjectPublicKeyInfo: AsnConvert.parse(
      keys.publicKey.export({ type: 'spki', format: 'der' }),
      x509.SubjectPublicKeyInfo,
    ),
    extensions: new x509.Extensions([
      extension(x509.id_ce_basicConstraints, AsnConvert.serialize(new x509.BasicConstraints({ cA: ca }))),
      ...(mark ? [extension(mark, Uint8Array.of(5, 0))] : []),
    ]),
  });
  const signature = sign('sha256', Buffer.from(AsnConvert.serialize(tbsCertificate)), (issuer ?? keys).privateKey);
  const signatureValue = Uint8Array.from(signature).buffer;
  const certificate = new x509.Certificate({ tbsCertificate, signatureAlgorithm: ECDSA_WITH_SHA256, signatureValue });
  return { name, ...keys, der: Buffer.from(AsnConvert.serialize(certificate)) };
}

/** A root, an authority and a signer like the App Store's. The options spoil one of them. */
export function newSigningChain({ root = issue({ name: 'Test Root', ca: true }), shownRoot = root, ...changes } = {}) {
  const authority = issue({
    name: 'Test Authority',
    issuer: root,
    ca: true,
    mark: '1.2.840.113635.100.6.2.1',
    ...changes.authority,
  });
  const signer = issue({
    name: 'Test Signer',
    issuer: authority,
    ca: false,
    mark: '1.2.840.113635.100.6.11.1',
    ...changes.signer,
  });
  const x5c = [signer, authority, shownRoot].map(({ der }) => der.toString('base64'));
  return {
    root,
    authority,
    sign: (content) =>
      new SignJWT({ signedDate: Date.now(), ...content })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(signer.privateKey),
  };
}
