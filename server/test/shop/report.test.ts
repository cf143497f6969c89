import { HOUR_MS } from '@mendlane/domain';
import { beforeEach, expect, test } from 'vitest';
import { aPayment, openTaxedShop, pay, WORK } from '../support/bills';
import { refusal } from '../support/client';
import { useErasure } from '../support/erasure';
import { move, openShop } from '../support/repairs';
import { readCsv, reportUrl } from '../support/reports';

const { server, leave, erasedAfter } = useErasure();
const START = server.clock.now();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const day = (date: string) => ({ from: date, to: date });

type Shop = Awaited<ReturnType<typeof openShop>>;
const reportOf = async ({ staff, shopId }: Shop, period = MARCH) =>
  (await staff.get(reportUrl(shopId, period))).body;

beforeEach(() => void server.clock.set(START));

test('only the owner reads a report, and only of a real period', async () => {
  const { staff, shopId, hire } = await openShop(server);
  const tech = await hire('Priya Nair');
  for (const ending of ['', '.csv']) {
    expect(await tech.get(reportUrl(shopId, MARCH, ending))).toMatchObject(
      refusal(403, 'not_allowed'),
    );
  }
  for (const [from, to, field] of [
    ['2027-03-02', '2027-03-01', 'to'],
    ['2027-02-30', '2027-03-01', 'from'],
    ['', '2027-03-01', 'from'],
    ['0027-03-01', '2027-03-01', 'from'],
    ['9999-12-31', '9999-12-31', 'to'],
    ['2017-03-01', '2027-03-01', 'to'],
  ]) {
    expect(await staff.get(reportUrl(shopId, { from, to }))).toMatchObject(
      refusal(422, 'invalid', field),
    );
  }
  expect(
    await staff.get(reportUrl(shopId, { from: '2017-03-02', to: '2027-03-01' })),
  ).toMatchObject({
    body: {
      step: 'year',
      collected: 0,
      turnaroundMinutes: null,
      money: [{ currency: 'USD', takenMinor: 0 }],
    },
  });
});

test('a no-show is what staff mark as one, whatever the note says', async () => {
  const shop = await openShop(server);
  const { staff, customer, repairIn } = shop;
  const [marked, said] = [await repairIn('accepted'), await repairIn('accepted')];
  const refused = refusal(422, 'invalid', 'noShow');
  expect(await move(customer, marked, 'cancelled', { noShow: true })).toMatchObject(refused);
  expect(await move(staff, marked, 'checked_in', { noShow: true })).toMatchObject(refused);

  const { body } = await move(staff, marked, 'cancelled', { note: 'Bis bald.', noShow: true });
  await move(staff, said, 'cancelled', { note: 'No-show', noShow: false });
  expect(body.events.at(-1)).toMatchObject({ note: 'Bis bald.', detail: { noShow: true } });
  expect(await reportOf(shop)).toMatchObject({ noShows: 1, cancelled: 1, online: 2 });
});

test('money counts on its own day, and what a cancellation leaves is shown apart', async () => {
  const shop = await openTaxedShop(server);
  const { staff, customer, shopId, repairIn, billed } = shop;
  const [refunded, left, waiting] = [
    await repairIn('accepted'),
    await repairIn('accepted'),
    await billed(),
  ];
  await pay(staff, refunded, aPayment(3000));
  await pay(staff, left, aPayment(2000, { method: 'cash' }));
  await pay(staff, waiting, aPayment(956));
  server.clock.advance(24 * HOUR_MS);
  await move(staff, refunded, 'cancelled', {
    note: 'No part.',
    payment: aPayment(3000, { refund: true }),
  });
  await move(customer, left, 'cancelled');

  expect(await reportOf(shop, day('2027-03-02'))).toMatchObject({
    money: [{ takenMinor: -3000, refundedMinor: 3000, leftOnCancelledMinor: 2000, dueMinor: 0 }],
    dueOnReady: [{ currency: 'USD', dueMinor: 12_000 }],
    previous: { from: '2027-03-01', money: [{ takenMinor: 5956, onOpenMinor: 956 }] },
  });
  expect((await reportOf(shop, day('2027-03-01'))).dueOnReady).toEqual([]);
  const rows = await readCsv(server, staff, reportUrl(shopId, MARCH, '.csv'));
  expect(rows.map((row) => Object.values(row).join())).toEqual(
    expect.arrayContaining([
      'Chosen,2027-03-01,2027-03-31,Taken,,29.56,USD',
      'Chosen,2027-03-01,2027-03-31,Taken by method,Cash,20.00,USD',
      'Chosen,2027-03-02,2027-03-02,Taken that day,,-30.00,USD',
      'Before,2027-02-01,2027-02-02,Taken,,0.00,USD',
    ]),
  );
});

test('a repair is its assignee’s, whom its customer is not told and erasure unnames', async () => {
  const shop = await openShop(server);
  const { staff, customer, shopId, repairIn, hire } = shop;
  const tech = await hire('=Priya Nair');
  const repair = await repairIn('repairing');
  await staff.put(`/repairs/${repair.id}/assignee`, { assigneeId: tech.user.id });
  server.clock.advance(1.5 * HOUR_MS);
  await move(staff, repair, 'ready', WORK);
  server.clock.advance(HOUR_MS);
  await move(staff, repair, 'collected');

  expect(await reportOf(shop)).toMatchObject({
    turnaroundMinutes: 90,
    technicians: [{ name: '=Priya Nair', count: 1 }],
  });
  expect(await readCsv(server, staff, reportUrl(shopId, MARCH, '.csv'))).toContainEqual(
    expect.objectContaining({ Figure: 'Technician', Detail: "'=Priya Nair" }),
  );
  expect(await readCsv(server, customer, '/records.csv')).toMatchObject([
    { 'Marked ready by': 'Sam Okafor', 'Assigned to': '' },
  ]);

  await leave(tech);
  await erasedAfter(7, tech);
  expect((await reportOf(shop)).technicians).toMatchObject([{ name: '', count: 1 }]);
});
