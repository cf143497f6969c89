import { randomUUID } from 'node:crypto';
import type { Repair } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import type { createGiven } from '../support/given';
import {
  button,
  confirmSheet,
  control,
  downloadText,
  field,
  goOffline,
  openTab,
  shown,
} from '../support/steps';
import { expectStored } from '../support/stored';

type Given = ReturnType<typeof createGiven>;

const PHONE = {
  kind: 'smartphone',
  brand: 'Apple',
  model: 'iPhone 14',
  serial: 'F2LX9K1Q',
} as const;

const cards = (page: Page) => button(page, /Collected|Cancelled|Declined/);
const search = (page: Page) => control(page, 'searchbox', /reference/);

async function collected(given: Given, wanted: Parameters<Given['repair']>[0]): Promise<Repair> {
  const { owner } = wanted.shop;
  const { id } = await given.repair({ ...wanted, status: 'repairing' });
  await owner.post(`/repairs/${id}/messages`, { id: randomUUID(), body: 'The part has arrived.' });
  await owner.post(`/repairs/${id}/status`, {
    to: 'ready',
    outcome: 'repaired',
    workDone: 'Replaced the display.',
    warrantyDays: 90,
    lines: [
      { kind: 'part', description: 'OLED display', amountMinor: 13900 },
      { kind: 'labour', description: 'Fitting', amountMinor: 4000 },
    ],
  });
  return owner.post(`/repairs/${id}/status`, { to: 'collected' });
}

test('History is searched and filtered, and its summary follows', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const abroad = await given.shop({ name: 'Café Électronique', currency: 'EUR' });
  await collected(given, { customer, shop, device: PHONE });
  await collected(given, { customer, shop: abroad });
  await given.repair({ customer, shop, status: 'declined', device: { model: 'Yoga 7' } });
  const page = await open(customer, { path: 'history' });
  await expect(cards(page)).toHaveText([/Yoga 7/, /ThinkPad/, /iPhone/]);
  await expect(shown(page, '€179.00 $179.00')).toBeVisible();

  await search(page).fill('CAFE electronique');
  await expect(cards(page)).toHaveText([/ThinkPad/]);
  await expect(shown(page, /\$179/)).toHaveCount(0);

  await control(page, 'checkbox', 'Cancelled').click();
  await expect(shown(page, 'No records match')).toBeVisible();
  await button(page, 'Remove Cancelled').click();
  await button(page, 'Clear search').click();

  await button(page, 'Filter records').click();
  await control(page, 'checkbox', 'In warranty').click();
  await expect(button(page, 'Show 2 records')).toBeVisible();
  await control(page, 'checkbox', /iPhone 14/).click();
  await confirmSheet(page, 'Show 1 record');
  await expect(cards(page)).toHaveText([/iPhone/]);
  expect(await downloadText(page, 'Export all')).toContain('Yoga 7');
});

test('a record is read-only, saves as a PDF and starts a claim', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id, reference } = await collected(given, { customer, shop, device: PHONE });
  const page = await open(customer, { path: `repairs/${id}` });

  await expect(page.getByRole('main').last()).toContainText(/Total\s*\$179\.00/);
  for (const text of ['Repaired', 'Replaced the display.', 'OLED display']) {
    await expect(shown(page, text)).toBeVisible();
  }
  await expect(page.getByRole('textbox')).toHaveCount(0);
  expect(await downloadText(page, 'Save PDF')).toMatch(/^%PDF-/);

  await button(page, 'Report a problem').click();
  await expect(page).toHaveURL(new RegExp(`shops/${shop.id}/book`));
  await expect(shown(page, new RegExp(reference))).toBeVisible();
});

test('a record never opened is found and read offline', async ({ given, open, browserErrors }) => {
  browserErrors.allow(/ERR_/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  await collected(given, { customer, shop, device: PHONE });
  await given.repair({ customer, shop, status: 'cancelled' });
  const page = await open(customer, { path: 'history' });
  await expect(cards(page)).toHaveCount(2);
  await expectStored(page, 'The part has arrived.');

  // A browser fetches the app itself on a restart, so only the API is cut off.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(cards(page)).toHaveCount(2);
  await goOffline(page);

  await search(page).fill('x9k1q');
  await expect(cards(page)).toHaveText([/iPhone/]);
  await cards(page).click();
  await expect(shown(page, 'OLED display')).toBeVisible();
  await expect(control(page, 'list', 'Messages')).toContainText('The part has arrived.');
  await button(page, 'Save PDF').click();
  await expect(page.getByRole('alert')).toContainText('You’re offline');
});

test('an addendum is flagged to the other side until it is read', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await collected(given, { customer, shop });
  const page = await open(customer, { path: `repairs/${id}` });
  await button(page, 'Add an addendum').click();
  await field(page, 'Addendum').fill('Insurance claim 4471.');
  await confirmSheet(page, 'Add');
  await expect(control(page, 'list', 'Addenda')).toContainText('Insurance claim 4471.');
  await button(page, 'Back').click();

  const staff = await open(shop.owner);
  await openTab(staff, 'In progress 1 unread update');
  await cards(staff).click();
  await expect(control(staff, 'list', 'Addenda')).toContainText('Maya Chen, customer');
  await button(staff, 'Back').click();
  await expect(control(staff, 'tab', 'In progress')).toBeVisible();
  await expect(cards(staff)).toHaveCount(0);

  await shop.owner.post(`/repairs/${id}/addenda`, { id: randomUUID(), body: 'Noted, thank you.' });
  await expect(control(page, 'tab', 'History 1 unread update')).toBeVisible();
});

test('a shop pages through its records and searches them all', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const zoe = await given.customer({ name: 'Zoë Müller' });
  const { reference } = await collected(given, { customer: zoe, shop, device: PHONE });
  for (let count = 0; count < 22; count++)
    await given.repair({ customer, shop, status: 'declined' });
  const page = await open(shop.owner, { path: 'shop' });
  await button(page, /^Records/).click();
  expect(await downloadText(page, 'Export all')).toContain(reference);

  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(button(page, /iPhone 14/)).toBeVisible({ timeout: 500 });
  }).toPass();

  await search(page).fill('zoe muller');
  await expect(cards(page)).toHaveText([/iPhone 14/]);
  await cards(page).click();
  await expect(button(page, 'Save PDF')).toBeVisible();
  await expect(button(page, 'Book again')).toHaveCount(0);
});
