import { expect, test } from '../support/fixtures';

test('a screen that always crashes offers a way back, and a reload does not return to it', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/No figures today/);
  const shop = await given.shop();
  await given.repair({ customer: await given.customer(), shop, status: 'collected' });
  const page = await open(await given.customer());
  // The shop's page formats its count of repairs.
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
    await page.goto(new URL(`/app/shops/${shop.id}`, page.url()).href);
    await expect(page.getByText('Something broke on our side')).toBeVisible();
    await goBack();
    await expect(page.getByRole('tab', { name: 'Shops' })).toBeVisible();
  }
});
