import { haversineKm, type Shop } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, field, shown } from '../support/steps';

const UNPINNED = { lat: undefined, lng: undefined };
const geolocation = { latitude: 40.75, longitude: -73.98 };

/** Notes where Directions would go, without leaving the page. */
async function destinationOf(page: Page) {
  await page.evaluate('window.open = (url) => { window.opened = url }');
  await button(page, 'Directions').click();
  return new URL(await page.evaluate<string>('window.opened')).searchParams.get('destination');
}

test('a shop is an area, "about" away, until its owner pins the door', async ({ given, open }) => {
  const shop = await given.shop(UNPINNED);
  const customer = await given.customer();
  const repair = await given.repair({ customer, shop, status: 'accepted' });
  const page = await open(customer, { geolocation, path: 'shops' });
  await button(page, /about 1\.\d mi/).click();
  await expect(shown(page, /about 1\.\d mi from you/)).toBeVisible();
  const map = control(page, 'group', `Map of ${shop.name}`);
  await expect(map.locator('.map-area')).toBeVisible();
  await expect(map.getByRole('img', { name: 'Repair shop' })).toHaveCount(0);
  expect(await destinationOf(page)).toBe(shop.addressText);

  const owner = await open(shop.owner, { path: 'shop' });
  await button(owner, 'Put the pin on your door').click();
  const picker = control(owner, 'group', 'Where customers will see your shop');
  await expect(picker.locator('.map-area')).toBeVisible();
  await expect(async () => {
    await button(owner, 'Zoom in').click();
    await expect(picker.locator('.map-area')).toHaveCount(0, { timeout: 1000 });
  }).toPass();
  await expect(button(owner, 'Put the pin here')).toBeHidden();
  await picker.locator('.shop-map').press('ArrowRight');
  await button(owner, 'Put the pin here').click();
  await expect(shown(owner, /^Pinned at/)).toBeVisible();
  await button(owner, 'Save').click();
  await expect(shown(owner, 'At your door')).toBeVisible();

  const pinned = await customer.get<Shop>(`/shops/${shop.id}`);
  expect(pinned.lng).toBeGreaterThan(shop.lng);
  expect(haversineKm(pinned, shop)).toBeLessThan(0.2);
  await page.goto(`./repairs/${repair.id}`);
  await expect
    .poll(() => destinationOf(page))
    .toBe(`${pinned.lat.toFixed(6)},${pinned.lng.toFixed(6)}`);
});

test('a move to another street of the same town asks, and drops the old door', async ({
  given,
  open,
}) => {
  const door = { lat: 41.8817, lng: -87.6259 };
  const { id, owner } = await given.shop({ addressText: '5 S Wabash Ave, Chicago, IL', ...door });
  const page = await open(owner, { path: 'shop' });
  await button(page, /Address and phone/).click();
  await field(page, 'Address').fill('3600 N Clark St, Chicago, IL');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('The pin is on the door of 5 S Wabash Ave');
  await confirmSheet(page, 'Yes, we’ve moved');

  await expect(button(page, 'Put the pin on your door')).toBeVisible();
  const moved = await owner.get<Shop>(`/shops/${id}`);
  expect(moved).toMatchObject({
    addressText: '3600 N Clark St, Chicago, IL',
    pinPrecision: 'town',
  });
  expect(moved).not.toMatchObject(door);
});
