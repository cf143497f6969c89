import '../../test/support/set-clock';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { ROOT } from '../../scripts/paths';
import { signIn, type Person } from '../accounts';
import { clockArguments } from '../clock-shift';
import { probePort } from '../ports';
import { TEST_LOGINS } from '../sample/people';
import { SHOPS, UNAPPROVED_SHOP } from '../sample/shops';

const scratch = await mkdtemp(join(tmpdir(), 'mendlane-local-'));
const folder = join(scratch, 'a folder');
const port = await probePort(0);
const launched: ReturnType<typeof launch>[] = [];

function launch(command: string, args: string[] = [], env = {}) {
  const script = ['scripts/bootstrap.js', `dev/${command}.ts`, ...args];
  const child = spawn(process.execPath, [...clockArguments(), ...script], {
    cwd: ROOT,
    env: { ...process.env, PORT: String(port), MENDLANE_DATA_DIR: folder, ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  const run = {
    ended,
    async printed(pattern: RegExp) {
      while (!pattern.test(output)) {
        const next = await Promise.race([once(child.stdout, 'data'), ended]);
        if ('code' in next) throw new Error(`It ended before printing ${pattern}:\n${output}`);
      }
      return pattern.exec(output)!;
    },
    stop(signal: NodeJS.Signals = 'SIGINT') {
      child.kill(signal);
      return ended;
    },
  };
  launched.push(run);
  return run;
}

async function start() {
  const run = launch('start', ['--no-build']);
  await run.printed(/is running at/);
  return run;
}

const ending = (code: number, text: string) => ({ code, output: expect.stringContaining(text) });

afterAll(async () => {
  await Promise.all(launched.map((run) => run.stop()));
  await rm(scratch, { recursive: true });
});

describe('one local run, from its first start on', { timeout: 600_000 }, () => {
  let running: ReturnType<typeof launch>;
  let customer: Person;
  const countShops = async () => (await customer.get<any>('/shops?limit=100')).items.length;

  test('an interrupted first start leaves no database', async () => {
    const run = launch('start', ['--no-build']);
    await run.printed(/Loading towns/);
    await run.stop();
    expect(existsSync(join(folder, 'database'))).toBe(false);
    expect(await launch('approve').ended).toEqual(ending(1, 'Run `npm start` first'));
  });

  test('a test login signs in with the printed code and finds the sample data', async () => {
    running = await start();
    const service = {
      origin: `https://localhost:${port}`,
      ca: await readFile(join(folder, 'ca.pem'), 'utf8'),
      nextCode: async () => (await running.printed(/Sign-in code for \S+: (\d{6})/))[1],
    };
    customer = await signIn(service, TEST_LOGINS.customer);

    expect(customer.user.name).toBe('Maya Chen');
    expect(await countShops()).toBe(SHOPS.length - 1);
  });

  test('a second copy and a busy port are each named', async () => {
    expect(await launch('start').ended).toEqual(ending(1, `running at https://localhost:${port}`));
    const other = launch('start', [], { MENDLANE_DATA_DIR: join(scratch, 'other') });
    expect(await other.ended).toEqual(ending(1, `Port ${port} is in use`));
  });

  test('a shop is approved while it runs', async () => {
    expect(await launch('approve').ended).toEqual(ending(0, `1. ${UNAPPROVED_SHOP}`));
    expect(await launch('approve', ['nowhere']).ended).toEqual(ending(1, 'No pending shop'));
    expect(await launch('approve', ['gramercy']).ended).toEqual(ending(0, 'Approved'));
    expect(await countShops()).toBe(SHOPS.length);
  });

  test('it stops cleanly, and approval then opens the database itself', async () => {
    expect(await running.stop()).toEqual(ending(0, 'Mendlane has stopped.'));
    expect(await launch('approve').ended).toEqual(ending(0, 'No shop is waiting'));
  });

  test('data and sessions outlive a restart, and being killed', async () => {
    running = await start();
    await customer.patch('/me', { name: 'Maya Chen-Ortiz' });
    await running.stop('SIGKILL');
    running = await start();
    expect(await customer.get('/me')).toMatchObject({ name: 'Maya Chen-Ortiz' });
  });
});
