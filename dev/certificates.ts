import 'reflect-metadata';
import * as x509 from '@peculiar/x509';
import { createHash, KeyObject, X509Certificate } from 'node:crypto';
import { isIP } from 'node:net';
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { subDays } from 'date-fns/subDays';
import { clockShiftMs } from './clock-shift';

/** A certificate and its private key, both as PEM. */
export interface Credentials {
  cert: string;
  key: string;
}

export const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '::1'];

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
// Apple refuses long-lived server certificates, even from an authority that the user trusts.
const LEAF_DAYS = 365;

// Under a test's set time, the server judges a certificate by that, and a handshake by the machine's.
const bothClocks = () => [Date.now(), Date.now() - clockShiftMs()];

const newKeys = () => crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);

const toCredentials = (certificate: x509.X509Certificate, keys: CryptoKeyPair): Credentials => ({
  cert: `${certificate.toString('pem')}\n`,
  key: KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' }).toString(),
});

export async function createAuthority(
  name = 'Mendlane test CA',
  constraints: x509.Extension[] = [],
): Promise<Credentials> {
  const keys = await newKeys();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: [{ CN: [name] }],
    notBefore: subDays(min(bothClocks()), 1),
    notAfter: addYears(max(bothClocks()), 10),
    signingAlgorithm: ALGORITHM,
    keys,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      ...constraints,
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return toCredentials(certificate, keys);
}

interface LeafOptions {
  hosts?: string[];
  notBefore?: Date;
  notAfter?: Date;
  keys?: CryptoKeyPair;
}

/** Phones read only the alternative names, and insist on the server-authentication usage. */
export async function issueCertificate(
  authority: Credentials,
  {
    hosts = LOOPBACK_HOSTS,
    notAfter = addDays(max(bothClocks()), LEAF_DAYS),
    notBefore = subDays(min([subDays(notAfter, LEAF_DAYS), ...bothClocks()]), 1),
    keys: givenKeys,
  }: LeafOptions = {},
): Promise<Credentials> {
  const issuer = new x509.X509Certificate(authority.cert);
  const issuerKey = x509.PemConverter.decodeFirst(authority.key);
  const keys = givenKeys ?? (await newKeys());
  const certificate = await x509.X509CertificateGenerator.create({
    subject: [{ CN: ['Mendlane local server'] }],
    issuer: issuer.subjectName,
    notBefore,
    notAfter,
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: await crypto.subtle.importKey('pkcs8', issuerKey, ALGORITHM, false, ['sign']),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(
        hosts.map((value): x509.JsonGeneralName => ({ type: isIP(value) ? 'ip' : 'dns', value })),
      ),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
    ],
  });
  return toCredentials(certificate, keys);
}

/** The base64 SHA-256 of a certificate's public key, as browsers and key pins name it. */
export const publicKeyHash = (cert: string): string =>
  createHash('sha256')
    .update(new X509Certificate(cert).publicKey.export({ type: 'spki', format: 'der' }))
    .digest('base64');
