import type { Repair } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { bookLaptop, button, confirmSheet, control, field, shown } from '../support/steps';
import { expectStored } from '../support/stored';

async function submitPrefilled(page: Page) {
  await button(page, 'Next').click();
  await expect(field(page, 'Describe the problem')).not.toBeEmpty();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(button(page, 'Cancel')).toBeVisible();
}

const repairPath = (page: Page) => new URL(page.url()).pathname.replace('/app', '');

test('a device is added, edited, read without the server, and removed', async ({
  given,
  open,
  browserErrors,
}) => {
  const maya = await given.customer();
  const page = await open(maya, { path: 'profile' });
  await button(page, /My devices/).click();
  await button(page, 'Add a device').click();
  await control(page, 'radio', 'Tablet').click();
  await field(page, 'Brand').fill('Samsung');
  await field(page, 'Model').fill('Tab S8');
  await confirmSheet(page, 'Save');
  await button(page, /Samsung Tab S8/).click();
  await button(page, 'Edit').click();
  await field(page, 'Serial number').fill('R52T');
  await confirmSheet(page, 'Save');

  await expectStored(page, 'R52T');
  browserErrors.allow(/ERR_/);
  await page.route('**/devices?*', (route) => route.abort());
  await page.reload();
  await expect(shown(page, 'Tablet · Serial R52T')).toBeVisible();
  await page.unrouteAll();

  await button(page, 'Remove').click();
  await confirmSheet(page, 'Remove');
  expect(await maya.get('/devices')).toMatchObject({ items: [] });
});

test('a device shows its repairs at every shop', async ({ given, open }) => {
  const customer = await given.customer();
  const [first, second] = await Promise.all([given.shop(), given.shop({ name: 'Solder & Sons' })]);
  const { device } = await given.repair({ customer, shop: first, status: 'collected' });
  await given.repair({ customer, shop: second, device, status: 'collected' });
  await given.repair({ customer, shop: second, device, status: 'diagnosing' });
  await given.repair({ customer, shop: first, status: 'collected' });

  const page = await open(customer, { path: `devices/${device.id}` });
  await expect(button(page, /ThinkPad/)).toHaveText([/Diagnosing/, /Solder/, /Copper/]);
});

test('a warranty claim keeps an edited device, and leads the shop to the record', async ({
  given,
  open,
}) => {
  const [customer, shop] = await Promise.all([given.customer(), given.shop()]);
  const { id, device, reference } = await given.repair({ customer, shop, status: 'repairing' });
  const moves = `/repairs/${id}/status`;
  await shop.owner.post(moves, { to: 'ready', outcome: 'repaired', warrantyDays: 90 });
  await shop.owner.post(moves, { to: 'collected' });
  const edited = { ...device, model: 'ThinkPad X1 Carbon' };
  await customer.send('PUT', `/devices/${device.id}`, edited);

  const page = await open(customer, { path: `repairs/${id}` });
  await button(page, /Report a problem/).click();
  await expect(shown(page, `Warranty claim on ${reference}`)).toBeVisible();
  await submitPrefilled(page);
  expect(await customer.get('/devices')).toMatchObject({ items: [edited] });

  const staff = await open(shop.owner);
  await button(staff, new RegExp(`Warranty claim on ${reference}`)).click();
  await button(staff, /Open the earlier record/).click();
  await expect(shown(staff, 'Read-only')).toBeVisible();
  await button(staff, 'Back').click();
  await expect(button(staff, /Open the earlier record/)).toBeVisible();
});

test('a link stays out of other bookings, and can be dropped', async ({ given, open }) => {
  const [customer, shop] = await Promise.all([given.customer(), given.shop()]);
  const record = await given.repair({ customer, shop, status: 'collected' });
  await customer.send('DELETE', `/devices/${record.deviceId}`);
  const page = await open(customer, { path: `repairs/${record.id}` });
  await button(page, 'Book again').click();
  await expect(shown(page, /You removed this device/)).toBeVisible();

  await page.goto(`./shops/${shop.id}`);
  await bookLaptop(page);
  expect((await customer.get<Repair>(repairPath(page))).follows).toBeNull();

  await page.goto(`./repairs/${record.id}`);
  await button(page, 'Book again').click();
  await button(page, 'Remove the link to this record').click();
  await submitPrefilled(page);
  expect(await customer.get(repairPath(page))).toMatchObject({
    follows: null,
    deviceId: record.deviceId,
  });
});

test('booking again at a shop that has gone leads to another', async ({
  given,
  open,
  stack,
  browserErrors,
}) => {
  browserErrors.allow(/status of 404/);
  const [customer, shop] = await Promise.all([given.customer(), given.shop()]);
  const record = await given.repair({ customer, shop, status: 'collected' });
  await stack.sql('update shops set approved = false');
  const other = await given.shop({ name: 'Solder & Sons' });

  const geolocation = { latitude: other.lat, longitude: other.lng };
  const page = await open(customer, { path: `repairs/${record.id}`, geolocation });
  await button(page, 'Book again').click();
  await button(page, 'Find another shop').click();
  await button(page, /Solder & Sons 0\.\d mi/).click();
  await button(page, 'Book repair').click();
  await submitPrefilled(page);
  expect(await customer.get(repairPath(page))).toMatchObject({
    shopId: other.id,
    deviceId: record.deviceId,
    follows: null,
  });
});
