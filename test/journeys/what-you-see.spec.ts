import type { Repair } from '@mendlane/domain';
import type { Locator, Page } from '@playwright/test';
import { readHours } from '../../dev/sample/shops/hours';
import { WITH_MOTION } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { button, confirmSheet, control, enterLaptop, field, shown } from '../support/steps';

const SMALL = { width: 320, height: 568 };

const day = (page: Page, weekday: string) =>
  control(page, 'radiogroup', 'Day').getByRole('radio', { name: weekday }).last();
const inSheet = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

/** Two separate taps on one spot, whatever lies there by the second. */
async function doubleTap(target: Locator) {
  await target.click({ trial: true });
  const page = target.page();
  const box = await target.evaluate(
    (element) => element.getBoundingClientRect().toJSON() as DOMRect,
  );
  const tap = () => page.touchscreen.tap(box.right - 30, box.top + box.height / 2);
  // With the page's timers stopped, a loaded machine cannot turn them into two slow taps.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await tap();
  await page.clock.runFor(200);
  await tap();
  await page.clock.resume();
}

test('the day that is highlighted is the day that is saved, also after a failed try', async ({
  given,
  open,
  breakServer,
}) => {
  const shop = await given.shop({ hours: readHours('mon-fri 09:00-17:00; sat 09:00-12:00') });
  const customer = await given.customer();
  const { id } = await given.repair({ customer, shop });
  const page = await open(shop.owner);
  await button(page, 'Accept').click();
  await day(page, 'Wednesday').click();
  await control(page, 'radio', /^3:00\sPM/).click();
  await day(page, 'Saturday').click();
  await expect(shown(page, 'No time chosen yet')).toBeVisible();

  await control(page, 'radio', /^10:30\sAM/).click();
  await day(page, 'Thursday').click();
  await expect(shown(page, /^Chosen: Thu.*10:30/)).toBeVisible();
  const failing = await breakServer(page, 'failing', /status$/);
  await inSheet(page, 'Accept').click();
  await expect(shown(page, 'Mendlane is having trouble')).toBeInViewport();
  await failing.mend();
  await confirmSheet(page, 'Accept');

  const { confirmedSlot } = await customer.get<Repair>(`/repairs/${id}`);
  const shopTime = {
    weekday: 'long',
    hour: 'numeric',
    minute: 'numeric',
    timeZone: shop.timezone,
  } as const;
  expect(new Date(confirmedSlot ?? 0).toLocaleString('en-GB', shopTime)).toBe('Thursday 10:30');
});

test('a problem that is out of sight is shown and focused, at each press', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  await given.repair({ customer, shop });
  const staff = await open(shop.owner, { viewport: SMALL });
  await button(staff, 'Accept').click();
  await day(staff, 'Monday').click();
  const problem = staff.getByRole('dialog').getByRole('alert');
  for (let presses = 0; presses < 2; presses++) {
    await control(staff, 'radio', /^11:30\sPM/).scrollIntoViewIfNeeded();
    await inSheet(staff, 'Accept').click();
    await expect(problem).toBeInViewport({ ratio: 1 });
    await expect(problem.locator('..')).toBeFocused();
  }

  const page = await open(customer, { path: `shops/${shop.id}/book`, viewport: SMALL });
  await control(page, 'radio', 'Laptop').click();
  await field(page, 'Brand').fill('Dell');
  await shown(page, 'Step 1 of 3').scrollIntoViewIfNeeded();
  await button(page, 'Next').click();
  await expect(field(page, 'Model')).toBeFocused();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('a failure that comes late is brought into view', async ({ given, open, breakServer }) => {
  const page = await open(await given.customer(), { path: 'profile', viewport: SMALL });
  const slow = await breakServer(page, 'slow', /^PATCH/);
  await control(page, 'switch', 'E-mail updates').click();
  await shown(page, 'Maya Chen').scrollIntoViewIfNeeded();
  await slow.timeOut();
  await expect(shown(page, /^No reply came in time/)).toBeInViewport();
});

test('a double tap reaches neither the next screen nor a sheet', async ({
  given,
  open,
  breakServer,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: `shops/${shop.id}`, hasTouch: true, ...WITH_MOTION });
  await page.clock.install({ time: Date.now() });
  await enterLaptop(page);
  await field(page, 'Describe the problem').fill('It will not charge from either port.');
  // A booking needs no server, so only the app stands in the second tap's way.
  const absent = await breakServer(page, 'absent');
  await doubleTap(button(page, 'Next'));
  await absent.mend();
  await button(page, 'Submit').click();
  await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');

  const { id } = await given.repair({ customer, shop, status: 'checked_in' });
  const staff = await open(shop.owner, { path: `repairs/${id}`, hasTouch: true, ...WITH_MOTION });
  await staff.clock.install({ time: Date.now() });
  await doubleTap(button(staff, 'Diagnose'));
  await doubleTap(button(staff, 'Ask for info'));
  await confirmSheet(staff, 'Not now');
  expect(await customer.get(`/repairs/${id}`)).toMatchObject({ status: 'diagnosing' });
});
