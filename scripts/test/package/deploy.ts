import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, type ClientHttp2Stream } from 'node:http2';
import { dirname } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect } from 'vitest';
import { clockArguments, clockShiftMs } from '../../../dev/clock-shift';
import { startMailCatcher } from '../../../dev/mail-catcher';
import { probePort } from '../../../dev/ports';
import { serverEnvironment } from '../../../dev/server-environment';
import { ensureTlsFiles } from '../../../dev/tls-files';
import { createGiven } from '../../../test/support/given';
import type { TestPostgres } from '../../../test/support/postgres';

export async function answerOf(call: ClientHttp2Stream) {
  const [[headers], body] = await Promise.all([once(call, 'response'), buffer(call)]);
  return { status: headers[':status'], type: headers['content-type'], body };
}

/** Runs an installed `mendlane serve` with only its settings and Node. */
export async function deploy(command: string, folder: string, database: TestPostgres) {
  const tls = await ensureTlsFiles(folder);
  const mail = await startMailCatcher({ credentials: tls.server });
  const port = await probePort(0);
  const origin = `https://127.0.0.1:${port}`;
  const settings = serverEnvironment({
    host: '127.0.0.1',
    port,
    publicUrl: origin,
    databaseUrl: database.url,
    poolSize: database.poolSize,
    smtpUrl: mail.url,
    authSecret: randomBytes(32).toString('hex'),
    tls,
  });
  const server = spawn(command, ['serve'], {
    cwd: '/',
    env: {
      ...settings,
      PATH: dirname(process.execPath),
      NODE_OPTIONS: clockArguments().join(' '),
      MENDLANE_CLOCK_SHIFT_MS: String(clockShiftMs()),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  let log = '';
  server.stdout.on('data', (chunk: Buffer) => (log += chunk.toString()));

  async function destroy() {
    server.kill('SIGKILL');
    await exited;
    await Promise.all([mail.stop(), database.destroy()]);
  }

  try {
    while (!log.includes(origin)) {
      await Promise.race([once(server.stdout, 'data'), exited]);
      expect(server.exitCode ?? server.signalCode, log).toBeNull();
    }
  } catch (error) {
    await destroy();
    throw error;
  }

  return {
    given: createGiven({ origin, ca: tls.ca, nextCode: mail.nextCode, database }),
    connect: () => connect(origin, { ca: tls.ca }),
    server,
    exited,
    destroy,
  };
}
