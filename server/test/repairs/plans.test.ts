import type { Repair } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { refusal, type Client } from '../support/client';
import { openShop, reread } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();
const LATER = '2027-03-03T16:30:00.000Z';

const poster =
  (action: string) =>
  (who: Client, { id }: Repair, body: object) =>
    who.post(`/repairs/${id}/${action}`, body);
const reschedule = poster('reschedule');
const estimate = poster('estimate');
const answer = poster('estimate/answer');
const promise = poster('ready-by');

test('either side reschedules once, and the other side is told', async () => {
  const { customer, staff, repairIn } = await openShop(server);
  const repair = await repairIn('accepted');
  await poster('read')(staff, repair, { events: 2, messages: 0 });
  const change = { confirmedSlot: LATER, note: 'Stuck at work.' };

  const { body } = await reschedule(customer, repair, change);
  expect(body).toMatchObject({ status: 'accepted', confirmedSlot: LATER });
  expect(body.events.at(-1)).toMatchObject({ kind: 'reschedule', byRole: 'customer', ...change });
  expect((await reschedule(customer, repair, change)).body).toEqual(body);
  expect(await reread(staff, repair)).toMatchObject({ unread: 1, seen: { events: 2 } });

  const back = await reschedule(staff, repair, { confirmedSlot: repair.confirmedSlot });
  expect(back.body.confirmedSlot).toBe(repair.confirmedSlot);
});

test('a reschedule needs an accepted repair and an offered slot', async () => {
  const { customer, repairIn } = await openShop(server);
  for (const status of ['submitted', 'checked_in'] as const) {
    expect(
      await reschedule(customer, await repairIn(status), { confirmedSlot: LATER }),
    ).toMatchObject(refusal(409, 'move_not_allowed'));
  }
  const atNight = { confirmedSlot: '2027-03-03T05:00:00.000Z' };
  expect(await reschedule(customer, await repairIn('accepted'), atNight)).toMatchObject(
    refusal(422, 'slot_unavailable', 'confirmedSlot'),
  );
});

test('a revised estimate needs a new answer, and the same amount keeps its answer', async () => {
  const { customer, staff, repairIn } = await openShop(server);
  const repair = await repairIn('diagnosing');
  await estimate(staff, repair, { estimateMinor: 9000 });
  await answer(customer, repair, { decision: 'approved', amountMinor: 9000 });
  const approved = await reread(staff, repair);
  expect((await estimate(staff, repair, { estimateMinor: 9000 })).body).toEqual(approved);

  const noted = await estimate(staff, repair, { estimateMinor: 9000, note: 'Includes tax.' });
  expect(noted.body.estimateDecision).toBe('approved');
  expect(noted.body.events.at(-1)).toMatchObject({ kind: 'estimate', note: 'Includes tax.' });

  expect((await estimate(staff, repair, { estimateMinor: 0 })).body).toMatchObject({
    status: 'diagnosing',
    estimateMinor: 0,
    estimateDecision: null,
    approvedMinor: 9000,
  });
});

test('staff promise a day from today on, and can withdraw it', async () => {
  const { customer, staff, repairIn } = await openShop(server);
  const repair = await repairIn('repairing');
  const { body } = await promise(staff, repair, { readyBy: '2027-03-01' });
  expect(body.events.at(-1)).toMatchObject({ kind: 'ready_by', readyBy: '2027-03-01' });
  expect((await reread(customer, repair)).readyBy).toBe('2027-03-01');
  expect((await promise(staff, repair, { readyBy: '2027-03-01' })).body).toEqual(body);

  for (const readyBy of ['2027-02-28', '2029-03-01']) {
    expect(await promise(staff, repair, { readyBy })).toMatchObject(
      refusal(422, 'invalid', 'readyBy'),
    );
  }
  expect((await promise(staff, repair, { readyBy: null })).body.readyBy).toBeNull();
  expect(await promise(staff, await repairIn('ready'), { readyBy: '2027-03-04' })).toMatchObject(
    refusal(409, 'move_not_allowed'),
  );
});

test('a customer sets no estimate or date, and nobody changes a closed repair', async () => {
  const { customer, staff, repairIn } = await openShop(server);
  const [open, closed] = [await repairIn('accepted'), await repairIn('cancelled')];
  const change = { estimateMinor: 1, readyBy: '2027-03-04', confirmedSlot: LATER };
  for (const send of [estimate, promise]) {
    expect(await send(customer, open, change)).toMatchObject(refusal(403, 'not_allowed'));
  }
  for (const send of [estimate, promise, reschedule]) {
    expect(await send(staff, closed, change)).toMatchObject(refusal(409, 'repair_closed'));
  }
});
