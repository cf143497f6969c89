import { control } from '../../support/steps';
import type { Scene } from '../scene';

export const REPORTS: Scene[] = [
  {
    name: 'reports',
    who: 'owner',
    path: 'shop/reports',
    from: ['shop', /^Reports/],
    shows: 'typical repair',
    fetches: true,
    empty: { who: 'newOwner', shows: 'Nothing in this period' },
    sheets: [{ name: 'period', opener: 'Choose a period' }],
  },
  {
    name: 'reports-twelve-months',
    who: 'owner',
    path: 'shop/reports',
    async steps(page) {
      await control(page, 'button', 'Choose a period').click();
      await page.getByRole('dialog').getByRole('checkbox', { name: 'Last 12 months' }).click();
    },
    shows: 'Taken each month',
  },
];
