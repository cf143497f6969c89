import { DAY_MS, HOUR_MS, LIMITS } from '@mendlane/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import { refusal, type Client } from './support/client';
import { move, newDevice, openShop, reread, SLOT } from './support/repairs';
import { useServer } from './support/server';

const server = useServer();
const start = server.clock.now();
beforeEach(() => {
  server.clock.set(start);
});

const line = (amountMinor: number) => ({ kind: 'part', description: 'Display cable', amountMinor });

test('the serial that staff confirm is the record’s, and the saved device stays as typed', async () => {
  const { staff, customer, book } = await openShop(server);
  const device = newDevice({ serial: 'PF3ZK8ID' });
  const { body: repair } = await book({ device });
  await move(staff, repair, 'accepted');
  const intake = { serial: ' PF3ZK81D ', condition: 'Dented lid', accessories: '' };

  expect((await move(staff, repair, 'checked_in', { intake })).body).toMatchObject({
    device: { ...device, serial: 'PF3ZK81D' },
    intake: { serial: 'PF3ZK81D', condition: 'Dented lid', accessories: null },
  });
  expect((await customer.get('/devices')).body.items).toEqual([device]);
});

test('a blank intake is none, and leaves the customer’s serial', async () => {
  const { staff, book } = await openShop(server);
  const { body: repair } = await book({ device: newDevice({ serial: 'A1' }) });
  await move(staff, repair, 'accepted');
  const { body } = await move(staff, repair, 'checked_in', { intake: { serial: ' ' } });
  expect(body).toMatchObject({ intake: null, device: { serial: 'A1' } });
});

test('lines are totalled, and the warranty runs from collection by the shop’s calendar', async () => {
  const { staff, repairIn } = await openShop(server);
  const repair = await repairIn('repairing');
  const work = { outcome: 'repaired', workDone: 'New cable.', lines: [line(1999), line(6001)] };
  const tooMuch = await move(staff, repair, 'ready', {
    lines: [line(LIMITS.amountMinor), line(1)],
  });
  expect(tooMuch).toMatchObject(refusal(422, 'invalid', 'lines'));

  const { body } = await move(staff, repair, 'ready', work);
  expect(body).toMatchObject({ ...work, totalMinor: 8000, warrantyDays: 90, warrantyUntil: null });
  server.clock.set('2027-03-04T22:00:00-05:00');
  expect((await move(staff, repair, 'collected')).body.warrantyUntil).toBe('2027-06-02');
});

test.each([
  [{ estimateMinor: 500 }, { outcome: null, totalMinor: null, warrantyUntil: null }],
  [
    { outcome: 'not_repairable', lines: [line(0)] },
    { totalMinor: 0, warrantyUntil: null },
  ],
  [{ outcome: 'repaired' }, { warrantyDays: 30, warrantyUntil: '2027-03-31' }],
  [
    { outcome: 'repaired', warrantyDays: 0 },
    { warrantyDays: 0, warrantyUntil: null },
  ],
])('ready with %j gives a record with %j', async (details, expected) => {
  const { staff, repairIn } = await openShop(server, { warrantyDays: 30 });
  const repair = await repairIn('diagnosing');
  await move(staff, repair, 'ready', details);
  expect((await move(staff, repair, 'collected')).body).toMatchObject(expected);
});

test('a detail sent with the wrong move is refused by name', async () => {
  const { staff, repairIn } = await openShop(server);
  const repair = await repairIn('checked_in');
  const details = {
    confirmedSlot: SLOT,
    declineReason: 'No',
    intake: { serial: 'A1' },
    outcome: 'repaired',
    workDone: 'Fixed',
    lines: [line(1)],
    warrantyDays: 0,
    pickupCode: '1234',
  };
  for (const [field, value] of Object.entries(details)) {
    const answer = await move(staff, repair, 'diagnosing', { [field]: value });
    expect(answer).toMatchObject(refusal(422, 'invalid', field));
  }
  expect(await reread(staff, repair)).toEqual(repair);
});

describe('an answer to an estimate', () => {
  const answer = (who: Client, { id }: { id: string }, decision: string, amountMinor = 9000) =>
    who.post(`/repairs/${id}/estimate/answer`, { decision, amountMinor });

  async function asked() {
    const shop = await openShop(server);
    const question = { note: 'Shall we go ahead?', estimateMinor: 9000 };
    const { body } = await move(
      shop.staff,
      await shop.repairIn('diagnosing'),
      'info_needed',
      question,
    );
    return { ...shop, repair: body };
  }

  test('joins the timeline once, and is the reply to an open question', async () => {
    const { staff, customer, repair } = await asked();
    const { body } = await answer(customer, repair, 'approved');

    expect(body).toMatchObject({ status: 'info_needed', approvedMinor: 9000, totalMinor: null });
    expect(body.events.at(-1)).toMatchObject({ kind: 'estimate_approved', estimateMinor: 9000 });
    expect(await answer(customer, repair, 'approved')).toMatchObject({ status: 200, body });
    expect((await reread(staff, repair)).unread).toBe(repair.unread + 1);
    expect((await move(staff, repair, 'repairing')).status).toBe(200);
  });

  test('holds for its amount alone', async () => {
    const { staff, customer, repair } = await asked();
    await answer(customer, repair, 'approved');
    const same = await move(staff, repair, 'repairing', { estimateMinor: 9000 });
    expect(same.body.estimateDecision).toBe('approved');

    await move(staff, repair, 'info_needed', { note: 'The hinge too?', estimateMinor: 14_000 });
    const stale = await answer(customer, repair, 'approved');
    expect(stale).toMatchObject(refusal(409, 'estimate_changed'));
    expect(stale.body.repair).toMatchObject({ estimateDecision: null, awaitingReply: true });
    const { body } = await answer(customer, repair, 'declined', 14_000);
    expect(body).toMatchObject({ estimateDecision: 'declined', approvedMinor: 9000 });
  });

  test('may be recorded by staff, and turn from no to yes but not back', async () => {
    const { staff, customer, repair } = await asked();
    await answer(customer, repair, 'declined');
    const { body } = await answer(staff, repair, 'approved');
    expect(body.events.at(-1)).toMatchObject({ kind: 'estimate_approved', byRole: 'staff' });
    expect(await answer(customer, repair, 'declined')).toMatchObject(
      refusal(409, 'estimate_approved'),
    );
  });

  test('needs an estimate on an open repair of one’s own', async () => {
    const { customer, repair, repairIn } = await asked();
    expect((await answer(await server.signUp('customer'), repair, 'approved')).status).toBe(404);
    expect((await answer(customer, await repairIn('submitted'), 'approved')).status).toBe(409);
    expect(await answer(customer, await repairIn('declined'), 'approved')).toMatchObject(
      refusal(409, 'repair_closed'),
    );
  });

  test('is no step in the shop’s measured turnaround', async () => {
    const { shopId, staff, customer, repairIn } = await openShop(server);
    for (let done = 0; done < LIMITS.measuredRepairsMin; done++) {
      server.clock.set(start);
      const repair = await repairIn('diagnosing');
      server.clock.advance(2 * HOUR_MS);
      await move(staff, repair, 'ready', { estimateMinor: 9000 });
      server.clock.advance(DAY_MS);
      await answer(customer, repair, 'approved');
      await move(staff, repair, 'collected');
    }
    expect((await staff.get(`/shops/${shopId}`)).body.measuredTurnaroundHours).toBe(2);
  });
});
