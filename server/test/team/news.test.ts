import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { useErasure } from '../support/erasure';
import type { Person } from '../support/server';
import { accept, openTeam } from '../support/team';

const { server, leave, erasedAfter, mailTo } = useErasure();

test('the owner hears of joins and leaves, a deleted account’s too, but not of their own removals', async () => {
  const { owner, team, invited, hire, remove } = await openTeam(server);
  const joiner = await server.signUp('staff', 'Lee Varga');
  await accept(joiner, await invited(joiner.user.email));
  expect((await team()).news).toMatchObject([{ kind: 'joined', name: 'Lee Varga' }]);
  expect((await team(joiner)).news).toEqual([]);
  await mailTo(owner, 'Lee Varga has joined');

  await remove(joiner, joiner);
  await mailTo(owner, 'Lee Varga has left');
  await remove(await hire('Noor Haddad'));
  const deleter = await hire('Hana Ito');
  server.clock.advance(1);
  await leave(deleter);
  await mailTo(owner, 'Hana Ito has left');
  await erasedAfter(7, deleter);
  expect((await team()).news).toMatchObject([
    { kind: 'left', name: null },
    { kind: 'left', name: 'Lee Varga' },
  ]);
});

test.each(['hand-over', 'deletion'])(
  'a new owner by %s is told, even with updates off',
  async (by) => {
    const { shopId, owner, team, hire, handOver } = await openTeam(server);
    const [heir, other] = [await hire('Hana Ito'), await hire('Lee Varga')];
    await heir.patch('/me', { notifyEnabled: false });
    await (by === 'deletion' ? leave(owner) : handOver(heir));

    expect((await mailTo(heir, 'You’re now the owner')).text).toMatch(/name\sand\sphone/);
    const { news } = await team(heir);
    expect(news).toMatchObject([{ kind: 'owner' }, { kind: 'check_contact' }]);
    const dismiss = (who: Person) => who.delete(`/shops/${shopId}/news/${news[0].id}`);
    expect(await dismiss(other)).toMatchObject(refusal(403, 'not_allowed'));
    expect([await dismiss(heir), await dismiss(heir)]).toMatchObject([
      { status: 204 },
      { status: 204 },
    ]);
    expect((await team(heir)).news).toMatchObject([{ kind: 'check_contact' }]);
  },
);

test('the feed carries the team’s version to staff alone, with no reset', async () => {
  const { customer, team, hire, handOver } = await openTeam(server);
  const heir = await hire('Hana Ito');
  const { since, teamVersion } = (await heir.get('/repairs')).body;
  const held = heir.get(`/repairs?since=${since}&wait=25`);
  await handOver(heir);

  const { version } = await team(heir);
  expect(version).toBeGreaterThan(teamVersion);
  expect((await held).body).toMatchObject({ teamVersion: version, reset: false, items: [] });
  expect((await customer.get('/repairs')).body).not.toHaveProperty('teamVersion');
});
