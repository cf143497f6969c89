import { DAY_MS, TEAM } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { useServer } from '../support/server';
import { accept, newAddress, openTeam } from '../support/team';

const server = useServer();
const inviteMail = (to: string) =>
  server.mail.next(to, ({ subject }) => subject.includes('invited'));

test('an address typed untidily gets the invite, signs in and joins as a technician', async () => {
  const { shopId, invited, team, repairIn } = await openTeam(server);
  const email = newAddress();
  const invite = await invited(`  ${email.toUpperCase()}\n`);
  expect((await inviteMail(email)).text).toContain(
    `https://mendlane.example/app/invites/${invite.id}`,
  );

  const tess = await server.signIn(email);
  expect((await tess.get('/me/invites')).body.items).toMatchObject([
    { ...invite, shopName: 'Canal Street Repairs', byName: 'Sam Okafor', obstacle: null },
  ]);
  expect((await accept(tess, invite)).body).toMatchObject({
    role: 'staff',
    shopId,
    shopRole: 'tech',
  });
  expect(await team()).toMatchObject({ members: [{ role: 'owner' }, { email }], invites: [] });
  expect((await tess.get(`/repairs/${(await repairIn('submitted')).id}`)).status).toBe(200);
});

test('only the invited address can use an invite, and only once', async () => {
  const { owner, invited, remove } = await openTeam(server);
  const [tess, other] = await Promise.all([server.signUp('staff'), server.signUp('staff')]);
  const invite = await invited(tess.user.email);
  for (const who of [other, owner]) {
    expect(await accept(who, invite)).toMatchObject(refusal(404, 'not_found'));
    expect((await who.get('/me/invites')).body.items).toEqual([]);
  }
  expect((await accept(tess, invite)).status).toBe(200);
  await remove(tess);
  expect((await accept(tess, invite)).status).toBe(404);
});

test('an invite expires, and resending revives the same link', async () => {
  const { owner, invited } = await openTeam(server);
  const tess = await server.signUp('staff');
  const invite = await invited(tess.user.email);
  await inviteMail(invite.email);
  server.clock.advance(TEAM.inviteDays * DAY_MS);
  expect(await accept(tess, invite)).toMatchObject(refusal(422, 'invite_expired'));

  await owner.post(`/invites/${invite.id}/resend`);
  expect((await inviteMail(invite.email)).text).toContain(invite.id);
  server.clock.advance(TEAM.inviteDays * DAY_MS - 1);
  expect((await accept(tess, invite)).status).toBe(200);
});

test('an invite is deleted once it has long expired', async () => {
  const { invited } = await openTeam(server);
  const { id } = await invited();
  const rowsAfter = async (days: number) => {
    server.clock.advance(days * DAY_MS);
    await server.runUpkeep();
    return server.db.selectFrom('invites').select('id').where('id', '=', id).execute();
  };
  expect(await rowsAfter(TEAM.inviteDays + TEAM.expiredInviteDays - 1)).toEqual([{ id }]);
  expect(await rowsAfter(1)).toEqual([]);
});

test.each(['revoked', 'declined'])('a %s invite is gone for both sides', async (how) => {
  const { owner, invited, team } = await openTeam(server);
  const tess = await server.signUp('staff');
  const invite = await invited(tess.user.email);
  const url = `/invites/${invite.id}`;
  const answer = await (how === 'revoked' ? owner.delete(url) : tess.post(`${url}/decline`));
  expect(answer.status).toBe(204);
  expect((await accept(tess, invite)).status).toBe(404);
  expect((await team()).invites).toEqual([]);
});

test('a customer joins only while they have no repairs, and staff only with no shop', async () => {
  const [here, there] = await Promise.all([openTeam(server), openTeam(server)]);
  await there.book();
  const tryJoining = async (who: typeof here.owner) =>
    accept(who, await here.invited(who.user.email));
  expect(await tryJoining(there.customer)).toMatchObject(refusal(422, 'role_fixed'));
  expect(await tryJoining(there.owner)).toMatchObject(refusal(422, 'already_has_shop'));
  expect((await tryJoining(here.customer)).body).toMatchObject({ role: 'staff' });
});

test('the shop learns nothing of who has an account', async () => {
  const [here, there] = await Promise.all([openTeam(server), openTeam(server)]);
  const unknown = await here.invited();
  for (const { user } of [there.owner, there.customer]) {
    const { email } = user;
    expect(await here.invited(email)).toEqual({ ...unknown, email, id: expect.any(String) });
  }
});

test('a repeat returns the open invite, and a member or a non-address is refused', async () => {
  const { owner, invite, invited } = await openTeam(server);
  const first = await invited();
  server.clock.advance(1000);
  expect(await invite(first.email)).toMatchObject({ status: 200, body: first });
  expect(await invite(owner.user.email)).toMatchObject(refusal(422, 'on_team', 'email'));
  expect(await invite('a@example.com, b@example.com')).toMatchObject(
    refusal(422, 'invalid', 'email'),
  );
});

test('a shop’s name stays text in the e-mail', async () => {
  const name = '<b>Fix</b> & =?utf-8?q?Go?=';
  const { invited } = await openTeam(server, { name });
  const { subject, parsed } = await inviteMail((await invited()).email);
  expect(subject).toContain(name);
  expect(parsed.html).toContain('&lt;b&gt;Fix');
  expect(parsed.html).not.toContain('<b>Fix');
});

test('revoking and inviting again does not get round the limit for one address', async () => {
  const { owner, invite, invited } = await openTeam(server);
  const email = newAddress();
  for (let sent = 0; sent < TEAM.mailsPerAddress; sent++) {
    await owner.delete(`/invites/${(await invited(email)).id}`);
  }
  expect(await invite(email)).toMatchObject(refusal(429, 'rate_limited'));
  server.clock.advance(DAY_MS);
  await invited(email);
});

test('a shop has a daily limit of invites, lower until approved, and a limit of size', async () => {
  const { owner, approve, invite, invited } = await openTeam(server);
  await approve(false);
  for (let sent = 1; sent < TEAM.mailsPerDayUnapproved; sent++) await invited();
  const { id } = await invited();
  expect(await invite(newAddress())).toMatchObject(refusal(429, 'rate_limited'));

  await approve(true);
  for (let size = TEAM.mailsPerDayUnapproved + 1; size < TEAM.size; size++) await invited();
  expect(await invite(newAddress())).toMatchObject(refusal(422, 'team_limit'));
  expect((await owner.post(`/invites/${id}/resend`)).status).toBe(200);
  expect(await owner.post(`/invites/${id}/resend`)).toMatchObject(refusal(429, 'rate_limited'));
});
