import { LIMITS } from '@mendlane/domain';
import { describe, expect, test } from 'vitest';
import { refusal } from '../support/client';
import { openPricedShop, price } from '../support/prices';
import { useServer } from '../support/server';

const server = useServer();
const [IPHONE, PIXEL, ANY] = [price('iPhone 13', 11_900), price('Pixel 8', 17_900), price(null, 0)];

test('the owner replaces the list, and anyone reads it in that order once the shop is approved', async () => {
  const { put, shown, url, staff, hire, approve } = await openPricedShop(server);
  expect(await shown()).toEqual([]);
  const least = { kind: 'smartphone', service: 'screen', fromMinor: 0 };
  expect((await put([PIXEL, least, IPHONE])).body.items).toEqual([PIXEL, ANY, IPHONE]);
  await put([IPHONE, PIXEL]);
  expect(await shown()).toEqual([IPHONE, PIXEL]);

  const technician = await hire('Lee Varga');
  expect(await technician.put(url, { items: [] })).toMatchObject(refusal(403, 'not_allowed'));
  await approve(false);
  expect(await server.anonymous.get(url)).toMatchObject(refusal(404, 'not_found'));
  for (const member of [staff, technician]) {
    expect((await member.get(url)).body.items).toEqual([IPHONE, PIXEL]);
  }
});

test.each([
  [price('Apple iphone13', 1), 'items.1'],
  [price('???', 1), 'items.1.model'],
  [price('Pixel', -1), 'items.1.fromMinor'],
  [price('Pixel', 1, { minutes: 0 }), 'items.1.minutes'],
  [price('Pixel', 1, { service: 'polish' }), 'items.1.service'],
])('a list with %o is refused whole', async (bad, field) => {
  const { put, shown } = await openPricedShop(server);
  await put([PIXEL]);
  expect(await put([IPHONE, bad])).toMatchObject(refusal(422, 'invalid', field));
  expect(await shown()).toEqual([PIXEL]);
});

test('the longest list is stored, exported and read back, and one row more is refused', async () => {
  const { put, shown, preview, exported, staff, url } = await openPricedShop(server);
  const items = Array.from({ length: LIMITS.prices }, (_, row) =>
    price(`${'𠮷'.repeat(76)}${row}`, LIMITS.amountMinor - row, { minutes: LIMITS.priceMinutes }),
  );
  expect((await put(items)).status).toBe(200);
  expect((await preview(await exported())).body).toEqual({ items });

  expect(await put([...items, IPHONE])).toMatchObject(refusal(422, 'invalid', 'items'));
  expect(await put(Array(500_000).fill(0))).toMatchObject(refusal(422, 'invalid'));
  expect(await staff.patch(url, { changes: [{ from: null, to: IPHONE }] })).toMatchObject(
    refusal(422, 'invalid', 'changes'),
  );
  expect((await put(['x'.repeat(LIMITS.priceListBytes)])).body.error).toMatchObject({
    code: 'too_large',
    message: 'A request body is at most 2048 KB.',
  });
  expect(await shown()).toEqual(items);
});

test('a change keeps its row’s place, adds rows at the end, and answers with the whole list', async () => {
  const { put, staff, url } = await openPricedShop(server);
  const edit = async (...changes: object[]) => (await staff.patch(url, { changes })).body.items;
  const respelt = price('IPHONE 13', 9900);
  const battery = price('iPhone 13', 6900, { service: 'battery' });
  await put([IPHONE, PIXEL, ANY]);
  expect(await edit({ from: IPHONE, to: respelt })).toEqual([respelt, PIXEL, ANY]);
  expect(await edit({ from: null, to: battery })).toEqual([respelt, PIXEL, ANY, battery]);
  const removals = [respelt, battery].map((from) => ({ from, to: null }));
  expect(await edit(...removals, { from: null, to: IPHONE })).toEqual([PIXEL, ANY, IPHONE]);
});

describe('two devices', () => {
  const dearer = { ...IPHONE, fromMinor: 12_900 };

  test('that change different rows at once both keep their changes, however often they are sent', async () => {
    const { put, shown, staff, url } = await openPricedShop(server);
    await put([IPHONE, PIXEL]);
    const edits = [
      [{ from: IPHONE, to: dearer }],
      [
        { from: PIXEL, to: null },
        { from: null, to: ANY },
      ],
    ];
    const answers = await Promise.all(
      [...edits, ...edits].map((changes) => staff.patch(url, { changes })),
    );
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect(await shown()).toEqual([dearer, ANY]);
  });

  test.each([
    { from: IPHONE, to: { ...IPHONE, minutes: 30 } },
    { from: IPHONE, to: null },
    { from: null, to: IPHONE },
  ])('are told of a clash on one row, and nothing is saved', async (change) => {
    const { put, shown, staff, url } = await openPricedShop(server);
    await put([dearer]);
    const changes = [{ from: null, to: PIXEL }, change];
    expect(await staff.patch(url, { changes })).toMatchObject(
      refusal(409, 'edit_conflict', 'changes.1'),
    );
    expect(await shown()).toEqual([dearer]);
  });

  test('cannot add one model under two spellings', async () => {
    const { put, staff, url } = await openPricedShop(server);
    await put([IPHONE]);
    const changes = [{ from: null, to: price('Apple iPhone 13', 1) }];
    expect(await staff.patch(url, { changes })).toMatchObject(refusal(422, 'invalid', 'changes.0'));
  });
});

test('after a change of currency, prices are hidden until the owner has reviewed them', async () => {
  const { put, shown, staff, customer, url, shopId } = await openPricedShop(server);
  await put([IPHONE, PIXEL]);
  await staff.patch(`/shops/${shopId}`, { currency: 'JPY' });
  expect((await customer.get(url)).body).toEqual({ items: [], currency: 'JPY' });
  const items = [price('iPhone 13', 119), price('Pixel 8', 179)];
  expect((await staff.get(url)).body.toReview).toEqual({ formerCurrency: 'USD', items });

  const stale = refusal(409, 'edit_conflict');
  expect(await staff.put(url, { items: [IPHONE], currency: 'USD' })).toMatchObject(stale);
  expect(await staff.patch(url, { changes: [{ from: null, to: ANY }] })).toMatchObject(stale);
  expect(await shown()).toEqual([]);

  const changes = [{ from: items[0], to: price('iPhone 13', 14_800) }];
  await staff.patch(url, { changes, currency: 'JPY', reviewed: true });
  expect(await shown()).toEqual([changes[0].to, items[1]]);

  await staff.patch(`/shops/${shopId}`, { currency: 'EUR' });
  await put([IPHONE]);
  expect(await shown()).toEqual([IPHONE]);
});
