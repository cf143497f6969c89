import { ROLES, STATUSES } from '@mendlane/domain';
import { describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { move, openShop, reread, say, SLOT } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

// Written out, so that the server is not judged by the table that it runs on.
const ALLOWED = {
  customer: ['submitted>cancelled', 'accepted>cancelled'],
  staff: [
    'submitted>accepted',
    'submitted>declined',
    'accepted>checked_in',
    'accepted>cancelled',
    'checked_in>diagnosing',
    'diagnosing>info_needed',
    'diagnosing>repairing',
    'diagnosing>ready',
    'info_needed>diagnosing',
    'info_needed>repairing',
    'repairing>info_needed',
    'repairing>ready',
    'ready>collected',
  ],
};

describe.each(ROLES)('every move by %s', (role) => {
  test.each(STATUSES)('from %s', async (from) => {
    const shop = await openShop(server);
    async function answeredRepair() {
      const repair = await shop.repairIn(from);
      if (from === 'info_needed') await say(shop.customer, repair, 'No, never.');
      return reread(shop[role], repair);
    }

    let repair = await answeredRepair();
    for (const to of STATUSES) {
      const answer = await move(shop[role], repair, to);
      if (ALLOWED[role].includes(`${from}>${to}`)) {
        const event = { from, to, byRole: role, byUserId: shop[role].user.id };
        expect(answer, to).toMatchObject({
          status: 200,
          body: { status: to, events: [...repair.events, event] },
        });
        repair = await answeredRepair();
      } else {
        expect(answer, to).toMatchObject(refusal(409, 'move_not_allowed'));
        expect(answer.body.repair).toEqual(repair);
        expect(await reread(shop[role], repair)).toEqual(repair);
      }
    }
  });
});

test('acceptance check 6: invalid status move', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('checked_in');

  const answer = await move(staff, repair, 'collected');

  expect(answer).toMatchObject({ status: 409, body: { repair } });
  expect(await reread(customer, repair)).toMatchObject({
    status: 'checked_in',
    events: repair.events,
  });
});

test.each([
  ['submitted', 'accepted', 'confirmedSlot'],
  ['submitted', 'declined', 'declineReason'],
  ['accepted', 'cancelled', 'note'],
  ['diagnosing', 'info_needed', 'note'],
] as const)('staff moving from %s to %s must give %s', async (from, to, field) => {
  const { staff, repairIn } = await openShop(server);
  const repair = await reread(staff, await repairIn(from));
  const answer = await move(staff, repair, to, { note: ' \n', declineReason: '' });
  expect(answer).toMatchObject(refusal(422, 'invalid', field));
  expect(await reread(staff, repair)).toEqual(repair);
});

test('access is checked before the table, and the table before the details', async () => {
  const { customer, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  expect((await move(await server.signUp('staff'), repair, 'accepted', {})).status).toBe(404);
  expect((await move(customer, repair, 'accepted', {})).status).toBe(409);
});

test('accepting takes a slot that the shop offers, and shows it on the timeline', async () => {
  const { staff, repairIn } = await openShop(server);
  const repair = await repairIn('submitted');
  const atNight = await move(staff, repair, 'accepted', { confirmedSlot: '2027-03-02T03:00:00Z' });
  expect(atNight).toMatchObject(refusal(422, 'slot_unavailable', 'confirmedSlot'));

  const { body } = await move(staff, repair, 'accepted', {
    confirmedSlot: '2027-03-02T10:00:00-05:00',
  });
  expect(body.confirmedSlot).toBe(SLOT);
  expect(body.events[1]).toMatchObject({ confirmedSlot: SLOT, byName: 'Sam Okafor' });
});

test('declining closes the repair with its reason', async () => {
  const { repairIn } = await openShop(server);
  const reason = 'No parts for this model.';
  expect(await repairIn('declined')).toMatchObject({
    declineReason: reason,
    closedAt: server.clock.now().toISOString(),
    events: [{ note: null }, { note: reason }],
  });
});

test('an estimate stands until staff give another, and may be zero', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await repairIn('accepted');
  const refused = refusal(422, 'invalid', 'estimateMinor');
  expect(await move(customer, repair, 'cancelled', { estimateMinor: 1 })).toMatchObject(refused);
  expect(await move(staff, repair, 'checked_in', { estimateMinor: -1 })).toMatchObject(refused);

  await move(staff, repair, 'checked_in', { estimateMinor: 12_900 });
  expect((await move(staff, repair, 'diagnosing')).body).toMatchObject({
    estimateMinor: 12_900,
    currency: 'USD',
  });
  await move(staff, repair, 'ready', { estimateMinor: 0 });
  const { estimateMinor, events } = await reread(customer, repair);
  expect(estimateMinor).toBe(0);
  expect(events.map((event) => event.estimateMinor)).toEqual([null, null, 12_900, null, 0]);
});

describe('the pickup code', () => {
  test('is the customer’s alone, from acceptance on', async () => {
    const { staff, customer, repairIn } = await openShop(server);
    const repair = await repairIn('submitted');
    expect(repair).not.toHaveProperty('pickupCode');

    const staffCopies = [
      (await move(staff, repair, 'accepted')).body,
      (await move(staff, repair, 'ready')).body.repair,
      (await staff.get('/repairs')).body.items[0],
      await reread(staff, repair),
    ];
    for (const copy of staffCopies) expect(copy).not.toHaveProperty('pickupCode');
    expect((await reread(customer, repair)).pickupCode).toMatch(/^\d{4}$/);
  });

  test('is checked at collection, however it is spaced', async () => {
    const { staff, customer, repairIn } = await openShop(server);
    const repair = await repairIn('ready');
    const { pickupCode = '' } = await reread(customer, repair);

    const wrong = await move(staff, repair, 'collected', {
      pickupCode: pickupCode === '0000' ? '1111' : '0000',
    });
    expect(wrong).toMatchObject(refusal(422, 'wrong_pickup_code', 'pickupCode'));
    const right = await move(staff, repair, 'collected', {
      pickupCode: pickupCode.replace(/../, '$& '),
    });
    expect(right.body).toMatchObject({ status: 'collected', pickupCodeChecked: true });
  });

  test('may be left out, and the record says so', async () => {
    const { repairIn } = await openShop(server);
    expect(await repairIn('collected')).toMatchObject({ pickupCodeChecked: false });
  });
});
