import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import type { AddressInfo, Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect, createSecureContext, type ConnectionOptions } from 'node:tls';
import { onTestFinished } from 'vitest';
import {
  createAuthority,
  issueCertificate,
  LOOPBACK_HOSTS,
  type Credentials,
} from '../../../dev/certificates';

const offering = (ciphers: string, maxVersion: ConnectionOptions['maxVersion'] = 'TLSv1.2') =>
  ({ minVersion: 'TLSv1', maxVersion, ciphers: `${ciphers}:@SECLEVEL=0` }) as const;

/** Asked of the runtime itself, so that a server which wrongly goes without is found out. */
export const runtimeHasPostQuantum = (() => {
  try {
    return Boolean(createSecureContext({ ecdhCurve: 'X25519MLKEM768' }));
  } catch {
    return false;
  }
})();

export const WEAK_CLIENTS: Record<string, ConnectionOptions> = {
  'TLS 1.0': offering('ALL', 'TLSv1'),
  'TLS 1.1': offering('ALL', 'TLSv1.1'),
  CBC: offering('ECDHE+AES:!AESGCM:!AESCCM'),
  'no forward secrecy': offering('kRSA+AESGCM'),
  'no encryption': offering('eNULL'),
};

export async function listenOnLoopback(listener: Server) {
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());
  return (listener.address() as AddressInfo).port;
}

export async function handshake(port: number, options: ConnectionOptions = {}) {
  const socket = connect({ host: '127.0.0.1', port, ...options });
  onTestFinished(() => void socket.destroy());
  await once(socket, 'secureConnect');
  return socket;
}

/** The weak clients that get in. Only the server's own alert counts as a refusal. */
export async function weakClientsAdmitted(port: number) {
  const admitted = [];
  for (const [name, options] of Object.entries(WEAK_CLIENTS)) {
    try {
      (await handshake(port, { ...options, ca })).destroy();
      admitted.push(name);
    } catch (error) {
      if (!/alert (protocol version|handshake failure)/.test(String(error))) throw error;
    }
  }
  return admitted;
}

/** Sends raw bytes inside TLS, and gives all that comes back before the server hangs up. */
export async function exchange(port: number, bytes: string, options?: ConnectionOptions) {
  const socket = await handshake(port, options);
  let answer = '';
  socket.on('data', (chunk: Buffer) => (answer += chunk.toString())).on('error', () => undefined);
  socket.write(bytes);
  await new Promise((resolve) => socket.once('close', resolve));
  return answer;
}

const authority = await createAuthority('Renewing CA');
export const ca = authority.cert;

export const issue = (options?: Parameters<typeof issueCertificate>[1]) =>
  issueCertificate(authority, { hosts: [...LOOPBACK_HOSTS, 'mendlane.example'], ...options });

/** Suites without forward secrecy need an RSA key, so only that shows them to be refused. */
export async function issueRsa(modulusLength = 2048) {
  const publicExponent = new Uint8Array([1, 0, 1]);
  const algorithm = { name: 'RSASSA-PKCS1-v1_5', hash: 'SHA-256', modulusLength, publicExponent };
  return issue({ keys: await crypto.subtle.generateKey(algorithm, true, ['sign', 'verify']) });
}

export async function saveCertificate(credentials: Credentials) {
  const folder = await mkdtemp(join(tmpdir(), 'mendlane-certificate-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const files = { TLS_CERT_FILE: join(folder, 'cert.pem'), TLS_KEY_FILE: join(folder, 'key.pem') };
  async function replace({ cert, key }: Partial<Credentials>) {
    if (cert !== undefined) await writeFile(files.TLS_CERT_FILE, cert);
    if (key !== undefined) await writeFile(files.TLS_KEY_FILE, key);
  }
  await replace(credentials);
  return { folder, files, replace };
}

export async function serves(port: number, { cert }: Credentials) {
  const socket = await handshake(port, { ca });
  const { fingerprint256 } = socket.getPeerCertificate();
  socket.destroy();
  return fingerprint256 === new X509Certificate(cert).fingerprint256;
}
