import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { createServer } from 'node:tls';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, inject, onTestFinished, test, vi } from 'vitest';
import { createAuthority, issueCertificate, type Credentials } from '../../../dev/certificates';
import { probePort } from '../../../dev/ports';
import { runSql } from '../../../dev/sql';
import { createCluster, findPostgresPrograms } from '../../../test/support/installed-postgres';
import { checkDatabase } from '../../src/check/database';
import { listen } from '../../src/db/listen';
import { createPool } from '../../src/db/pool';
import { runImport } from '../../src/features/discovery/places/import-command';
import { createClient } from '../support/client';
import { DATA_DIR, isEmbedded } from '../support/database';
import { BAD_CERTIFICATES, listenOnLoopback } from '../support/hops';
import { printed } from '../support/manual';
import { useServer } from '../support/server';

// The embedded database has no TLS.
describe.skipIf(isEmbedded)('PostgreSQL over TCP', () => {
  const server = useServer();
  let cluster: Awaited<ReturnType<typeof createCluster>>;
  beforeAll(async () => {
    cluster = await createCluster(String(findPostgresPrograms()));
  });
  afterAll(() => cluster.destroy());

  async function start(credentials?: Credentials) {
    const port = await probePort(0);
    await cluster.startOnPort(port, credentials);
    onTestFinished(cluster.stop);
    return `postgres://postgres@127.0.0.1:${port}/postgres`;
  }

  async function save(text: string) {
    const folder = await mkdtemp(join(tmpdir(), 'mendlane-hop-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await writeFile(join(folder, 'file'), text);
    return join(folder, 'file');
  }

  test('a server migrates, listens and signs someone in, with every connection encrypted', async () => {
    const url = await start(inject('credentials'));
    const { app, db, close } = await server.startOnEmpty(`${url}?sslmode=require`);
    onTestFinished(close);
    const client = createClient(() => app);
    const email = 'ada@example.com';
    await client.post('/auth/code', { email });
    const { body } = await client.post('/auth/verify', {
      email,
      code: await server.mail.nextCode(email),
    });
    expect(body.user.email).toBe(email);

    const { rows } = await sql`
      select distinct ssl, query like 'listen %' as listening
      from pg_stat_ssl join pg_stat_activity using (pid)
      where backend_type = 'client backend' order by listening`.execute(db);
    expect(rows).toEqual([
      { ssl: true, listening: false },
      { ssl: true, listening: true },
    ]);
  });

  test.each([...BAD_CERTIFICATES, { fault: 'no TLS', credentials: undefined }])(
    'the start, the import, the pool and LISTEN all refuse $fault',
    async ({ fault, credentials }) => {
      const DATABASE_URL = `${await start(credentials)}?sslmode=require`;
      const settings = { DATABASE_URL, DATABASE_POOL_SIZE: 2 };
      await expect(server.startAnother({ DATABASE_URL })).rejects.toThrow(fault);
      await expect(runImport(await save(''), settings, DATA_DIR)).rejects.toThrow(fault);

      const refusal = /certificate|does not support SSL/;
      const pool = createPool(settings, vi.fn());
      await expect(pool.query('select 1')).rejects.toThrow(refusal);
      await pool.end();

      const listener = { onMessage: vi.fn(), onListening: vi.fn(), onLost: vi.fn() };
      const stop = await listen(DATABASE_URL, 'changes', listener);
      await stop();
      expect(listener.onListening).not.toHaveBeenCalled();
      expect(String(listener.onLost.mock.calls[0])).toMatch(refusal);
    },
  );

  test('sslrootcert trusts a private authority, and the host name is still checked', async () => {
    const authority = await createAuthority('Private CA');
    const url = await start(await issueCertificate(authority, { hosts: ['localhost'] }));
    const byAddress = `${url}?sslmode=require&sslrootcert=${await save(authority.cert)}`;
    await expect(checkDatabase({ DATABASE_URL: byAddress })).rejects.toThrow('another host');
    expect(
      await checkDatabase({ DATABASE_URL: byAddress.replace('127.0.0.1', 'localhost') }),
    ).toMatch(
      /^localhost:\d+, TLSv1\.3, TLS_\w+, post-quantum .+, CN=Mendlane local server, expires \d{4}-/,
    );
  });

  test('a password logs in, and a wrong password or database is named as the cause', async () => {
    const url = await start(inject('credentials'));
    await runSql(url, `create role ada login password 'hunter/2'`);
    const logIn = (password: string) =>
      checkDatabase({
        DATABASE_URL: `${url.replace('postgres@', `ada:${password}@`)}?channel_binding=prefer`,
      });
    expect(await logIn('hunter%2F2')).toContain('TLSv1.3');
    await expect(logIn('hunter3')).rejects.toThrow('refused the login');
    await expect(logIn('')).rejects.toThrow('refused the login');
    await expect(checkDatabase({ DATABASE_URL: `${url}2` })).rejects.toThrow(
      'no database of that name',
    );
  });

  test('channel_binding=require logs in with a password, and refuses a login that skips it', async () => {
    const unasked = `${await start(inject('credentials'))}?sslmode=require`;
    await runSql(unasked.split('?')[0], `create role bo login password 'hunter2'`);
    const DATABASE_URL = `${unasked}&channel_binding=require`;
    const bound = DATABASE_URL.replace('postgres@', 'bo:hunter2@');

    async function tryPoolAndListen(url: string) {
      const pool = createPool({ DATABASE_URL: url, DATABASE_POOL_SIZE: 1 }, vi.fn());
      const pooled = await pool.query('select current_user').then(({ rows }) => rows, String);
      const listener = { onMessage: vi.fn(), onListening: vi.fn(), onLost: vi.fn() };
      await Promise.all([pool.end(), (await listen(url, 'changes', listener))()]);
      return [pooled, listener.onListening.mock.calls.length];
    }
    expect(await tryPoolAndListen(bound)).toEqual([[{ current_user: 'bo' }], 1]);
    expect(await tryPoolAndListen(DATABASE_URL)).toEqual([
      expect.stringContaining('without channel binding'),
      0,
    ]);
    await expect(checkDatabase({ DATABASE_URL })).rejects.toThrow('offers no channel binding');
    await expect(
      checkDatabase({ DATABASE_URL: bound.replace('hunter2', 'hunter3') }),
    ).rejects.toThrow('refused the login');
  });

  describe('the manual’s backup and restore', () => {
    const PATH = [findPostgresPrograms(), process.env.PATH].join(delimiter);
    const { NODE_EXTRA_CA_CERTS } = process.env;
    const run = (title: string, DATABASE_URL: string, cwd: string) =>
      promisify(execFile)('sh', ['-c', printed(title)], {
        cwd,
        env: { PATH, DATABASE_URL, NODE_EXTRA_CA_CERTS },
      });

    test('work as printed, and refuse each bad certificate whatever the URL asks', async () => {
      const folder = dirname(await save(''));
      const url = await start(inject('credentials'));
      await runSql(url, 'create database spare');
      const spare = url.replace(/postgres$/, 'spare');
      await run('Back up', `${spare}?sslmode=require`, folder);
      await run('Restore', spare, folder);
      await cluster.stop();

      // A refused backup would empty the folder's dump.
      const elsewhere = dirname(await save(''));
      const refusal = /SSL error|does not match host name|does not support SSL/;
      for (const { credentials } of [...BAD_CERTIFICATES, { credentials: undefined }]) {
        const bad = await start(credentials);
        for (const query of ['', '?sslmode=require', '?ssl=true']) {
          await expect(run('Back up', bad + query, elsewhere)).rejects.toThrow(refusal);
          await expect(run('Restore', bad + query, folder)).rejects.toThrow(
            new RegExp(`pg_restore: error.*(${refusal.source})`),
          );
        }
        await cluster.stop();
      }
    });
  });
});

test.each([
  ['in the clear', [3], ''],
  ['as MD5', [5], 'salt'],
  ['by SCRAM alone', [10], 'SCRAM-SHA-256\0\0'],
])(
  'channel_binding=require sends nothing to a server that asks for the password %s',
  async (_way, code, rest) => {
    const request = Buffer.from([
      0x52,
      0,
      0,
      0,
      8 + rest.length,
      0,
      0,
      0,
      ...code,
      ...Buffer.from(rest),
    ]);
    const postgres = createServer({ ...inject('credentials'), ALPNProtocols: ['postgresql'] });
    const heard = new Promise((resolve) => {
      postgres.on('secureConnection', (socket) => {
        socket.once('data', () => {
          socket
            .on('data', resolve)
            .on('close', () => resolve('nothing'))
            .on('error', () => undefined)
            .write(request);
        });
      });
    });
    const DATABASE_URL = `postgres://bo:hunter2@${await listenOnLoopback(postgres)}/db?sslnegotiation=direct&channel_binding=require`;
    await expect(checkDatabase({ DATABASE_URL })).rejects.toThrow('offers no channel binding');
    expect(await heard).toBe('nothing');
  },
);
