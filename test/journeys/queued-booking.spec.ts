import { HOUR_MS, LIMITS } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { WITH_MOTION } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { setPageTime } from '../support/page-time';
import {
  button,
  confirmSheet,
  control,
  enterLaptop,
  field,
  goOffline,
  openTab,
  repairsHaveArrived,
  shown,
} from '../support/steps';

const ISSUE = 'It will not charge from either port.';

test.beforeEach(({ browserErrors }) => browserErrors.allow(/ERR_INTERNET_DISCONNECTED|422/));

async function submitOffline(page: Page) {
  await field(page, 'Describe the problem').fill(ISSUE);
  await goOffline(page);
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await expect(shown(page, 'Sends when you’re back online')).toBeVisible();
}

test('a booking made offline is celebrated only once it is sent', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: `shops/${shop.id}`, ...WITH_MOTION });
  await enterLaptop(page);
  await submitOffline(page);
  await expect(page.getByTestId('confetti')).toHaveCount(0);

  await Promise.all([page.getByTestId('confetti').waitFor(), page.context().setOffline(false)]);
  await expect(shown(page, 'Request sent')).toBeVisible();
  expect(await stack.sql('select issue from repairs')).toEqual([{ issue: ISSUE }]);

  await page.reload();
  await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');
  await expect(shown(page, 'Request sent')).toBeHidden();
});

test('a queued booking whose slot passes is not sent, and can be edited', async ({
  given,
  open,
  stack,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: `shops/${shop.id}` });
  await setPageTime(page, Date.now() - 2 * HOUR_MS);
  await enterLaptop(page);
  await control(page, 'radiogroup', 'Time').getByRole('radio').nth(1).click();
  await submitOffline(page);

  await setPageTime(page, Date.now());
  await page.context().setOffline(false);
  await expect(shown(page, 'Not sent')).toBeVisible();
  expect(await stack.sql('select id from repairs')).toEqual([]);

  await page.reload();
  await button(page, 'Edit').click();
  await expect(field(page, 'Describe the problem')).toHaveValue(ISSUE);
  await expect(shown(page, /is no longer available/)).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Request sent')).toBeVisible();

  await button(page, 'Back').click();
  await expect(button(page, /Dell XPS 13/)).toHaveText([/Submitted/]);
  expect(await stack.sql('select issue from repairs')).toEqual([{ issue: ISSUE }]);
});

test('a refused booking gives its reason, and can be discarded', async ({ given, open, stack }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: `shops/${shop.id}` });
  await enterLaptop(page);
  await submitOffline(page);
  await stack.sql('update shops set approved = false');
  await page.context().setOffline(false);

  await expect(shown(page, 'This shop isn’t taking bookings right now.')).toBeVisible();
  await button(page, 'Discard').click();
  await confirmSheet(page, 'Discard');
  await expect(shown(page, 'No active repairs. Find a shop to book one.')).toBeVisible();
});

test('a pending booking counts towards the limit', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  for (let held = 1; held < LIMITS.activeRepairs; held++) await given.repair({ customer, shop });
  const page = await open(customer);
  await repairsHaveArrived(page);
  await button(page, /Copper Trace Repair/)
    .last()
    .click();
  await enterLaptop(page);
  await submitOffline(page);

  await button(page, 'Back').click();
  await expect(button(page, /Pending/)).toContainText('Sends when you’re back online');
  await openTab(page, 'Shops');
  await button(page, /Copper Trace Repair/)
    .filter({ hasNotText: 'ThinkPad' })
    .last()
    .click();
  await button(page, 'Book repair').click();
  await expect(button(page, 'See my repairs')).toBeVisible();
});
