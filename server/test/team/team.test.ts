import { setTimeout } from 'node:timers/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { lockRows } from '../../src/db/lock';
import { Turns } from '../../src/turns';
import { createClient, refusal, type Client } from '../support/client';
import { isEmbedded } from '../support/database';
import { move, reread } from '../support/repairs';
import { useServer, type Person } from '../support/server';
import { accept, newAddress, openTeam } from '../support/team';

const server = useServer();
const mailAbout = ({ user }: Person, words: string) =>
  server.mail.next(user.email, ({ subject }) => subject.includes(words));

async function shopWithTess() {
  const shop = await openTeam(server);
  return { ...shop, tess: await shop.hire('Tess Marlowe') };
}

async function holdFeed(who: Client) {
  const url = `/repairs?since=${(await who.get('/repairs')).body.since}`;
  const answer = who.get(`${url}&wait=25`);
  expect(await Promise.race([answer, setTimeout(200, 'held')])).toBe('held');
  // Shorter than the hold, so that only a wake-up can answer it.
  return { url, answer: Promise.race([answer, setTimeout(20_000, 'never woken', { ref: false })]) };
}

test('a technician sees the members, but no invites, and changes neither', async () => {
  const { owner, tess, invite, invited, team, remove, handOver } = await shopWithTess();
  const { id } = await invited();
  expect(await team(tess)).toEqual({
    members: (await team()).members,
    invites: [],
    news: [],
    version: 0,
  });
  for (const answer of [
    await invite(newAddress(), tess),
    await tess.post(`/invites/${id}/resend`),
    await tess.delete(`/invites/${id}`),
    await remove(owner, tess),
    await handOver(tess, tess),
  ]) {
    expect(answer).toMatchObject(refusal(403, 'not_allowed'));
  }
});

test('a removed technician’s held call is refused, and a colleague’s goes on', async () => {
  const { owner, tess, remove, repairIn } = await shopWithTess();
  const repair = await repairIn('accepted');
  await move(tess, repair, 'checked_in');
  const [hers, owners] = await Promise.all([holdFeed(tess), holdFeed(owner)]);

  expect((await remove(tess)).status).toBe(204);
  expect(await hers.answer).toMatchObject(refusal(403, 'left_shop'));
  expect(await tess.get(hers.url)).toMatchObject(refusal(403, 'left_shop'));
  expect((await tess.get(`/repairs/${repair.id}`)).status).toBe(404);
  expect((await reread(owner, repair)).events.at(-1)).toMatchObject({ byName: 'Tess Marlowe' });
  await mailAbout(tess, 'no longer on the team');

  await move(owner, repair, 'diagnosing');
  expect(await owners.answer).toMatchObject({ body: { items: [{ status: 'diagnosing' }] } });
});

test('an owner can leave only after handing over, and only to a member', async () => {
  const { owner, customer, tess, invited, team, remove, handOver } = await shopWithTess();
  const invite = await invited();
  expect(await remove(owner)).toMatchObject(refusal(422, 'owner_needed'));
  expect((await handOver(customer)).status).toBe(404);
  expect((await handOver(owner)).body.members[0]).toMatchObject({
    id: owner.user.id,
    role: 'owner',
  });

  expect((await handOver(tess)).body).toMatchObject({
    members: [
      { id: tess.user.id, role: 'owner' },
      { id: owner.user.id, role: 'tech' },
    ],
    invites: [],
  });
  await mailAbout(tess, 'now the owner');
  expect((await remove(owner)).status).toBe(204);
  expect(await team(tess)).toMatchObject({ members: [{ id: tess.user.id }], invites: [invite] });
});

describe.skipIf(isEmbedded)('at the same moment', () => {
  type Call = () => Promise<{ status: number }>;

  /** Lets each call pass its first checks and wait for a lock, then lets them go in that order. */
  async function race(shops: string[], calls: Call[]) {
    const answers: ReturnType<Call>[] = [];
    const turns = vi.spyOn(Turns.prototype, 'run').mockClear();
    const linedUp = () => turns.mock.calls.filter(([line]) => line.startsWith('shops,'));
    await server.db.transaction().execute(async (trx) => {
      await lockRows(trx, { shops });
      for (const call of calls) {
        answers.push(call());
        await expect.poll(linedUp).toHaveLength(answers.length);
      }
    });
    return (await Promise.all(answers)).map(({ status }) => status);
  }

  test('a call held on another server is refused too', async () => {
    const other = await server.startAnother();
    onTestFinished(other.close);
    const { tess, remove } = await shopWithTess();
    const { answer } = await holdFeed(createClient(() => other.app, tess.token));
    await remove(tess);
    expect(await answer).toMatchObject(refusal(403, 'left_shop'));
  });

  test('someone who accepts two shops’ invites, and one of them twice, joins once', async () => {
    const [here, there] = await Promise.all([openTeam(server), openTeam(server)]);
    const tess = await server.signUp('staff');
    const [first, second] = [
      await here.invited(tess.user.email),
      await there.invited(tess.user.email),
    ];
    const accepts = [first, second, first].map((invite) => () => accept(tess, invite));
    const statuses = await race([here.shopId, there.shopId], accepts);
    // Each shop has its own line, so either may come first.
    expect([
      [here.shopId, 200, 422, 404],
      [there.shopId, 422, 200, 422],
    ]).toContainEqual([(await tess.get('/me')).body.shopId, ...statuses]);
  });

  test('an invite that is being revoked lets nobody in', async () => {
    const { shopId, owner, invited } = await openTeam(server);
    const tess = await server.signUp('staff');
    const invite = await invited(tess.user.email);
    const calls = [() => owner.delete(`/invites/${invite.id}`), () => accept(tess, invite)];
    expect(await race([shopId], calls)).toEqual([204, 404]);
  });

  test.each([
    { order: ['remove', 'handOver'], statuses: [204, 404] },
    { order: ['handOver', 'remove'], statuses: [200, 403] },
    { order: ['handOver', 'leave'], statuses: [200, 422] },
    { order: ['handOver', 'handOverToBo'], statuses: [200, 403] },
  ] as const)('$order leaves one owner', async ({ order, statuses }) => {
    const { shopId, tess, hire, team, remove, handOver } = await shopWithTess();
    const bo = await hire('Bo');
    const calls = {
      remove: () => remove(tess),
      leave: () => remove(tess, tess),
      handOver: () => handOver(tess),
      handOverToBo: () => handOver(bo),
    };
    expect(
      await race(
        [shopId],
        order.map((name) => calls[name]),
      ),
    ).toEqual(statuses);
    expect((await team()).members.filter(({ role }) => role === 'owner')).toHaveLength(1);
  });

  test('a move that was under way does not land after its author’s removal', async () => {
    const { shopId, owner, tess, remove, repairIn } = await shopWithTess();
    const repair = await repairIn('accepted');
    const calls = [() => remove(tess), () => move(tess, repair, 'checked_in')];
    expect(await race([shopId], calls)).toEqual([204, 404]);
    expect((await reread(owner, repair)).status).toBe('accepted');
  });
});
