import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import { z } from 'zod';

// Apple's root also vouches for developers' own certificates. These extensions mark the App Store's.
const STORE_SIGNER = '1.2.840.113635.100.6.11.1';
const STORE_AUTHORITY = '1.2.840.113635.100.6.2.1';

const certificateSchema = z.string().transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });
const signedSchema = z.object({ signedDate: z.number() });

const isIssuedBy = (certificate: X509Certificate, issuer: X509Certificate) =>
  issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);

const isMarked = ({ raw }: X509Certificate, extension: string) =>
  AsnConvert.parse(raw, Certificate).tbsCertificate.extensions?.some(({ extnID }) => extnID === extension);

const isValidAt = (moment: number) => (certificate: X509Certificate) =>
  Date.parse(certificate.validFrom) <= moment && moment <= Date.parse(certificate.validTo);

/** The content of something that the App Store signed. The root inside it is ignored: only ours is trusted. */
export async function readSigned(jws: string, root: X509Certificate): Promise<unknown> {
  const [signer, authority] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const trusted =
    isIssuedBy(authority, root) &&
    isIssuedBy(signer, authority) &&
    isMarked(authority, STORE_AUTHORITY) &&
    isMarked(signer, STORE_SIGNER);
  if (!trusted) throw new Error("The certificates are not the App Store's");

  const { payload } = await jwtVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
  if (![signer, authority, root].every(isValidAt(signedSchema.parse(payload).signedDate)))
    throw new Error('A certificate was out of date at the time of signing');
  return payload;
}
