import { randomUUID } from 'node:crypto';
import type { Page as Listed, Repair } from '@mendlane/domain';
import type { Person } from '../../dev/accounts';
import { expect, test } from '../support/fixtures';
import {
  attachPhoto,
  button,
  chooseRole,
  confirmSheet,
  control,
  countTaps,
  enterEmailAndCode,
  field,
  shown,
} from '../support/steps';

const repairsOf = async (person: Person) => (await person.get<Listed<Repair>>('/repairs')).items;

test('a returning walk-in takes six taps from New repair to Print, and a lost reply makes one repair', async ({
  given,
  open,
  breakServer,
}) => {
  const shop = await given.shop();
  const { owner } = shop;
  const customer = await given.customer({ phone: '+1 917 555 0136' });
  const device = { kind: 'smartphone', brand: 'Apple', model: 'iPhone 13' } as const;
  const record = await given.repair({ customer, shop, status: 'repairing', device });
  await owner.post(`/repairs/${record.id}/status`, {
    to: 'ready',
    outcome: 'repaired',
    warrantyDays: 90,
  });
  await owner.post(`/repairs/${record.id}/status`, { to: 'collected' });
  await given.repair({ customer, shop, status: 'collected' });
  await owner.put(`/shops/${shop.id}/prices`, {
    items: [{ kind: 'smartphone', service: 'screen', model: 'iPhone 13', fromMinor: 11900 }],
  });
  const page = await open(owner, { path: 'queue' });
  await expect(button(page, 'New repair')).toBeVisible();

  // The longest way: the field is tapped though it has the focus, and the device is not their latest.
  const taps = await countTaps(page);
  await button(page, 'New repair').click();
  await expect(field(page, 'Phone or name')).toBeFocused();
  await field(page, 'Phone or name').click();
  await page.keyboard.type('(917) 555-0136');
  await control(page, 'radio', /Maya Chen.*2 repairs here · 1 in warranty/).click();
  await control(page, 'checkbox', 'iPhone 13').click();
  await control(page, 'checkbox', 'Cracked screen').click();
  await expect(field(page, 'Estimate')).toHaveValue('119.00');
  const slip = page.waitForResponse(/slip\.pdf/);
  await button(page, 'Check in and print').click();
  expect((await slip).ok()).toBe(true);
  expect(taps()).toBe(6);
  await expect(control(page, 'list', 'Timeline')).toContainText('Checked in');
  expect(await repairsOf(owner)).toMatchObject([{ service: 'screen', estimateMinor: 11900 }]);

  await button(page, 'Back').click();
  await button(page, 'New repair').click();
  await field(page, 'Phone or name').fill('chen');
  await control(page, 'radio', /Maya Chen/).click();
  await expect(shown(page, 'This device already has an open repair here.')).toBeVisible();
  await control(page, 'checkbox', 'Cracked screen').click();
  await control(page, 'checkbox', /Back under warranty/).click();
  await expect(field(page, 'Estimate')).toHaveValue('');
  await breakServer(page, 'lost reply', /^POST \/shops/);
  await button(page, 'Check in without printing').dblclick();
  await expect(control(page, 'list', 'Timeline')).toContainText('Checked in');
  expect(await repairsOf(owner)).toMatchObject([
    { follows: null },
    { follows: { repairId: record.id, reason: 'warranty' }, estimateMinor: null },
  ]);

  const theirs = await open(customer, { path: 'repairs' });
  await button(theirs, 'Not mine').first().click();
  await expect(button(theirs, 'Add it')).toHaveCount(1);
  await button(theirs, 'Add it').click();
  await expect(control(theirs, 'list', 'Timeline')).toContainText('Checked in');
  expect((await customer.get<Listed<unknown>>('/devices')).items).toHaveLength(2);
});

test('a new customer’s mistyped address is corrected, and they follow the link and claim by signing in', async ({
  given,
  open,
  stack,
  browserErrors,
}) => {
  const { owner } = await given.shop();
  const email = `${randomUUID()}@mendlane.test`;
  const page = await open(owner, { path: 'new-repair' });
  await field(page, 'Phone or name').fill('347 555 0128');
  await expect(shown(page, 'No past customer matches.')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(field(page, 'Name')).toBeFocused();
  await page.keyboard.type('Omar Farouk');
  await field(page, 'E-mail').fill('omra@mendlane.test');
  await control(page, 'radio', 'Laptop').click();
  await field(page, 'Brand').fill('Dell');
  await field(page, 'Model').fill('XPS 13');
  await control(page, 'checkbox', 'Weak battery').click();
  await field(page, 'Estimate').fill('89,50');
  await control(page, 'checkbox', 'They agree to this estimate').click();
  await field(page, 'Deposit taken').fill('$20');
  await control(page, 'checkbox', 'Cash').click();
  await button(page, 'Serial, condition and photos').click();
  await field(page, 'Serial number').fill('DX13-4471');
  await attachPhoto(page);

  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Omar Farouk');
  await button(page, 'Check in without printing').click();
  await button(page, /Walk-in, with no account/).click();
  expect(await repairsOf(owner)).toMatchObject([
    {
      customer: { name: 'Omar Farouk', phone: '+13475550128' },
      estimateMinor: 8950,
      estimateDecision: 'approved',
      payments: [{ amountMinor: 2000, method: 'cash' }],
      intake: { serial: 'DX13-4471', photoPaths: [expect.any(String)] },
    },
  ]);
  await button(page, 'Correct details').click();
  await field(page, 'E-mail').fill(email);
  await confirmSheet(page, 'Save');

  const { text } = await stack.mail.next(email, ({ subject }) => subject.startsWith('Follow'));
  const path = `..${String(/\/track\/\S+/.exec(text))}`;
  const theirs = await open(null, { path });
  await expect(control(theirs, 'heading', 'Dell XPS 13')).toBeVisible();
  await control(theirs, 'link', 'Sign in to answer or write').click();
  await expect(shown(theirs, /^Signing in adds this repair to your account/)).toBeVisible();
  await enterEmailAndCode(theirs, stack, email);
  await chooseRole(theirs, 'customer', 'Omar Farouk');
  await expect(control(theirs, 'list', 'Timeline')).toContainText('Checked in');
  await expect(shown(page, 'It’s in their account now')).toBeVisible();

  browserErrors.allow(/404/);
  await theirs.goto(path);
  await expect(shown(theirs, 'This link no longer works')).toBeVisible();
});

test('a wrong entry is corrected, and then voided without leaving a record', async ({
  given,
  open,
}) => {
  const { id: shopId, owner } = await given.shop();
  const id = randomUUID();
  await owner.post(`/shops/${shopId}/repairs`, {
    id,
    contact: { name: 'Omar Farouk' },
    device: { kind: 'laptop', brand: 'Dell', model: 'XPS 31' },
    issue: 'The battery is weak.',
    deposit: { amountMinor: 2000, method: 'cash' },
  });
  const page = await open(owner, { path: `repairs/${id}` });
  await button(page, 'Correct device or fault').click();
  await field(page, 'Model').fill('XPS 13');
  await field(page, 'What’s wrong?').fill('It will not charge.');
  await confirmSheet(page, 'Save');
  await expect(control(page, 'list', 'Timeline')).toContainText('Device · Fault');

  await button(page, /Walk-in, with no account/).click();
  await button(page, /Void entry/).click();
  await confirmSheet(page, 'Void entry');
  await expect(shown(page, 'The $20.00 that was paid is noted as refunded.')).toBeVisible();
  await expect(shown(page, 'Dell XPS 13')).toBeVisible();
  await expect(shown(page, /Collected|Service record/)).toBeHidden();
});
