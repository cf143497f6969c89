import { findAccessFaults } from '../support/axe';
import { expect, test } from '../support/fixtures';

test('the link in an update asks first, and then turns e-mail updates off', async ({
  given,
  stack,
  newContext,
}) => {
  const customer = await given.customer();
  await given.repair({ customer, shop: await given.shop(), status: 'accepted' });
  const { text } = await stack.mail.next(customer.user.email, ({ code }) => !code);

  const page = await (await newContext()).newPage();
  await page.goto(String(/https:\S+\/unsubscribe\/\S+/.exec(text)));
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    expect(await findAccessFaults(page)).toEqual([]);
  }
  expect(await customer.get('/me')).toMatchObject({ notifyEnabled: true });

  await page.getByRole('button', { name: 'Turn off e-mail updates' }).click();
  await expect(page.getByRole('heading')).toHaveText('E-mail updates are off');
  expect(await customer.get('/me')).toMatchObject({ notifyEnabled: false });
});
