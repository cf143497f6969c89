import type { Page } from '@playwright/test';
import { button, chooseFromChip, control } from '../../support/steps';
import { homeShop, unpinnedShop } from '../addresses';
import type { Scene } from '../scene';
import { EAST_VILLAGE, THE_LOOP } from '../world';

const BOSTON = { latitude: 42.3601, longitude: -71.0589 };
const nearby = { who: 'customer', near: EAST_VILLAGE } as const;

const search = (text: string) => (page: Page) =>
  control(page, 'searchbox', 'Repair, shop, city or postcode').fill(text);

export const DISCOVERY: Scene[] = [
  {
    name: 'shops',
    ...nearby,
    path: 'shops',
    from: ['repairs', 'Shops'],
    shows: /\d+ shops near you/,
    fetches: true,
    empty: { near: BOSTON, shows: /^No shops near .* yet/ },
    sheets: [
      { name: 'filters', opener: 'Filters' },
      { name: 'origin', opener: /Change place$/ },
      { name: 'sort', opener: /^Sort by/ },
    ],
  },
  { name: 'shops-no-location', who: 'customer', path: 'shops', shows: /^Next slot/ },
  {
    name: 'shops-search',
    ...nearby,
    path: 'shops',
    steps: search('be'),
    shows: 'Places',
    fleeting: true,
  },
  {
    name: 'shops-search-need',
    ...nearby,
    path: 'shops',
    steps: search('iphone 13'),
    shows: 'iPhone 13 · Screen',
    fleeting: true,
  },
  {
    name: 'shops-priced',
    ...nearby,
    path: 'shops',
    async steps(page) {
      await search('iphone 13 screen')(page);
      await button(page, /^iPhone 13 · Screen/).click();
      await button(page, /^Sort by/).click();
      await control(page, 'radio', 'Cheapest').click();
    },
    shows: /^about \d+ min/,
  },
  {
    name: 'shops-within',
    ...nearby,
    path: 'shops',
    async steps(page) {
      await button(page, 'Filters').click();
      await control(page, 'checkbox', '1 mi').click();
      await button(page, /^Show \d+ shops/).click();
    },
    shows: 'Within 1 mi',
    sheets: [
      { name: 'reach', opener: 'Within 1 mi' },
      { name: 'kind', opener: 'Device' },
      { name: 'service', opener: 'Service' },
      {
        name: 'model',
        async before(page) {
          await chooseFromChip(page, 'Device', 'Phone');
          await chooseFromChip(page, 'Service', 'Screen');
        },
        opener: 'Model',
      },
    ],
  },
  {
    name: 'shops-search-foreign-postcode',
    ...nearby,
    path: 'shops',
    steps: search('560066'),
    shows: 'Postcode in another country',
    fleeting: true,
  },
  {
    name: 'map',
    ...nearby,
    path: 'map',
    from: ['shops', 'Expand the map'],
    shows: /^Next slot/,
    fetches: true,
  },
  {
    name: 'map-one-spot',
    who: 'customer',
    near: THE_LOOP,
    path: 'map',
    shows: /^Next slot/,
    sheets: [{ name: 'chooser', opener: '2 shops' }],
  },
  {
    name: 'shop',
    ...nearby,
    path: homeShop(),
    from: ['shops', /^Copper Trace Repair.*Next slot/],
    shows: 'Book repair',
    fetches: true,
  },
  { name: 'shop-unpinned', ...nearby, path: unpinnedShop, shows: 'Book repair' },
];
