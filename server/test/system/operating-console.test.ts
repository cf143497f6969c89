import { DAY_MS, ERASURE, HOUR_MS } from '@mendlane/domain';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { printed } from '../support/manual';
import { move, openShop, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer({ mailThread: true });
const START = server.clock.now();

beforeAll(async () => {
  await sql.raw(printed("Create the admin's role")).execute(server.db);
  await sql.raw(printed("Grant the admin's rights")).execute(server.db);
});
afterAll(() => sql`drop owned by mendlane_admin; drop role mendlane_admin`.execute(server.db));
beforeEach(() => void server.clock.set(START));

const asAdmin = (statement: string) =>
  server.db.transaction().execute(async (trx) => {
    await sql`set local role mendlane_admin`.execute(trx);
    return (await sql.raw(statement).execute(trx.withoutPlugins())).rows;
  });

const run = (title: string, value = '') =>
  asAdmin(printed(title).replace(/SHOP_ID|REVIEW_ID|USER_ID|PART_OF_NAME|REFERENCE/g, value));

async function applyAs(name: string) {
  const owner = await server.signUp('staff');
  const { body } = await owner.post('/shops', {
    name,
    addressText: '200 Canal St, New York, NY 10013',
    country: 'US',
    hours: { mon: [['09:00', '17:00']] },
    deviceKinds: ['laptop'],
  });
  const customer = await server.signUp('customer');
  const isListed = async () => (await customer.get(`/shops/${body.id}`)).status === 200;
  const subjects = () =>
    server.mail.mails.filter(({ to }) => to === owner.user.email).map(({ subject }) => subject);
  return { id: body.id, owner, isListed, subjects };
}

test('shops wait in order until they are approved or turned down', async () => {
  const first = await applyAs('Zinc Repairs');
  server.clock.advance(HOUR_MS);
  const second = await applyAs('Amber Repairs');
  expect(await run('List waiting shops')).toMatchObject([
    { id: first.id, name: 'Zinc Repairs', owner_email: first.owner.user.email },
    { id: second.id, owner_name: 'Sam Okafor', waiting_since: expect.any(Date) },
  ]);

  await run('Approve a shop', first.id);
  await run('Turn a shop down, or withdraw its approval', second.id);
  expect(await run('List waiting shops')).toEqual([]);
  expect([await first.isListed(), await second.isListed()]).toEqual([true, false]);

  await run('Approve a shop', second.id);
  expect(await second.isListed()).toBe(true);
});

test('a shop is found by name and loses its approval, and its owner is told', async () => {
  const { id, isListed, subjects } = await applyAs('Solder & Sons');
  await run('Approve a shop', id);
  await expect.poll(subjects).toContain('Your shop is approved');
  expect(await run('Find any shop', 'solder')).toMatchObject([{ id, approved: true }]);

  await run('Turn a shop down, or withdraw its approval', id);
  expect(await isListed()).toBe(false);
  expect(await run('List waiting shops')).toEqual([]);
  await expect.poll(subjects).toContain('Your shop is no longer listed');
});

test('a suspended customer is told why they cannot book, and their open repair goes on', async () => {
  const { staff, customer, book, booking, repairIn } = await openShop(server);
  const { id, email } = customer.user;
  const [repair, sent] = [await repairIn('info_needed'), booking()];
  await customer.post('/repairs', sent);
  await customer.patch('/me', { notifyEnabled: false });
  const account = [{ id, email, bookings: 2, cancelled: 0, open: 2, suspension_reason: null }];
  expect(await run('Find the customer of a repair', repair.reference.toLowerCase())).toMatchObject(
    account,
  );
  expect(await run('Find a customer by name or address', email.slice(0, 8))).toMatchObject(account);

  await run('Suspend a customer', id);
  const suspensionReason = expect.stringContaining('without bringing');
  expect((await customer.get('/me')).body).toMatchObject({ suspensionReason });
  expect(await book()).toMatchObject({
    status: 403,
    body: { error: { code: 'account_suspended', message: suspensionReason } },
  });
  const told = await server.mail.next(email, ({ subject }) => subject.endsWith('new bookings'));
  expect(told.text).toEqual(suspensionReason);
  await customer.patch('/me', { name: 'Ada King', suspensionReason: null });
  expect((await book()).status).toBe(403);

  expect((await customer.post('/repairs', sent)).status).toBe(200);
  expect((await say(customer, repair, 'No, never.')).status).toBe(201);
  expect((await move(staff, repair, 'repairing')).status).toBe(200);

  await run('Lift a suspension', id);
  expect((await book()).status).toBe(201);
  await server.mail.next(email, ({ subject }) => subject === 'You can book on Mendlane again');
});

test('a suspension needs a reason, which erasure removes', async () => {
  const person = await server.signUp('customer');
  const { id } = person.user;
  await expect(
    asAdmin(`update customer_accounts set suspension_reason = ' ' where id = '${id}'`),
  ).rejects.toThrow('reason_of_1_to_500_characters');
  await run('Suspend a customer', id);
  await person.post('/me/deletion');
  server.clock.advance(ERASURE.days * DAY_MS);
  await server.dueJobsDone('erasure');
  const user = server.db.selectFrom('users').select('suspensionReason').where('id', '=', id);
  expect(await user.execute()).toEqual([{ suspensionReason: null }]);
});

test('a reported review waits until it is hidden or let stand, and the rating follows', async () => {
  const { staff, customer, shopId, repairIn } = await openShop(server);
  const url = `/repairs/${(await repairIn('collected')).id}/review`;
  const { id } = (await customer.put(url, { stars: 1, body: 'Sam lives at 4 Elm St.' })).body;
  const rating = async () => (await customer.get(`/shops/${shopId}`)).body.rating;
  expect(await run('List reported reviews')).toEqual([]);
  await staff.put(`${url}/report`, { reason: 'personal_details' });
  expect(await run('List reported reviews')).toMatchObject([
    { id, shop: 'Canal Street Repairs', report_reason: 'personal_details' },
  ]);

  await run('Hide a review', id);
  expect(await rating()).toEqual({ average: null, count: 0 });
  expect(await run("List a shop's reviews", shopId)).toMatchObject([{ id, hidden: true }]);
  await run('Let a review stand, or show it again', id);
  expect(await rating()).toEqual({ average: 1, count: 1 });
  expect(await run('List reported reviews')).toEqual([]);
});

test('mail that was given up can be sent again', async () => {
  const { staff, book } = await openShop(server);
  const refusal = Object.assign(new Error('Unverified identity'), { responseCode: 550 });
  server.mail.intercept({ recipient: () => Promise.reject(refusal) });
  await book();
  await server.dueMailSent();
  server.mail.intercept({});

  await sql.raw(printed('Send given-up mail again')).execute(server.db);
  await server.mail.next(staff.user.email, ({ subject }) => subject.startsWith('New request'));
  expect((await sql`select from failed_jobs`.execute(server.db)).rows).toEqual([]);
});

test('erasures are listed soonest first, and a closed shop no longer waits', async () => {
  const { customer, repairIn } = await openShop(server);
  await repairIn('repairing');
  const { owner } = await applyAs('Short-lived Repairs');
  for (const person of [customer, owner]) await person.post('/me/deletion');

  const onDay = (day: number) => new Date(START.getTime() + day * DAY_MS);
  expect(await run('List coming erasures')).toMatchObject([
    { user_id: owner.user.id, due_at: onDay(ERASURE.days), waits_for_device: false },
    { user_id: customer.user.id, due_at: onDay(ERASURE.latestDays), waits_for_device: true },
  ]);
  expect(await run('List waiting shops')).toEqual([]);
});

test('an erasure is late until a server has done it', async () => {
  // By the database's own clock, this request is years old.
  server.clock.set('2020-01-01');
  const person = await server.signUp('customer');
  await person.post('/me/deletion');
  const late = async () => (await run('Find late erasures')).map((row) => row.user_id);
  expect(await late()).toContain(person.user.id);

  server.clock.advance(ERASURE.days * DAY_MS);
  await expect.poll(late).not.toContain(person.user.id);
});

test.each([
  'select from users',
  'select from repairs',
  'select from messages',
  'select from photos',
  'update shop_reviews set stars = 5',
  "update shops set name = 'Renamed'",
  "update customer_accounts set email = 'admin@example.com'",
])('the admin’s role may not %s', async (statement) => {
  await expect(asAdmin(statement)).rejects.toThrow('permission denied');
});

test('everyone can be signed out, and sign in again', async () => {
  const person = await server.signUp('customer');
  await sql.raw(printed('Sign everyone out')).execute(server.db);
  expect((await person.get('/me')).status).toBe(401);
  expect((await server.signIn(person.user.email)).user.id).toBe(person.user.id);
});
