import { execFile, spawn, spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import {
  ca,
  exchange,
  issue,
  issueRsa,
  saveCertificate,
  serves,
  weakClientsAdmitted,
} from '../support/handshakes';
import { CLI } from '../support/cli';
import { useServer } from '../support/server';

const PORT = /(?<=https:\/\/127\.0\.0\.1:)\d+/;
const LAX_FLAGS = [
  '--tls-min-v1.0',
  '--tls-max-v1.2',
  '--tls-cipher-list=ALL:eNULL:@SECLEVEL=0',
  '--insecure-http-parser',
];
const LAX_OPENSSL = `nodejs_conf = init
[init]
ssl_conf = ssl
[ssl]
system_default = lax
[lax]
MinProtocol = TLSv1
CipherString = ALL:eNULL:@SECLEVEL=0
Ciphersuites = TLS_AES_128_CCM_8_SHA256
Groups = secp160r1:P-256
Options = UnsafeLegacyRenegotiation,ClientRenegotiation
`;

const scans =
  process.env.MENDLANE_TEST_SSLSCAN === 'required' || !spawnSync('sslscan', ['--version']).error;

const server = useServer();

/** The real command, in an environment that asks for the weakest TLS there is. */
async function serve() {
  const saved = await saveCertificate(await issueRsa());
  const lax = { OPENSSL_CONF: join(saved.folder, 'openssl.cnf') };
  await writeFile(lax.OPENSSL_CONF, LAX_OPENSSL);
  const env = { ...process.env, ...server.environment(), ...saved.files, ...lax };
  const child = spawn(process.execPath, [...LAX_FLAGS, CLI, 'serve'], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  await expect.poll(() => PORT.test(output) || child.exitCode !== null).toBe(true);
  expect(output).toMatch(PORT);
  return { ...saved, child, port: Number(PORT.exec(output)), output: () => output };
}

test('SIGHUP reloads, and no flag weakens the listener before or after', async () => {
  const { child, port, replace, output } = await serve();
  expect(await weakClientsAdmitted(port)).toEqual([]);

  // The files are as they were, so only the signal can have caused this.
  child.kill('SIGHUP');
  await expect.poll(output).toContain('certificate reloaded');

  const renewed = await issueRsa();
  await replace(renewed);
  child.kill('SIGHUP');
  await expect.poll(() => serves(port, renewed)).toBe(true);
  expect(await weakClientsAdmitted(port)).toEqual([]);

  const ambiguous =
    'GET /health HTTP/1.1\r\nConnection: close\r\nContent-Length: 5\r\nTransfer-Encoding: chunked\r\n\r\n0\r\n\r\n';
  expect(await exchange(port, ambiguous, { ca })).toMatch(/^HTTP\/1.1 400 /);
});

test('a flag that would write out session keys stops the start', async () => {
  const { folder } = await saveCertificate(await issue());
  const command = [`--tls-keylog=${join(folder, 'keys')}`, CLI, 'serve'];
  const env = { ...process.env, ...server.environment() };
  const started = promisify(execFile)(process.execPath, command, { env });
  onTestFinished(() => void started.child.kill('SIGKILL'));
  await expect(started).rejects.toThrow(/Remove --tls-keylog/);
});

async function expectStrongScan(port: number) {
  const { stdout } = await promisify(execFile)('sslscan', ['--xml=-', `127.0.0.1:${port}`]);
  const found = (pattern: RegExp) =>
    [...new Set(Array.from(stdout.matchAll(pattern), ([, value]) => value))].sort();

  expect(found(/<protocol .*version="(.+?)" enabled="1"/g)).toEqual(['1.2', '1.3']);
  const suites = found(/<cipher .* cipher="(.+?)"/g);
  expect(suites).toHaveLength(6);
  for (const suite of suites) expect(suite).toMatch(/^(TLS_|ECDHE-).*(GCM|POLY1305)/);
  expect(found(/<group .* name="(\w+)/g)).toEqual(['secp256r1', 'secp384r1', 'x25519']);
  expect(found(/<heartbleed .* vulnerable="(\d)"/g)).toEqual(['0']);
  expect(stdout).not.toMatch(/<compression supported="1"|supported="1" secure="0"/);
  expect(stdout).not.toMatch(/strength="(null|anonymous|weak|medium)"/);
}

test.runIf(scans)(
  'sslscan finds nothing weak, with an RSA key or a renewed ECDSA one',
  async () => {
    const { port, replace } = await serve();
    await expectStrongScan(port);

    const renewed = await issue();
    await replace(renewed);
    await expect.poll(() => serves(port, renewed)).toBe(true);
    await expectStrongScan(port);
  },
);
