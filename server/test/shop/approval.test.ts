import { HOUR_MS, WEEKDAYS } from '@mendlane/domain';
import { sql } from 'kysely';
import { afterEach, expect, onTestFinished, test } from 'vitest';
import { version } from '../../../package.json';
import { supportAddress } from '../../src/mail/support';
import { isEmbedded } from '../support/database';
import { openShop } from '../support/repairs';
import { useServer, type Person } from '../support/server';

const SUPPORT = 'hello@mendlane.example';
const APPROVED = 'Your shop is approved';
const TURNED_DOWN = 'Your shop was not approved';
const UNLISTED = 'Your shop is no longer listed';

const server = useServer({ mailThread: true });
afterEach(() => {
  server.mail.refuse(() => false);
});

async function mailsTo(address: string) {
  await server.dueJobsDone('approval-mail');
  return server.mail.mails.filter(({ to, code }) => to === address && !code);
}

const subjectsTo = async ({ user }: Person) =>
  (await mailsTo(user.email)).map(({ subject }) => subject);

test('anyone can read the support address and the version', async () => {
  expect((await server.anonymous.get('/about')).body).toMatchObject({
    supportEmail: SUPPORT,
    version,
  });
});

test.each([
  [{ MAIL_FROM: 'a@x.example' }, 'a@x.example'],
  [{ MAIL_FROM: '"Fix <it>, @once" <a@x.example>' }, 'a@x.example'],
  [{ MAIL_FROM: 'Mendlane, Inc. <a@x.example>' }, 'a@x.example'],
  [{ MAIL_FROM: 'a@x.example', SUPPORT_EMAIL: 'help@x.example' }, 'help@x.example'],
])('the support address of %o is %s', (settings, address) => {
  expect(supportAddress(settings)).toBe(address);
});

test('support is told of a new shop once, with a statement that approves it', async () => {
  const { shopId, staff, approve } = await openShop(server, { name: '<b>Bits</b> & Bobs' });
  await approve(false);
  const [mail, ...repeats] = (await mailsTo(SUPPORT)).filter(({ text }) => text.includes(shopId));

  expect(repeats).toEqual([]);
  expect(mail?.subject).toBe('New shop to review · <b>Bits</b> & Bobs');
  expect(mail?.text).toContain(staff.user.email);
  expect(mail?.parsed.html).not.toContain('<b>Bits');
  await sql.raw(String(mail?.text.match(/update shops .*?;/))).execute(server.db);
  expect((await staff.get(`/shops/${shopId}`)).body.approved).toBe(true);
});

test('only the owner hears of an approval, once, even with e-mail updates off', async () => {
  const { staff, shopId, approve, hire } = await openShop(server);
  const standing = async () => (await staff.get(`/shops/${shopId}`)).body;
  const tech = await hire('Tess Ito');
  await staff.patch('/me', { notifyEnabled: false });
  await approve(true);
  await staff.patch(`/shops/${shopId}`, { name: 'Canal Fix', suspended: true });
  expect(await subjectsTo(staff)).toEqual([APPROVED]);
  expect(await standing()).toMatchObject({ approved: true, suspended: false });

  await approve(false);
  expect(await subjectsTo(staff)).toEqual([APPROVED, UNLISTED]);
  expect(await standing()).toMatchObject({ approved: false, suspended: true });

  await approve(true);
  expect(await subjectsTo(staff)).toEqual([APPROVED, UNLISTED, APPROVED]);
  expect(await standing()).toMatchObject({ approved: true, suspended: false });
  expect(await subjectsTo(tech)).toEqual([]);
});

test('a slip that is undone before the mail goes is no news', async () => {
  const { staff, shopId } = await openShop(server);
  await subjectsTo(staff);
  await server.db.transaction().execute(async (trx) => {
    for (const approved of [false, true]) {
      await trx.updateTable('shops').set({ approved }).where('id', '=', shopId).execute();
    }
  });
  expect(await subjectsTo(staff)).toEqual([APPROVED]);
});

const DECISIONS = {
  approve: { approved: true },
  'turn down': { approved: false, suspended: true },
  reopen: { suspended: false },
};

test.each([
  [
    [['turn down'], ['turn down'], ['approve']],
    [TURNED_DOWN, APPROVED],
  ],
  [[['turn down', 'approve']], [APPROVED]],
  [[['approve', 'turn down']], [TURNED_DOWN]],
  [[['turn down', 'reopen']], []],
  [[['turn down'], ['approve', 'turn down']], [TURNED_DOWN]],
  [
    [['approve'], ['turn down']],
    [APPROVED, UNLISTED],
  ],
])('after %j, a waiting shop’s owner has heard %j', async (sittings, subjects) => {
  const owner = await server.signUp('staff');
  const { body: shop } = await owner.post('/shops', {
    name: 'Bowery Boards',
    addressText: '100 Bowery, New York, NY 10013',
    country: 'US',
    hours: Object.fromEntries(WEEKDAYS.map((day) => [day, [['09:00', '17:00']]])),
    deviceKinds: ['laptop'],
  });
  for (const decisions of sittings) {
    await server.db.transaction().execute(async (trx) => {
      for (const decision of decisions) {
        await trx.updateTable('shops').set(DECISIONS[decision]).where('id', '=', shop.id).execute();
      }
    });
    await server.dueJobsDone('approval-mail');
  }
  expect(await subjectsTo(owner)).toEqual(subjects);
});

test('a refused mail is sent later', async () => {
  server.mail.refuse(({ subject }) => subject === APPROVED);
  const { staff } = await openShop(server);
  expect(await subjectsTo(staff)).toEqual([]);

  server.mail.refuse(() => false);
  server.clock.advance(HOUR_MS);
  expect(await subjectsTo(staff)).toEqual([APPROVED]);
});

test.skipIf(isEmbedded)('two servers send each owner one mail', async () => {
  const another = await server.startAnother();
  onTestFinished(() => another.close());
  const shops = await Promise.all(Array.from({ length: 8 }, () => openShop(server)));
  for (const { staff } of shops) expect(await subjectsTo(staff)).toEqual([APPROVED]);
});
