import type { Feed, Page, Pin } from '@mendlane/domain';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../dev/api-client';
import { startMailCatcher } from '../../dev/mail-catcher';
import { createGiven } from '../support/given';
import { testDatabaseKind } from '../support/postgres';
import { expectCurrentApps, expectEachWriteOnce, expectEveryMail } from './support/audit';
import { startBusyDay, type BusyDay } from './support/busy-day';
import { PATIENTLY, useDeployment } from './support/deployment';

const ROUNDS = 2;
const MAILS_AT_ONCE = 4;

describe.skipIf(testDatabaseKind() === 'embedded')('two busy servers', { timeout: 300_000 }, () => {
  const deployment = useDeployment();
  let given: ReturnType<typeof createGiven>;
  beforeAll(() => {
    given = createGiven(deployment.stack);
  });

  async function untilLogged(words: string) {
    const { serverLog } = deployment.stack;
    const from = serverLog.length;
    await expect
      .poll(() => serverLog.slice(from).some((line) => line.includes(words)), PATIENTLY)
      .toBe(true);
  }

  /** A mail that was taken at the moment of a fault is held for five minutes, which this skips. */
  async function noteHeldMail() {
    const { sql } = deployment.stack;
    const [{ latest }] = await sql('select max(held_until)::text as latest from jobs');
    return () => sql('update jobs set held_until = now() where held_until <= $1', [latest]);
  }

  async function audit(day: BusyDay, skipHolds?: () => Promise<unknown>) {
    await day.moreWrites();
    await day.close();
    await expectEachWriteOnce(deployment.stack, day);
    await expectCurrentApps(day);
    await skipHolds?.();
    return { repeatedMails: await expectEveryMail(deployment.stack, day) };
  }

  /** Each process listens again, sends a sign-in code, maps a new shop and hears of a booking. */
  async function expectRecovered() {
    const { stack, servers } = deployment;
    const listeners = () => stack.sql(`select from pg_stat_activity where query like 'listen %'`);
    await expect.poll(listeners, PATIENTLY).toHaveLength(servers.length);
    const [customer, shop] = [await given.customer(), await given.shop()];
    const approved = await stack.sql('select from shops where approved');

    for (const server of servers) {
      const { get } = createApiClient(server, customer.token);
      const pins = await get<Page<Pin>>('/shops/map?west=-80&south=35&east=-70&north=45&zoom=3');
      expect(pins.items).toMatchObject([{ count: approved.length }]);
      const held = get<Feed>(`/repairs?wait=25&since=${(await get<Feed>('/repairs')).since}`);
      const { id } = await given.repair({ customer, shop });
      expect((await held).items).toMatchObject([{ id }]);
    }
  }

  // The cluster does not flush to disk, which only a crash of the machine itself would show.
  test('commit to the write-ahead log before they answer', async () => {
    const { sql } = deployment.stack;
    expect(await sql('show synchronous_commit')).toEqual([{ synchronous_commit: 'on' }]);
    expect(await sql(`select relname from pg_class where relpersistence = 'u'`)).toEqual([]);
  });

  test('lose and double no write when one is killed', async () => {
    const { stack } = deployment;
    const day = await startBusyDay(deployment, given);
    let skipHolds;
    for (let round = 0; round < ROUNDS; round++) {
      await day.moreWrites();
      await stack.stopServer('SIGKILL');
      await day.moreWrites();
      skipHolds = await noteHeldMail();
      await stack.startServer();
    }
    const { repeatedMails } = await audit(day, skipHolds);
    // SMTP cannot say whether a mail that was under way had arrived.
    expect(repeatedMails).toBeLessThanOrEqual(ROUNDS * MAILS_AT_ONCE);
    await expectRecovered();
  });

  test.for(['fast', 'immediate'] as const)(
    'lose and double no write through the database’s %s shutdown',
    async (mode) => {
      const { stack, servers } = deployment;
      const day = await startBusyDay(deployment, given);
      for (let round = 0; round < ROUNDS; round++) {
        await day.moreWrites();
        await stack.database.stop(mode);
        for (const server of servers) {
          expect((await createApiClient(server).send('GET', '/health')).status).toBe(503);
        }
        await stack.database.start();
      }
      const { repeatedMails } = await audit(day, await noteHeldMail());
      expect(repeatedMails).toBeLessThanOrEqual(servers.length * MAILS_AT_ONCE);
      await expectRecovered();
    },
  );

  test('remember a mail that went out as the database crashed', async () => {
    const { stack } = deployment;
    const [customer, shop] = [await given.customer(), await given.shop()];
    const crashed = new Promise((resolve) => {
      stack.mail.refuse(({ to, subject }) => {
        if (to !== shop.owner.user.email || !subject.includes('ThinkPad')) return false;
        resolve(stack.database.stop('immediate'));
        // Holds back the mail server's answer while the database goes down.
        Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 500);
        return false;
      });
    });
    const { id, reference } = await given.repair({ customer, shop });
    await crashed;
    stack.mail.refuse(() => false);
    await untilLogged('ENOENT');
    await stack.database.start();

    const unsent = () =>
      stack.sql('select from jobs where data @> $1', [{ repairId: id, kind: 'event' }]);
    await expect.poll(unsent, PATIENTLY).toEqual([]);
    expect(stack.mail.mails.filter(({ subject }) => subject.endsWith(reference))).toHaveLength(1);
  });

  // Last, since it stops the stack's own mail server.
  test('take writes through a mail outage, then send each mail once', async () => {
    const { stack } = deployment;
    const day = await startBusyDay(deployment, given);
    await day.moreWrites();
    // First it turns mail away, so that none is cut off between its arrival and the answer.
    stack.mail.refuse(() => true);
    await untilLogged('job failed');
    await stack.mail.stop();
    await createApiClient(stack).post('/auth/code', { email: 'waiting@mendlane.test' });
    await untilLogged('is not listening');
    await day.moreWrites();

    const { port, deliver } = stack.mail;
    const mailServer = await startMailCatcher({
      credentials: stack.tls.server,
      port,
      onMail: deliver,
    });
    onTestFinished(mailServer.stop);
    expect(await audit(day)).toEqual({ repeatedMails: 0 });
    const code = await stack.nextCode('waiting@mendlane.test');
    expect(
      await createApiClient(stack).post('/auth/verify', { email: 'waiting@mendlane.test', code }),
    ).toHaveProperty('token');
  });
});
