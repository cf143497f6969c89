import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, openShop, reread, SLOT } from '../support/repairs';
import type { Person } from '../support/server';
import { useUpdateMail } from '../support/update-mail';

const { server, mailTo, mailsTo } = useUpdateMail();

const ADDRESS = '214 E 9th St, New York, NY 10003';
const LATER = '2027-03-04T15:00:00.000Z';
const CLOSED_THEN = { closures: [{ from: '2027-03-02', to: '2027-03-02' }] };

const news = async (who: Person, repair: { id: string }) =>
  (await reread(who, repair)).events.map(({ kind }) => kind).filter((kind) => kind !== 'move');

test('a new address is told once on each open repair, and corrects the calendar', async () => {
  const { shopId, staff, customer, repairIn } = await openShop(server);
  const [coming, there] = [await repairIn('accepted'), await repairIn('ready')];
  const record = await reread(customer, await repairIn('collected'));
  const { unread } = await reread(customer, there);
  for (const change of [{ addressText: ADDRESS }, { addressText: ADDRESS, name: 'Fixers' }]) {
    expect((await staff.patch(`/shops/${shopId}`, change)).status).toBe(200);
  }

  expect(await news(customer, coming)).toEqual(['address_changed']);
  const after = await reread(customer, there);
  expect(after).toMatchObject({ status: 'ready', unread: unread + 1 });
  expect(after.events.at(-1)).toMatchObject({ note: ADDRESS, byName: 'Sam Okafor' });
  expect(await reread(customer, record)).toEqual(record);

  const mails = await mailsTo(customer, 'The shop has a new address');
  expect(mails.map(({ text }) => text.includes(ADDRESS))).toEqual([true, true]);
  const calendars = mails.flatMap(({ parsed }) => parsed.attachments.slice(0, 1));
  expect(calendars.map(({ content }) => String(content))).toEqual([
    expect.stringMatching(/METHOD:REQUEST.*SEQUENCE:3.*20270302T150000Z.*LOCATION:214 E 9th/s),
  ]);
});

test.each([
  ['a closure', CLOSED_THEN],
  ['new hours', { hours: { thu: [['09:00', '17:00']] } }],
])(
  'a drop-off that %s strands is told once, and is neither expected nor missed',
  async (_, change) => {
    const { shopId, staff, customer, repairIn } = await openShop(server);
    const [stranded, handedIn] = [await repairIn('accepted'), await repairIn('checked_in')];
    const later = await repairIn('submitted');
    await move(staff, later, 'accepted', { confirmedSlot: LATER });
    await staff.patch(`/shops/${shopId}`, change);
    await staff.patch(`/shops/${shopId}`, { name: 'Fixers' });

    expect(await news(customer, stranded)).toEqual(['drop_off_stranded']);
    for (const repair of [handedIn, later]) expect(await news(customer, repair)).toEqual([]);
    expect(await mailsTo(customer, 'Your drop-off needs a new time')).toMatchObject([
      { text: expect.stringMatching(/Tue, Mar 2, 2027, 10:00 AM.*Choose a new time: https/s) },
    ]);

    for (const wait of [6 * HOUR_MS, DAY_MS]) {
      server.clock.advance(wait);
      expect(await mailsTo(customer, 'Your drop-off is coming up')).toEqual([]);
    }
    expect(await mailsTo(customer, 'Missed')).toEqual([]);
  },
);

test('hours that are put back are told too', async () => {
  const { shopId, staff, customer, repairIn } = await openShop(server);
  const [kept, moved] = [await repairIn('accepted'), await repairIn('accepted')];
  await staff.patch(`/shops/${shopId}`, CLOSED_THEN);
  await customer.post(`/repairs/${moved.id}/reschedule`, { confirmedSlot: LATER });
  await staff.patch(`/shops/${shopId}`, { closures: [] });

  expect(await news(customer, kept)).toEqual(['drop_off_stranded', 'drop_off_restored']);
  expect(await news(customer, moved)).toEqual(['drop_off_stranded', 'reschedule']);
  expect(await mailsTo(customer, 'Your drop-off stands')).toHaveLength(1);
  server.clock.advance(6 * HOUR_MS);
  expect(await mailsTo(customer, 'Your drop-off is coming up')).toHaveLength(1);
});

test('a shop that closes is news on every open repair, with one mail each', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const [coming, there] = [await repairIn('accepted'), await repairIn('repairing')];
  const { unread } = await reread(customer, there);
  await server.dueMailSent();
  server.mail.clear();
  await staff.post('/me/deletion');
  await server.dueJobsDone('deletion-mail');

  expect((await reread(customer, coming)).events.at(-1)).toMatchObject({ cause: 'shop_closed' });
  expect(await news(customer, there)).toEqual(['shop_closed']);
  expect(await reread(customer, there)).toMatchObject({ status: 'repairing', unread: unread + 1 });
  const told = (await mailsTo(customer)).map(({ text }) => text.includes('The shop has closed'));
  expect(told).toEqual([true, true]);
});

test('only a drop-off that was really missed is offered a new time', async () => {
  const { customer, repairIn } = await openShop(server);
  const [missed, moved] = [await repairIn('accepted'), await repairIn('accepted')];
  await repairIn('checked_in');
  await customer.post(`/repairs/${moved.id}/reschedule`, { confirmedSlot: LATER });

  server.clock.set(new Date(Date.parse(SLOT) + 2 * HOUR_MS - MINUTE_MS));
  expect(await mailsTo(customer, 'Missed')).toEqual([]);
  server.clock.advance(MINUTE_MS);
  expect(await mailsTo(customer, 'Missed')).toMatchObject([
    {
      subject: expect.stringContaining(missed.reference),
      text: expect.stringContaining('Choose a new time'),
    },
  ]);
  const again = await customer.post(`/repairs/${missed.id}/reschedule`, { confirmedSlot: LATER });
  expect(again.status).toBe(200);
});

test('a shop that has lost its approval shows its hours for open repairs alone', async () => {
  const { shopId, customer, approve, repairIn } = await openShop(server);
  const [open, closed] = [await repairIn('accepted'), await repairIn('cancelled')];
  await approve(false);

  expect((await customer.get(`/repairs/${open.id}/shop`)).body.hours.thu).toEqual([
    ['09:00', '17:00'],
  ]);
  const moved = await customer.post(`/repairs/${open.id}/reschedule`, { confirmedSlot: LATER });
  expect(moved.body.confirmedSlot).toBe(LATER);
  for (const url of [`/shops/${shopId}`, `/repairs/${closed.id}/shop`]) {
    expect(await customer.get(url)).toMatchObject(refusal(404, 'not_found'));
  }
});

test('a ready-by date is never before the drop-off, whichever is set last', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const path = `/repairs/${(await repairIn('accepted')).id}`;
  const early = await staff.post(`${path}/ready-by`, { readyBy: '2027-03-01' });
  expect(early).toMatchObject(refusal(422, 'invalid', 'readyBy'));
  expect(early.body.error.fields.readyBy).toContain('before the drop-off');
  expect((await staff.post(`${path}/ready-by`, { readyBy: '2027-03-02' })).status).toBe(200);

  const reschedule = async (confirmedSlot: string) =>
    (await customer.post(`${path}/reschedule`, { confirmedSlot })).body;
  expect((await reschedule('2027-03-02T20:00:00Z')).readyBy).toBe('2027-03-02');
  expect((await mailTo(staff, 'Drop-off rescheduled')).text).not.toContain('Ready by');
  const { readyBy, events } = await reschedule(LATER);
  expect([readyBy, events.at(-1).readyBy]).toEqual([null, '2027-03-02']);
  expect((await mailTo(staff, 'Drop-off rescheduled')).text).toContain('Ready by: No date for now');
});
