import type { Locator, Page } from '@playwright/test';
import { WITH_MOTION } from '../support/browser';
import { expect, test } from '../support/fixtures';
import type { Stack } from '../support/stack';
import { button, chooseFromChip, control } from '../support/steps';

const geolocation = { latitude: 40.728, longitude: -73.986 };

const pin = (page: Page, name: string) =>
  control(page, 'group', 'Map of repair shops').getByRole('button', { name, exact: true });
const card = (page: Page, name: string) => button(page, new RegExp(`${name} .*Open`));
const expectLeading = (shop: Locator) => expect(shop).toBeInViewport({ ratio: 0.95 });

const COPIED = `name, name_key, address_text, country, lng, pin_precision, hours, timezone, currency,
  device_kinds, approved, open_minutes, slot_minutes, day_minutes, derived_at`;

/** Gives each shop neighbours up its street, more quickly than owners could sign up. */
const copyShops = (stack: Stack, copies: number) =>
  stack.sql(`insert into shops (lat, ${COPIED})
    select lat + copy / 1000.0, ${COPIED} from shops, generate_series(1, ${copies}) as copy`);

test('a pin selects its shop, a cluster zooms in and one spot offers a choice', async ({
  given,
  open,
}) => {
  await given.shop({ name: 'Uptown Fix', lat: 40.8, lng: -73.95 });
  await given.shop({ name: 'Kiosk One', lat: 40.71, lng: -74.01 });
  await given.shop({ name: 'Kiosk Two', lat: 40.71, lng: -74.01 });
  await given.shop({ name: 'Next Door', lat: 40.7104, lng: -74.0104 });
  const page = await open(await given.customer(), { geolocation, ...WITH_MOTION });

  await pin(page, 'Uptown Fix').click();
  await expect(pin(page, 'Uptown Fix')).toHaveAttribute('aria-current', 'true');
  await button(page, 'Expand the map').click();
  await expect(page).toHaveURL(/\/app\/map$/);
  await expectLeading(card(page, 'Uptown Fix'));

  await expect(pin(page, 'Uptown Fix')).toBeInViewport();
  await button(page, 'Recentre the map').click();
  await pin(page, '3 shops').click();
  await expect(pin(page, 'Next Door')).toBeInViewport();
  await pin(page, '2 shops').click();
  const choices = page.getByRole('dialog').getByRole('button', { name: /Open/ });
  await expect(choices).toHaveCount(2);
  await choices.filter({ hasText: 'Kiosk Two' }).click();
  await expectLeading(card(page, 'Kiosk Two'));
  await card(page, 'Kiosk Two').click();
  await expect(control(page, 'heading', 'Kiosk Two')).toBeVisible();
});

test('cards and pins follow each other', async ({ given, open }) => {
  await given.shop({ name: 'Near Fix', lat: 40.73, lng: -73.99 });
  await given.shop({ name: 'Middle Fix', lat: 40.735, lng: -73.98 });
  await given.shop({ name: 'Far Fix', lat: 40.7, lng: -73.95 });
  const page = await open(await given.customer(), { geolocation, path: 'map', ...WITH_MOTION });

  await pin(page, 'Middle Fix').click();
  await expectLeading(card(page, 'Middle Fix'));
  await card(page, 'Middle Fix').hover();
  await page.mouse.wheel(300, 0);
  await expect(pin(page, 'Far Fix')).toHaveAttribute('aria-current', 'true');
  await expect(pin(page, 'Far Fix')).toBeInViewport();
  await button(page, 'Previous shop').click();
  await expect(pin(page, 'Middle Fix')).toHaveAttribute('aria-current', 'true');
  await expect(button(page, 'Search this area')).toBeHidden();
});

test('a moved map can be searched, and recentred on the origin', async ({ given, open }) => {
  await given.shop({ name: 'Near Fix', lat: 40.74, lng: -73.99 });
  const page = await open(await given.customer(), { geolocation, path: 'map', ...WITH_MOTION });
  await expect(card(page, 'Near Fix')).toContainText('0.9 mi');
  await pin(page, 'Near Fix').hover();

  await page.mouse.move(20, 300);
  await page.mouse.down();
  await page.mouse.move(340, 320, { steps: 5 });
  await page.mouse.up();
  await button(page, 'Search this area').click();
  await expect(control(page, 'heading', 'Shops near this area')).toBeVisible();
  await expect(button(page, 'Search this area')).toBeHidden();
  await expect(pin(page, 'Near Fix')).not.toBeInViewport();

  await button(page, 'Recentre the map').click();
  await expect(control(page, 'heading', 'Shops near you')).toBeVisible();
  await expect(pin(page, 'Near Fix')).toBeInViewport();
});

test('without an origin the map fits the approved shops', async ({ given, open }) => {
  await given.shop({ name: 'Boston Fix', lat: 42.36, lng: -71.06 });
  await given.shop({ name: 'Village Fix' });
  await given.shop({ name: 'Waiting Fix', approved: false });
  const page = await open(await given.customer(), { path: 'map', ...WITH_MOTION });
  await expect(pin(page, 'Boston Fix')).toBeInViewport();
  await expect(pin(page, 'Village Fix')).toBeInViewport();
  await expect(page.getByText('Waiting Fix')).toHaveCount(0);
});

async function zoomOutTo(page: Page, name: string) {
  const answer = page.waitForResponse(/shops\/map/);
  await page.locator('.shop-map:visible').press('-');
  if (!(await (await answer).text()).includes(name)) await zoomOutTo(page, name);
}

test('a pin in another city selects its own shop, and a filter leaves the map there', async ({
  given,
  open,
  stack,
}) => {
  await given.shop({ name: 'Village Fix' });
  await copyShops(stack, 25);
  await given.shop({ name: 'Easton Fix', lat: 40.6911, lng: -75.2092, deviceKinds: ['laptop'] });
  const page = await open(await given.customer(), { geolocation, path: 'map', ...WITH_MOTION });
  await expectLeading(card(page, 'Village Fix').first());
  await zoomOutTo(page, 'Easton Fix');
  await pin(page, 'Easton Fix').click();
  await expectLeading(card(page, 'Easton Fix'));

  const filtered = page.waitForResponse(/shops\/map\?.*openNow=true/);
  await control(page, 'checkbox', 'Open now').click();
  await filtered;
  await expectLeading(card(page, 'Easton Fix'));
  await expect(pin(page, 'Easton Fix')).toHaveAttribute('aria-current', 'true');
  const place = await pin(page, 'Easton Fix').boundingBox();

  await chooseFromChip(page, 'Device', 'Tablet');
  await expect(pin(page, 'Easton Fix')).toBeHidden();
  await expect(card(page, 'Easton Fix')).toBeHidden();
  await chooseFromChip(page, 'Tablet', 'Any device');
  await expect(pin(page, 'Easton Fix')).toBeVisible();
  expect(await pin(page, 'Easton Fix').boundingBox()).toEqual(place);
});

test('a pin far along the row of cards stays selected', async ({ given, open, stack }) => {
  await given.shop({ name: 'Village Fix' });
  await copyShops(stack, 17);
  await given.shop({ name: 'Easton Fix', lat: 40.6911, lng: -75.2092 });
  const page = await open(await given.customer(), { geolocation, path: 'map', ...WITH_MOTION });
  await expectLeading(card(page, 'Village Fix').first());
  await zoomOutTo(page, 'Easton Fix');
  await pin(page, 'Easton Fix').click();

  await expectLeading(card(page, 'Easton Fix'));
  await expect(button(page, 'Next shop')).toBeDisabled();
  await expect(pin(page, 'Easton Fix')).toHaveAttribute('aria-current', 'true');
});
