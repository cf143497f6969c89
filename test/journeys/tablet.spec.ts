import { expect, test } from '../support/fixtures';
import { button, field, shown } from '../support/steps';

const SIDEWAYS = { width: 1280, height: 680 };
const ABOVE_KEYBOARD = { ...SIDEWAYS, height: 340 };

test('a tablet’s keyboard leaves the message in focus and in view', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'diagnosing' });
  const page = await open(shop.owner, { path: `repairs/${id}`, viewport: SIDEWAYS });
  const composer = field(page, 'Message the customer');
  await composer.fill('The part is in.');

  await page.setViewportSize(ABOVE_KEYBOARD);
  await expect(page.getByRole('heading', { level: 1, name: /^ML-/ })).toBeVisible();
  await expect(composer).toBeFocused();
  await expect(composer).toBeInViewport({ ratio: 1 });

  await button(page, 'Send').click();
  await page.setViewportSize(SIDEWAYS);
  await expect(composer).toHaveValue('');
  await expect(shown(page, 'The part is in.')).toBeInViewport();
});
