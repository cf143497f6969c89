import { randomUUID } from 'node:crypto';
import { MINUTE_MS, SIGN_IN } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { readAccount } from '../../src/features/account/export/queries';
import { refusal } from '../support/client';
import { useErasure } from '../support/erasure';
import { openShop } from '../support/repairs';
import type { Person } from '../support/server';
import { accept, newAddress, openTeam } from '../support/team';
import { claim, openCounter } from '../support/walk-ins';

const { server, leave, erasedAfter, foundInDump } = useErasure();
const wrongCode = refusal(422, 'wrong_code', 'code');

async function ask(person: Person, email = newAddress()) {
  const attempt = { email, attemptId: randomUUID() };
  const answer = await person.post('/me/email/code', attempt);
  expect(answer).toMatchObject({ status: 202, body: {} });
  const mail = await server.mail.next(email, ({ subject }) => subject.includes('address'));
  const confirm = (code = mail.code, as = person) => as.post('/me/email', { ...attempt, code });
  const mistype = () => confirm(mail.code === '000000' ? '111111' : '000000');
  return { ...attempt, mail, confirm, mistype };
}

async function change(person: Person, email = newAddress()) {
  expect(await (await ask(person, email)).confirm()).toMatchObject({
    status: 200,
    body: { email },
  });
  return email;
}

test('the account moves once, tells the old address, and keeps its other devices', async () => {
  const ada = await server.signUp('customer');
  const old = { email: ada.user.email, attemptId: randomUUID() };
  const tablet = await server.signIn(old.email);
  await server.visitor().post('/auth/code', old);
  const unused = await server.mail.nextCode(old.email);

  const { email, confirm } = await ask(ada);
  const moved = { status: 200, body: { id: ada.user.id, email } };
  expect(await Promise.all([confirm(), confirm()])).toMatchObject([moved, moved]);
  expect(await tablet.get('/me')).toMatchObject(moved);

  await server.dueJobsDone('email-notice');
  const notices = server.mail.mails.filter(
    ({ to, subject }) => to === old.email && subject.includes('was changed'),
  );
  expect(notices).toHaveLength(1);
  expect(notices[0].text).toContain(`${email[0]}•••@example.com`);
  expect(await server.visitor().post('/auth/verify', { ...old, code: unused })).toMatchObject(
    wrongCode,
  );
  expect((await server.signIn(email)).user.id).toBe(ada.user.id);
  expect((await server.signIn(old.email)).user.id).not.toBe(ada.user.id);
});

test('its code signs nobody in, and moves no other account', async () => {
  const [ada, bo] = [await server.signIn(), await server.signIn()];
  const { email, attemptId, mail, confirm } = await ask(ada);
  expect(await ada.post('/auth/verify', { email, attemptId, code: mail.code })).toMatchObject(
    wrongCode,
  );
  expect(await confirm(mail.code, bo)).toMatchObject(wrongCode);
  expect(await ada.post('/me/email/code', { email: ada.user.email.toUpperCase() })).toMatchObject(
    refusal(422, 'invalid', 'email'),
  );
  expect((await ada.post('/me/email/code', { email })).status).toBe(429);
  server.clock.advance(SIGN_IN.codeMinutes * MINUTE_MS);
  expect(await confirm()).toMatchObject(wrongCode);
});

test('only its mailbox learns that an address has an account, deleted or not', async () => {
  const [ada, bo, gone] = [await server.signIn(), await server.signIn(), await server.signIn()];
  await leave(gone);
  async function tryOut(email: string) {
    const { mail, mistype } = await ask(ada, email);
    const answers = [];
    for (let tries = 0; tries < SIGN_IN.codeTries; tries++) answers.push((await mistype()).body);
    return { code: mail.code, answers };
  }
  const { answers } = await tryOut(newAddress());
  expect(answers.at(-1).error.problem.code).toBe('code_used_up');
  expect(await tryOut(bo.user.email)).toEqual({ code: null, answers });
  expect(await tryOut(gone.user.email)).toEqual({ code: null, answers });
});

test('of two changes at once, one wins', async () => {
  const [ada, bo] = [await server.signIn(), await server.signIn()];
  const outcomes = async (...asked: Awaited<ReturnType<typeof ask>>[]) =>
    (await Promise.all(asked.map(({ confirm }) => confirm())))
      .map(({ body }) => body.error?.code ?? 'changed')
      .sort();
  expect(await outcomes(await ask(ada), await ask(ada))).toEqual(['changed', 'wrong_code']);

  const first = await ask(ada);
  server.clock.advance(MINUTE_MS);
  expect(await outcomes(first, await ask(bo, first.email))).toEqual(['address_taken', 'changed']);
});

test('an invite follows the account unseen by the shop, until it is sent again', async () => {
  const [team, other] = [await openTeam(server), await openTeam(server)];
  const sam = await server.signUp('staff');
  const [kept, resent] = [await team.invited(sam.user.email), await other.invited(sam.user.email)];
  const before = await team.team();
  await change(sam);
  const email = await change(sam);
  expect(await team.team()).toEqual(before);
  expect((await readAccount(server.db, sam.user.id)).invites).toHaveLength(2);

  await other.staff.post(`/invites/${resent.id}/resend`);
  expect((await accept(sam, resent)).status).toBe(404);
  await team.invited(email);
  expect((await accept(sam, kept)).status).toBe(200);
  expect((await team.team()).invites).toEqual([]);
});

test('an invite stays with the account that it was sent to, whoever has the address afterwards', async () => {
  const team = await openTeam(server);
  const sam = await server.signUp('staff');
  const shared = sam.user.email;
  const invite = await team.invited(shared);
  await change(sam);
  const next = await server.signIn(shared);
  await change(next);
  expect((await accept(next, invite)).status).toBe(404);
  expect((await accept(sam, invite)).status).toBe(200);
});

test('a walk-in stays with the address that the shop took', async () => {
  const counter = await openCounter(server);
  const [ada, email] = [await server.signUp('customer'), newAddress()];
  const enter = (email: string) => counter.enter({ contact: { name: 'Ada Byron', email } });
  const [oldWalkIn, newWalkIn] = [await enter(ada.user.email), await enter(email)];
  await change(ada, email);

  expect((await claim(ada, oldWalkIn)).body.error.problem.code).toBe('claim_other_address');
  expect((await claim(ada, newWalkIn)).status).toBe(200);
});

test('updates go to the new address, and the old one’s links cannot stop them', async () => {
  const shop = await openShop(server);
  async function linkMailedTo(email: string) {
    await shop.repairIn('accepted');
    const { text } = await server.mail.next(email, (mail) => mail.text.includes('/unsubscribe/'));
    return String(/\/unsubscribe\/\S+/.exec(text));
  }
  const follow = async (url: string) =>
    (await server.app.inject({ method: 'POST', url })).statusCode;
  const oldLink = await linkMailedTo(shop.customer.user.email);
  const email = await change(shop.customer);
  expect(await follow(oldLink)).toBe(404);
  expect(await follow(await linkMailedTo(email))).toBe(200);
});

test('a suspension comes along, and every address is in the download and then erased', async () => {
  const ada = await server.signUp('customer');
  await server.db
    .updateTable('users')
    .set({ suspensionReason: 'No-shows' })
    .where('id', '=', ada.user.id)
    .execute();
  const email = await change(ada);
  expect((await ada.get('/me')).body.suspensionReason).toBe('No-shows');
  expect((await readAccount(server.db, ada.user.id)).emailChanges).toMatchObject([
    { oldEmail: ada.user.email, newEmail: email },
  ]);

  const unfinished = await ask(ada);
  await leave(ada);
  expect((await unfinished.confirm()).status).toBe(401);
  await erasedAfter(30, ada);
  expect(await foundInDump([ada.user.email, email, unfinished.email])).toEqual([]);
});
