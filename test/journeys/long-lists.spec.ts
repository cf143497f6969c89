import { LIMITS } from '@mendlane/domain';
import { expect, test } from '../support/fixtures';
import { button, control, shown } from '../support/steps';

const CUSTOMERS = 5;
const SMOOTH_SCROLL_MS = 1000;

test('a long list is tabbed through in the order shown, and keeps its place', async ({
  given,
  open,
}) => {
  const shop = await given.shop();
  const models: string[] = [];
  for (let people = 0; people < CUSTOMERS; people++) {
    const customer = await given.customer();
    for (let booked = 0; booked < LIMITS.activeRepairs; booked++) {
      const model = `Yoga ${100 + models.length}`;
      await given.repair({ customer, shop, device: { model } });
      models.unshift(model);
    }
  }
  const page = await open(shop.owner, { path: 'updates', viewport: { width: 390, height: 600 } });
  const card = (model?: string) => button(page, new RegExp(`${model}`));

  await card(models[0]).focus();
  for (const model of models.slice(1, 40)) {
    await expect(card(model)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(card(model)).toBeFocused();
  }

  const place = await card(models[39]).boundingBox();
  await page.keyboard.press('Enter');
  await expect(button(page, 'Accept')).toBeVisible();
  expect(await page.getByText(/Yoga \d+/).count()).toBeLessThan(models.length);

  await page.goBack();
  await expect.poll(() => card(models[39]).boundingBox()).toEqual(place);

  await card(models[39]).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  const centred = await card(models[39]).boundingBox();
  await given.repair({ customer: await given.customer(), shop, device: { model: 'Legion' } });
  await expect.poll(() => card(models[39]).boundingBox()).not.toEqual(centred);
  await expect(card(models[39])).toBeInViewport();
});

test('a long list of options opens on its choice, which has the focus', async ({ given, open }) => {
  const { owner } = await given.shop({ hours: { mon: [['09:00', '18:00']] } });
  const page = await open(owner, { path: 'shop/hours' });
  await button(page, /^Monday closes/).click();
  await expect(control(page, 'radio', '6 PM')).toBeFocused();
  await page.waitForTimeout(SMOOTH_SCROLL_MS);
  await expect(control(page, 'radio', '6 PM')).toBeInViewport();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(button(page, /^Monday closes: 6:15/)).toBeFocused();
});

test('on a wide screen, cards line up with the search above them', async ({ given, open }) => {
  const shop = await given.shop();
  await given.repair({ customer: await given.customer(), shop, status: 'accepted' });
  const viewport = { width: 1280, height: 800 };
  const page = await open(shop.owner, { path: 'in-progress', viewport });
  const card = await button(page, /ML-/).boundingBox();
  const search = await page.getByRole('searchbox').locator('..').boundingBox();
  const last = await button(page, 'More filters').boundingBox();
  expect(card).toMatchObject({ x: search.x, width: last.x + last.width - search.x });
});

test('on a wide screen, a setting opened by a link is in view in the menu', async ({
  given,
  open,
}) => {
  const { owner } = await given.shop();
  const page = await open(owner, { path: 'shop/region', viewport: { width: 1280, height: 800 } });
  await expect(button(page, /^Time zone and currency/)).toBeInViewport({ ratio: 0.95 });
});

test('a reference moves to the next line whole, and copies as it is typed', async ({
  given,
  open,
}) => {
  const shop = await given.shop();
  const customer = await given.customer({ name: 'Maximiliana Featherstone' });
  const { id, reference } = await given.repair({ customer, shop, status: 'repairing' });
  const viewport = { width: 1280, height: 800 };
  const page = await open(shop.owner, { path: `repairs/${id}`, viewport });
  const line = shown(page, new RegExp(`^Maximiliana.*${reference}$`)).last();
  const seen = await line.evaluate((text: HTMLElement, { length }) => {
    const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    const last = walker.lastChild() as Text;
    getSelection().setBaseAndExtent(last, last.length - length, last, last.length);
    const lines = new Set();
    for (let width = 160; width < 400; width += 10) {
      text.style.width = `${width}px`;
      lines.add(getSelection().getRangeAt(0).getClientRects().length);
    }
    return { lines: [...lines], copied: String(getSelection()) };
  }, reference);
  expect(seen).toEqual({ lines: [1], copied: reference });
});

test('on a small phone, the shop chosen on the map scrolls into view', async ({ given, open }) => {
  await given.shop();
  await given.shop({ name: 'Uptown Fix', lat: 40.8, lng: -73.95 });
  const page = await open(await given.customer(), {
    geolocation: { latitude: 40.728, longitude: -73.986 },
    viewport: { width: 320, height: 568 },
  });
  await button(page, 'Uptown Fix').click();
  await expect(button(page, /Uptown Fix .*Open/)).toBeInViewport({ ratio: 0.95 });
});
