import { once } from 'node:events';
import { rename, rm, symlink } from 'node:fs/promises';
import { connect } from 'node:http2';
import { get } from 'node:https';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import type { Credentials } from '../../../dev/certificates';
import { ca, issue, saveCertificate, serves } from '../support/handshakes';
import { useServer } from '../support/server';

const server = useServer();
const [first, second] = [await issue(), await issue()];

const logged = (words: string) => server.logs.filter((line) => line.includes(words));
afterEach(() => vi.useRealTimers());

async function startWith(credentials: Credentials) {
  const saved = await saveCertificate(credentials);
  const running = await server.startAnother(saved.files);
  onTestFinished(running.close);
  return { ...saved, ...running };
}

test('an expired certificate stops the start', async () => {
  const expired = await issue({ notAfter: subDays(new Date(), 1) });
  await expect(startWith(expired)).rejects.toThrow(/expired/);
});

test.each(['cert', 'key'] as const)('a new %s waits for the other file', async (part) => {
  const { port, replace } = await startWith(first);
  await replace({ [part]: second[part] });
  await expect.poll(() => logged('is not the key')).toHaveLength(1);
  expect(await serves(port, first)).toBe(true);

  await replace(second);
  await expect.poll(() => serves(port, second)).toBe(true);
  expect(logged('is not the key')).toHaveLength(1);
});

test('a swapped link to the folder is followed, as when a mounted secret changes', async () => {
  const [before, after] = [await saveCertificate(first), await saveCertificate(second)];
  const at = (name: string) => join(before.folder, name);
  await symlink(before.folder, at('data'));
  await symlink('data/cert.pem', at('tls.crt'));
  await symlink('data/key.pem', at('tls.key'));
  const { port, close } = await server.startAnother({
    TLS_CERT_FILE: at('tls.crt'),
    TLS_KEY_FILE: at('tls.key'),
  });
  onTestFinished(close);

  for (const [{ folder }, credentials] of [
    [after, second],
    [before, first],
  ] as const) {
    await symlink(folder, at('next'));
    await rename(at('next'), at('data'));
    await expect.poll(() => serves(port, credentials)).toBe(true);
  }
});

test('a bad renewal keeps the old certificate and logs why', async () => {
  const { port, files, replace, reloadCertificate } = await startWith(first);
  const faults = {
    'expired at': async () => replace(await issue({ notAfter: subDays(new Date(), 1) })),
    'is for other.example': async () => replace(await issue({ hosts: ['other.example'] })),
    'must hold a PEM certificate': () => replace({ cert: second.cert.slice(0, 100) }),
    'TLS_KEY_FILE could not be read': () => rm(files.TLS_KEY_FILE),
  };
  for (const [cause, spoil] of Object.entries(faults)) {
    await spoil();
    await reloadCertificate();
    expect(logged(cause)[0]).toContain('keeping the one in use');
    expect(await serves(port, first)).toBe(true);
  }
  expect(logged('PRIVATE KEY')).toEqual([]);
});

test('a renewal that comes early is taken once it is valid', async () => {
  const { replace, reloadCertificate } = await startWith(first);
  await replace(await issue({ notBefore: addHours(new Date(), 1) }));
  await reloadCertificate();
  expect(logged('certificate reloaded')).toEqual([]);
  vi.setSystemTime(addHours(new Date(), 2));
  await expect.poll(() => logged('certificate reloaded')).toHaveLength(1);
});

test('the log warns once a day, from 14 days before expiry', async () => {
  const notAfter = addHours(new Date(), 15 * 24);
  const { replace, reloadCertificate } = await startWith(await issue({ notAfter }));
  await replace({ cert: '' });
  for (const hoursLeft of [14 * 24 + 1, 14 * 24, 14 * 24 - 23, 13 * 24, -48]) {
    vi.setSystemTime(addHours(notAfter, -hoursLeft));
    await reloadCertificate();
  }
  expect(logged('the certificate expire').map((line) => JSON.parse(line).msg)).toEqual([
    'the certificate expires in 14 days',
    'the certificate expires in 13 days',
    'the certificate expired 2 days ago',
  ]);
});

test('20 reloads under load lose no request', async () => {
  const { port, replace, reloadCertificate } = await startWith(first);
  const origin = `https://127.0.0.1:${port}`;
  const session = connect(origin, { ca });
  const onOpenConnection = () => json(session.request({ ':path': '/health' }));
  const onNewConnection = async () =>
    json((await once(get(`${origin}/health`, { ca, agent: false }), 'response'))[0]);

  const answers: unknown[] = [];
  const done = new AbortController();
  const load = Promise.all(
    Array.from({ length: 8 }, async (_, index) => {
      const ask = index % 2 ? onOpenConnection : onNewConnection;
      while (!done.signal.aborted) answers.push(await ask().catch(String));
    }),
  );
  try {
    for (let count = 0; count < 20; count++) {
      const [renewed, answered] = [await issue(), answers.length];
      await replace(renewed);
      await reloadCertificate();
      expect(await serves(port, renewed)).toBe(true);
      await expect.poll(() => answers.length).toBeGreaterThan(answered + 8);
    }
  } finally {
    done.abort();
    await load;
    session.close();
  }
  expect(answers).toEqual(answers.map(() => ({ status: 'ok' })));
});
