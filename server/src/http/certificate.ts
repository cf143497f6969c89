import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { createSecureContext } from 'node:tls';
import { urlToHttpOptions } from 'node:url';
import { millisecondsInDay } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { Settings } from '../settings';
import { LISTENER_TLS } from '../tls';

const WARNING_DAYS = 14;

export type CertificateSettings = Pick<
  Settings,
  'TLS_CERT_FILE' | 'TLS_KEY_FILE' | 'PUBLIC_URL' | 'TRUST_PROXY'
>;

interface CertificateFiles {
  cert: string;
  key: string;
}

export interface Certificate extends CertificateFiles {
  /** The hosts that it is for, as a list to print. */
  names: string;
  expiresAt: Date;
}

async function orSay<Value>(problem: string, attempt: () => Value | Promise<Value>) {
  try {
    return await attempt();
  } catch (cause) {
    throw new Error(problem, { cause });
  }
}

/** As phones and browsers judge it: by the alternative names alone. */
function covers(leaf: X509Certificate, host: string): boolean {
  if (isIP(host)) return Boolean(leaf.checkIP(host));
  return Boolean(leaf.checkHost(host, { subject: 'never', partialWildcards: false }));
}

export async function readCertificateFiles(
  settings: CertificateSettings,
): Promise<CertificateFiles> {
  const read = (name: 'TLS_CERT_FILE' | 'TLS_KEY_FILE') =>
    orSay(`${name} could not be read`, () => readFile(settings[name], 'utf8'));
  return { cert: await read('TLS_CERT_FILE'), key: await read('TLS_KEY_FILE') };
}

/** Throws the reason why clients would refuse it. Like them, it goes by the system's clock. */
export async function checkCertificate(
  files: CertificateFiles,
  { PUBLIC_URL, TRUST_PROXY }: CertificateSettings,
): Promise<Certificate> {
  const leaf = await orSay(
    'TLS_CERT_FILE must hold a PEM certificate',
    () => new X509Certificate(files.cert),
  );
  const key = await orSay('TLS_KEY_FILE must hold a PEM private key with no passphrase', () =>
    createPrivateKey(files.key),
  );
  if (!leaf.checkPrivateKey(key)) {
    throw new Error('TLS_KEY_FILE is not the key of the first certificate in TLS_CERT_FILE');
  }

  const [now, startsAt, expiresAt] = [new Date(), new Date(leaf.validFrom), new Date(leaf.validTo)];
  if (now > expiresAt) throw new Error(`TLS_CERT_FILE expired at ${expiresAt.toISOString()}`);
  if (now < startsAt) throw new Error(`TLS_CERT_FILE is not valid until ${startsAt.toISOString()}`);

  const names = leaf.subjectAltName?.replaceAll(/DNS:|IP Address:/g, '') ?? 'no host';
  const host = urlToHttpOptions(new URL(PUBLIC_URL)).hostname ?? '';
  // A load balancer holds the public certificate, and knows this server by an inner name.
  if (!TRUST_PROXY && !covers(leaf, host)) {
    throw new Error(
      `TLS_CERT_FILE is for ${names}, but PUBLIC_URL names ${host}. If a load balancer holds the public certificate, give its address as TRUST_PROXY`,
    );
  }

  await orSay('TLS_CERT_FILE is too weak or damaged to serve', () =>
    createSecureContext({ ...files, ...LISTENER_TLS }),
  );
  return { ...files, names, expiresAt };
}

export const readCertificate = async (settings: CertificateSettings): Promise<Certificate> =>
  checkCertificate(await readCertificateFiles(settings), settings);

/** A sentence for the operator, once it is time to renew. */
export function expiryWarning({ expiresAt }: Certificate): string | undefined {
  const now = new Date();
  if (expiresAt.getTime() - now.getTime() > WARNING_DAYS * millisecondsInDay) return undefined;
  const when = formatDistanceStrict(expiresAt, now, { addSuffix: true });
  return `the certificate ${now > expiresAt ? 'expired' : 'expires'} ${when}`;
}
