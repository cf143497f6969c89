import { BEFORE_START } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { appIsLoaded, button, control, enterLaptop, field, shown } from '../support/steps';

const LATER_CODE = '**/laterCode-*.js';
const SHARED_CODE = '**/__common-*.js';

test('a shop’s link shows the brand, then the shop, and recovers when the rest fails to load', async ({
  stack,
  given,
  newContext,
  browserErrors,
}) => {
  browserErrors.allow(/net::ERR_FAILED/);
  const shop = await given.shop();
  const page = await (await newContext()).newPage();
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));

  let letThrough = () => {};
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await page.route('**/_expo/**', (route) => held.then(() => route.continue()));
  await page.route(SHARED_CODE, (route) => route.abort());
  await page.goto(`${stack.origin}/app/shops/${shop.id}`, { waitUntil: 'commit' });
  await expect(page.locator('#splash')).toBeVisible();
  await expect
    .poll(() => page.evaluate('performance.getEntriesByName("first-contentful-paint").length'))
    .toBe(1);

  letThrough();
  await expect(page.locator('.leaflet-container')).toBeAttached();
  await button(page, 'Book repair').click();
  await expect(page.locator('#splash')).toHaveCount(0);
  await expect(shown(page, 'This part of Mendlane didn’t load')).toBeVisible();
  const shopCall = asked.indexOf(`${stack.origin}/shops/${shop.id}`);
  expect(shopCall).toBeGreaterThan(0);
  expect(asked.slice(0, shopCall).join()).not.toMatch(/__common|Code-|BrowserMap|worker|\.wasm/);

  await appIsLoaded(page);
  await page.unroute(SHARED_CODE);
  await button(page, 'Try again').click();
  await button(page, 'Back').click();
  await enterLaptop(page);
  await field(page, 'Describe the problem').fill('The hinge has snapped.');
  await expect.poll(() => page.evaluate('localStorage["mendlane.settings"]')).toContain('hinge');

  // As when a new release has taken the place of this one's files.
  await page.route(LATER_CODE, (route) => route.abort());
  await page.reload();
  await button(page, 'Try again').click();
  await expect(button(page, 'Reload to update')).toBeVisible();
  await appIsLoaded(page);
  await page.unroute(LATER_CODE);
  await button(page, 'Reload to update').click();
  await expect(field(page, 'Describe the problem')).toHaveValue('The hinge has snapped.');
  expect(asked.join()).not.toContain('staffCode');
});

test('a booking submitted before SQLite has loaded waits for it, and arrives once', async ({
  given,
  open,
}) => {
  const [customer, shop] = [await given.customer(), await given.shop()];
  const page = await open(customer, { path: BEFORE_START });
  let letThrough = () => {};
  const held = new Promise<void>((resolve) => (letThrough = resolve));
  await page.context().route('**/*.wasm', (route) => held.then(() => route.continue()));
  await page.goto(`shops/${shop.id}`);

  await enterLaptop(page);
  await field(page, 'Describe the problem').fill('The hinge has snapped.');
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  letThrough();
  await expect(page).toHaveURL(/repairs\//);
  await expect
    .poll(async () => (await shop.owner.get<{ items: unknown[] }>('/repairs')).items)
    .toMatchObject([{ issue: 'The hinge has snapped.' }]);
});

test('SQLite that failed to download is fetched again, and saves what came meanwhile', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/net::ERR_FAILED/);
  const [customer, shop] = [await given.customer(), await given.shop()];
  const { id } = await given.repair({ customer, shop, status: 'info_needed' });
  const page = await open(customer, { path: BEFORE_START });
  await page.route('**/worker-*.js', (route) => route.abort());
  await page.goto(new URL(`repairs/${id}`, page.url()).href);
  await expect(control(page, 'list', 'Messages')).toContainText('near any liquid');
  await appIsLoaded(page);
  expect(page.workers()).toEqual([]);

  await page.unroute('**/worker-*.js');
  await page.route(
    ({ pathname }) => pathname.startsWith('/repairs'),
    (route) => route.abort(),
  );
  // The first opens SQLite, and the second is saved behind all that was owed.
  for (const text of ['Only some tea.', 'With milk.']) {
    await field(page, 'Message the shop').fill(text);
    await button(page, 'Send').press('Enter');
    await expect(control(page, 'list', 'Messages')).toContainText(new RegExp(`${text}.*Pending`));
    await expect.poll(() => page.evaluate('localStorage["mendlane.settings"]')).not.toContain(text);
  }
  await page.reload();
  await expect(control(page, 'list', 'Messages')).toContainText(/near any liquid.*Only some tea/);
});
