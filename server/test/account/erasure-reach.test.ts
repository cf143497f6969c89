import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { add, useErasure } from '../support/erasure';
import { move, newDevice, reread, say, SLOT } from '../support/repairs';
import type { Person } from '../support/server';
import { openTeam } from '../support/team';

const { server, leave, erasedAfter } = useErasure();
const START = server.clock.now();
const PHONE = '+16465550177';

/** Each stored row of these repairs, as Postgres writes it out. */
async function rowsOf(repairs: { id: string }[]) {
  const ids = repairs.map(({ id }) => id);
  const parts = [
    'status_events',
    'messages',
    'addenda',
    'staff_notes',
    'photos',
    'record_index',
  ].map((table) => sql`select t::text from ${sql.table(table)} t where repair_id = any(${ids})`);
  const { rows } = await sql<{ text: string }>`
    select t::text as text from repairs t where id = any(${ids})
    union all ${sql.join(parts, sql` union all `)}`.execute(server.db);
  return rows.map(({ text }) => text).sort();
}

type Shop = Awaited<ReturnType<typeof openTeam>>;

/** A repair with the same text in each place that takes any. */
async function repairSaying(
  shop: Shop,
  [customer, staff]: Person[],
  text: string,
  closed: boolean,
) {
  const device = newDevice({ model: text, serial: 'C02XK1JGH5' });
  const issue = `It is broken. ${text}`;
  const { body: repair } = await customer.post('/repairs', shop.booking({ device, issue }));
  const lines = [{ kind: 'part', description: text, amountMinor: 100 }];
  const answers = [
    await move(staff, repair, 'accepted', { confirmedSlot: SLOT, note: text }),
    await move(staff, repair, 'checked_in', { intake: { condition: text, accessories: text } }),
    await say(customer, repair, text),
    await say(staff, repair, text),
    await add(staff, repair, 'notes', text),
    await move(staff, repair, 'diagnosing'),
    await move(staff, repair, 'ready', { outcome: 'repaired', workDone: text, lines }),
  ];
  if (closed) {
    answers.push(await move(staff, repair, 'collected'), await add(staff, repair, 'addenda', text));
  }
  expect(answers.filter(({ status }) => status > 201)).toEqual([]);
  return repair;
}

test('whatever a person is called, every other record is unchanged, byte for byte', async () => {
  const word = fc.constantFrom('John', 'Smith', 'Screen', 'Replacement', 'Ünal', 'Дарья', '山田');
  const scenario = fc.record({
    name: fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' ')),
    mention: fc.constantFrom('', ' (646) 555-0177', ' C02XK1JGH5'),
    leaver: fc.constantFrom('customer', 'technician'),
    closed: fc.boolean(),
  });
  const property = fc.asyncProperty(scenario, async ({ name, mention, leaver, closed }) => {
    server.clock.set(START);
    const shop = await openTeam(server, { phone: PHONE });
    const [namesake, technician] = [await server.signUp('customer', name), await shop.hire(name)];
    const person = leaver === 'customer' ? shop.customer : technician;
    await person.patch('/me', { name, phone: PHONE });
    const text = name + mention;
    const own = await repairSaying(shop, [shop.customer, technician], text, closed);
    const other = await repairSaying(shop, [namesake, shop.owner], text, closed);
    const [before, ownBefore] = [await rowsOf([other]), await rowsOf([own])];

    await leave(person);
    await erasedAfter(28, person);
    expect(await rowsOf([other])).toEqual(before);
    expect((await namesake.get(`/shops/${shop.shopId}`)).body.phone).toBe(PHONE);
    if (leaver === 'customer') {
      expect((await reread(shop.owner, own)).workDone).toMatch(/^(\[removed\] ?)+$/);
    } else {
      const signature = new RegExp(`(?<=${person.user.id},)"?${name}"?`);
      const unsigned = ownBefore.map((row) => row.replace(signature, '"Deleted account"'));
      expect(unsigned).not.toEqual(ownBefore);
      expect(await rowsOf([own])).toEqual(unsigned);
    }
  });
  const reported = ['John Smith', 'Screen Replacement'].map((name): [any] => [
    { name, mention: '', leaver: 'customer', closed: true },
  ]);
  await fc.assert(property, { seed: 14, numRuns: 10, examples: reported, endOnFailure: true });
}, 120_000);

/** A shop that gives its founder's name and earlier number, and has been handed over. */
async function handedOver() {
  const turnaroundNote = 'Ask for Sam on 646-555-0177, or ring the desk on 212-555-0100.';
  const closures = [{ from: '2027-06-04', to: '2027-06-05', reason: 'Sam’s wedding' }];
  const shop = await openTeam(server, {
    name: 'Okafor Repairs',
    phone: PHONE,
    about: 'Founded by Sam Okafor.',
    turnaroundNote,
    closures,
  });
  await shop.owner.patch('/me', { phone: PHONE });
  await shop.owner.patch('/me', { phone: '+12125550142' });
  const heir = await shop.hire('Hana Ito');
  const repairs = [];
  for (const status of ['collected', 'submitted', 'cancelled'] as const) {
    repairs.push(await shop.repairIn(status));
  }
  expect((await shop.owner.get('/me/deletion')).body.shop.givesOwnPhone).toBe(true);
  await shop.handOver(heir);

  async function afterErasure() {
    await leave(shop.owner);
    await erasedAfter(7, shop.owner);
    const copies = await Promise.all(repairs.map((repair) => reread(shop.customer, repair)));
    const page = (await shop.customer.get(`/shops/${shop.shopId}`)).body;
    return { page, copies: copies.map((repair) => repair.shop.phone) };
  }
  return { ...shop, heir, afterErasure };
}

test('a former owner’s name and number leave the shop’s page, and repairs that they had a part in', async () => {
  expect(await (await handedOver()).afterErasure()).toMatchObject({
    page: {
      name: 'Okafor Repairs',
      phone: null,
      about: 'Founded by [removed].',
      closures: [{ reason: '[removed]’s wedding' }],
      turnaroundNote: 'Ask for [removed] on [removed], or ring the desk on 212-555-0100.',
    },
    copies: [null, null, PHONE],
  });
});

test('a number that the next owner has said is right stays', async () => {
  const { shopId, heir, team, afterErasure } = await handedOver();
  const check = (await team(heir)).news.find(({ kind }) => kind === 'check_contact');
  await heir.delete(`/shops/${shopId}/news/${check.id}`);
  expect(await afterErasure()).toMatchObject({
    page: { phone: PHONE },
    copies: [PHONE, PHONE, PHONE],
  });
});
