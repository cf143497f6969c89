import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@mendlane/domain';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { SMALL_TEAM } from '../../src/features/updates/mail/jobs';
import { move, openShop, say, SLOT } from '../support/repairs';
import type { Person } from '../support/server';
import { useUpdateMail } from '../support/update-mail';

const { server, mailTo, mailsTo } = useUpdateMail({ mailThread: true });
afterEach(() => {
  server.mail.refuse(() => false);
  server.mail.intercept({});
});

const inOrder = async (person: Person) =>
  (await mailsTo(person)).map(({ subject }) => subject.split(':')[0]);

async function duringOutage(act: () => Promise<unknown>) {
  await server.dueMailSent();
  server.mail.clear();
  server.mail.refuse(() => true);
  await act();
  await server.dueMailSent();
  server.mail.refuse(() => false);
  server.clock.advance(30 * MINUTE_MS);
}

test('another shop’s mail goes ahead of a backlog', async () => {
  const [busy, quiet] = [await openShop(server), await openShop(server)];
  const { id: repairId } = await busy.repairIn('submitted');
  await server.dueMailSent();
  let carryOn = () => {};
  const paused = new Promise<void>((resolve) => (carryOn = resolve));
  server.mail.intercept({ acknowledgement: () => paused });
  const data = { kind: 'event', position: 1, repairId, userId: busy.staff.user.id };
  await sql`
    insert into jobs (queue, data, due_at, first_due_at, shop_id)
    select 'update-mail', ${data}::jsonb || jsonb_build_object('copy', copy), '2027-01-01', '2027-01-01',
      ${busy.shopId}::uuid
    from generate_series(1, 2000) as copy`.execute(server.db);
  await busy.book();
  server.mail.clear();

  await quiet.book();
  carryOn();
  const mail = await mailTo(quiet.staff, 'New request');
  expect(server.mail.mails.indexOf(mail)).toBeLessThan(100);
});

test('a repair’s mails to one person go one by one, however slow the first', async () => {
  const { customer, repairIn } = await openShop(server);
  const waits = [500];
  server.mail.intercept({ recipient: (to) => to === customer.user.email && sleep(waits.pop()) });
  await repairIn('diagnosing');
  expect(await inOrder(customer)).toEqual([
    'Booking accepted',
    'Checked in',
    'Diagnosis under way',
  ]);
});

test('after an outage, only the latest of a repair’s steps is told', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  await duringOutage(async () => {
    const repair = await repairIn('repairing');
    await staff.post(`/repairs/${repair.id}/estimate`, { estimateMinor: 9000 });
    await staff.post(`/repairs/${repair.id}/ready-by`, { readyBy: '2027-03-05' });
    await move(staff, repair, 'ready');
  });
  expect(await inOrder(customer)).toEqual(['Ready for pickup']);
  expect(await inOrder(staff)).toEqual([]);
});

test('after an outage, what still stands goes in the order that it happened', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  await duringOutage(async () => {
    const path = `/repairs/${(await repairIn('accepted')).id}`;
    await staff.post(`${path}/estimate`, { estimateMinor: 9000 });
    await staff.post(`${path}/ready-by`, { readyBy: '2027-03-05' });
    await staff.post(`${path}/ready-by`, { readyBy: '2027-03-08' });
    await staff.post(`${path}/reschedule`, { confirmedSlot: '2027-03-04T15:00:00Z' });
    await staff.post(`${path}/estimate`, { estimateMinor: 12_000 });
  });
  expect((await mailsTo(customer)).map(({ text }) => text)).toEqual([
    expect.stringContaining('ready by Mon, Mar 8'),
    expect.stringContaining('Drop-off: Thu, Mar 4'),
    expect.stringContaining('120.00'),
  ]);
});

test('an estimate outlives the outdated step that it came with', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  await duringOutage(async () => {
    await move(staff, repair, 'accepted', { confirmedSlot: SLOT, estimateMinor: 9000 });
    await move(staff, repair, 'checked_in');
  });
  expect(await inOrder(customer)).toEqual(['New estimate', 'Checked in']);
});

test('a question that was answered in the app meanwhile is not mailed', async () => {
  const { customer, repairIn } = await openShop(server);
  await duringOutage(async () => say(customer, await repairIn('info_needed'), 'No, never.'));
  expect(await inOrder(customer)).toEqual([]);
});

test('once the outage is over, a new mail does not sit out an older one’s wait', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  server.mail.refuse(() => true);
  const repair = await repairIn('accepted');
  await server.dueMailSent();
  server.mail.refuse(() => false);
  await staff.post(`/repairs/${repair.id}/estimate`, { estimateMinor: 9000 });
  expect(await inOrder(customer)).toEqual(['Booking accepted', 'New estimate']);
});

test('each member of a large team gets a repair’s mails once, even after an outage', async () => {
  const { staff, hire, repairIn } = await openShop(server);
  const team = [staff];
  while (team.length <= SMALL_TEAM) team.push(await hire('Priya Nair'));
  await duringOutage(() => repairIn('submitted'));
  await server.dueMailSent();
  await repairIn('submitted');
  for (const member of team) expect(await inOrder(member)).toEqual(['New request', 'New request']);
});
