import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/fixtures';
import { button, control, shown, signIn } from '../support/steps';

test('a message arrives as a toast, which leaves the bar’s buttons free and opens its repair', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop });
  const page = await open(customer, { path: 'repairs', viewport: { width: 320, height: 640 } });
  await expect(button(page, /ThinkPad X1/)).toBeVisible();
  const write = (body: string) =>
    shop.owner.post(`/repairs/${id}/messages`, { id: randomUUID(), body });
  const toast = control(page, 'link', /New message/);

  await write('Please bring the charger.');
  await toast.click({ trial: true });
  await button(page, 'Updates, 1 unread').click({ trial: true });
  await expect(toast).toBeVisible();
  await expect(control(page, 'tab', 'Repairs 1 unread update')).toBeVisible();

  await button(page, 'Profile').click();
  await write('And the dock.');
  await toast.click({ trial: true });
  await button(page, 'Back').click({ trial: true });
  await toast.click();
  await expect(shown(page, 'And the dock.')).toBeVisible();
});

test('Updates opens a repair, and Mark all read clears the bell for good', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  await given.repair({ customer, shop, status: 'checked_in' });
  await given.repair({ customer, shop, status: 'declined' });
  const page = await open(customer);
  await button(page, 'Updates, 3 unread').click();
  await expect(control(page, 'img', 'Unread')).toHaveCount(3);

  await button(page, /Request declined/).click();
  await expect(shown(page, 'Read-only')).toBeVisible();
  await button(page, 'Back').click();
  await expect(control(page, 'img', 'Unread')).toHaveCount(2);

  await button(page, 'Mark all read').click();
  await expect(control(page, 'img', 'Unread')).toHaveCount(0);
  const otherDevice = await open(customer, { path: 'repairs' });
  await expect(button(otherDevice, /ThinkPad X1/)).toBeVisible();
  await expect(button(otherDevice, 'Updates')).toBeVisible();
});

test('turning e-mails off changes nothing else in the profile', async ({ given, open }) => {
  const customer = await given.customer({ phone: '+12125550142' });
  const page = await open(customer, { path: 'profile' });
  await control(page, 'switch', 'E-mail updates').click();
  await expect
    .poll(() => customer.get('/me'))
    .toMatchObject({ notifyEnabled: false, phone: '+12125550142' });
});

test('an e-mail’s link opens its repair through sign-in, and in a second tab', async ({
  given,
  open,
  stack,
}) => {
  const email = 'maya@mendlane.test';
  const [customer, shop] = [await given.customer({ email }), await given.shop()];
  const first = await given.repair({ customer, shop, status: 'accepted' });
  const second = await given.repair({ customer, shop, status: 'ready' });

  const page = await open(null, { path: `repairs/${first.id}` });
  await signIn(page, stack, email);
  await expect(control(page, 'heading', first.reference)).toBeVisible();

  const tab = await page.context().newPage();
  await tab.goto(`./repairs/${second.id}`);
  await expect(control(tab, 'heading', second.reference)).toBeVisible();
  await button(tab, 'Back').click();
  await expect(button(tab, /^Updates/)).toBeVisible();
});
