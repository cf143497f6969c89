import { DAY_MS, LIMITS } from '@mendlane/domain';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createClient, refusal } from '../support/client';
import { photoForm, uploaded } from '../support/photos';
import { move, openShop, say } from '../support/repairs';
import { useServer, type Person } from '../support/server';

const server = useServer();

async function withDefaultLimits({ token }: Person) {
  const { app, close } = await server.startAnother({ RATE_LIMIT_FACTOR: '' });
  onTestFinished(close);
  return createClient(() => app, token);
}

/** Repeats a repair's latest message or event. */
async function repeatLatest(
  table: 'messages' | 'status_events',
  { id }: { id: string },
  times: number,
) {
  const count = sql.ref(table === 'messages' ? 'message_count' : 'event_count');
  await sql`
    with counted as (
      update repairs set ${count} = ${count} + ${times} where id = ${id}
      returning ${count} - ${times} as latest)
    insert into ${sql.table(table)}
    select copy.* from counted, ${sql.table(table)} as entry, generate_series(1, ${times}) as n,
      json_populate_record(entry, json_build_object('id', gen_random_uuid(), 'position', latest + n)) as copy
    where entry.repair_id = ${id} and entry.position = latest`.execute(server.db);
}

test('each side has its share of messages, and a question still gets its answer', async () => {
  const { customer, staff, repairIn } = await openShop(server);
  const repair = await repairIn('diagnosing');
  for (const side of [customer, staff]) {
    await say(side, repair, 'Hello');
    await repeatLatest('messages', repair, LIMITS.messagesPerSide - 2);
    const { status, body } = await say(side, repair, 'The last');
    expect(status).toBe(201);
    expect(await say(side, repair, 'One more')).toMatchObject(refusal(422, 'message_limit'));
    expect((await say(side, repair, 'The last', { id: body.id })).status).toBe(200);
  }

  for (const [side, kind] of [
    [customer, 'text'],
    [staff, 'recorded_answer'],
  ] as const) {
    expect((await move(staff, repair, 'info_needed')).status).toBe(200);
    expect((await say(side, repair, 'No', { kind })).status).toBe(201);
    expect(await say(side, repair, 'One more')).toMatchObject(refusal(422, 'message_limit'));
    expect((await move(staff, repair, 'repairing')).status).toBe(200);
  }
});

test('a customer who uses up their events can still cancel, and leaves the shop its own', async () => {
  const { customer, staff, repairIn } = await openShop(server);
  const repair = await repairIn('accepted');
  const reschedule = (who: Person, hour: number) =>
    who.post(`/repairs/${repair.id}/reschedule`, {
      confirmedSlot: `2027-03-03T${hour}:00:00.000Z`,
    });
  await reschedule(customer, 15);
  await repeatLatest('status_events', repair, LIMITS.eventsPerSide - 3);

  expect((await reschedule(customer, 16)).status).toBe(200);
  expect(await reschedule(customer, 17)).toMatchObject(refusal(422, 'event_limit'));
  expect((await reschedule(staff, 17)).status).toBe(200);
  expect((await move(customer, repair, 'cancelled')).status).toBe(200);
});

test('staff with no messages or events left can ask nothing more, and still close the repair', async () => {
  const { staff, repairIn } = await openShop(server);
  const repair = await repairIn('info_needed');
  await repeatLatest('messages', repair, LIMITS.messagesPerSide);
  await repeatLatest('status_events', repair, LIMITS.eventsPerSide);

  expect((await say(staff, repair, 'Rang twice', { kind: 'unreachable' })).status).toBe(201);
  expect((await move(staff, repair, 'repairing')).status).toBe(200);
  const estimate = staff.post(`/repairs/${repair.id}/estimate`, { estimateMinor: 100 });
  expect(await estimate).toMatchObject(refusal(422, 'event_limit'));
  expect(await move(staff, repair, 'info_needed')).toMatchObject(refusal(422, 'event_limit'));
  await move(staff, repair, 'ready');
  expect((await move(staff, repair, 'collected')).body.status).toBe('collected');
});

test('booking and cancelling in a loop ends for the day, but a repeat still gets its booking', async () => {
  const shop = await openShop(server);
  const customer = await withDefaultLimits(shop.customer);
  const bookings = Array.from({ length: LIMITS.bookingsPerDay }, () => shop.booking());
  for (const booking of bookings) {
    await customer.post('/repairs', booking);
    expect((await move(customer, booking, 'cancelled')).status).toBe(200);
  }

  const { status, body } = await customer.post('/repairs', shop.booking());
  expect([status, body.error.message]).toEqual([
    429,
    'You’ve reached the limit of 30 bookings a day. Try again in 1 day.',
  ]);
  expect((await customer.post('/repairs', bookings[0])).status).toBe(200);
  server.clock.advance(DAY_MS);
  expect((await customer.post('/repairs', shop.booking())).status).toBe(201);
});

test('uploads end for the day too', async () => {
  const customer = await withDefaultLimits(await server.signUp('customer'));
  await uploaded(customer);
  await server.db
    .updateTable('rateCounts')
    .set({ uses: LIMITS.uploadsPerDay - 1 })
    .execute();
  await uploaded(customer);
  expect(await customer.post('/photos', photoForm())).toMatchObject(refusal(429, 'rate_limited'));
});
