import { expect, test } from '../support/fixtures';
import { button, field, shown } from '../support/steps';

const REASON = 'You booked many times without bringing a device.';

test('a customer suspended while the app is open is told before the form, and keeps their repair', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  await given.repair({ customer, shop, status: 'info_needed' });
  const page = await open(customer, { path: `shops/${shop.id}` });
  await expect(button(page, 'Book repair')).toBeVisible();

  await stack.sql('update customer_accounts set suspension_reason = $1', [REASON]);
  await button(page, 'Book repair').click();
  await expect(shown(page, REASON)).toBeVisible();
  await expect(shown(page, 'Which device is it?')).toBeHidden();

  await button(page, /repairs$/i).click();
  await button(page, /ThinkPad X1/).click();
  await field(page, 'Message the shop').fill('No, never.');
  await button(page, 'Send').click();
  await expect(shown(page, 'Thanks for your answer')).toBeVisible();

  await stack.sql('update customer_accounts set suspension_reason = null');
  await page.goto(`./shops/${shop.id}/book`);
  await expect(shown(page, 'Which device is it?')).toBeVisible();
});
