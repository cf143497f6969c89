import { MINUTE_MS, type Repair } from '@mendlane/domain';
import { matchesSearch, recordSearchText, searchTerms } from '@mendlane/domain/records/search';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { encodeCursor } from '../../src/http/cursor';
import { refusal, type Client } from '../support/client';
import { add } from '../support/erasure';
import { move, newDevice, openShop, reread } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();
beforeEach(() => void server.clock.set('2027-03-01T12:00:00Z'));

const list = async (who: Client, query: Record<string, string> = {}) =>
  (await who.get(`/records?${new URLSearchParams(query).toString()}`)).body;
const idsOf = (records: Repair[]) => records.map(({ id }) => id);
const found = async (who: Client, query?: Record<string, string>) =>
  idsOf((await list(who, query)).items);

async function cancel(shop: Awaited<ReturnType<typeof openShop>>, booking = {}): Promise<Repair> {
  return (await move(shop.customer, (await shop.book(booking)).body, 'cancelled')).body;
}

const LONG_FAULT = String.fromCodePoint(
  ...Array.from({ length: 1000 }, (_, at) => 0x4e00 + 17 * at),
);

test('each side lists its own closed repairs in full, newest closed first', async () => {
  const { customer, staff, repairIn } = await openShop(server);
  const bookedFirst = await repairIn('ready');
  const declined = await repairIn('declined');
  await repairIn('repairing');
  await (await openShop(server)).repairIn('cancelled');
  server.clock.advance(MINUTE_MS);
  await move(staff, bookedFirst, 'collected');

  for (const who of [customer, staff]) {
    const items = [await reread(who, bookedFirst), await reread(who, declined)];
    expect(await list(who)).toEqual({ items, next: null });
  }
  const { next: cursor } = await list(staff, { limit: '1' });
  for (const stranger of [await server.signUp('customer'), await server.signUp('staff')]) {
    expect(await found(stranger, { cursor, q: declined.reference })).toEqual([]);
  }
});

test('pages have no gap or repeat, with equal times, long texts and new records', async () => {
  const shop = await openShop(server);
  const records = [];
  for (let made = 0; made < 7; made++) {
    records.push(await cancel(shop, made % 2 ? { issue: LONG_FAULT } : {}));
  }
  let page = await list(shop.staff, { limit: '2' });
  const seen = idsOf(page.items);
  while (page.next) {
    server.clock.advance(MINUTE_MS);
    await cancel(shop);
    page = await list(shop.staff, { limit: '2', cursor: page.next });
    seen.push(...idsOf(page.items));
  }
  expect(seen).toEqual(idsOf(records).sort().reverse());
});

test('the server finds what the app finds offline', async () => {
  const shop = await openShop(server);
  const records: Repair[] = [];
  for (const booking of [
    { issue: 'Écran cassé, 100% noir', reachPhone: '+44 20 7946 0958' },
    { issue: 'No Wi-Fi. 画面が割れました', device: newDevice({ serial: '035 691 303' }) },
    { issue: LONG_FAULT },
  ]) {
    server.clock.advance(MINUTE_MS);
    records.unshift(await cancel(shop, booking));
  }
  expect(await found(shop.staff, { q: 'ECRAN byron' })).toEqual(idsOf(records.slice(2)));
  expect(await found(shop.staff, { q: LONG_FAULT.slice(-2) })).toEqual(idsOf(records.slice(0, 1)));

  server.clock.advance(MINUTE_MS);
  const mended = await shop.repairIn('repairing');
  await move(shop.staff, mended, 'ready', {
    lines: [{ kind: 'part', description: 'Hinge', amountMinor: 7950 }],
  });
  records.unshift((await move(shop.staff, mended, 'collected')).body);
  expect(await found(shop.customer, { q: '79,50 $' })).toEqual([mended.id]);

  const words = fc.constantFrom(
    ...'79 $79.50 020 7946 58 035 691'.split(' '),
    ...`écran wifi 画面 一 x1 no 13 035691303 canal ada % n_ir \\ ' " { NULL`.split(' '),
    ...records.map(({ reference }) => reference),
  );
  for (const typed of fc.sample(fc.array(words, { maxLength: 2 }), { seed: 4, numRuns: 60 })) {
    const q = typed.join(' ');
    for (const side of ['customer', 'staff'] as const) {
      const offline = records.filter((each) =>
        matchesSearch(recordSearchText(each, side), searchTerms(q)),
      );
      expect(await found(shop[side], { q }), q).toEqual(idsOf(offline));
    }
  }
});

test('filters combine, and a warranty runs through its last day in shop time', async () => {
  const { staff, repairIn } = await openShop(server);
  const declined = await repairIn('declined');
  const mended = await repairIn('repairing');
  await move(staff, mended, 'ready', {
    outcome: 'repaired',
    workDone: 'New hinge',
    warrantyDays: 2,
  });
  await move(staff, mended, 'collected');

  expect(await found(staff, { status: 'declined', kind: 'laptop' })).toEqual([declined.id]);
  expect(await found(staff, { status: 'declined', q: 'hinge' })).toEqual([]);
  expect(await found(staff, { kind: 'tablet' })).toEqual([]);
  server.clock.set('2027-03-04T04:59:59Z');
  expect(await found(staff, { inWarranty: 'true', q: 'hinge' })).toEqual([mended.id]);
  expect(await found(staff, { inWarranty: 'false' })).toEqual([declined.id]);
  server.clock.advance(1000);
  expect(await found(staff, { inWarranty: 'true' })).toEqual([]);
});

test('a record’s year is the shop’s', async () => {
  server.clock.set('2028-01-01T03:00:00Z');
  const { customer, repairIn } = await openShop(server);
  const { id } = await repairIn('cancelled');
  expect(await found(customer, { year: '2027' })).toEqual([id]);
  expect(await found(customer, { year: '2028' })).toEqual([]);
});

test('an addendum is found by both sides as soon as it is added', async () => {
  const { staff, customer, repairIn } = await openShop(server);
  const record = await repairIn('cancelled');
  await add(staff, record, 'addenda', 'The gasket was recalled.');
  await add(customer, record, 'addenda', LONG_FAULT);
  for (const who of [staff, customer]) {
    expect(await found(who, { q: `lenovo gasket ${LONG_FAULT.slice(-2)}` })).toEqual([record.id]);
  }
});

test.each([
  ['cursor', 'nonsense'],
  ['cursor', encodeCursor({ closedAt: '0000-01-01T00:00:00Z', id: newDevice().id })],
  ['status', 'ready'],
  ['year', 'last'],
  ['q', 'x'.repeat(101)],
])('a bad %s is refused by name', async (field, value) => {
  const customer = await server.signUp('customer');
  expect(await customer.get(`/records?${field}=${value}`)).toMatchObject(
    refusal(422, 'invalid', field),
  );
});
