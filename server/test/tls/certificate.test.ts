import { createPrivateKey } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { expect, test } from 'vitest';
import type { Credentials } from '../../../dev/certificates';
import { readCertificate } from '../../src/http/certificate';
import { ca, issue, issueRsa, saveCertificate } from '../support/handshakes';

const sound = await issue();
const lockedKey = createPrivateKey(sound.key)
  .export({ type: 'pkcs8', format: 'pem', cipher: 'aes-256-cbc', passphrase: 'secret' })
  .toString();

async function read(credentials: Credentials, settings = {}) {
  const { files } = await saveCertificate(credentials);
  return readCertificate({ ...files, PUBLIC_URL: 'https://mendlane.example', ...settings });
}

test.each([
  ['an empty file', { ...sound, cert: '' }, /TLS_CERT_FILE must hold a PEM certificate/],
  ['swapped files', { cert: sound.key, key: sound.cert }, /must hold a PEM certificate/],
  ['a locked key', { ...sound, key: lockedKey }, /TLS_KEY_FILE .* no passphrase/],
  ['another key', { ...sound, key: (await issue()).key }, /is not the key/],
  ['another kind of key', { ...sound, key: (await issueRsa()).key }, /is not the key/],
  ['a chain in reverse', { ...sound, cert: ca + sound.cert }, /first certificate/],
  ['a chain cut short', { ...sound, cert: sound.cert + ca.slice(0, 200) }, /damaged/],
  ['an expired one', await issue({ notAfter: subDays(new Date(), 1) }), /expired at \d{4}-/],
  ['an early one', await issue({ notBefore: addDays(new Date(), 1) }), /not valid until \d{4}-/],
  ['a short key', await issueRsa(1024), /too weak/],
  [
    'another host',
    await issue({ hosts: ['other.example'] }),
    /is for other.example, but PUBLIC_URL names mendlane.example/,
  ],
])('%s is refused with the cause', async (_name, credentials, cause) => {
  await expect(read(credentials)).rejects.toThrow(cause);
});

test.each([
  ['TLS_CERT_FILE', 'missing.pem', 'ENOENT'],
  ['TLS_KEY_FILE', import.meta.dirname, 'EISDIR'],
])('an unreadable %s is named', async (name, path, code) => {
  await expect(read(sound, { [name]: path })).rejects.toMatchObject({
    message: `${name} could not be read`,
    cause: { code },
  });
});

test.each([
  ['*.mendlane.example', 'https://App.Mendlane.example:8443/'],
  ['127.0.0.1', 'https://127.0.0.1'],
  ['::1', 'https://[::1]:8443'],
])('a certificate for %s serves %s', async (host, PUBLIC_URL) => {
  const credentials = await issue({ hosts: [host] });
  expect(await read(credentials, { PUBLIC_URL })).toMatchObject(credentials);
});

test('one file saved on Windows may hold the chain and the key', async () => {
  const both = `\uFEFF${sound.cert}${ca}${sound.key}`.replaceAll('\n', '\r\n');
  expect((await read({ cert: both, key: both })).names).toContain('mendlane.example');
});

test('behind a load balancer an inner name will do, but not an expired certificate', async () => {
  const [hosts, balanced] = [['api.internal'], { TRUST_PROXY: '10.0.0.0/8' }];
  expect((await read(await issue({ hosts }), balanced)).names).toBe('api.internal');
  const expired = await issue({ hosts, notAfter: subDays(new Date(), 1) });
  await expect(read(expired, balanced)).rejects.toThrow(/expired/);
});
