import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR_MS, LIMITS } from '@mendlane/domain';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { Backlog } from '../../src/http/backlog';
import { openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

const FULL = LIMITS.backlogCalls;

describe('the backlog', () => {
  const pass = (backlog: Backlog, tenths: number) => {
    for (let look = 0; look < tenths; look++) backlog.look(100);
  };
  const admitted = (backlog: Backlog, length: number) =>
    Array.from({ length }, () => backlog.admit()).filter(Boolean).length;

  test('refuses nobody for a burst, or for a stall however long', () => {
    const backlog = new Backlog({ waiting: 10 * FULL });
    pass(backlog, 5);
    backlog.look(60_000);
    expect(admitted(backlog, 1000)).toBe(1000);
  });

  test('once it has lasted, lets in only what there is room for, also after a lull', () => {
    const pool = { waiting: FULL };
    const backlog = new Backlog(pool);
    pass(backlog, 30);
    expect(admitted(backlog, 10)).toBe(0);

    pool.waiting = FULL - 3;
    pass(backlog, 10);
    expect(admitted(backlog, 10)).toBe(3);

    pool.waiting = 0;
    pass(backlog, 30);
    expect(admitted(backlog, 1000)).toBe(1000);
  });

  test('counts calls that wait for the event loop alone', async () => {
    const backlog = new Backlog({ waiting: 0 });
    const turns = [];
    for (let turn = 0; turn < 4; turn++) {
      turns.push(admitted(backlog, 2 * FULL));
      await nextTurn();
      backlog.look(500);
    }
    expect(turns).toEqual([2 * FULL, 2 * FULL, 2 * FULL, FULL]);
  });
});

describe('with more waiting than the server can do', () => {
  const server = useServer();
  const PATIENT = { timeout: 20_000 };

  /** Keeps the requests' share of the pool swamped. */
  function swamp() {
    let ended = false;
    const asking = Array.from({ length: 1.5 * FULL }, async () => {
      while (!ended) await sql`select pg_sleep(0.02)`.execute(server.db);
    });
    async function end() {
      ended = true;
      await Promise.all(asking);
    }
    onTestFinished(end);
    return { end };
  }
  const untilRefusing = () =>
    expect.poll(async () => (await server.anonymous.get('/about')).status, PATIENT).toBe(503);

  test('a new call is refused undone, and goes through once there is room', async () => {
    const { customer, repairIn } = await openShop(server);
    const repair = await repairIn('submitted');
    const flood = swamp();
    await untilRefusing();

    const id = randomUUID();
    const refused = [await say(customer, repair, 'Hi', { id }), await customer.get('/repairs')];
    for (const answer of refused) {
      expect(answer).toMatchObject({
        status: 503,
        headers: { 'retry-after': '2', 'cache-control': 'no-store' },
        body: { error: { code: 'unavailable', problem: { code: 'server_busy' } } },
      });
    }
    await expect.poll(() => server.logs.join(), PATIENT).toMatch(/"calls":\d+,"msg":"overloaded"/);
    expect(server.logs.join()).not.toContain('request failed');

    await flood.end();
    expect((await reread(customer, repair)).messageCount).toBe(0);
    expect((await say(customer, repair, 'Hi', { id })).status).toBe(201);
  });

  test('sessions, delivery, mail and health checks pass requests that wait', async () => {
    const { staff, customer, repairIn } = await openShop(server);
    const repair = await repairIn('checked_in');
    const { since } = (await customer.get('/repairs')).body;
    await say(staff, repair, 'Would Saturday suit?');
    await server.dueMailSent();
    server.mail.clear();

    // Requests fill the pool and its queue, and one ends only when the pool is all theirs again.
    const poolSize = Number(server.environment().DATABASE_POOL_SIZE);
    const holders: (() => void)[] = [];
    let waiting = 10 * FULL;
    let ended = false;
    const hold = (end: () => void) => (ended ? end() : holders.push(end));
    const requests = Array.from({ length: waiting }, () =>
      server.db.connection().execute(() => new Promise<void>(hold).then(() => waiting--)),
    );
    const trickle = setInterval(() => holders.length === poolSize && holders.shift()?.(), 5);
    onTestFinished(async () => {
      ended = true;
      clearInterval(trickle);
      for (const end of holders) end();
      await Promise.all(requests);
    });

    server.clock.advance(HOUR_MS);
    server.wake('update-mail');
    const [feed, health, mail] = await Promise.all([
      customer.get(`/repairs?since=${since}&wait=25`),
      server.anonymous.get('/health'),
      server.mail.next(customer.user.email),
    ]);
    expect(feed.body.items).toMatchObject([{ messageCount: 1 }]);
    expect(health.status).toBe(200);
    expect(mail.text).toContain('Would Saturday suit?');
    expect(waiting).toBeGreaterThan(FULL);
  });
});
