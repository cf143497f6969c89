import { DAY_MS, LIMITS, type Status } from '@mendlane/domain';
import { describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { isEmbedded } from '../support/database';
import { useErasure } from '../support/erasure';
import { collectedRepair } from '../support/pdf';
import { move, openShop, reread } from '../support/repairs';
import { accept, openTeam } from '../support/team';

const { server, leave, requestOf, erasedAfter, mailTo, mailsTo } = useErasure();

describe('a customer', () => {
  test('is told the consequences, and then has them at once', async () => {
    const { customer, staff, repairIn } = await openShop(server);
    const unstarted = [await repairIn('submitted'), await repairIn('accepted')];
    const onBench = await reread(customer, await repairIn('repairing'));
    const { body: promised } = await customer.get('/me/deletion');
    expect(promised).toMatchObject({
      cancelled: expect.arrayContaining(unstarted.map(({ id }) => expect.objectContaining({ id }))),
      atShop: [{ id: onBench.id, pickupCode: onBench.pickupCode }],
      shop: null,
      eraseFrom: '2027-03-08T12:00:00.000Z',
      eraseBy: '2027-03-29T12:00:00.000Z',
    });
    const mailsBefore = (await mailsTo(customer)).length;

    expect(await leave(customer)).toEqual(promised);
    expect(await requestOf(customer)).toMatchObject({ state: 'pending' });
    for (const repair of unstarted) expect((await reread(staff, repair)).status).toBe('cancelled');
    expect(await reread(staff, onBench)).toMatchObject({
      status: 'repairing',
      otherSideGone: true,
    });
    expect((await mailTo(staff, 'Repair cancelled')).text).toContain('deleted their account');
    const { text } = await mailTo(customer, 'Your Mendlane account is deleted');
    expect(text).toContain(`Pickup code: ${onBench.pickupCode}`);

    await move(staff, onBench, 'ready');
    expect(await mailsTo(customer)).toHaveLength(mailsBefore);
  });

  test('is told of their records, devices and running warranties', async () => {
    const shop = await openShop(server);
    await collectedRepair(shop, { work: { warrantyDays: 1 } });
    const { id, warrantyUntil } = await collectedRepair(shop);
    server.clock.advance(3 * DAY_MS);
    expect((await shop.customer.get('/me/deletion')).body).toMatchObject({
      records: 2,
      savedDevices: 2,
      warranties: [{ id, warrantyUntil }],
    });
  });

  test('is not deleted once the consequences that they read have changed', async () => {
    const { customer, staff, repairIn } = await openShop(server);
    const repair = await repairIn('accepted');
    async function confirmAfter(to: Status) {
      const { version } = (await customer.get('/me/deletion')).body;
      await move(staff, repair, to);
      return customer.post(`/me/deletion?version=${version}`);
    }
    expect(await confirmAfter('checked_in')).toMatchObject(refusal(409, 'deletion_changed'));
    expect(await requestOf(customer)).toBeUndefined();
    expect(await confirmAfter('diagnosing')).toMatchObject({ status: 202 });
  });

  test('is signed out everywhere, and cannot sign in again', async () => {
    const person = await server.signUp('customer');
    const { email } = person.user;
    const tablet = await server.signIn(email);
    const { since } = (await tablet.get('/repairs')).body;
    const held = tablet.get(`/repairs?since=${since}&wait=25`);
    const early = server.visitor();
    await early.post('/auth/code', { email });
    const code = await server.mail.nextCode(email);

    await leave(person);
    expect(await held).toMatchObject(refusal(401, 'signed_out'));
    expect(await person.get('/me')).toMatchObject(refusal(401, 'signed_out'));
    expect(await early.post('/auth/verify', { email, code })).toMatchObject(
      refusal(422, 'wrong_code'),
    );
    expect(await server.visitor().post('/auth/code', { email })).toMatchObject({ status: 202 });
    const notice = await mailTo(person, 'This Mendlane account');
    expect(notice.subject + notice.text).not.toMatch(/\d{6}/);
  });
});

describe('staff', () => {
  test('a technician just leaves, and an owner’s shop passes to the longest-serving', async () => {
    const { owner, hire, team, repairIn, customer } = await openTeam(server);
    const [first, second] = [await hire('Lee Varga'), await hire('Hana Ito')];
    await hire('Noor Haddad');
    const repair = await repairIn('submitted');

    expect((await leave(first)).shop).toMatchObject({ outcome: 'stays', heirName: null });
    expect((await leave(owner)).shop).toMatchObject({ outcome: 'passes', heirName: 'Hana Ito' });
    expect((await team(second)).members).toMatchObject([
      { name: 'Hana Ito', role: 'owner' },
      { name: 'Noor Haddad', role: 'tech' },
    ]);
    await mailTo(second, 'You’re now the owner');
    expect(await reread(customer, repair)).toMatchObject({
      status: 'submitted',
      otherSideGone: false,
    });
  });

  test('with nobody left the shop closes, and its customers are told', async () => {
    const { owner, customer, repairIn, book, approve, invited } = await openTeam(server);
    const [asked, booked] = [await repairIn('submitted'), await repairIn('accepted')];
    const onBench = await repairIn('info_needed');
    const joiner = await server.signIn();
    const invite = await invited(joiner.user.email);

    expect(await leave(owner)).toMatchObject({
      atShop: [],
      shop: { outcome: 'closes', requests: 2, devices: 1, invites: 1 },
    });
    expect((await reread(customer, asked)).declineReason).toBe('The shop has closed.');
    expect((await reread(customer, booked)).status).toBe('cancelled');
    expect(await reread(customer, onBench)).toMatchObject({ closedAt: null, otherSideGone: true });
    await mailTo(customer, 'Request declined');
    await mailTo(customer, 'Repair cancelled');
    expect((await mailTo(customer, 'The shop has closed')).text).toContain('200 Canal St');
    expect(await book()).toMatchObject(refusal(422, 'shop_unavailable'));
    expect(await accept(joiner, invite)).toMatchObject({ status: 404 });
    await expect(approve(true)).rejects.toThrow('closed_shop_stays_hidden');

    const elsewhere = await openShop(server);
    for (let count = 0; count < LIMITS.activeRepairs; count++) {
      expect(await customer.post('/repairs', elsewhere.booking())).toMatchObject({ status: 201 });
    }
    await erasedAfter(28, owner);
    expect((await reread(customer, onBench)).status).toBe('cancelled');
  });
});

describe.skipIf(isEmbedded)('a deletion that races', () => {
  const ROUNDS = [1, 2, 3, 4];
  const openAt = (shopId: string) =>
    server.db
      .selectFrom('repairs')
      .select('status')
      .where('shopId', '=', shopId)
      .where('closedAt', 'is', null)
      .execute();

  test.each(ROUNDS)('with bookings and a check-in leaves nothing unstarted (%i)', async () => {
    const { shopId, customer, staff, book, repairIn } = await openShop(server);
    const booked = await repairIn('accepted');
    const [checkIn, ...answers] = await Promise.all([
      move(staff, booked, 'checked_in'),
      book(),
      customer.post('/me/deletion'),
      customer.post('/me/deletion'),
      book(),
    ]);
    const statuses = answers.map(({ status }) => status);
    expect(statuses.filter((status) => status !== 201 && status !== 401)).toEqual([202]);
    expect([200, 409]).toContain(checkIn.status);
    expect(await openAt(shopId)).toEqual(checkIn.status === 200 ? [{ status: 'checked_in' }] : []);
  });

  test.each(ROUNDS)('with joining leaves a shop owned or closed (%i)', async () => {
    const { shopId, owner, book, invited } = await openTeam(server);
    const joiner = await server.signIn();
    const invite = await invited(joiner.user.email);
    const [{ shop }, joined] = await Promise.all([leave(owner), accept(joiner, invite), book()]);
    const { shopRole } = (await joiner.get('/me')).body;
    expect([joined.status, shopRole, (await openAt(shopId)).length]).toEqual(
      shop.outcome === 'passes' ? [200, 'owner', 1] : [404, null, 0],
    );
  });

  test.each(ROUNDS)('with the heir’s own deletion closes the shop once (%i)', async () => {
    const { staff, hire } = await openShop(server);
    const fates = await Promise.all([staff, await hire('Lee Varga')].map(leave));
    expect(fates.filter(({ shop }) => shop.outcome === 'closes')).toHaveLength(1);
  });
});
