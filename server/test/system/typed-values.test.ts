import { expect, test } from 'vitest';
import { refusal } from '../support/client';
import { collectedRepair } from '../support/pdf';
import { move, openShop, reread, say } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

const inDigitsFrom = (zero: string, text: string) =>
  text.replace(/\d/g, (digit) => String.fromCharCode(zero.charCodeAt(0) + Number(digit)));

/** The mail server gives each mailbox's domain as people write it. */
async function signIn(typed: string, mailbox = typed, zero = '0') {
  const client = server.visitor();
  expect(await client.post('/auth/code', { email: typed })).toMatchObject({ status: 202 });
  const code = inDigitsFrom(zero, await server.mail.nextCode(mailbox));
  return (await client.post('/auth/verify', { email: mailbox, code })).body;
}

test('both forms of a domain are one account, and one invite', async () => {
  const { staff, shopId } = await openShop(server);
  const invite = (email: string) => staff.post(`/shops/${shopId}/invites`, { email });
  const { user } = await signIn('Kunde@Müller.example', 'kunde@müller.example');
  const again = await signIn('kunde@xn--mller-kva.example', 'kunde@müller.example');
  expect(again.user).toEqual({ ...user, email: 'kunde@xn--mller-kva.example' });

  const { id } = (await invite('kunde@müller.example')).body;
  expect(await invite(user.email)).toMatchObject({ status: 200, body: { id } });
  const { body } = await server.withToken(again.token).get('/me/invites');
  expect(body.items).toMatchObject([{ id }]);
});

test.each([
  ['old@xn--mller-kva.example', 'old@müller.example', 'old@müller.example'],
  ['set@müller.example', 'set@xn--mller-kva.example', 'set@müller.example'],
])('an account stored as %s opens to %s', async (email, typed, mailbox) => {
  const { id } = (await server.signUp('customer')).user;
  await server.db.updateTable('users').set({ email }).where('id', '=', id).execute();
  expect((await signIn(typed, mailbox)).user.id).toBe(id);
});

test.each([
  ['r&d@shop.example', '٠'],
  ['a/b=c#1@shop.example', '۰'],
  ['info@пример.испытание', '०'],
])('%s gets a code, which works in digits like %s', async (email, zero) => {
  expect(await signIn(email, email, zero)).toMatchObject({ token: expect.any(String) });
});

test('a pasted phone number is read, and a name or message of nothing is refused', async () => {
  const { customer, repairIn } = await openShop(server);
  const { body } = await customer.patch('/me', { phone: '\u202a+۴۴ ۲۰\u200e ۷۹۴۶ ۰۹۵۸\u202c' });
  expect(body.phone).toBe('+442079460958');

  const nothing = '\u200b\u200d \u2060';
  const renamed = await customer.patch('/me', { name: nothing });
  expect(renamed).toMatchObject(refusal(422, 'invalid', 'name'));
  const said = await say(customer, await repairIn('submitted'), nothing);
  expect(said).toMatchObject(refusal(422, 'invalid', 'body'));
});

test('a pickup code is checked in any digits', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const repair = await reread(customer, await repairIn('ready'));
  const pickupCode = `\u200f${inDigitsFrom('٠', repair.pickupCode.split('').join(' '))}\u200e`;
  const { body } = await move(staff, repair, 'collected', { pickupCode });
  expect(body).toMatchObject({ status: 'collected', pickupCodeChecked: true });
});

test('a record is found in other digits than it was written in', async () => {
  const shop = await openShop(server);
  const { id } = await collectedRepair(shop, { work: { workDone: 'بطارية ٥٧٣١' } });
  for (const digits of ['5731', '٥٧٣١', '۵۷۳۱']) {
    const { body } = await shop.staff.get(`/records?q=${encodeURIComponent(digits)}`);
    expect(body.items).toMatchObject([{ id }]);
  }
});
