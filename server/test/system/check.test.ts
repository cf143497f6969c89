import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createAuthority, issueCertificate } from '../../../dev/certificates';
import { checkDatabase } from '../../src/check/database';
import { runChecks } from '../../src/check/run';
import { Client } from '../../src/db/client';
import { withConnection } from '../../src/db/connection';
import { CLI } from '../support/cli';
import { isEmbedded } from '../support/database';
import { runtimeHasPostQuantum } from '../support/handshakes';
import { listenOnLoopback, startMailServer } from '../support/hops';
import { useServer } from '../support/server';

const EXCHANGE = runtimeHasPostQuantum ? /on \(X25519MLKEM768\)/ : /off \(it needs Node 24\)/;
const TLS = String.raw`TLSv1\.3, TLS_\w+, post-quantum ${EXCHANGE.source}, CN=Mendlane local server, expires \d{4}-\d\d-\d\d`;

const server = useServer();
const environment = (changes: Record<string, string>) => ({
  ...server.environment(),
  PUBLIC_URL: 'https://localhost',
  ...changes,
});

async function run(command: string, changes: Record<string, string>) {
  const env = { ...process.env, ...environment(changes) };
  const child = spawn(process.execPath, [CLI, command], { env });
  const [[code], output, errors] = await Promise.all([
    once(child, 'exit'),
    text(child.stdout),
    text(child.stderr),
  ]);
  expect(output + errors).not.toContain('hunter');
  return { code, lines: output.trimEnd().split('\n'), errors };
}

async function databaseWithoutTls() {
  const postgres = createServer((socket) => socket.once('data', () => socket.end('N')));
  return `postgres://ada:hunter2@${await listenOnLoopback(postgres)}/mendlane`;
}

test.skipIf(isEmbedded)(
  'a sound setup gets a line a hop, beside a live server, and no mail is sent',
  async () => {
    const { url, heard } = await startMailServer();
    const { code, lines } = await run('check', { SMTP_URL: url, PORT: String(server.port) });
    expect(lines).toEqual([
      expect.stringMatching(/^ok +Settings/),
      expect.stringMatching(new RegExp(`^ok +Listener +localhost, ${TLS}$`)),
      expect.stringMatching(/^ok +Postgres +Unix socket/),
      expect.stringMatching(new RegExp(`^ok +SMTP .*${TLS}, login accepted$`)),
      expect.stringMatching(/^ok +Zones +time zone rules of tzdata 20\d\d[a-z]$/),
    ]);
    expect(code).toBe(0);
    expect(heard).toEqual(['mail@mendlane hunter/2']);
  },
);

test.runIf(runtimeHasPostQuantum).each([
  ['X25519MLKEM768', 'on (X25519MLKEM768)'],
  ['X25519', 'off (that server chose X25519)'],
  ['P-521', 'off (that server chose secp521r1)'],
  ['X448', 'off (that server chose X448)'],
])('with a mail server that has only %s, post-quantum is %s', async (ecdhCurve, state) => {
  const { url } = await startMailServer({ ecdhCurve, secure: true });
  const [, , , mail] = await runChecks(environment({ SMTP_URL: url }));
  expect(mail).toMatchObject({
    ok: true,
    detail: expect.stringContaining(`post-quantum ${state}`),
  });
});

test('every hop is tried, whatever else fails', async () => {
  const { url } = await startMailServer({ secure: true });
  const { code, lines } = await run('check', {
    NODE_TLS_REJECT_UNAUTHORIZED: '0',
    PUBLIC_URL: 'https://elsewhere.example',
    DATABASE_URL: await databaseWithoutTls(),
    SMTP_URL: url.replace('%2F2', '3'),
  });
  expect(lines).toEqual([
    expect.stringMatching(/^FAIL +Settings +NODE_TLS_REJECT_UNAUTHORIZED .*Unset it/),
    expect.stringMatching(/^FAIL +Listener .*PUBLIC_URL names elsewhere/),
    expect.stringMatching(/^FAIL +Postgres .*offers no TLS/),
    expect.stringMatching(/^FAIL +SMTP .*refused the login/),
    expect.stringMatching(/^ok +Zones/),
  ]);
  expect(code).toBe(1);
});

test('connections that share a session, as behind a pooler in transaction mode, fail', async () => {
  const { DATABASE_URL } = server.environment();
  await withConnection(DATABASE_URL, async (session) => {
    const query = session.query.bind(session);
    const shared = vi.spyOn(Client.prototype, 'query').mockImplementation(query);
    onTestFinished(() => shared.mockRestore());
    await expect(checkDatabase({ DATABASE_URL })).rejects.toThrow('pool_mode = session');
  });
});

test('serve stops with the same words as check', async () => {
  const changes = { DATABASE_URL: await databaseWithoutTls() };
  const [, , postgres] = await runChecks(environment(changes));
  expect(await run('serve', changes)).toMatchObject({ code: 1, errors: `${postgres?.detail}\n` });
});

test('a hop with a refused URL is not dialled', async () => {
  const { url, heard } = await startMailServer();
  const findings = await runChecks(environment({ SMTP_URL: `${url}?ignoreTLS=true` }));
  expect(findings.map(({ ok }) => ok)).toEqual([false, true, !isEmbedded, false, true]);
  expect(heard).toEqual([]);
});

test('an untrusted listener fails its handshake, unless a proxy stands in front', async () => {
  const { cert, key } = await issueCertificate(await createAuthority('Private CA'));
  const folder = await mkdtemp(join(tmpdir(), 'mendlane-check-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const both = join(folder, 'both.pem');
  await writeFile(both, cert + key);
  const files = { TLS_CERT_FILE: both, TLS_KEY_FILE: both };

  const [, direct] = await runChecks(environment(files));
  expect(direct).toMatchObject({ ok: false, detail: expect.stringContaining('untrusted') });
  const [, proxied] = await runChecks(environment({ ...files, TRUST_PROXY: '10.0.0.0/8' }));
  expect(proxied).toMatchObject({ ok: true, detail: expect.stringContaining('left to the proxy') });
});

test('servers that never answer are given up on', async () => {
  const silent = await listenOnLoopback(createServer((socket) => socket.resume()));
  const [, , ...hops] = await runChecks(
    environment({ DATABASE_URL: `postgres://ada@${silent}/db`, SMTP_URL: `smtp://${silent}` }),
    100,
  );
  const late = { ok: false, detail: expect.stringContaining('did not answer in time') };
  expect(hops).toMatchObject([late, late, { ok: true }]);
});
