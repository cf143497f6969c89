import { DAY_MS, HOUR_MS, REVIEWS } from '@mendlane/domain';
import { beforeEach, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { reread } from '../support/repairs';
import { reviewedShop, setInConsole } from '../support/reviews';
import { useServer } from '../support/server';
import { claim, newAddress, openCounter } from '../support/walk-ins';

const server = useServer();
const START = server.clock.now();
beforeEach(() => void server.clock.set(START));

test('the public sees only what the form promised, and the record does not change', async () => {
  const { customer, collect, listed } = await reviewedShop(server);
  const repair = await collect(customer, { service: 'battery' }, { services: ['charging'] });
  const record = await reread(customer, repair);
  server.clock.set('2027-03-20');
  await customer.get('/me');
  // Still March at the shop.
  server.clock.set('2027-04-01T02:00Z');
  const typed = { stars: 4, body: ' Quick <b>work</b>.\r\nThanks ' };
  await Promise.all([customer.put(repair.url, typed), customer.put(repair.url, typed)]);

  expect(await listed()).toEqual({
    items: [
      {
        id: expect.not.stringContaining(repair.id),
        stars: 4,
        body: 'Quick <b>work</b>.\nThanks',
        firstName: 'Ada',
        month: '2027-03',
        deviceKind: 'laptop',
        service: 'charging',
        edited: false,
        reply: null,
      },
    ],
    next: null,
    rating: { average: 4, count: 1 },
    spread: [0, 0, 0, 1, 0],
  });
  await customer.put(repair.url, { stars: 2 });
  await customer.patch('/me', { name: 'Augusta King' });
  expect((await listed()).items).toMatchObject([
    { stars: 2, body: null, edited: true, firstName: 'Augusta' },
  ]);
  expect(await reread(customer, repair)).toEqual(record);

  expect((await customer.delete(repair.url)).status).toBe(204);
  expect((await customer.delete(repair.url)).status).toBe(204);
  expect(await listed()).toMatchObject({ items: [], rating: { average: null, count: 0 } });
});

test('a review needs whole stars, at most 1,000 characters, and a collection within 90 days', async () => {
  const { customer, collect, repairIn } = await reviewedShop(server);
  const [first, second] = [await collect(), await collect()];
  for (const stars of [0, 6, 4.5, '5', undefined]) {
    expect(await customer.put(first.url, { stars })).toMatchObject(
      refusal(422, 'invalid', 'stars'),
    );
  }
  const body = '👍'.repeat(REVIEWS.chars);
  expect(await customer.put(first.url, { stars: 5, body: `${body}!` })).toMatchObject(
    refusal(422, 'invalid', 'body'),
  );
  for (const status of ['ready', 'cancelled', 'declined'] as const) {
    const { id } = await repairIn(status);
    expect(await customer.put(`/repairs/${id}/review`, { stars: 1 })).toMatchObject(
      refusal(409, 'not_collected'),
    );
  }

  server.clock.advance(REVIEWS.days * DAY_MS);
  const later = await server.signIn(customer.user.email);
  expect((await later.put(first.url, { stars: 5, body })).status).toBe(200);
  server.clock.advance(1);
  expect(await later.put(second.url, { stars: 5 })).toMatchObject(refusal(422, 'review_too_late'));
  expect((await later.get(second.url)).body).toEqual({ review: null, obstacle: 'review_too_late' });
  expect((await later.put(first.url, { stars: 3 })).status).toBe(200);
});

test('nobody who is or was on the team can review it, or is asked to', async () => {
  const { staff, shopId, hire, collect } = await reviewedShop(server);
  const refused = refusal(403, 'team_cannot_review');
  expect(await staff.put((await collect()).url, { stars: 5 })).toMatchObject(refused);

  const leaver = await hire('Lee Varga');
  await leaver.delete(`/shops/${shopId}/staff/${leaver.user.id}`);
  await leaver.patch('/me', { role: 'customer' });
  expect(await leaver.put((await collect(leaver)).url, { stars: 5 })).toMatchObject(refused);
  expect((await leaver.get('/me/review-requests')).body.items).toEqual([]);
  const mail = await server.mail.next(leaver.user.email, ({ subject }) =>
    subject.startsWith('Collected'),
  );
  expect(mail.text).not.toContain('/review');

  const elsewhere = await reviewedShop(server);
  expect((await leaver.put((await elsewhere.collect(leaver)).url, { stars: 5 })).status).toBe(200);
});

test('the customer is asked in the collection mail, and in the app until they answer', async () => {
  const { customer, collect } = await reviewedShop(server);
  const asked = async () =>
    (await customer.get('/me/review-requests')).body.items.map(({ repairId }) => repairId);
  const written = await collect();
  const mail = await server.mail.next(customer.user.email, ({ subject }) =>
    subject.startsWith('Collected'),
  );
  expect(mail.text).toContain(`/app${written.url}`);
  const [declined, ignored] = [await collect(), await collect()];
  expect(await asked()).toHaveLength(3);

  await customer.put(written.url, { stars: 5 });
  await customer.delete(written.url);
  await customer.delete(`/me/review-requests/${declined.id}`);
  server.clock.advance((REVIEWS.requestDays - 1) * DAY_MS);
  expect(await asked()).toEqual([ignored.id]);
  server.clock.advance(DAY_MS);
  expect(await asked()).toEqual([]);
  expect((await customer.put(declined.url, { stars: 5 })).status).toBe(200);
});

test('a walk-in is asked for a review, and can write one, only once it is in an account', async () => {
  const { enter, finish } = await openCounter(server);
  const email = newAddress();
  const repair = await finish(await enter({ contact: { name: 'Maya Chen', email } }));
  await server.dueMailSent();
  const mails = server.mail.mails.filter(({ to }) => to === email);
  expect(mails.map(({ text }) => text).join()).toMatch(/^(?!.*\/review).+/s);

  const maya = await server.signIn(email);
  await maya.patch('/me', { role: 'customer', name: 'Maya Chen' });
  await claim(maya, repair);
  expect((await maya.get('/me/review-requests')).body.items).toEqual([{ repairId: repair.id }]);
  expect((await maya.put(`/repairs/${repair.id}/review`, { stars: 5 })).body.firstName).toBe(
    'Maya',
  );
});

test('a shop has one reply, which a colleague replaces only after reading it', async () => {
  const { staff, customer, hire, collect, listed } = await reviewedShop(server);
  const [tech, { url }] = [await hire('Lee Varga'), await collect()];
  const reply = `${url}/reply`;
  async function told({ user }, heading: string) {
    server.clock.advance(HOUR_MS);
    await server.dueJobsDone('review-mail');
    return server.mail.mails.filter(
      ({ to, subject }) => to === user.email && subject.startsWith(heading),
    );
  }
  expect((await staff.put(reply, { body: 'Thanks' })).status).toBe(404);
  await customer.put(url, { stars: 2, body: 'Slwo.' });
  await customer.put(url, { stars: 2, body: 'Slow.' });
  expect(await told(staff, 'New review')).toMatchObject([
    { text: expect.stringContaining('Slow.') },
  ]);

  expect((await tech.put(reply, { body: 'Sory.' })).status).toBe(200);
  expect((await tech.put(reply, { body: 'Sory.' })).status).toBe(200);
  expect(await staff.put(reply, { body: 'Sorry.' })).toMatchObject(refusal(409, 'already_replied'));
  await staff.put(reply, { body: 'Sorry.', replaces: 'Sory.' });
  expect(await told(customer, 'A reply')).toMatchObject([
    { text: expect.stringContaining('Sorry.') },
  ]);

  for (const refused of [
    staff.delete(url),
    customer.put(reply, { body: 'Me' }),
    customer.delete(reply),
  ]) {
    expect((await refused).status).toBe(403);
  }
  await customer.put(url, { stars: 3 });
  expect((await listed()).items).toMatchObject([{ stars: 3, reply: 'Sorry.' }]);
  expect((await staff.delete(reply)).body.reply).toBeNull();
});

test('a report hides nothing and is not shown to the writer, and writing anew undoes no hiding', async () => {
  const { staff, customer, shopId, collect, listed } = await reviewedShop(server);
  const { id, url } = await collect();
  const report = (body: object = { reason: 'abusive' }) => staff.put(`${url}/report`, body);
  await customer.put(url, { stars: 1, body: 'Rude.' });
  expect(await report({ reason: 'other' })).toMatchObject(refusal(422, 'invalid', 'note'));
  expect((await report()).body.report).toBe('waiting');
  expect((await listed()).items).toHaveLength(1);
  expect((await customer.get(url)).body.review).not.toHaveProperty('report');

  await setInConsole(server, id, { reportSettled: true });
  expect(await report()).toMatchObject(refusal(409, 'report_settled'));
  await customer.put(url, { stars: 1, body: 'Much ruder.' });
  expect((await report()).body.report).toBe('waiting');

  await setInConsole(server, id, { hidden: true });
  await customer.delete(url);
  await customer.delete(`/me/review-requests/${id}`);
  expect((await customer.put(url, { stars: 1 })).body.hidden).toBe(true);
  expect(await listed()).toMatchObject({ items: [], rating: { count: 0 } });
  expect((await staff.get(`/shops/${shopId}/received-reviews`)).body.items).toMatchObject([
    { repairId: id, hidden: true },
  ]);
});

test('a review is unread until someone at its shop reads or answers it', async () => {
  const [{ customer, staff, shopId, collect }, other] = [
    await reviewedShop(server),
    await reviewedShop(server),
  ];
  const write = async () => (await customer.put((await collect()).url, { stars: 4 })).body;
  const [first, second, third] = [await write(), await write(), await write()];
  const unread = async () =>
    (await staff.get(`/shops/${shopId}/unread-reviews`)).body.items.map(({ id }) => id);

  await other.staff.post(`/shops/${other.shopId}/reviews/read`, { ids: [first.id] });
  expect(await unread()).toEqual([third.id, second.id, first.id]);
  await staff.post(`/shops/${shopId}/reviews/read`, { ids: [first.id] });
  await staff.put(`/repairs/${second.repairId}/review/reply`, { body: 'Thank you.' });
  expect(await unread()).toEqual([third.id]);
  await setInConsole(server, third.repairId, { hidden: true });
  expect(await unread()).toEqual([]);
});

test('deleting an account removes its reviews at once, at every shop', async () => {
  const [one, other] = [await reviewedShop(server), await reviewedShop(server)];
  const { customer } = one;
  for (const shop of [one, other])
    await customer.put((await shop.collect(customer)).url, { stars: 1 });
  await other.customer.put((await other.collect()).url, { stars: 4 });
  expect(await other.rating()).toEqual({ average: 2.5, count: 2 });

  await customer.post('/me/deletion');
  expect(await one.listed()).toMatchObject({ items: [], rating: { average: null, count: 0 } });
  expect(await other.rating()).toEqual({ average: 4, count: 1 });
});
