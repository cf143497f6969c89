import type { Page } from '@playwright/test';
import { breakServer, FAULT_LOGS } from '../../support/server-faults';
import { appIsLoaded, button } from '../../support/steps';
import { homeShop } from '../addresses';
import type { Scene } from '../scene';
import { expectText } from '../visit';
import { EAST_VILLAGE } from '../world';

const partFails = {
  shows: 'This part of Mendlane didn’t load',
  fleeting: true,
  provokes: /net::ERR_FAILED/,
} as const;

async function reloadWithout(page: Page, part: string) {
  await page.route(`**/${part}-*.js`, (route) => route.abort());
  await page.reload();
}

export const CONNECTION: Scene[] = [
  {
    name: 'server-absent',
    who: 'newOwner',
    path: 'queue',
    async steps(page) {
      await expectText(page, 'You’re all caught up');
      await breakServer(page, 'absent');
      await expectText(page, /^It may be down/);
    },
    shows: 'Nothing here when last checked',
    fleeting: true,
    provokes: FAULT_LOGS,
  },
  {
    name: 'start-failed',
    ...partFails,
    who: 'newCustomer',
    path: 'repairs',
    steps: (page) => reloadWithout(page, 'laterCode'),
  },
  {
    name: 'part-outdated',
    ...partFails,
    path: homeShop('/book'),
    async steps(page) {
      await reloadWithout(page, 'laterCode');
      await appIsLoaded(page);
      await button(page, 'Try again').click();
    },
    shows: 'Reload to update',
  },
  {
    name: 'map-failed',
    ...partFails,
    path: 'shops',
    near: EAST_VILLAGE,
    steps: (page) => reloadWithout(page, 'BrowserMap'),
    shows: 'The map didn’t load',
  },
];
