import { BEFORE_START } from '../support/browser';
import { expect, test } from '../support/fixtures';

test('a screen that always crashes offers a way back, and a reload does not return to it', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/No figures today/);
  const shop = await given.shop();
  const customer = await given.customer();
  await given.repair({ customer, shop, status: 'collected' });
  const page = await open(customer, { path: BEFORE_START });
  // History formats its count of repairs.
  await page.addInitScript(() => {
    Number.prototype.toLocaleString = () => {
      throw new Error('No figures today');
    };
  });
  const waysBack = [
    () => page.getByRole('button', { name: 'Back to the start' }).click(),
    () => page.reload(),
  ];
  for (const goBack of waysBack) {
    await page.goto(new URL('/app/history', page.url()).href);
    await expect(page.getByText('Something broke on our side')).toBeVisible();
    await goBack();
    await expect(page.getByRole('tab', { name: 'Shops' })).toBeVisible();
  }
});
