import { expect, test } from '../support/fixtures';
import {
  attachPhoto,
  button,
  confirmSheet,
  control,
  field,
  goOffline,
  shown,
} from '../support/steps';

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

test('Enter sends a message with its photo, which is marked sent and then read', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'repairing' });
  const page = await open(customer, { path: `repairs/${id}` });
  await attachPhoto(page);
  await field(page, 'Message the shop').fill('The hinge');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('from behind');
  await page.keyboard.press('Enter');
  await expect(shown(page, 'Sent')).toBeInViewport();
  await expect(field(page, 'Message the shop')).toBeFocused();

  const staff = await open(shop.owner, { path: `repairs/${id}` });
  await expect(shown(staff, /^The hinge\nfrom behind$/)).toBeVisible();
  await expect(button(staff, 'Photo 1 of 1')).toBeVisible();
  await button(staff, 'New message').click();
  await expect(shown(page, 'Read')).toBeVisible();

  await field(staff, 'Message the customer').fill('Thanks, that helps.');
  await staff.keyboard.press('Enter');
  await expect(shown(page, 'Thanks, that helps.')).toBeInViewport();
});

test('a message to a repair that closed meanwhile stays as Not sent', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/net::ERR_|status of 409/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop });
  const page = await open(customer, { path: `repairs/${id}` });
  await field(page, 'Message the shop').fill('Can I come at noon?');
  await goOffline(page);
  await button(page, 'Send').click();
  await shop.owner.post(`/repairs/${id}/status`, { to: 'declined', declineReason: 'No parts.' });
  await page.context().setOffline(false);

  await expect(control(page, 'list', 'Messages')).toContainText(
    /at noon.*Not sent.*repair is closed/,
  );
  await button(page, 'Discard').click();
  await confirmSheet(page, 'Discard');
  await expect(shown(page, 'Can I come at noon?')).toHaveCount(0);
});
