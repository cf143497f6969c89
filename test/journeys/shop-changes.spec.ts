import { addDaysToDate, dateInZone, HOUR_MS, type Repair } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, shown } from '../support/steps';

const ADDRESS = '200 Canal St, New York, NY 10013';

const dayOf = ({ confirmedSlot, shop }: Repair) =>
  dateInZone(new Date(String(confirmedSlot)), shop.timezone);

async function chooseTime(page: Page, daysAhead: number) {
  await control(page, 'radiogroup', 'Day').getByRole('radio').nth(daysAhead).click();
  await control(page, 'radio', /^10:30\sAM/).click();
}

test('a customer with the app open hears that the shop has moved, and then closed', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'repairing' });
  const page = await open(customer, { path: `repairs/${id}` });
  await expect(control(page, 'list', 'Timeline')).toContainText('Repairing');

  await shop.owner.patch(`/shops/${shop.id}`, { addressText: ADDRESS });
  await expect(
    page.getByRole('status').filter({ hasText: 'The shop has a new address' }),
  ).toContainText(ADDRESS);
  await stack.mail.next(customer.user.email, ({ subject }) => subject.includes('new address'));

  await page.goto('./updates');
  await expect(button(page, /New shop address/)).toContainText(ADDRESS);
  await shop.owner.post('/me/deletion');
  await button(page, /The shop has closed/)
    .first()
    .click();
  await expect(shown(page, 'This shop has closed')).toBeVisible();
});

test('new hours strand a drop-off, which can be moved though the shop is no longer listed', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const repair = await given.repair({ customer, shop, status: 'accepted' });
  const page = await open(customer, { path: 'repairs' });
  await expect(shown(page, 'Upcoming')).toBeVisible();

  const closures = [{ from: dayOf(repair), to: dayOf(repair) }];
  await shop.owner.patch(`/shops/${shop.id}`, { closures });
  await stack.sql('update shops set approved = false');
  await expect(shown(page, 'Needs you')).toBeVisible();
  await button(page, /Choose a new time/).click();
  await expect(shown(page, 'Your drop-off needs a new time')).toBeVisible();
  await button(page, 'Choose a new time').click();
  await chooseTime(page, 4);
  await confirmSheet(page, 'Reschedule');

  await expect(shown(page, 'Your drop-off needs a new time')).toBeHidden();
  expect(dayOf(await shop.owner.get(`/repairs/${repair.id}`)) > dayOf(repair)).toBe(true);
});

test('a day that the shop closes while it is being chosen is refused, and then not offered', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/status of 422/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'accepted' });
  const page = await open(customer, { path: `repairs/${id}` });
  await button(page, 'Reschedule').click();
  await chooseTime(page, 4);

  const day = addDaysToDate(dateInZone(new Date(), shop.timezone), 4);
  await shop.owner.patch(`/shops/${shop.id}`, { closures: [{ from: day, to: day }] });
  await page.getByRole('dialog').getByRole('button', { name: 'Reschedule' }).click();
  await expect(shown(page, /outside the shop’s hours/)).toBeVisible();
  await expect(control(page, 'radiogroup', 'Day').getByRole('radio').nth(4)).toBeDisabled();
  await chooseTime(page, 5);
  await confirmSheet(page, 'Reschedule');
});

test('a missed drop-off offers a new time, until the shop checks the device in', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const missed = await given.repair({ customer, shop, status: 'accepted' });
  const late = await given.repair({ customer, shop, status: 'accepted' });
  await stack.sql('update repairs set confirmed_slot = $1', [new Date(Date.now() - HOUR_MS)]);

  const page = await open(customer, { path: `repairs/${missed.id}` });
  await expect(shown(page, 'Missed your drop-off?')).toBeVisible();
  await button(page, 'Choose a new time').click();
  await chooseTime(page, 3);
  await confirmSheet(page, 'Reschedule');
  await expect(shown(page, 'Missed your drop-off?')).toBeHidden();

  await page.goto(`./repairs/${late.id}`);
  await button(page, 'Choose a new time').click();
  await shop.owner.post(`/repairs/${late.id}/status`, { to: 'checked_in' });
  await expect(page.getByRole('dialog')).toContainText('Checked in');
  await expect(page.getByText('Missed your drop-off?')).toBeHidden();
});

test('a ready-by date is refused when the customer has put the drop-off back meanwhile', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/status of 422/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const repair = await given.repair({ customer, shop, status: 'accepted' });
  const path = `/repairs/${repair.id}`;
  const staff = await open(shop.owner, { path });
  await button(staff, /Set a ready-by date/).click();
  await control(staff, 'checkbox', 'In 3 days').click();

  const confirmedSlot = new Date(Date.parse(String(repair.confirmedSlot)) + 96 * HOUR_MS);
  await customer.post(`${path}/reschedule`, { confirmedSlot });
  await staff.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(shown(staff, /That is before the drop-off/)).toBeVisible();
  await control(staff, 'checkbox', 'In 7 days').click();
  await confirmSheet(staff, 'Save');
});
