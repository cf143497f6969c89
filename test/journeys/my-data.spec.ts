import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from '../support/fixtures';
import {
  button,
  confirmDeletion,
  download,
  enterEmailAndCode,
  expectSignedOut,
  shown,
  signIn,
} from '../support/steps';

test.beforeEach(({ browserErrors }) => browserErrors.allow(/status of 401/));

test('Download my data saves a ZIP with the person’s repairs', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { reference, issue } = await given.repair({ customer, shop });
  const page = await open(customer, { path: 'profile' });
  const file = await download(page, /Download my data/);

  expect(file.suggestedFilename()).toBe('mendlane-data.zip');
  const files = unzipSync(await readFile(await file.path()));
  const record = files[`repairs/${reference}/repair.json`] ?? new Uint8Array();
  expect(JSON.parse(strFromU8(record))).toMatchObject({ issue });
});

test('the privacy page and the credits need no account', async ({ open }) => {
  const page = await open();
  await button(page, 'Sign in').click();
  await button(page, 'Privacy and your data').click();
  await expect(page).toHaveURL(/\/app\/privacy$/);
  await page.reload();
  await expect(shown(page, 'The map provider')).toBeVisible();
  await expect(button(page, /Contact support.*@/)).toBeVisible();

  await page.goto('./credits');
  await expect(shown(page, /Version \d+\.\d+/)).toBeVisible();
  await expect(shown(page, '© OpenStreetMap contributors')).toBeVisible();
});

test('the deletion address signs in, comes back and names what is at stake', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const held = await given.repair({ customer, shop, status: 'repairing' });
  const booked = await given.repair({ customer, shop });
  const page = await open(null, { path: 'delete-my-data' });
  await button(page, 'Sign in to continue').click();
  await expect(page).toHaveURL(/sign-in$/);
  await page.reload();
  await enterEmailAndCode(page, stack, customer.user.email);

  await expect(page).toHaveURL(/\/app\/delete-my-data$/);
  await expect(shown(page, 'Still at a shop').locator('..')).toContainText(held.reference);
  await expect(shown(page, 'Will be cancelled').locator('..')).toContainText(booked.reference);
  await confirmDeletion(page);
  await expect(shown(page, /Pickup code \w+/)).toBeVisible();
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).not.toContain('@');
  await page.reload();
  await expectSignedOut(page);
});

test('an owner is told whom the shop passes to', async ({ given, open }) => {
  const shop = await given.shop();
  const heir = await given.technician(shop);
  const page = await open(shop.owner, { path: 'delete-my-data' });
  await expect(shown(page, 'Copper Trace Repair passes to Priya Nair')).toBeVisible();
  await confirmDeletion(page);
  expect(await heir.get('/me')).toMatchObject({ shopRole: 'owner' });
});

test('an account with no role is deleted without choosing one', async ({ open, stack }) => {
  const page = await open(null, { path: 'delete-my-data' });
  await button(page, 'Sign in to continue').click();
  await enterEmailAndCode(page, stack, 'undecided@mendlane.test');
  await expect(shown(page, /undecided@mendlane.test closes for good/)).toBeVisible();
  await confirmDeletion(page);
});

test('changing one’s mind leads into the app as usual', async ({ given, open, stack }) => {
  const business = await open(await given.staff(), { path: 'delete-my-data' });
  await button(business, 'Keep account').click();
  await expect(business).toHaveURL(/set-up\/basics$/);

  const page = await open(null, { path: 'delete-my-data' });
  await button(page, 'Sign in to continue').click();
  await page.goto('./shops');
  await signIn(page, stack, (await given.customer()).user.email);
  await expect(page).toHaveURL(/shops$/);
});
