import { expect, test } from '../support/fixtures';
import {
  bookLaptop,
  button,
  confirmDeletion,
  confirmSheet,
  control,
  enterLaptop,
  field,
  goOffline,
  makeMove,
  openTab,
  shown,
} from '../support/steps';

test('1. Booking a repair', async ({ given, open }) => {
  await given.shop({ deviceKinds: ['laptop'] });
  const page = await open(await given.customer());
  await button(page, /Copper Trace Repair.*Next slot/).click();
  await bookLaptop(page);
  await button(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Repairs', selected: true })).toBeVisible();
  await expect(button(page, /Updated/)).toHaveText([/Dell XPS 13.*Submitted/]);
});

test('2. Unapproved shops hidden', async ({ given, open }) => {
  await given.shop({ name: 'Approved Repairs' });
  await given.shop({ name: 'Unapproved Repairs', approved: false });
  const page = await open(await given.customer());

  await expect(shown(page, 'Approved Repairs')).toBeVisible();
  await expect(page.getByText('Unapproved Repairs')).toHaveCount(0);
});

test('3. Short description rejected', async ({ given, open }) => {
  const shop = await given.shop();
  const page = await open(await given.customer(), { path: `shops/${shop.id}` });
  await enterLaptop(page);
  await field(page, 'Describe the problem').fill('Broke');

  await expect(shown(page, 'Describe the problem in at least 10 characters.')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
});

test('4. Accepting a request', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  await given.repair({ customer, shop });
  const page = await open(customer);
  await openTab(page, 'Repairs');
  await expect(shown(page, 'Submitted')).toBeVisible();

  const staff = await open(shop.owner);
  await button(staff, 'Accept').click();
  await control(staff, 'radiogroup', 'Day').getByRole('radio').nth(2).click();
  await control(staff, 'radio', '10:30 AM').click();
  const toast = page.getByRole('alert').filter({ hasText: 'Booking accepted' });
  await Promise.all([expect(toast).toBeVisible(), confirmSheet(staff, 'Accept')]);
  await expect(button(page, 'Updates, 1 unread')).toBeVisible();

  await button(page, /ThinkPad X1/)
    .first()
    .click();
  await expect(control(page, 'list', 'Timeline')).toContainText(/Accepted.*10:30\sAM/);
});

test('5. Asking for information', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'diagnosing' });
  const page = await open(customer, { path: `repairs/${id}` });
  const staff = await open(shop.owner, { path: `repairs/${id}` });
  await makeMove(staff, 'Ask for info', { 'Your question': 'Has it been near water?' });

  const banner = page.getByRole('status').filter({ hasText: 'The shop needs your answer' });
  await expect(banner).toContainText('Has it been near water?');
  await expect(control(page, 'list', 'Messages')).toContainText('Has it been near water?');
});

test('6. Invalid status move', async ({ given }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'checked_in' });
  const answer = await shop.owner.send('POST', `/repairs/${id}/status`, { to: 'collected' });

  expect(answer).toMatchObject({ status: 409, body: { repair: { status: 'checked_in' } } });
  expect(await customer.get(`/repairs/${id}`)).toMatchObject({ status: 'checked_in' });
});

test('7. Cancel limit', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const accepted = await given.repair({ customer, shop, status: 'accepted' });
  const repairing = await given.repair({ customer, shop, status: 'repairing' });
  const page = await open(customer, { path: `repairs/${accepted.id}` });
  await expect(button(page, 'Cancel')).toBeVisible();

  await page.goto(`repairs/${repairing.id}`);
  await expect(control(page, 'list', 'Timeline')).toContainText('Repairing');
  await expect(button(page, /Cancel/)).toHaveCount(0);
});

test('8. Moving to history', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'ready' });
  const page = await open(customer, { path: 'repairs' });
  await expect(button(page, /ThinkPad X1.*Ready/)).toBeVisible();
  await makeMove(await open(shop.owner, { path: `repairs/${id}` }), 'Mark collected');

  await expect(shown(page, 'No active repairs. Find a shop to book one.')).toBeVisible();
  await openTab(page, 'History');
  await expect(button(page, /ThinkPad X1.*Collected/)).toBeVisible();
});

test('9. Offline message', async ({ given, open, browserErrors }) => {
  browserErrors.allow(/net::ERR_INTERNET_DISCONNECTED/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'repairing' });
  const page = await open(customer, { path: `repairs/${id}` });
  const staff = await open(shop.owner, { path: `repairs/${id}` });
  await field(page, 'Message the shop').fill('Is Friday still likely?');

  await goOffline(page);
  await button(page, 'Send').click();
  await expect(shown(page, 'Pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(shown(staff, 'Is Friday still likely?')).toBeVisible({ timeout: 60_000 });
  await expect(shown(page, 'Pending')).toHaveCount(0);
  await expect(shown(page, 'Is Friday still likely?')).toHaveCount(1);
});

test('10. Location denied', async ({ given, open }) => {
  await given.shop();
  // Chromium denies every permission that a context's list leaves out.
  const page = await open(await given.customer(), { permissions: [] });

  await expect(shown(page, 'Location isn’t shared')).toBeVisible();
  await expect(control(page, 'searchbox', 'Repair, shop, city or postcode')).toBeEditable();
  await expect(button(page, /Copper Trace Repair.*Next slot/)).not.toContainText(/\d\.\d mi/);
});

test('11. Data deletion', async ({ given, open, stack, browserErrors }) => {
  browserErrors.allow(/status of (401|422)/);
  const customer = await given.customer();
  const { id, email } = customer.user;
  const page = await open(customer);
  await button(page, 'Profile').click();
  await button(page, /Delete my data/).click();
  await confirmDeletion(page);
  expect((await customer.send('GET', '/me')).status).toBe(401);

  await button(page, 'Done').click();
  await button(page, 'Sign in').click();
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  const notice = await stack.mail.next(email, ({ subject }) => subject.includes('can’t be opened'));
  expect(notice.code).toBeNull();
  await field(page, 'One-time code').fill('123456');
  await expect(page.getByRole('alert')).toBeVisible();
  expect(await stack.sql('select user_id, state from deletion_requests')).toEqual([
    { user_id: id, state: 'pending' },
  ]);
});

test('12. Active repair limit', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  for (let booked = 0; booked < 10; booked++) await given.repair({ customer, shop });
  const page = await open(customer, { path: `shops/${shop.id}` });
  await button(page, 'Book repair').click();

  await expect(shown(page, /limit of 10 active repairs/)).toBeVisible();
  await expect(button(page, 'Next')).toHaveCount(0);
  await expect(given.repair({ customer, shop })).rejects.toThrow(/limit of 10 active repairs/);
});
