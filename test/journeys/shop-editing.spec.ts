import { addDaysToDate, dateInZone, type Shop } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, field, shown } from '../support/steps';

const inDays = (days: number) => addDaysToDate(dateInZone(new Date(), 'America/New_York'), days);

async function save(page: Page) {
  await button(page, 'Save').click();
  await expect(shown(page, 'Taking bookings')).toBeVisible();
}

async function choose(page: Page, select: RegExp, option: string) {
  await button(page, select).click();
  await control(page, 'searchbox', 'Search').fill(option);
  await control(page, 'radio', option).click();
}

test('an owner adds a closure and removes it', async ({ given, open }) => {
  const { id, owner } = await given.shop();
  const page = await open(owner, { path: 'shop' });
  await button(page, /Closures/).click();
  await button(page, 'Add a closure').click();
  await page.getByLabel('First day').fill(inDays(5));
  await page.getByLabel('Last day').fill(inDays(4));
  await button(page, 'Done').click();
  await expect(shown(page, 'The last day can’t be before the first.')).toBeVisible();
  await page.getByLabel('Last day').fill(inDays(6));
  await field(page, 'Reason').fill('Stocktaking');
  const [from, to] = [
    await page.getByLabel('First day').inputValue(),
    await page.getByLabel('Last day').inputValue(),
  ];
  await confirmSheet(page, 'Done');
  await save(page);
  expect((await owner.get<Shop>(`/shops/${id}`)).closures).toEqual([
    { from, to, reason: 'Stocktaking' },
  ]);

  await button(page, /1 closure planned/).click();
  await button(page, /^Remove/).click();
  await save(page);
  await expect(button(page, /No closures planned/)).toBeVisible();
});

test('setup asks which town is meant, shows it, and takes the owner’s exact position', async ({
  given,
  open,
}) => {
  const owner = await given.staff();
  const page = await open(owner, { geolocation: { latitude: 39.801234, longitude: -89.643567 } });
  await field(page, 'Shop name').fill('Solder & Sons');
  await button(page, 'Next').click();
  await control(page, 'checkbox', 'Laptops').click();
  await button(page, 'Next').click();
  await button(page, 'Every day').click();
  await button(page, 'Next').click();
  await field(page, 'Address').fill('12 Main St, Springfield');
  await control(page, 'radio', /Illinois/).click();
  await expect(control(page, 'group', 'Where customers will see your shop')).toBeVisible();
  await expect(button(page, 'Time zone: Chicago')).toBeVisible();
  await button(page, 'Next').click();
  await expect(control(page, 'heading', 'Put the pin on your door')).toBeVisible();
  await button(page, 'Use my position').click();
  await expect(shown(page, 'Pinned at 39.80123, -89.64357')).toBeVisible();
  await button(page, 'Create shop').click();
  await expect(shown(page, 'Pending approval')).toBeVisible();

  const { shopId } = await owner.get<{ shopId: string }>('/me');
  expect(await owner.get(`/shops/${shopId}`)).toMatchObject({
    lat: 39.801234,
    lng: -89.643567,
    timezone: 'America/Chicago',
    currency: 'USD',
    warrantyDays: 0,
  });
});

test('corrections outlast a mended address, but not a move', async ({ given, open }) => {
  const { id, owner } = await given.shop();
  const page = await open(owner, { path: 'shop' });
  const paste = async (text: string) => {
    await field(page, 'Coordinates or maps link').fill(text);
    await button(page, 'Move the pin').click();
  };
  await button(page, /Address and phone/).click();
  await button(page, 'Paste coordinates').click();
  await paste('by the park');
  await expect(shown(page, /Enter a latitude and a longitude/)).toBeVisible();
  await paste('40,7301 73,9899');
  await expect(shown(page, /The pin is .* mi from this address/)).toBeVisible();
  await button(page, 'Paste coordinates').click();
  await paste('40,7301 N 73,9899 W');
  await expect(shown(page, /The pin is/)).toBeHidden();
  await choose(page, /^Time zone/, 'Detroit');
  await choose(page, /^Currency/, 'EUR · Euro');
  await save(page);

  const readdress = async (addressText: string, answer: string) => {
    await button(page, /Address and phone/).click();
    await field(page, 'Address').fill(addressText);
    await button(page, answer).click();
    await save(page);
    return owner.get<Shop>(`/shops/${id}`);
  };
  expect(
    await readdress('214 E 9th St, Suite 4, New York, NY 10003', 'No, same door'),
  ).toMatchObject({
    lat: 40.7301,
    lng: -73.9899,
    timezone: 'America/Detroit',
    currency: 'EUR',
  });
  expect(await readdress('1 Market St, San Francisco, CA 94105', 'Yes, we’ve moved')).toMatchObject(
    {
      lng: expect.closeTo(-122.4, 1),
      timezone: 'America/Los_Angeles',
    },
  );
});

test('setup keeps the pin, time zone and currency through a step back and a reload', async ({
  given,
  open,
}) => {
  const owner = await given.staff();
  const page = await open(owner, { geolocation: { latitude: 40.7301, longitude: -73.9899 } });
  await field(page, 'Shop name').fill('Solder & Sons');
  await button(page, 'Next').click();
  await control(page, 'checkbox', 'Laptops').click();
  await button(page, 'Next').click();
  await button(page, 'Always open').click();
  await button(page, 'Next').click();
  await field(page, 'Address').fill('214 E 9th St, New York, NY 10003');
  await button(page, 'Next').click();
  await button(page, 'Use my position').click();
  await expect(shown(page, /^Pinned at/)).toBeVisible();
  await button(page, 'Back').click();
  await choose(page, /^Time zone/, 'Chicago');
  await choose(page, /^Currency/, 'EUR · Euro');

  await button(page, 'Back').click();
  await button(page, 'Next').click();
  await expect(button(page, 'Time zone: Chicago')).toBeVisible();
  await page.reload();
  await button(page, 'Next').click();
  await button(page, 'Create shop').click();
  await expect(shown(page, 'Pending approval')).toBeVisible();

  const { shopId } = await owner.get<{ shopId: string }>('/me');
  expect(await owner.get(`/shops/${shopId}`)).toMatchObject({
    lat: 40.7301,
    lng: -73.9899,
    timezone: 'America/Chicago',
    currency: 'EUR',
  });
});

test('a new time zone warns of the drop-offs that it retimes, and keeps the pin', async ({
  given,
  open,
}) => {
  const shop = await given.shop();
  await given.repair({ customer: await given.customer(), shop, status: 'accepted' });
  const page = await open(shop.owner, { path: 'shop' });
  await button(page, /Time zone and currency/).click();
  await choose(page, /^Time zone:/, 'Chicago');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('1 confirmed drop-off will show');
  await confirmSheet(page, 'Save anyway');
  await expect(shown(page, 'Chicago · USD')).toBeVisible();
  expect(await shop.owner.get(`/shops/${shop.id}`)).toMatchObject({ lat: shop.lat, lng: shop.lng });
});
