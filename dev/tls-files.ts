import { X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import { join } from 'node:path';
import { addDays } from 'date-fns/addDays';
import {
  createAuthority,
  issueCertificate,
  LOOPBACK_HOSTS,
  type Credentials,
} from './certificates';
import { limitsNames, localNamesOnly } from './local-names';

export interface TlsFiles {
  ca: string;
  caFile: string;
  server: Credentials;
  certFile: string;
  keyFile: string;
}

const RENEWAL_DAYS = 30;

async function keepOrMake(
  base: string,
  make: () => Promise<Credentials>,
  suits: (certificate: X509Certificate) => boolean,
) {
  const files = { certFile: `${base}.pem`, keyFile: `${base}-key.pem` };
  if (existsSync(files.certFile) && existsSync(files.keyFile)) {
    const cert = await readFile(files.certFile, 'utf8');
    const kept = new X509Certificate(cert);
    if (new Date(kept.validTo) > addDays(new Date(), RENEWAL_DAYS) && suits(kept)) {
      return { ...files, cert, key: await readFile(files.keyFile, 'utf8') };
    }
  }
  const { cert, key } = await make();
  // The certificate goes first and comes back last, so an interruption leaves no odd pair.
  await rm(files.certFile, { force: true });
  await writeFile(files.keyFile, key, { mode: 0o600 });
  await writeFile(files.certFile, cert);
  return { ...files, cert, key };
}

/** Whether the folder's authority could vouch for any site. `ensureTlsFiles` replaces such a one. */
export async function holdsUnlimitedAuthority(folder: string): Promise<boolean> {
  const file = join(folder, 'ca.pem');
  return existsSync(file) && !limitsNames(await readFile(file, 'utf8'));
}

/** A folder's authority and server certificate. Both are kept, so that trust given once holds. */
export async function ensureTlsFiles(folder: string, otherHosts: string[] = []): Promise<TlsFiles> {
  const hosts = [...LOOPBACK_HOSTS, ...otherHosts];
  const authority = await keepOrMake(
    join(folder, 'ca'),
    () => createAuthority('Mendlane private-network CA', [localNamesOnly()]),
    (kept) => limitsNames(kept.toString()),
  );
  const { certFile, keyFile, ...server } = await keepOrMake(
    join(folder, 'server'),
    () => issueCertificate(authority, { hosts }),
    (kept) =>
      kept.verify(new X509Certificate(authority.cert).publicKey) &&
      hosts.every((host) => (isIP(host) ? kept.checkIP(host) : kept.checkHost(host))),
  );
  return { ca: authority.cert, caFile: authority.certFile, server, certFile, keyFile };
}
