import { addDaysToDate, dateInZone, type Repair } from '@mendlane/domain';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, field, shown } from '../support/steps';

test('an approval made while no server runs clears the notice and sends one e-mail', async ({
  given,
  open,
  stack,
  browserErrors,
}) => {
  browserErrors.allow(/Failed to load resource/);
  const { owner } = await given.shop({ approved: false });
  await stack.mail.next('hello@mendlane.test', ({ text }) => text.includes(owner.user.email));
  const page = await open(owner, { path: 'shop' });
  await expect(shown(page, 'Pending approval')).toBeVisible();
  await expect(button(page, 'hello@mendlane.test')).toBeVisible();
  await expect(shown(page, '3 of 7 done')).toBeVisible();

  await button(page, 'Add a phone number').click();
  await field(page, 'Shop phone').fill('(212) 555-0142');
  await button(page, 'Save').click();
  await expect(shown(page, '4 of 7 done')).toBeVisible();
  await button(page, /View as a customer/).click();
  await expect(button(page, 'Call')).toBeVisible();
  await expect(button(page, 'Book repair')).toBeHidden();
  await button(page, 'Back').click();

  await stack.stopServer();
  await stack.sql('update shops set approved = true');
  await stack.startServer();
  await expect(shown(page, 'Taking bookings')).toBeVisible({ timeout: 30_000 });
  await expect(shown(page, 'Pending approval')).toBeHidden();
  await expect.poll(() => stack.sql(`select from jobs where queue = 'approval-mail'`)).toEqual([]);
  expect(
    stack.mail.mails.filter(({ subject }) => subject === 'Your shop is approved'),
  ).toMatchObject([{ to: owner.user.email }]);
});

test('a closure lists the drop-off that it strands until that is rescheduled', async ({
  given,
  open,
}) => {
  const shop = await given.shop();
  const customer = await given.customer();
  const { id, confirmedSlot } = await given.repair({ customer, shop, status: 'accepted' });
  const dayOf = (slot: string | null) => dateInZone(new Date(String(slot)), shop.timezone);
  const page = await open(shop.owner, { path: 'shop' });
  await button(page, /Closures/).click();
  await button(page, 'Add a closure').click();
  await page.getByLabel('Last day').fill(dayOf(confirmedSlot));
  await confirmSheet(page, 'Done');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Maya Chen · Lenovo ThinkPad X1');
  await confirmSheet(page, 'Save anyway');
  await expect(shown(page, 'Drop-offs to move')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Review drop-offs').click();
  await button(page, 'Reschedule').click();
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^10(:00)?\sAM/ })
    .click();
  await confirmSheet(page, 'Reschedule');
  await expect(shown(page, 'You’re open for every confirmed drop-off.')).toBeVisible();
  const moved = await customer.get<Repair>(`/repairs/${id}`);
  expect(dayOf(moved.confirmedSlot)).toBe(addDaysToDate(dayOf(confirmedSlot), 1));
});
