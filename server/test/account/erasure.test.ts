import { DAY_MS } from '@mendlane/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { isEmbedded } from '../support/database';
import { add, useErasure } from '../support/erasure';
import { collectedRepair, fetchPdf } from '../support/pdf';
import { canvas, fetchPhoto, uploaded } from '../support/photos';
import { move, newDevice, openShop, reread, say } from '../support/repairs';
import type { Person } from '../support/server';
import { openTeam } from '../support/team';

const { server, leave, requestOf, erasedAfter, foundInDump, mailTo } = useErasure();
const DUMPING = { timeout: 120_000 };

/** A photo like no other, and its stored bytes as a dump writes them. */
async function photoBy(who: Person, colour: string) {
  const path = await uploaded(who, await canvas(40, 30, colour).jpeg().toBuffer());
  return { path, hex: (await fetchPhoto(server, who, path)).rawPayload.toString('hex') };
}

test(
  'a dump holds nothing of an erased customer, and the record still opens',
  DUMPING,
  async () => {
    const shop = await openTeam(server);
    const { customer, staff } = shop;
    const { email } = customer.user;
    await customer.patch('/me', { name: 'Zéphyrine Quillfeather', phone: '+1 212 555 0142' });
    const [booked, sent, loose] = [
      await photoBy(customer, 'red'),
      await photoBy(staff, 'navy'),
      await photoBy(customer, 'gold'),
    ];
    const record = await collectedRepair(shop, {
      booking: {
        device: newDevice({ model: 'Zephyrine’s ThinkPad', serial: 'QX77-TYPED-9' }),
        issue: `It flickers. Ring (212) 555-0142 or ${email.toUpperCase()}. S/N qx77 typed 9`,
        photoPaths: [booked.path],
      },
      work: { workDone: 'Replaced the cable of pf3k-9xq7 for Ms QUILLFEATHER.' },
    });
    await add(customer, record, 'addenda', 'I live above the xylophone shop.');
    await add(staff, record, 'addenda', 'Refunded Zephyrine 20.00.');
    await customer.patch('/me', { name: 'Zéphyrine Oxenwhistle', phone: '+44 20 7946 0958' });
    const open = await shop.repairIn('repairing');
    await say(customer, open, 'My passphrase hint is marmalade.');
    await say(staff, open, 'Here is the scorched inverter.', { photoPath: sent.path });
    await add(staff, open, 'notes', 'Haggles relentlessly.');
    // No record ever holds this name, and the test database's C locale cannot lower its case.
    await customer.patch('/me', { name: 'Ébrunhïld Жукова' });
    await add(staff, record, 'addenda', 'ÉBRUNHÏLD ЖУКОВА is on 020 7946 0958 or 646.555.0111.');
    await customer.patch('/me', { name: 'Zéphyrine Oxenwhistle' });
    await shop.invited(email);
    const { since } = (await staff.get('/repairs')).body;

    await leave(customer);
    await mailTo(customer, 'Your Mendlane account is deleted');
    await sql`select add_job('team-mail', ${{ userId: customer.user.id }}, 'infinity')`.execute(
      server.db,
    );
    server.clock.set('2027-03-29T11:59:00Z');
    await server.visitor().post('/auth/code', { email });
    const personal = [
      ...['Zephyrine', 'Quillfeather', 'Oxenwhistle', 'Ébrunhïld', 'Жукова', email],
      ...['2125550142', '(212) 555', '2079460958', '7946 0958', '555.0111'],
      ...['PF3K9XQ7', 'pf3k-9xq7', 'QX77-TYPED', 'qx77 typed'],
      ...['marmalade.', 'scorched inverter', 'Haggles', 'xylophone', 'It flickers'],
      ...[booked, sent, loose].map(({ hex }) => hex),
      `"userId": "${customer.user.id}"`.replaceAll('"', isEmbedded ? '""' : '"'),
    ];
    expect(await foundInDump(personal)).toEqual(personal);

    await erasedAfter(1 / 24 / 60, customer);
    expect(await foundInDump(personal)).toEqual([]);
    await server.runUpkeep();
    const counts = server.db
      .selectFrom('rateCounts')
      .selectAll()
      .where('addressHash', 'is not', null);
    expect(await counts.execute()).toEqual([]);

    expect(await reread(staff, record)).toMatchObject({
      customer: { name: 'Deleted account', phone: null },
      device: { brand: 'Lenovo', model: '[removed]’s ThinkPad', serial: null },
      issue: '[removed]',
      totalMinor: 18_950,
      events: record.events.map(({ to, at }) => ({ to, at })),
      addenda: [
        { body: '[removed]' },
        { body: 'Refunded [removed] 20.00.', byName: 'Sam Okafor' },
        { body: '[removed] is on [removed] or [removed].' },
      ],
    });
    const { text } = await fetchPdf(server, staff, `/repairs/${record.id}/record.pdf`);
    expect(text).toContain('Replaced the cable of [removed] for Ms [removed].');
    expect((await fetchPhoto(server, staff, '/records.csv')).body).toContain(record.reference);
    expect((await staff.get('/records?q=cable')).body.items).toMatchObject([{ id: record.id }]);
    expect((await staff.get(`/repairs?threads=true&since=${since}`)).body).toMatchObject({
      reset: true,
      messages: [],
    });

    expect(await move(staff, open, 'ready')).toMatchObject({ status: 200 });
    const again = await server.signIn(email);
    expect(again.user).toMatchObject({ name: '', role: null });
    expect((await again.get('/repairs')).body.items).toEqual([]);
  },
);

test('an erased owner’s name and number go, and what anyone wrote stays', DUMPING, async () => {
  const phone = '+1 646 555 0177';
  const shop = await openTeam(server, { phone });
  const { customer, owner } = shop;
  await owner.patch('/me', { name: 'Thaddeusz Wrenchley', phone });
  await shop.repairIn('cancelled');
  const record = await collectedRepair(shop, { work: { workDone: 'Tested by Thaddeusz.' } });
  const talked = await shop.repairIn('ready');
  await say(customer, talked, 'Thanks, thaddeusz!');
  await say(owner, talked, 'Any trouble, come back.');
  await move(owner, talked, 'collected');
  const elsewhere = await openShop(server);
  await customer.post('/repairs', elsewhere.booking());
  const { since } = (await customer.get('/repairs')).body;

  await leave(owner);
  await erasedAfter(7, owner);
  const personal = ['Wrenchley', owner.user.email, '6465550177'];
  expect(await foundInDump(personal)).toEqual([]);
  expect(await reread(customer, record)).toMatchObject({
    customer: { name: 'Ada Byron' },
    device: { serial: 'PF3K9XQ7' },
    workDone: 'Tested by Thaddeusz.',
  });

  const pages = [(await customer.get(`/repairs?limit=1&threads=true&since=${since}`)).body];
  for (const last of [0, 1, 2]) {
    pages.push(
      (await customer.get(`/repairs?limit=1&threads=true&cursor=${pages[last].next}`)).body,
    );
  }
  expect(pages).toMatchObject([
    { reset: true },
    { reset: false },
    { reset: false },
    { reset: false, next: null },
  ]);
  expect(pages.flatMap(({ messages }) => messages)).toMatchObject([
    { senderName: 'Deleted account', body: 'Shall we go ahead?' },
    { senderName: 'Ada Byron', body: 'Thanks, thaddeusz!' },
    { senderName: 'Deleted account', body: 'Any trouble, come back.' },
  ]);
});

test('erasure comes on day 7, or when the device has left the shop, or on day 28', async () => {
  const [early, late] = [await openShop(server), await openShop(server)];
  const collected = await early.repairIn('ready');
  await late.repairIn('ready');
  const [free, momentLater] = [await server.signUp('customer'), await server.signUp('customer')];
  for (const person of [early.customer, late.customer, free]) await leave(person);
  server.clock.advance(1);
  await leave(momentLater);
  server.clock.advance(-1);

  await erasedAfter(7, free);
  for (const person of [early.customer, late.customer, momentLater]) {
    expect(await requestOf(person)).toEqual({ state: 'pending' });
  }
  await move(early.staff, collected, 'collected');
  await erasedAfter(1 / 24, early.customer);
  server.clock.set('2027-03-29T11:59:59Z');
  await server.dueJobsDone('erasure');
  expect(await requestOf(late.customer)).toEqual({ state: 'pending' });
  await erasedAfter(1000 / DAY_MS, late.customer);
});

test('a failed erasure holds up nobody, and is tried again', async () => {
  const { customer, staff, repairIn } = await openShop(server);
  const record = await repairIn('collected');
  const other = await server.signUp('customer');
  const run = (statement: string) => sql.raw(statement).execute(server.db);
  await run(
    `alter table users add constraint stuck check (id <> '${customer.user.id}' or name <> '')`,
  );
  await leave(customer);
  server.clock.advance(1);
  await leave(other);

  await erasedAfter(7, other);
  await expect.poll(() => server.logs.join(), { timeout: 30_000 }).toContain('erasure failed');
  expect(await requestOf(customer)).toEqual({ state: 'pending' });
  expect((await run('select tries from deletions_due where tries > 0')).rows).toEqual([
    { tries: 1 },
  ]);
  await run('alter table users drop constraint stuck');
  await erasedAfter(1 / 24, customer);
  expect((await reread(staff, record)).customer.name).toBe('Deleted account');
});

test.skipIf(isEmbedded)(
  'two processes erase both sides of a record, with no deadlock',
  async () => {
    const second = await server.startAnother();
    try {
      const shops = [await openShop(server), await openShop(server)];
      for (const shop of shops) await collectedRepair(shop);
      const people = shops.flatMap(({ customer, staff }) => [customer, staff]);
      await Promise.all(people.map(leave));
      server.clock.advance(7 * DAY_MS);
      second.workers.get('erasure').wake();
      for (const person of people) await erasedAfter(0, person);
      expect(server.logs.join()).not.toContain('failed');
    } finally {
      await second.close();
    }
  },
);
