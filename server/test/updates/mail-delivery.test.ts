import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mendlane/domain';
import { sql } from 'kysely';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import type { CaughtMail } from '../../../dev/mail-catcher';
import { isEmbedded } from '../support/database';
import { useUpdateMail } from '../support/update-mail';
import { openShop, say } from '../support/repairs';
import type { Person } from '../support/server';

const { server, mailsTo, headingsTo } = useUpdateMail({ mailThread: true });
afterEach(() => {
  server.mail.refuse(() => false);
});

function refuseMailTo({ user }: Person) {
  const refused: CaughtMail[] = [];
  server.mail.refuse((mail) => mail.to === user.email && refused.push(mail) > 0);
  return refused;
}

test('a mail refused for a day is tried ever less often, and repeats nobody else’s', async () => {
  const { staff, customer, hire, repairIn } = await openShop(server);
  const tech = await hire('Tess Ito');
  const refused = refuseMailTo(tech);
  const { id } = await repairIn('submitted');
  await customer.post(`/repairs/${id}/status`, { to: 'cancelled' });
  await server.dueMailSent();
  refused.length = 0;

  const waits: number[] = [];
  for (let waited = 0; waited < DAY_MS; waited += Number(waits.at(-1))) {
    await server.dueMailSent();
    const { dueAt } = await server.db
      .selectFrom('jobs')
      .select('dueAt')
      .where('data', '@>', { kind: 'event' })
      .executeTakeFirstOrThrow();
    waits.push(dueAt.getTime() - server.clock.now().getTime());
    server.clock.set(dueAt);
  }
  expect(waits.slice(1, 4)).toEqual([5000, 10_000, 20_000]);
  expect(Math.max(...waits)).toBe(30 * MINUTE_MS);

  await server.dueMailSent();
  server.mail.refuse(() => false);
  server.clock.advance(HOUR_MS);
  expect(await headingsTo(staff)).toEqual(['New request', 'Repair cancelled']);
  expect(await headingsTo(tech)).toEqual(['Repair cancelled']);
  const messageIds = (mails: CaughtMail[]) => new Set(mails.map(({ parsed }) => parsed.messageId));
  expect(messageIds(refused)).toEqual(messageIds(await mailsTo(tech)));
  expect(messageIds([...refused, ...(await mailsTo(staff))]).size).toBe(3);
}, 120_000);

test('tries that come early in a brief outage do not lengthen the wait', async () => {
  const { staff, repairIn } = await openShop(server);
  const refused = refuseMailTo(staff);
  await repairIn('submitted');
  await server.dueMailSent();
  for (let hastened = 0; hastened < 6; hastened++) {
    await sql`update jobs set due_at = first_due_at where data->>'kind' = 'event'`.execute(
      server.db,
    );
    await server.dueMailSent();
  }
  expect(refused.filter(({ subject }) => subject.startsWith('New request'))).toHaveLength(7);

  server.mail.refuse(() => false);
  server.clock.advance(5000);
  expect(await headingsTo(staff)).toEqual(['New request']);
});

test('a mail that fails its last try is given up, and logged', async () => {
  const { staff, repairIn } = await openShop(server);
  const refused = refuseMailTo(staff);
  await repairIn('submitted');
  await server.dueMailSent();
  await sql`update jobs set tries = 154 where data->>'kind' = 'event'`.execute(server.db);
  for (const wait of [MINUTE_MS, HOUR_MS]) {
    server.clock.advance(wait);
    await server.dueMailSent();
  }
  expect(refused.filter(({ subject }) => subject.startsWith('New request'))).toHaveLength(2);
  expect(server.logs.join()).toContain('e-mail given up');
});

test('the toggle and shop membership count as they stand when a mail is due', async () => {
  const { staff, customer, hire, repairIn } = await openShop(server);
  const [muted, gone] = [await hire('Mo'), await hire('Gus')];
  await staff.patch('/me', { notifyEnabled: false });
  await say(customer, await repairIn('submitted'), 'Any news?');
  await server.dueMailSent();

  await staff.patch('/me', { notifyEnabled: true });
  await muted.patch('/me', { notifyEnabled: false });
  await server.db.deleteFrom('shopStaff').where('userId', '=', gone.user.id).execute();
  server.clock.advance(HOUR_MS);

  expect(await headingsTo(staff)).toEqual(['An unread message']);
  expect(await headingsTo(muted)).toEqual(['New request']);
  expect(await headingsTo(gone)).toEqual(['New request']);
});

test('a mail held by a process that died goes once the hold has lapsed', async () => {
  const { customer, repairIn } = await openShop(server);
  await repairIn('submitted');
  await server.db
    .updateTable('jobs')
    .set({ heldUntil: sql`now()` })
    .where('data', '@>', { kind: 'unanswered' })
    .execute();
  server.clock.advance(DAY_MS);
  expect(await headingsTo(customer)).toEqual(['No answer yet']);
});

test.skipIf(isEmbedded)('several servers send each mail once', async () => {
  const { staff, customer, book } = await openShop(server);
  await Promise.all(Array.from({ length: 10 }, () => book()));
  const others = [await server.startAnother(), await server.startAnother()];
  for (const other of others) onTestFinished(other.close);

  server.clock.advance(DAY_MS);
  for (const { workers } of others) workers.get('update-mail').wake();

  expect(await mailsTo(customer, 'No answer')).toHaveLength(10);
  expect(await mailsTo(staff, 'A request is waiting')).toHaveLength(10);
});
