import type { Feed } from '@mendlane/domain';
import { BEFORE_START } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { outdateApp } from '../support/later-server';
import { button, field, goOffline, shown } from '../support/steps';

test('an open app that is too old asks for an update, then sends what was waiting', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/status of 503/);
  const customer = await given.customer();
  const { id } = await given.repair({ customer, shop: await given.shop(), status: 'accepted' });
  const page = await open(customer, { path: `repairs/${id}` });
  await page.route('**/messages', (route) => route.fulfill({ status: 503, body: 'Upgrading' }));
  await field(page, 'Message the shop').fill('See you at ten');
  await Promise.all([page.waitForRequest('**/messages'), button(page, 'Send').click()]);
  await expect(shown(page, 'Pending')).toBeVisible();
  // Until SQLite has saved it, a reload brings it back as a draft.
  await expect
    .poll(() => page.evaluate('localStorage["mendlane.settings"]'))
    .not.toContain('See you at ten');

  await outdateApp(page);
  browserErrors.allow(/net::ERR_/);
  await goOffline(page);
  await expect(shown(page, /You’re offline/).first()).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Update Mendlane to carry on')).toBeVisible();
  await expect(shown(page, '1 message hasn’t been sent')).toBeVisible();

  await page.unroute('**/about');
  await button(page, 'Reload to update').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await page.unroute('**/messages');
  await page.reload();
  await expect(shown(page, 'Sent')).toBeVisible();
  expect(await customer.get(`/repairs/${id}/messages`)).toMatchObject({
    items: [{ body: 'See you at ten' }],
  });
});

test('a feed with unknown kinds is shown in neutral words', async ({ given, open }) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'accepted' });
  const feed = await customer.get<Feed>('/repairs');
  const items = feed.items.map(({ device, events, version, ...repair }) => ({
    ...repair,
    version: version + 1,
    insured: true,
    device: { ...device, kind: 'drone' },
    events: [...events, { ...events.at(-1), id, kind: 'part_ordered', confirmedSlot: null }],
  }));
  const page = await open(customer, { path: BEFORE_START });
  await page.route('**/repairs?*', (route) => route.fulfill({ json: { ...feed, items } }), {
    times: 2,
  });
  await page.goto(`repairs/${id}`);
  await expect(shown(page, 'Repair updated')).toBeVisible();
  await expect(shown(page, 'Another kind')).toBeVisible();
});
