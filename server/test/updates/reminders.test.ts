import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { useUpdateMail } from '../support/update-mail';
import { move, openShop, say } from '../support/repairs';

const { server, mailsTo, headingsTo } = useUpdateMail();
const saying = (words: string) => [{ text: expect.stringContaining(words) }];

test('both sides hear of a request that a working day has left unanswered', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const waiting = await repairIn('submitted');
  await repairIn('declined');

  server.clock.set('2027-03-01T21:59Z');
  expect(await mailsTo(customer, 'No answer')).toEqual([]);
  server.clock.advance(MINUTE_MS);
  expect(await mailsTo(customer, 'No answer')).toMatchObject(saying('Try another shop'));
  expect(await mailsTo(staff, 'A request is waiting')).toMatchObject(saying(waiting.reference));
});

test('a closure entered after the request puts that reminder off', async () => {
  const { shopId, staff, customer, repairIn } = await openShop(server);
  await repairIn('submitted');
  await staff.patch(`/shops/${shopId}`, { closures: [{ from: '2027-03-01', to: '2027-03-02' }] });

  server.clock.set('2027-03-02T22:00Z');
  expect(await headingsTo(customer)).toEqual([]);
  server.clock.advance(DAY_MS);
  expect(await headingsTo(customer)).toEqual(['No answer yet']);
});

test('only the drop-off that still stands is recalled, a day ahead', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  await move(customer, await repairIn('accepted'), 'cancelled');
  const { id } = await repairIn('accepted');
  await staff.post(`/repairs/${id}/reschedule`, { confirmedSlot: '2027-03-05T15:00:00Z' });

  server.clock.set('2027-03-01T15:00Z');
  expect(await mailsTo(customer, 'Your drop-off')).toEqual([]);
  server.clock.set('2027-03-04T15:00Z');
  expect(await mailsTo(customer, 'Your drop-off')).toMatchObject(
    saying('Fri, Mar 5, 2027, 10:00 AM'),
  );
});

test('a same-day drop-off is recalled two hours ahead, and never once it has passed', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  for (const time of ['14:00', '16:00', '20:00']) {
    await move(staff, await repairIn('submitted'), 'accepted', {
      confirmedSlot: `2027-03-01T${time}:00Z`,
    });
  }
  server.clock.set('2027-03-01T18:00Z');
  expect(await mailsTo(customer, 'Your drop-off')).toMatchObject(saying('3:00 PM shop time'));
});

test('a device left for three days is recalled', async () => {
  const { customer, repairIn } = await openShop(server);
  const left = await repairIn('ready');
  await repairIn('collected');

  server.clock.advance(3 * DAY_MS);
  expect(await mailsTo(customer, 'Still waiting')).toMatchObject(saying(left.reference));
});

test('a run of unread messages makes one mail', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('repairing');
  for (const word of ['One', 'Two', 'Three', 'Four']) await say(customer, repair, word);

  server.clock.advance(15 * MINUTE_MS);
  expect(await mailsTo(staff, '4 unread')).toMatchObject([
    { text: expect.stringMatching(/Two.*Three.*Four/s) },
  ]);
  await say(customer, repair, 'Five');
  server.clock.advance(DAY_MS);
  expect(await headingsTo(staff)).toEqual(['4 unread messages', 'New request']);

  await say(customer, repair, 'A day later');
  server.clock.advance(HOUR_MS);
  expect(await mailsTo(staff, '6 unread')).toMatchObject(saying('A day later'));
});

test('a message read in time is not mailed, and the next one gets its full wait', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const [quiet, busy] = [await repairIn('submitted'), await repairIn('submitted')];
  for (const repair of [quiet, busy]) {
    await say(staff, repair, 'Hello');
    await customer.post(`/repairs/${repair.id}/read`, { events: 1, messages: 1 });
  }
  server.clock.advance(10 * MINUTE_MS);
  await say(staff, busy, 'Bring the charger');

  server.clock.advance(10 * MINUTE_MS);
  expect(await mailsTo(customer)).toEqual([]);
  server.clock.advance(5 * MINUTE_MS);
  expect(await mailsTo(customer)).toMatchObject(saying('Bring the charger'));
});
