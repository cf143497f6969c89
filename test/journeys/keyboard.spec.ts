import type { Repair } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { WITH_MOTION } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { activate, confirmByKeys, openByKeys, pressButton, typeInto } from '../support/keyboard';
import { button, control, expectSignedOut, field, shown, type Name } from '../support/steps';

const choose = (page: Page, name: Name) => activate(control(page, 'radio', name), 'Space');

/** Well ahead, so that the slot cannot pass during the test. */
async function chooseSlot(page: Page) {
  await activate(control(page, 'radiogroup', 'Day').getByRole('radio').nth(3), 'Space');
  await choose(page, /^4(:00)?\sAM/);
}

async function move(page: Page, label: string, fields?: Record<string, string>) {
  await openByKeys(page, label);
  await confirmByKeys(page, label, fields);
}

test('by keyboard, someone new signs in, finds a shop and books', async ({
  given,
  open,
  stack,
}) => {
  const shop = await given.shop();
  const page = await open();
  await pressButton(page, 'Sign in');
  await typeInto(field(page, 'E-mail address'), 'ada@example.com\n');
  await typeInto(field(page, 'One-time code'), await stack.nextCode('ada@example.com'));
  await choose(page, /I’m a customer/);
  await typeInto(field(page, 'Your name'), 'Ada\n');

  await typeInto(control(page, 'searchbox', 'Repair, shop, city or postcode'), '10003\n');
  await expect(button(page, /1 shop near 10003/)).toBeVisible();
  await openByKeys(page, 'Filters');
  await activate(page.getByRole('dialog').getByRole('checkbox', { name: 'Open now' }), 'Space');
  await confirmByKeys(page, 'Show 1 shop');
  await expect(button(page, 'Filters, 1 on')).toBeFocused();
  await pressButton(page, /Next slot/);

  await pressButton(page, 'Book repair');
  await choose(page, 'Laptop');
  await typeInto(field(page, 'Brand'), 'Dell');
  await typeInto(field(page, 'Model'), 'XPS');
  await pressButton(page, 'Next');
  await typeInto(field(page, 'Describe the problem'), 'No picture.');
  await chooseSlot(page);
  await pressButton(page, 'Next');
  await pressButton(page, 'Submit');
  await expect(shown(page, 'Request sent')).toBeVisible();

  expect(await shop.owner.get(new URL(page.url()).pathname.replace('/app', ''))).toMatchObject({
    device: { kind: 'laptop', brand: 'Dell', model: 'XPS' },
    issue: 'No picture.',
    preferredSlot: expect.any(String),
  });
});

test('by keyboard, a customer writes to the shop and answers its estimate', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'diagnosing' });
  const staff = await open(shop.owner, { path: `repairs/${id}` });
  await openByKeys(staff, /^Send an estimate/);
  await confirmByKeys(staff, 'Send estimate', { 'Price estimate (USD)': '89' });

  const page = await open(customer);
  await activate(control(page, 'tab', /^Repairs/));
  await pressButton(page, /ThinkPad X1/);
  await typeInto(field(page, 'Message the shop'), 'With parts?\n');
  await expect(control(staff, 'list', 'Messages')).toContainText('With parts?');
  await expect(field(page, 'Message the shop')).toBeFocused();
  await pressButton(page, 'Approve');
  await expect(shown(staff, '$89.00 estimate approved')).toBeVisible();
});

test('by keyboard, staff take a request through to collected', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const path = `/repairs/${(await given.repair({ customer, shop })).id}`;
  const page = await open(shop.owner, WITH_MOTION);
  await openByKeys(page, 'Accept');
  await chooseSlot(page);
  await confirmByKeys(page, 'Accept');

  await activate(control(page, 'tab', /^In progress/));
  await pressButton(page, /ML-/);
  await move(page, 'Check in', { Condition: 'Dented' });
  await pressButton(page, 'Diagnose');
  await pressButton(page, 'Start repair');
  await expect(button(page, 'Start repair')).toBeHidden();
  await openByKeys(page, 'Mark ready');
  await choose(page, 'Repaired');
  await confirmByKeys(page, 'Mark ready', { 'Work done': 'New cable' });
  const { pickupCode = '' } = await customer.get<Repair>(path);
  await move(page, 'Mark collected', { 'Pickup code': pickupCode });

  expect(await customer.get(path)).toMatchObject({
    status: 'collected',
    outcome: 'repaired',
    workDone: 'New cable',
    pickupCodeChecked: true,
  });
});

test('by keyboard, a record is found, added to and saved', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  await given.repair({ customer, shop, status: 'collected', device: { model: 'Yoga 7' } });
  await given.repair({ customer, shop, status: 'cancelled' });
  const page = await open(customer);
  await activate(control(page, 'tab', /^History/));
  await typeInto(control(page, 'searchbox', /reference/), 'yoga');
  await expect(button(page, /Lenovo/)).toHaveText([/Yoga 7/]);
  await pressButton(page, /Yoga 7/);

  await openByKeys(page, 'Add an addendum');
  await typeInto(field(page, 'Addendum'), 'Claim 4471');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Keep editing');
  await confirmByKeys(page, 'Add');
  await expect(control(page, 'list', 'Addenda')).toContainText('Claim 4471');

  const saving = page.waitForEvent('download');
  await pressButton(page, 'Save PDF');
  expect((await saving).suggestedFilename()).toMatch(/\.pdf$/);
});

test('by keyboard, an owner changes the opening hours', async ({ given, open }) => {
  const { id, owner } = await given.shop();
  const page = await open(owner);
  await activate(control(page, 'tab', 'Shop'));
  await pressButton(page, /^Opening hours/);
  await pressButton(page, 'Every day');
  await openByKeys(page, /^Monday opens/);
  await choose(page, /^10:30\sAM/);
  await expect(button(page, /^Monday opens/)).toBeFocused();
  await activate(control(page, 'switch', 'Open on Tuesday'), 'Space');
  await pressButton(page, 'Save');

  await expect(shown(page, 'Taking bookings')).toBeVisible();
  expect(await owner.get(`/shops/${id}`)).toMatchObject({
    hours: { mon: [['10:30', expect.any(String)]], tue: [] },
  });
});

test('by keyboard, an account is deleted', async ({ given, open, stack, browserErrors }) => {
  browserErrors.allow(/status of 401/);
  const page = await open(await given.customer());
  await pressButton(page, 'Profile');
  await pressButton(page, /^Delete my data/);
  await openByKeys(page, 'Continue');
  await confirmByKeys(page, 'Delete my data', { 'Type DELETE to confirm': 'DELETE' });
  await pressButton(page, 'Done');

  await expectSignedOut(page);
  expect(await stack.sql('select state from deletion_requests')).toEqual([{ state: 'pending' }]);
});
