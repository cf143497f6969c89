import { expect, test } from './support/fixtures';
import { button, confirmSheet, control, field, shown } from './support/steps';

test('the customer’s reply lets the shop move on', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'info_needed' });
  const page = await open(customer, { path: `repairs/${id}` });
  const staff = await open(shop.owner, { path: `repairs/${id}` });
  await expect(button(staff, 'Start repair')).toBeDisabled();

  await field(page, 'Message the shop').fill('<b>Yes</b>, go ahead & thanks');
  await button(page, 'Send').click();

  await expect(control(staff, 'list', 'Messages')).toContainText('<b>Yes</b>, go ahead & thanks');
  await expect(button(staff, 'Start repair')).toBeEnabled();
  await expect(field(page, 'Message the shop')).toHaveValue('');
});

test('a cancelled booking leaves the shop’s queue', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop });
  const staff = await open(shop.owner);
  await expect(button(staff, 'Accept')).toBeVisible();

  const page = await open(customer, { path: `repairs/${id}` });
  await button(page, 'Cancel').click();
  await confirmSheet(page, 'Cancel repair');

  await expect(shown(page, 'Read-only')).toBeVisible();
  await expect(shown(staff, 'You’re all caught up')).toBeVisible();
});
