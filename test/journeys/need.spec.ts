import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { usualMove } from '../support/given';
import {
  button,
  chooseFromChip,
  chooseRole,
  control,
  enterEmailAndCode,
  field,
  goOffline,
  openTab,
  shown,
} from '../support/steps';

const geolocation = { latitude: 40.7282, longitude: -73.9857 };
const CLOSED = { closures: [{ from: '2000-01-01', to: '2999-12-31', reason: null }] };

const searchField = (page: Page) => control(page, 'searchbox', 'Repair, shop, city or postcode');
const cards = (page: Page) => button(page, /Next slot|No slots for now/);

async function openPricedShops(given) {
  async function priced(name: string, lat: number, screens: object, details = {}) {
    const shop = await given.shop({ name, lat, lng: -73.9857 + (lat - 40.7282) * 4, ...details });
    const items = Object.entries(screens).map(([model, dollars]) => ({
      kind: 'smartphone',
      service: 'screen',
      model,
      fromMinor: dollars * 100,
      minutes: 45,
    }));
    await shop.owner.put(`/shops/${shop.id}/prices`, { items });
    return shop;
  }
  await priced('Little Lever', 40.7285, { 'iPhone 13 Pro': 59 });
  await priced('Second Boot', 40.732, { '': 139 });
  await priced('Shut Shop', 40.724, { 'iPhone 13': 99 }, CLOSED);
  return priced('Copper Trace', 40.736, { 'iPhone 13': 119, 'iPhone 13 Pro': 169, '': 89 });
}

test('a visitor types their need, books the cheapest open shop, and reviews it', async ({
  given,
  open,
  stack,
}) => {
  const shop = await openPricedShops(given);
  const page = await open(null, { geolocation });
  await searchField(page).fill('iphone 13 screen');
  await button(page, /^iPhone 13 · Screen/).click();
  await expect(searchField(page)).toHaveValue('iPhone 13 · Screen');
  await button(page, 'Sort by: Nearest').click();
  await control(page, 'radio', 'Cheapest').click();
  await expect(cards(page)).toHaveText([
    /Shut Shop.*from \$99/,
    /Copper Trace.*from \$119about 45 min/,
    /Second Boot.*from \$139/,
    /Little Lever.*Ask for a price/,
  ]);
  await expect(button(page, 'Copper Trace, from $119')).toHaveText('$119');
  await control(page, 'checkbox', 'Open now').click();
  await expect(cards(page)).toHaveCount(3);

  await test.step('the booking starts from the need, and its price follows the model', async () => {
    await cards(page).first().click();
    await button(page, 'Book repair').click();
    await expect(control(page, 'radio', 'Phone')).toBeChecked();
    await expect(field(page, 'Model')).toHaveValue('iPhone 13');
    await button(page, 'Apple').click();
    await field(page, 'Model').fill('iPhone 13 Pro');
    await button(page, 'Next').click();
    await expect(shown(page, 'Screen: from $169')).toBeVisible();
    await button(page, 'Back').click();
    await field(page, 'Model').fill('iPhone 13');
    await button(page, 'Next').click();
    await expect(control(page, 'checkbox', 'Cracked screen')).toBeChecked();
    await button(page, 'Next').click();
    await expect(shown(page, 'from $119')).toBeVisible();
    await button(page, 'Submit').click();
  });

  await test.step('the price rises during sign-in, and both sides see the one shown', async () => {
    const items = [{ kind: 'smartphone', service: 'screen', fromMinor: 14_900 }];
    await shop.owner.put(`/shops/${shop.id}/prices`, { items });
    await enterEmailAndCode(page, stack, 'ada@example.com');
    await chooseRole(page, 'customer', 'Ada Okafor');
    await expect(control(page, 'list', 'Timeline')).toContainText('Submitted');
    await expect(shown(page, 'from $119')).toBeVisible();
    const counter = await open(shop.owner);
    await expect(shown(counter, 'Screen, shown from $119')).toBeVisible();
    await counter.close();
  });

  await test.step('after collection, the review counts towards Best rated', async () => {
    const [{ id }] = await stack.sql('select id from repairs');
    for (const to of ['accepted', 'checked_in', 'diagnosing', 'ready', 'collected']) {
      await shop.owner.post(`/repairs/${id}/status`, usualMove(to, shop));
    }
    await button(page, 'Back').click();
    await control(page, 'radio', '5 stars').click();
    await field(page, /^Your review/).fill('Done over lunch, for the price they showed.');
    await button(page, 'Post review').click();
    await openTab(page, 'Shops');
    await expect(searchField(page)).toBeInViewport({ ratio: 1 });
    await expect(searchField(page)).toBeEmpty();
    await button(page, 'Sort by: Nearest').click();
    await control(page, 'radio', 'Best rated').click();
    await expect(cards(page)).toHaveText([
      /Copper Trace.*5\.0\(1\)/,
      /Little Lever/,
      /Second Boot/,
    ]);
    await control(page, 'checkbox', '4.5 and up').click();
    await expect(cards(page)).toHaveCount(1);
  });
});

test('chips find the same prices, which stay readable offline', async ({
  given,
  open,
  browserErrors,
}) => {
  browserErrors.allow(/ERR_INTERNET_DISCONNECTED/);
  await openPricedShops(given);
  const page = await open(null, { geolocation });
  await chooseFromChip(page, 'Device', 'Phone');
  await button(page, 'Sort by: Nearest').click();
  await control(page, 'radio', 'Cheapest').click();
  // By key, since a quick tap near the last one would count as a double tap.
  await control(page, 'radio', 'Screen').press('Enter');
  await expect(cards(page).first()).toHaveText(/Little Lever.*from \$59iPhone 13 Pro/);
  await chooseFromChip(page, 'Model', 'iPhone 13');
  await expect(cards(page).first()).toHaveText(/Shut Shop.*from \$99/);

  await goOffline(page);
  await control(page, 'checkbox', 'Open now').click();
  await expect(shown(page, /Shops saved/)).toBeVisible();
  await expect(cards(page)).toHaveText([/\$119/, /\$139/, /Ask for a price/]);
  await button(page, 'Clear search').click();
  await expect(cards(page).first()).toHaveText(/^[^$]*Little Lever[^$]*$/);
});
