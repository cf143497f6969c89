import type { Message, Page as ListPage, Repair } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import {
  attachPhoto,
  button,
  control,
  enterLaptop,
  field,
  goOffline,
  shown,
} from '../support/steps';

const KEEPS_APP = { serviceWorkers: 'allow' } as const;
test.beforeEach(({ browserErrors }) => browserErrors.allow(/net::ERR_|status of 503/));

const appIsKept = (page: Page) =>
  expect.poll(() => page.evaluate('navigator.serviceWorker.controller?.state')).toBe('activated');

test('pending messages outlast a cold start with no server, and arrive in order', async ({
  stack,
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'info_needed' });
  const page = await open(customer, { ...KEEPS_APP, path: `repairs/${id}` });
  await expect(control(page, 'list', 'Messages')).toContainText('near any liquid');
  await appIsKept(page);

  await goOffline(page);
  await stack.stopServer();
  try {
    for (const text of ['One', 'Two']) {
      await field(page, 'Message the shop').fill(text);
      await button(page, 'Send').click();
    }
    await expect(shown(page, 'Pending')).toHaveCount(2);
    await expect
      .poll(() => page.evaluate('localStorage["mendlane.settings"]'))
      .not.toContain('Two');
    await page.reload();
    await expect(control(page, 'list', 'Messages')).toContainText(/near any liquid.*One.*Two/);
    await expect(shown(page, 'Pending')).toHaveCount(2);
  } finally {
    await stack.startServer();
  }

  await page.context().setOffline(false);
  await expect(shown(page, 'Pending')).toHaveCount(0);
  const { items } = await customer.get<ListPage<Message>>(`/repairs/${id}/messages`);
  expect(items.slice(1).map(({ body }) => body)).toEqual(['One', 'Two']);
});

test('a booking made offline, with a photo, becomes its repair', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { ...KEEPS_APP, path: `shops/${shop.id}` });
  await enterLaptop(page);
  await appIsKept(page);

  await goOffline(page);
  await field(page, 'Describe the problem').fill('The hinge has snapped.');
  await attachPhoto(page);
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Pending').first()).toBeVisible();
  await expect(page).toHaveURL(/repairs\//);
  await page.reload();
  await expect(shown(page, 'Pending').first()).toBeVisible();

  await page.context().setOffline(false);
  await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');
  const { items } = await shop.owner.get<ListPage<Repair>>('/repairs');
  expect(items).toMatchObject([
    { issue: 'The hinge has snapped.', photoPaths: [expect.any(String)] },
  ]);
});

test('with a network, the page comes from the server and the API is never kept', async ({
  given,
  open,
}) => {
  const page = await open(await given.customer(), KEEPS_APP);
  await appIsKept(page);
  const asked = page
    .context()
    .waitForEvent(
      'request',
      (request) => request.serviceWorker() !== null && request.url() === page.url(),
    );
  const answer = page.waitForResponse('**/me');
  await page.reload();
  expect((await (await asked).response())?.ok()).toBe(true);
  expect((await answer).fromServiceWorker()).toBe(false);
});
