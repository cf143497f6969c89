import { BEFORE_START } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { appIsLoaded, button, openTab, shown } from '../support/steps';

const geolocation = { latitude: 40.7282, longitude: -73.9857 };

test('Shops is drawn ahead, and reads no position until it is opened', async ({ given, open }) => {
  await given.shop();
  const page = await open(await given.customer(), { geolocation, path: BEFORE_START });
  await page.addInitScript(() => {
    const read = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    navigator.geolocation.getCurrentPosition = (...asked) => {
      document.documentElement.dataset.located = 'yes';
      read(...asked);
    };
  });
  await page.goto('repairs');
  await expect(page.getByLabel('Repair, shop, city or postcode')).toBeAttached();
  await appIsLoaded(page);
  await expect(page.locator('html')).not.toHaveAttribute('data-located');
  const asked = (await page.requests()).map((request) => new URL(request.url()).pathname);
  expect(asked).toContain('/repairs');
  expect(asked).not.toContain('/shops');

  await openTab(page, 'Shops');
  await expect(button(page, /1 shop near you/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-located');
});

test('Records opens on a slow server, and then adds what closed meanwhile', async ({
  given,
  open,
  breakServer,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const collect = (model: string) =>
    given.repair({ customer, shop, status: 'collected', device: { model } });
  await collect('Legion 5');
  const page = await open(shop.owner, { path: 'queue' });
  const answer = page.waitForResponse(
    (response) => new URL(response.url()).pathname === '/records',
  );
  await openTab(page, 'Shop');
  await (await answer).finished();
  await collect('Yoga 7');

  const server = await breakServer(page, 'slow', /^GET \/records$/);
  await button(page, /^Records/).click();
  await expect(shown(page, /Legion 5/)).toBeVisible();
  await expect(shown(page, /Yoga 7/)).toBeHidden();
  await server.mend();
  await expect(shown(page, /Yoga 7/)).toBeVisible();
});
