import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect, createServer } from 'node:tls';
import { addDays } from 'date-fns/addDays';
import { differenceInDays } from 'date-fns/differenceInDays';
import { beforeEach, expect, test } from 'vitest';
import { createAuthority, issueCertificate } from '../certificates';
import { ensureTlsFiles, holdsUnlimitedAuthority } from '../tls-files';

const SERVER_AUTHENTICATION = '1.3.6.1.5.5.7.3.1';

let folder: string;
beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'mendlane-tls-'));
  return () => rm(folder, { recursive: true });
});

test('a certificate has what phones insist on', async () => {
  const authority = await createAuthority();
  const { cert } = await issueCertificate(authority, { hosts: ['bench.test', '192.168.1.20'] });
  const leaf = new X509Certificate(cert);
  const root = new X509Certificate(authority.cert);

  expect([root.ca, leaf.ca]).toEqual([true, false]);
  expect(leaf.verify(root.publicKey)).toBe(true);
  expect(leaf.subjectAltName).toBe('DNS:bench.test, IP Address:192.168.1.20');
  expect(leaf.keyUsage).toEqual([SERVER_AUTHENTICATION]);
  expect(differenceInDays(leaf.validTo, leaf.validFrom)).toBeLessThan(398);
});

test('both certificates are kept between runs, with private keys', async () => {
  const first = await ensureTlsFiles(folder);
  expect(await ensureTlsFiles(folder)).toEqual(first);
  expect((await stat(first.keyFile)).mode & 0o777).toBe(0o600);
});

test('a new network address gets a new certificate from the same authority', async () => {
  const first = await ensureTlsFiles(folder);
  const second = await ensureTlsFiles(folder, ['192.168.1.20']);
  expect(second.ca).toBe(first.ca);
  expect(new X509Certificate(second.server.cert).checkIP('192.168.1.20')).toBeDefined();
});

test('a certificate near its end is renewed', async () => {
  const { ca, certFile } = await ensureTlsFiles(folder);
  const key = await readFile(join(folder, 'ca-key.pem'), 'utf8');
  const ending = await issueCertificate({ cert: ca, key }, { notAfter: addDays(new Date(), 3) });
  await writeFile(certFile, ending.cert);

  const { validTo } = new X509Certificate((await ensureTlsFiles(folder)).server.cert);
  expect(differenceInDays(validTo, new Date())).toBeGreaterThan(300);
});

/** What a client that trusts the folder's authority makes of a certificate signed with its key. */
async function verdictOn(host: string) {
  const { ca } = await ensureTlsFiles(folder);
  const key = await readFile(join(folder, 'ca-key.pem'), 'utf8');
  const server = createServer(await issueCertificate({ cert: ca, key }, { hosts: [host] }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const socket = connect(server.address().port, '127.0.0.1', {
    ca,
    checkServerIdentity: () => undefined,
  });
  const verdict = await once(socket, 'secureConnect').then(() => 'trusted', String);
  socket.destroy();
  server.close();
  return verdict;
}

test.each(['localhost', '127.0.0.1', '::1', '10.0.2.2', '172.31.0.9', '192.168.1.20', 'fd12::1'])(
  'the authority can vouch for %s',
  async (host) => {
    expect(await verdictOn(host)).toBe('trusted');
  },
);

test.each(['bank.example', 'localhost.example', '203.0.113.7', '172.32.0.9', '2001:db8::1'])(
  'its key cannot pose as %s',
  async (host) => {
    expect(await verdictOn(host)).toContain('permitted subtree violation');
  },
);

test('an authority that could vouch for any site is replaced, with its key and certificate', async () => {
  const old = await createAuthority('Mendlane local CA');
  for (const [name, { cert, key }] of Object.entries({
    ca: old,
    server: await issueCertificate(old),
  })) {
    await writeFile(join(folder, `${name}.pem`), cert);
    await writeFile(join(folder, `${name}-key.pem`), key);
  }
  expect(await holdsUnlimitedAuthority(folder)).toBe(true);

  const { ca, server } = await ensureTlsFiles(folder);
  expect(await holdsUnlimitedAuthority(folder)).toBe(false);
  expect(await readFile(join(folder, 'ca-key.pem'), 'utf8')).not.toBe(old.key);
  expect(new X509Certificate(server.cert).verify(new X509Certificate(ca).publicKey)).toBe(true);
});
