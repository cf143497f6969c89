import { HOUR_MS, MINUTE_MS, timeInZone } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { readHours } from '../../dev/sample/shops/hours';
import { expect, test } from '../support/fixtures';
import { setPageTime } from '../support/page-time';
import { button, chooseFromChip, confirmSheet, control, shown } from '../support/steps';

const VILLAGE = { latitude: 40.7282, longitude: -73.9857 };
const STAMFORD = { latitude: 41.0534, longitude: -73.5387 };
const UPTOWN = { name: 'Uptown Fix', lat: 40.8, lng: -73.96 };

const pins = (page: Page) => control(page, 'group', 'Map of repair shops').getByRole('button');
const cards = (page: Page) => button(page, /Next slot/);
const searchField = (page: Page) => control(page, 'searchbox', 'Repair, shop, city or postcode');

async function expectResults(page: Page, ...names: string[]) {
  for (const results of [cards(page), pins(page)]) {
    await expect(results).toHaveCount(names.length);
    for (const name of names) {
      await expect(results.and(page.getByRole('button', { name }))).toHaveCount(1);
    }
  }
}

async function passTime(page: Page, ms: number) {
  await setPageTime(page, Date.now() + ms);
  // Any press draws the screen at the new time, without the wait for its next tick.
  await page.getByRole('tab', { name: 'Repairs' }).click();
  await page.getByRole('tab', { name: 'Shops' }).click();
}

test('a sort keeps every shop, and a reach is a filter that widens', async ({ given, open }) => {
  await given.shop({ name: 'Slow Fix', lat: 40.68, lng: -73.97, turnaroundDays: 5 });
  await given.shop({ name: 'Quick Fix', lat: 40.58, lng: -74.15, turnaroundDays: 0 });
  await given.shop({ ...UPTOWN, turnaroundDays: 3 });
  const viewport = { width: 1280, height: 900 };
  const page = await open(await given.customer(), { geolocation: STAMFORD, viewport });
  await expectResults(page, 'Uptown Fix', 'Slow Fix', 'Quick Fix');
  await button(page, 'Sort by: Nearest').click();
  await control(page, 'radio', 'Quickest turnaround').click();
  await expect(cards(page)).toHaveText([/Uptown Fix/, /Quick Fix/, /Slow Fix/]);
  await expectResults(page, 'Uptown Fix', 'Slow Fix', 'Quick Fix');

  await button(page, 'Filters').click();
  await control(page, 'checkbox', '10 mi').click();
  await confirmSheet(page, 'No shops nearby');
  await expectResults(page);
  await control(page, 'checkbox', 'Within 10 mi').click();
  await control(page, 'radio', 'Within 50 mi').click();
  await expectResults(page, 'Uptown Fix', 'Slow Fix', 'Quick Fix');
  await button(page, 'Look at any distance').click();
  await expect(control(page, 'checkbox', /^Within/)).toBeHidden();
});

test('a name narrows the list and the map', async ({ given, open }) => {
  await given.shop();
  await given.shop(UPTOWN);
  await given.shop({ name: 'Fix-It Café', lat: 40.68, lng: -73.92 });
  const page = await open(await given.customer(), { geolocation: VILLAGE });
  await searchField(page).fill('fix');
  await button(page, /All shops named “fix”/).click();
  await expectResults(page, 'Uptown Fix', 'Fix-It Café');

  await control(page, 'checkbox', 'fix').click();
  await expect(button(page, /3 shops near you/)).toBeVisible();
});

test('“Use my location” takes a new fix, and keeps the town if it fails', async ({
  given,
  open,
}) => {
  await given.shop();
  const page = await open(await given.customer(), { geolocation: VILLAGE });
  const locateMe = async () => {
    await button(page, /Change place$/).click();
    await button(page, /Use my location/).click();
  };
  await expect(cards(page)).toContainText('0.2 mi');
  await page.context().setGeolocation(STAMFORD);
  await locateMe();
  await expect(cards(page)).toContainText('32.4 mi');

  await searchField(page).fill('10003');
  await searchField(page).press('Enter');
  await expect(button(page, /1 shop near 10003/)).toBeVisible();
  await page.context().setGeolocation(null);
  await locateMe();
  await expect(shown(page, 'We couldn’t find where you are')).toBeVisible({ timeout: 30_000 });
  await confirmSheet(page, 'Close');
  await expect(button(page, /1 shop near 10003/)).toBeVisible();
});

test('shops leave the results as they close or lose their approval', async ({
  given,
  open,
  stack,
}) => {
  const clock = (hours: number) =>
    timeInZone(new Date(Date.now() + hours * HOUR_MS), 'America/New_York');
  await given.shop();
  await given.shop({ ...UPTOWN, hours: readHours(`mon-sun ${clock(-2)}-${clock(0.5)}`) });
  await given.shop({ name: 'Gone Fix', lat: 40.68, lng: -73.87 });
  const viewport = { width: 1280, height: 900 };
  const page = await open(await given.customer(), { geolocation: VILLAGE, viewport });
  await control(page, 'checkbox', 'Open now').click();
  await expectResults(page, 'Copper Trace Repair', 'Uptown Fix', 'Gone Fix');

  await stack.sql(`update shops set approved = false where name = 'Gone Fix'`);
  await passTime(page, 31 * MINUTE_MS);
  await expectResults(page, 'Copper Trace Repair');
});

test('saved shops show while the server keeps silent', async ({ given, open }) => {
  await given.shop({ deviceKinds: ['smartphone'] });
  await given.shop({ ...UPTOWN, deviceKinds: ['tablet'] });
  const page = await open(await given.customer(), { geolocation: VILLAGE });
  await expectResults(page, 'Copper Trace Repair', 'Uptown Fix');

  let answer = () => {};
  const answered = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/\/shops(\/map)?\?/, (route) => answered.then(() => route.continue()));
  await chooseFromChip(page, 'Device', 'Tablet');
  await expectResults(page, 'Uptown Fix');
  await expect(button(page, 'Try again')).toHaveAttribute('aria-busy', 'true');

  answer();
  await expect(button(page, /1 shop near you/)).toBeVisible();
  await expect(shown(page, /Shops saved/)).toBeHidden();
});
