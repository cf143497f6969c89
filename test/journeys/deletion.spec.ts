import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, confirmDeletion, field, repairsHaveArrived, shown } from '../support/steps';

const CHANGED = 'Something has just changed';
const DELETING = /^POST \/me\/deletion/;

test.beforeEach(({ browserErrors }) => browserErrors.allow(/status of 40[19]/));

async function reachLastStep(page: Page) {
  await button(page, 'Continue').click();
  await field(page, 'Type DELETE to confirm').fill('delete');
}
const lastButton = (page: Page) =>
  page.getByRole('dialog').getByRole('button', { name: 'Delete my data' });

test('a check-in that overtakes a slow confirmation stops the deletion', async ({
  given,
  open,
  breakServer,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const mended = await given.repair({ customer, shop, status: 'repairing' });
  await shop.owner.post(`/repairs/${mended.id}/status`, { to: 'ready', outcome: 'repaired' });
  await shop.owner.post(`/repairs/${mended.id}/status`, { to: 'collected' });
  const booked = await given.repair({ customer, shop, status: 'accepted' });
  const page = await open(customer, { path: 'delete-my-data' });
  await expect(shown(page, 'Still under warranty').locator('..')).toContainText(mended.reference);
  await expect(shown(page, '1 service record')).toBeVisible();
  await reachLastStep(page);

  const slow = await breakServer(page, 'slow', /\/me\/deletion/);
  await lastButton(page).click();
  await shop.owner.post(`/repairs/${booked.id}/status`, { to: 'checked_in' });
  await slow.mend();
  await expect(shown(page, CHANGED)).toBeVisible();
  await expect(shown(page, 'Still at a shop').locator('..')).toContainText(booked.reference);
  await confirmDeletion(page);
});

test('an owner whose heir leaves meanwhile learns that the shop would close', async ({
  given,
  open,
}) => {
  const shop = await given.shop({ phone: '+1 212 555 0142' });
  await shop.owner.patch('/me', { phone: shop.phone });
  const heir = await given.technician(shop);
  await shop.owner.post(`/shops/${shop.id}/invites`, { email: 'lee@example.com' });
  await given.repair({ customer: await given.customer(), shop });
  const page = await open(shop.owner, { path: 'delete-my-data' });
  await expect(shown(page, 'Its phone number is also yours')).toBeVisible();
  await reachLastStep(page);

  await repairsHaveArrived(page);
  await heir.post('/me/deletion');
  await expect(shown(page, CHANGED)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  for (const line of [
    'Copper Trace Repair closes',
    '1 booking is called off',
    '1 invite is withdrawn',
  ]) {
    await expect(shown(page, line)).toBeVisible();
  }
});

test('a failing or absent server deletes nothing, and a lost reply is not called done', async ({
  given,
  open,
  breakServer,
}) => {
  const customer = await given.customer();
  const page = await open(customer, { path: 'delete-my-data' });
  await reachLastStep(page);
  for (const fault of ['failing', 'absent'] as const) {
    const broken = await breakServer(page, fault, DELETING);
    await lastButton(page).click();
    await expect.poll(() => broken.calls).toHaveLength(1);
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
    await broken.mend();
  }
  expect(await customer.get('/me')).toMatchObject({ id: customer.user.id });

  await breakServer(page, 'lost reply', DELETING);
  await lastButton(page).click();
  await expect(shown(page, 'We couldn’t confirm the deletion')).toBeVisible();
});
