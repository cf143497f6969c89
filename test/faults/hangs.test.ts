import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { probePort } from '../../dev/ports';
import { AMPLE_RATES, serverEnvironment } from '../../dev/server-environment';
import { createSocketFolder, socketFile, socketUrl } from '../../dev/socket-folder';
import { ensureTlsFiles, type TlsFiles } from '../../dev/tls-files';
import { inRoot } from '../../scripts/paths';
import { startMigratedPostgres } from '../support/migrated-postgres';
import type { TestPostgres } from '../support/postgres';
import { PATIENTLY } from './support/deployment';
import { openWire } from './support/wire';

let database: TestPostgres;
let tls: TlsFiles;
beforeAll(async () => {
  database = await startMigratedPostgres();
  tls = await ensureTlsFiles(await createSocketFolder());
});
afterAll(() => database.destroy());

/** The release server, with nothing reading its log. */
async function serve(databaseUrl = database.url) {
  const port = await probePort(0);
  const endpoint = { origin: `https://127.0.0.1:${port}`, ca: tls.ca };
  const env = serverEnvironment({
    ...AMPLE_RATES,
    host: '127.0.0.1',
    port,
    publicUrl: endpoint.origin,
    databaseUrl,
    poolSize: database.poolSize,
    smtpUrl: 'smtp://unused.invalid',
    authSecret: 'a secret of thirty-two characters or more',
    tls,
  });
  const child = spawn(process.execPath, [inRoot('dist/server/cli.js'), 'serve'], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  const health = async () => (await createApiClient(endpoint).send('GET', '/health')).status;
  await expect.poll(health, PATIENTLY).toBe(200);

  async function answerMany(count: number) {
    const wire = openWire(endpoint);
    for (let sent = 0; sent < count; sent += 100) {
      await Promise.all(Array.from({ length: 100 }, () => wire.send({ url: '/about' })));
    }
    wire.close();
  }

  async function stop() {
    child.kill('SIGTERM');
    await expect.poll(() => child.exitCode, { timeout: 30_000 }).toBe(0);
  }
  return { log: child.stdout, endpoint, health, answerMany, stop };
}

/** A way to the database that can fall silent with its connections open. */
async function startRelay() {
  const folder = await createSocketFolder();
  const target = socketFile(decodeURIComponent(new URL(database.url).hostname));
  const sockets: Socket[] = [];
  let hung = false;
  const relay = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(target);
    for (const socket of [near, far]) socket.on('error', () => undefined);
    near.pipe(far).pipe(near, { end: false });
    far.on('close', () => hung || near.end());
    if (hung) near.cork();
    sockets.push(near);
  });
  await once(relay.listen(socketFile(folder)), 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  function setHung(value: boolean) {
    hung = value;
    for (const socket of sockets) socket[hung ? 'cork' : 'uncork']();
  }
  return { url: socketUrl(folder), setHung };
}

test('with the database hung, health answers 503 until it is back, and SIGTERM ends the server', async () => {
  const relay = await startRelay();
  const { endpoint, health, stop } = await serve(relay.url);
  relay.setHung(true);
  expect(await health()).toBe(503);
  relay.setHung(false);
  await expect.poll(health, PATIENTLY).toBe(200);

  relay.setHung(true);
  const stuck = createApiClient(endpoint, 'any-token')
    .send('GET', '/me')
    .catch(() => undefined);
  expect(await health()).toBe(503);
  await stop();
  await stuck;
});

test('with its log unread the server serves and stops, and tells a late reader what it dropped', async () => {
  const { log, answerMany, stop } = await serve();
  await answerMany(9000);
  let text = '';
  log.on('data', (chunk: Buffer) => (text += chunk.toString()));
  await expect.poll(() => text.includes('log lines dropped'), PATIENTLY).toBe(true);
  for (const line of text.split('\n').slice(0, -1)) JSON.parse(line);

  log.pause();
  await answerMany(2000);
  await stop();
});

test('the server outlives its log’s reader', async () => {
  const { log, answerMany, health, stop } = await serve();
  log.destroy();
  await answerMany(200);
  await expect.poll(health, PATIENTLY).toBe(200);
  await stop();
});
