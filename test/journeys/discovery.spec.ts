import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, chooseFromChip, control, goOffline, shown } from '../support/steps';

const geolocation = { latitude: 40.7282, longitude: -73.9857 };
const UPTOWN = { name: 'Uptown Fix', lat: 40.8, lng: -73.96 };

const cards = (page: Page) => button(page, /Next slot/);
const searchField = (page: Page) => control(page, 'searchbox', 'Repair, shop, city or postcode');

/** By position, since the list recycles its rows and their order in the page says nothing. */
async function expectAbove(page: Page, upper: string, lower: string) {
  const top = async (hasText: string) =>
    (await cards(page).filter({ hasText }).boundingBox())?.y ?? NaN;
  await expect.poll(async () => (await top(upper)) < (await top(lower))).toBe(true);
}

async function search(page: Page, text: string) {
  await searchField(page).fill(text);
  await searchField(page).press('Enter');
}

test('a postcode becomes the origin and is remembered', async ({ given, open }) => {
  await given.shop();
  const page = await open(await given.customer());
  await search(page, '10003');
  await expect(cards(page)).toHaveText([/Copper Trace Repair0\.\d mi/]);

  await page.reload();
  await expect(button(page, /1 shop near 10003/)).toBeVisible();
});

test('a shop’s name opens the shop', async ({ given, open }) => {
  await given.shop();
  const page = await open(await given.customer());
  await search(page, 'copper trace');

  await expect(button(page, 'Book repair')).toBeVisible();
});

test('a town with no shops offers the nearest served one', async ({ given, open }) => {
  await given.shop();
  const page = await open(await given.customer());
  await search(page, 'boston');
  await expect(shown(page, 'No shops near Boston yet')).toBeVisible();
  await button(page, /See shops in New York/).click();

  await expect(button(page, /1 shop near New York/)).toBeVisible();
});

test('a pin brings its card to the top', async ({ given, open }) => {
  await given.shop();
  await given.shop(UPTOWN);
  const page = await open(await given.customer(), { geolocation });
  await button(page, 'Uptown Fix').click();

  await expectAbove(page, 'Uptown Fix', 'Copper Trace');
  await expect(cards(page).filter({ hasText: 'Uptown Fix' })).toBeInViewport();
});

test('sort and filters last, and an empty result names the filter', async ({ given, open }) => {
  await given.shop({ turnaroundDays: 5, deviceKinds: ['smartphone'] });
  await given.shop({ ...UPTOWN, turnaroundDays: 1, deviceKinds: ['laptop'] });
  const page = await open(await given.customer(), { geolocation });
  await button(page, 'Sort by: Nearest').click();
  await control(page, 'radio', 'Quickest turnaround').click();
  await expectAbove(page, 'Uptown Fix', 'Copper Trace');

  await control(page, 'checkbox', 'Open now').click();
  await chooseFromChip(page, 'Device', 'Tablet');
  await expect(button(page, 'Remove “Tablet”')).toBeVisible();
  await page.reload();
  await button(page, 'Remove “Tablet”').click();
  await expectAbove(page, 'Uptown Fix', 'Copper Trace');
  await expect(button(page, 'Filters, 1 on')).toBeVisible();
});

test('offline, shops already seen can still be filtered', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await given.shop({ deviceKinds: ['smartphone'] });
  await given.shop({ ...UPTOWN, deviceKinds: ['tablet'] });
  const page = await open(await given.customer(), { geolocation });
  await expect(button(page, /2 shops near you/)).toBeVisible();
  await expect(button(page, 'Uptown Fix')).toBeVisible();
  await goOffline(page);
  await chooseFromChip(page, 'Device', 'Tablet');

  await expect(cards(page)).toHaveText([/Uptown Fix/]);
  await expect(shown(page, /Shops saved/)).toBeVisible();
});
