import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { button, control, goOffline, shown } from '../support/steps';

const CAUGHT_UP = 'You’re all caught up';
const UNCONFIRMED = 'Nothing here when last checked';

const bar = (page: Page) =>
  page.getByRole('status').filter({ hasText: /Showing what was saved (just now|\d+ min ago)/ });

test('the Queue says what is known of a failing, absent or slow server, while a request waits', async ({
  given,
  open,
  breakServer,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(shop.owner);
  await expect(shown(page, CAUGHT_UP)).toBeVisible();
  async function expectCause(cause: string, { certificate = false } = {}) {
    await expect(bar(page)).toContainText(cause);
    await expect(bar(page).getByText('certificate')).toHaveCount(certificate ? 1 : 0);
    await expect(shown(page, UNCONFIRMED)).toBeVisible();
    await expect(shown(page, CAUGHT_UP)).toHaveCount(0);
  }

  const absent = await breakServer(page, 'absent');
  await expectCause('Mendlane isn’t answering', { certificate: true });
  await absent.mend();
  await expect(shown(page, CAUGHT_UP)).toBeVisible();

  const slow = await breakServer(page, 'slow');
  await expectCause('Updating');
  await slow.timeOut();
  await expectCause('Mendlane isn’t answering');
  await slow.mend();

  await goOffline(page);
  await expectCause('You’re offline');
  await page.context().setOffline(false);

  const failing = await breakServer(page, 'failing');
  await given.repair({ customer, shop });
  await expectCause('Mendlane is having trouble');
  await failing.mend();
  await expect(button(page, 'Accept')).toBeEnabled();
  await expect(bar(page)).toHaveCount(0);
});

test('a customer’s empty screens claim nothing while their other device books', async ({
  given,
  open,
  breakServer,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: 'repairs' });
  await expect(shown(page, /^No active repairs/)).toBeVisible();
  const failing = await breakServer(page, 'failing');
  await given.repair({ customer, shop });

  await expect(shown(page, UNCONFIRMED)).toBeVisible();
  await button(page, 'Updates').click();
  await expect(control(page, 'heading', 'Updates')).toBeVisible();
  await expect(shown(page, UNCONFIRMED)).toBeVisible();
  await button(page, 'Back').click();
  await control(page, 'tab', 'History').click();
  await expect(button(page, 'My devices')).toBeVisible();
  await expect(shown(page, UNCONFIRMED)).toBeVisible();
  await button(page, 'My devices').click();
  await expect(control(page, 'heading', 'My devices')).toBeVisible();
  await expect(shown(page, UNCONFIRMED)).toBeVisible();

  await failing.mend();
  await expect(bar(page)).toHaveCount(0);
  await expect(button(page, /ThinkPad X1/)).toBeVisible();
});
