import { X509Certificate } from 'node:crypto';
import { mkdtemp, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays, differenceInDays } from 'date-fns';
import { beforeEach, expect, test } from 'vitest';
import { createAuthority, issueCertificate } from '../certificates';
import { ensureTlsFiles } from '../tls-files';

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
