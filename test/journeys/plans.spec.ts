import type { Repair } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, field, goOffline, shown } from '../support/steps';

async function reschedule(page: Page, daysAhead: number) {
  await button(page, /Reschedule/).click();
  await control(page, 'radiogroup', 'Day').getByRole('radio').nth(daysAhead).click();
  await control(page, 'radio', /^10:30\sAM/).click();
  await confirmSheet(page, 'Reschedule');
}

async function sendEstimate(staff: Page, action: RegExp, amount: string) {
  await button(staff, action).click();
  await field(staff, 'Price estimate (USD)').fill(amount);
  await field(staff, 'Note for the customer').fill(`A new cable, for ${amount}`);
  await confirmSheet(staff, 'Send estimate');
}

test('either side moves the drop-off, and the other sees it', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const path = `/repairs/${(await given.repair({ customer, shop, status: 'accepted' })).id}`;
  const [page, staff] = [await open(customer, { path }), await open(shop.owner, { path })];

  await reschedule(page, 3);
  await expect(control(staff, 'list', 'Timeline')).toContainText(/Rescheduled.*10:30/);
  await reschedule(staff, 4);
  await expect(shown(page, 'Rescheduled')).toHaveCount(2);

  const { status, pickupCode = 'missing' } = await customer.get<Repair>(path);
  expect(status).toBe('accepted');
  await expect(shown(page, pickupCode)).toBeVisible();
});

test('a revised estimate needs a new answer', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const path = `repairs/${(await given.repair({ customer, shop, status: 'diagnosing' })).id}`;
  const [page, staff] = [await open(customer, { path }), await open(shop.owner, { path })];

  await sendEstimate(staff, /Send an estimate/, '89');
  await expect(shown(page, 'An approval can’t be taken back.')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(shown(staff, '$89.00 estimate approved')).toBeVisible();

  await sendEstimate(staff, /Revise the estimate/, '120.50');
  await expect(shown(page, 'A new cable, for 120.50')).toBeVisible();
  await expect(button(page, 'Approve')).toBeEnabled();

  await expect(control(page, 'list', 'Timeline')).not.toContainText('Submitted');
  await button(page, 'Show 4 earlier updates').click();
  await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');
});

test('the shop gives a ready-by date, and can take it back', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const path = `repairs/${(await given.repair({ customer, shop, status: 'repairing' })).id}`;
  const [page, staff] = [await open(customer, { path }), await open(shop.owner, { path })];

  await button(staff, /Set a ready-by date/).click();
  await control(staff, 'checkbox', 'In 2 days').click();
  await confirmSheet(staff, 'Save');
  await expect(shown(page, /^Copper Trace Repair · Ready by/)).toBeVisible();

  await button(staff, /^Ready by/).click();
  await confirmSheet(staff, 'Remove the date');
  await expect(shown(page, 'No date for now')).toBeVisible();
  await expect(shown(page, /· Ready by/)).toBeHidden();
});

test('offline, each side is told what needs a connection', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const path = `/repairs/${(await given.repair({ customer, shop, status: 'accepted' })).id}`;
  await shop.owner.post(`${path}/estimate`, { estimateMinor: 8900 });
  const [page, staff] = [await open(customer, { path }), await open(shop.owner, { path })];
  for (const side of [page, staff]) {
    await expect(button(side, /Reschedule/)).toBeEnabled();
    await goOffline(side);
  }

  for (const name of ['Reschedule', 'Cancel', 'Approve', 'Decline'])
    await expect(button(page, name)).toBeDisabled();
  await expect(shown(page, 'Changing this booking needs a connection.')).toBeVisible();
  await expect(shown(page, 'Answering needs a connection.')).toBeVisible();
  await expect(shown(staff, 'Changing these needs a connection.')).toBeVisible();
});
