import { createHash } from 'node:crypto';
import { photoIdOf, STATUSES, warrantyReminderAt } from '@mendlane/domain';
import { describe, expect, test } from 'vitest';
import { runSql } from '../../dev/sql';
import { refusal } from '../../server/test/support/client';
import { readPdf } from '../../server/test/support/pdf';
import { photoForm } from '../../server/test/support/photos';
import { move, say } from '../../server/test/support/repairs';
import { breakingChanges } from './support/api-changes';
import { RELEASES } from './support/releases';
import { useUpgradedServer } from './support/upgraded-server';

/** A migration may send a repair through the feed again, which changes only these. */
const lasting = (body: object) =>
  JSON.parse(JSON.stringify(body), (key, value) =>
    ['version', 'since'].includes(key) ? undefined : value,
  );

// The dumps leave the place tables out.
const IMPORTED_POSTCODE = `
  insert into public.postcodes (key, country, code, name, region, lat, lng, imported)
  values ('10119', 'DE', '10119', 'Berlin', 'Berlin', 52.5305, 13.4053, true)`;

// A release's tests run in order on one database, and its clock only goes forward.
describe.each(RELEASES)('on the database of $version', (release) => {
  const { facts, answers, phone } = release;
  const server = useUpgradedServer({
    ...release,
    async restoreInto(url) {
      await release.restoreInto(url);
      await runSql(url, IMPORTED_POSTCODE);
    },
  });
  const [customer, owner, anonymous] = [
    server.as('customer'),
    server.as('owner'),
    server.withToken(),
  ];

  const sentMail = () =>
    server.mail.mails
      // This one is not owed, but caused by accepting the invite below.
      .filter(({ subject }) => !subject.includes('has joined'))
      .map(({ to, subject, code }) => `${to}: ${code ? subject.replace(code, 'CODE') : subject}`)
      .sort();
  const mailOwedBy = (time: string) =>
    facts.owedMail.flatMap(({ by, mails }) => (by <= time ? mails : [])).sort();

  async function expectOwedMail({ by }: { by: string }) {
    server.setClock(by);
    await expect.poll(sentMail).toEqual(mailOwedBy(by));
  }

  test('no documented call, parameter, field or value has gone', async () => {
    const openapi = (await server.download('owner', '/openapi.json')).json();
    expect(breakingChanges(release.openapi, openapi)).toEqual([]);
  });

  test.each([
    ['customer', '5C10V28089'],
    ['customer', '$189.50'],
    ['owner', '(212) 555-0142'],
  ] as const)('the %s finds an old record by %s', async (by, q) => {
    const find = () => server.as(by).get(`/records?status=collected&q=${encodeURIComponent(q)}`);
    await expect.poll(find).toMatchObject({ body: { items: [{ totalMinor: 18950 }] } });
  });

  test('a report counts old totals as billed, and as neither taken nor due', async () => {
    const { items } = (await owner.get('/records?status=collected&limit=100')).body;
    const billedMinor = items.reduce((sum: number, record: any) => sum + record.totalMinor, 0);
    const year = Number(items[0].closedAt.slice(0, 4));
    const period = `from=${year - 5}-01-01&to=${year + 1}-12-31`;
    expect(billedMinor).toBeGreaterThan(0);
    expect((await owner.get(`/shops/${items[0].shopId}/report?${period}`)).body).toMatchObject({
      collected: items.length,
      money: [{ billedMinor, takenMinor: 0, dueMinor: 0 }],
    });
  });

  test.each<any>(answers)('$by reads $url as before', async ({ by, url, body }) => {
    expect(await server.as(by).get(url)).toMatchObject({ status: 200, body: lasting(body) });
  });

  test('a postcode that the operator imported is still found', async () => {
    const { items } = (await customer.get('/places?q=10119&country=DE')).body;
    expect(items[0]).toMatchObject({
      label: '10119 Berlin, Germany',
      lat: 52.5305,
      clearlyBest: true,
    });
  });

  test('there is a repair in every status', async () => {
    const { items } = (await customer.get('/repairs?limit=50')).body;
    expect(new Set(items.map(({ status }) => status))).toEqual(new Set(STATUSES));
  });

  test.each<any>(facts.photos)('photo %$ has the same bytes', async ({ by, url, sha256 }) => {
    const { rawPayload } = await server.download(by, url);
    expect(createHash('sha256').update(rawPayload).digest('hex')).toBe(sha256);
  });

  test('a record still prints, and still cannot change', async () => {
    const { body: record } = await customer.get(`/repairs/${facts.recordId}`);
    const { rawPayload } = await server.download('customer', `/repairs/${record.id}/record.pdf`);
    expect((await readPdf(rawPayload)).text).toContain(record.addenda[0].body);
    expect(await say(customer, record, 'One more thing.')).toMatchObject({ status: 409 });
  });

  test.each(Object.keys(facts.endedTokens))('the deleted account %s stays shut', async (who) => {
    const answer = await server.withToken(facts.endedTokens[who]).get('/me');
    expect(answer).toMatchObject(refusal(401, 'signed_out'));
  });

  test('queued mail goes, and its code and invite work', async () => {
    await expectOwedMail(facts.owedMail[0]);

    const code = await server.mail.nextCode(facts.signingIn.email);
    const { body } = await anonymous.post('/auth/verify', { ...facts.signingIn, code });
    const invited = server.withToken(body.token);
    const [invite] = (await invited.get('/me/invites')).body.items;
    expect(await invited.post(`/invites/${invite.id}/accept`)).toMatchObject({ status: 200 });
  });

  test('reminders go when they are due, and a restart repeats no mail', async () => {
    for (const owed of facts.owedMail.slice(1)) {
      await server.restart();
      await expectOwedMail(owed);
    }
  });

  test('an old feed cursor gives what has changed since, with no reset', async () => {
    const repair = { id: facts.openRepairId };
    await move(server.as('tech'), repair, 'repairing');
    for (const [who, since] of Object.entries(facts.cursors)) {
      const { body } = await server.as(who).get(`/repairs?since=${since}`);
      expect(body.reset).toBe(false);
      expect(body.items.at(-1)).toMatchObject({ ...repair, status: 'repairing' });
      expect(body.items.map(({ id }) => id)).not.toContain(facts.recordId);
    }
  });

  test('what the app of that release had still to send is accepted', async () => {
    const { booking, repairId, message } = phone.outbox;
    for (const id of [...booking.photoPaths, message.photoPath].map(photoIdOf)) {
      const jpeg = Buffer.from(phone.documents[`photos/${id}.jpg`], 'base64');
      await customer.post('/photos', photoForm(jpeg, id));
    }
    await customer.post('/repairs', booking);
    await customer.post(`/repairs/${repairId}/messages`, message);

    expect((await owner.get(`/repairs/${booking.id}`)).body).toMatchObject(booking);
    const { items } = (await owner.get(`/repairs/${repairId}/messages`)).body;
    expect(items.at(-1)).toMatchObject(message);
  });

  test('the pending erasure runs when it is due', async () => {
    const { dueAt, name, photo, after } = facts.erasure;
    const read = async () => JSON.stringify((await owner.get(after.url)).body);
    expect(await read()).toContain(name);
    expect(await server.download('owner', photo)).toMatchObject({ statusCode: 200 });

    server.setClock(dueAt);
    await expect.poll(read).not.toContain(name);
    // 0.1.0 kept all of the fault's description but the name.
    expect(JSON.parse(await read())).toMatchObject({ ...lasting(after.body), issue: '[removed]' });
    expect(await server.download('owner', photo)).toMatchObject({ statusCode: 404 });
  });

  test('in the end, each mail that was owed has gone once', async () => {
    await server.restart();
    const owed = mailOwedBy(facts.erasure.dueAt);
    expect(sentMail().filter((mail) => owed.includes(mail))).toEqual(owed);
  });

  test('a warranty that was already running is recalled a week before it ends', async () => {
    const { reference, warrantyUntil, shop } = (await owner.get(`/repairs/${facts.recordId}`)).body;
    server.setClock(warrantyReminderAt(warrantyUntil, shop.timezone));
    const reminders = () => sentMail().filter((mail) => mail.includes('Your warranty ends soon'));
    await expect.poll(reminders).toEqual([expect.stringContaining(reference)]);
  });
});
