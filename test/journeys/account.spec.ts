import { expect, test } from '../support/fixtures';
import {
  button,
  confirmSheet,
  control,
  expectSignedOut,
  field,
  goOffline,
  shown,
  signIn,
} from '../support/steps';

test('a wrong code is explained, and a pasted one signs in', async ({
  open,
  stack,
  browserErrors,
}) => {
  browserErrors.allow(/status of 422/);
  const page = await open(null, { path: 'sign-in' });
  await field(page, 'E-mail address').fill('ada@example.com');
  await page.keyboard.press('Enter');
  const code = await stack.nextCode('ada@example.com');
  await expect(button(page, /Send a new code/)).toBeVisible();

  await field(page, 'One-time code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await page.reload();
  await field(page, 'One-time code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(shown(page, 'What brings you here?')).toBeVisible();
});

test('a link to a repair opens it after sign-in', async ({ given, open, stack }) => {
  const customer = await given.customer();
  const repair = await given.repair({ customer, shop: await given.shop() });
  const page = await open(null, { path: `repairs/${repair.id}` });
  await signIn(page, stack, customer.user.email);

  await expect(control(page, 'heading', repair.reference)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Shops' })).toBeVisible();
});

test('Profile keeps a new name and a phone number as typed', async ({ given, open }) => {
  const customer = await given.customer();
  const page = await open(customer);
  await button(page, 'Profile').click();
  await field(page, 'Your name').fill('  Zoë   Åberg ');
  await field(page, 'Phone number').fill('(212) 555-0142');
  await button(page, 'Back').click();
  await confirmSheet(page, 'Keep editing');
  await button(page, 'Save').click();

  await expect(field(page, 'Phone number')).toHaveValue('+1 212 555 0142');
  expect(await customer.get('/me')).toMatchObject({ name: 'Zoë Åberg', phone: '+12125550142' });
});

test('Profile saves where the region is no country', async ({ given, open }) => {
  const customer = await given.customer();
  const page = await open(customer, { path: 'profile', locale: 'es-419' });
  await field(page, 'Tu nombre').fill('Inés Ruiz');
  await button(page, 'Guardar').click();
  await expect.poll(() => customer.get('/me')).toMatchObject({ name: 'Inés Ruiz' });
});

test('an address is changed, and signing out offline ends the session later', async ({
  given,
  open,
  stack,
  browserErrors,
}) => {
  browserErrors.allow(/status of 422|ERR_INTERNET_DISCONNECTED/);
  const customer = await given.customer();
  const page = await open(customer, { path: 'profile' });
  await button(page, /^Change e-mail address/).click();
  await field(page, 'New e-mail address').fill(customer.user.email);
  await button(page, 'Send code').click();
  await expect(shown(page, 'That is already your address.')).toBeVisible();
  await field(page, 'New e-mail address').fill('ada.new@example.com');
  await button(page, 'Send code').click();
  await expect(field(page, 'One-time code')).toBeFocused();
  await page.keyboard.type(await stack.nextCode('ada.new@example.com'));
  await expect(shown(page, 'E-mail address changed')).toBeVisible();
  expect(await customer.get('/me')).toMatchObject({ email: 'ada.new@example.com' });

  await goOffline(page);
  await button(page, 'Sign out').click();
  await confirmSheet(page, 'Sign out');

  await expectSignedOut(page);
  expect((await customer.send('GET', '/me')).status).toBe(200);
  await page.context().setOffline(false);
  await expect.poll(async () => (await customer.send('GET', '/me')).status).toBe(401);
});
