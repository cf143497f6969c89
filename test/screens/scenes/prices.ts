import type { User } from '@mendlane/domain';
import type { Page } from '@playwright/test';
import { button, field } from '../../support/steps';
import { homeShop } from '../addresses';
import type { Scene } from '../scene';

const priceList = { who: 'owner', path: 'shop/prices' } as const;

const importing = (rows: string) => async (page: Page) => {
  await button(page, 'Import').press('Enter');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').press('Enter');
  const buffer = Buffer.from(`Kind,Service,Model,Price,Minutes,Notes\n${rows}`);
  await (await chooser).setFiles({ name: 'prices.csv', mimeType: 'text/csv', buffer });
};

export const PRICES: Scene[] = [
  {
    name: 'shop-prices',
    path: homeShop('/prices'),
    shows: /^These are starting prices/,
    fetches: true,
  },
  {
    name: 'price-list',
    ...priceList,
    from: ['shop', /^Price list/],
    shows: 'Export',
    fetches: true,
    keepsDraft: true,
    empty: { who: 'newOwner', shows: 'No prices yet' },
    sheets: [
      { name: 'add', opener: 'Add a price' },
      { name: 'edit', opener: /^Battery/ },
      { name: 'adjust', opener: 'Adjust' },
      { name: 'import', opener: 'Import' },
      {
        name: 'discard',
        before: (page) => field(page, 'Price of Battery, Phone').fill('75'),
        opener: 'Discard all',
      },
    ],
  },
  {
    name: 'price-list-new-currency',
    who: 'unlistedOwner',
    async path({ cast: { unlistedOwner: owner } }) {
      const shop = `/shops/${String((await owner.get<User>('/me')).shopId)}`;
      const items = [{ kind: 'laptop', service: 'screen', fromMinor: 14_900, minutes: 90 }];
      await owner.patch(shop, { currency: 'USD' });
      await owner.put(`${shop}/prices`, { items });
      await owner.patch(shop, { currency: 'CAD' });
      return priceList.path;
    },
    shows: 'Confirm in CAD',
  },
  {
    name: 'price-import-preview',
    ...priceList,
    steps: importing('Phone,Screen,iPhone 13,129,45,\nPhone,Screen,iPhone 16,219,60,'),
    shows: 'Apply 2 changes',
    fleeting: true,
  },
  {
    name: 'price-import-refused',
    ...priceList,
    steps: importing('Phone,Glass,iPhone 13,129,45,\nPhone,Screen,iPhone 16,1.219,60,'),
    shows: 'Line 3',
    fleeting: true,
    provokes: /status of 422/,
  },
];
