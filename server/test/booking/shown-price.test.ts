import { DAY_MS } from '@mendlane/domain';
import { expect, test } from 'vitest';
import { newDevice, openShop, reread } from '../support/repairs';
import { useServer } from '../support/server';

const server = useServer();

async function openPricedShop() {
  const shop = await openShop(server);
  const list = (...rows: [string | null, number][]) =>
    shop.staff.put(`/shops/${shop.shopId}/prices`, {
      items: rows.map(([model, fromMinor]) => ({
        kind: 'laptop',
        service: 'screen',
        model,
        fromMinor,
      })),
    });
  await list([null, 9900], ['Lenovo ThinkPad X1', 18_900]);
  const keptOf = async (rest: object) => {
    const { status, body } = await shop.book({ service: 'screen', ...rest });
    expect(status).toBe(201);
    return body.shownPrice?.fromMinor ?? null;
  };
  const claim = (fromMinor: number, currency = 'USD') =>
    keptOf({ shownPrice: { fromMinor, currency } });
  return { ...shop, list, keptOf, claim };
}

test('a service alone keeps today’s price for the device, which both sides go on seeing', async () => {
  const { shopId, staff, customer, book, list, keptOf } = await openPricedShop();
  await staff.patch(`/shops/${shopId}`, { tax: { label: 'Tax', percent: 8, included: false } });
  const { body } = await book({ service: 'screen' });
  expect(await keptOf({ device: newDevice({ model: 'ThinkPad X1 Nano' }) })).toBe(9900);
  expect(await keptOf({ service: 'battery' })).toBeNull();
  expect(await keptOf({ service: undefined })).toBeNull();

  await list();
  for (const side of [customer, staff]) {
    expect(await reread(side, body)).toMatchObject({
      service: 'screen',
      shownPrice: { fromMinor: 18_900, model: 'Lenovo ThinkPad X1', plusTax: true },
      estimateMinor: null,
    });
  }
});

test('a price that was never this device’s is dropped, and the booking stands', async () => {
  const { claim, keptOf } = await openPricedShop();
  expect(await claim(18_900)).toBe(18_900);
  expect(await claim(100)).toBeNull();
  expect(await claim(9900)).toBeNull();
  expect(await claim(18_900, 'JPY')).toBeNull();
  expect(await keptOf({ shownPrice: null })).toBeNull();
});

test('a price that changed after it was shown is kept for a week', async () => {
  const { list, claim } = await openPricedShop();
  await list([null, 9900], ['ThinkPad X1', 20_900]);
  expect(await claim(18_900)).toBe(18_900);
  expect(await claim(9900)).toBeNull();

  await list([null, 9900]);
  await list([null, 9900], ['ThinkPad X1', 22_900]);
  expect(await claim(9900)).toBe(9900);

  server.clock.advance(7 * DAY_MS);
  expect(await claim(18_900)).toBeNull();
  expect(await claim(22_900)).toBe(22_900);
});
