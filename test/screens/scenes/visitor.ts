import type { Page } from '@playwright/test';
import { button, enterEmailAndCode, enterLaptop, field } from '../../support/steps';
import { homeShop } from '../addresses';
import type { Scene } from '../scene';
import { EAST_VILLAGE, type World } from '../world';

async function review(page: Page) {
  await enterLaptop(page);
  await field(page, 'Describe the problem').fill('The screen flickers, then goes black.');
  await button(page, 'Next').click();
}

async function submit(page: Page) {
  await review(page);
  await button(page, 'Submit').click();
}

async function submitAs(page: Page, world: World, email: string) {
  await submit(page);
  await world.forgetSignIns();
  await enterEmailAndCode(page, world.stack, email);
}

const path = homeShop();

export const VISITOR: Scene[] = [
  { name: 'visitor-first', path: 'shops', shows: 'How Mendlane works' },
  { name: 'visitor-shops', path: 'shops', near: EAST_VILLAGE, shows: /\d+ shops near you/ },
  {
    name: 'visitor-business',
    path: 'shops',
    steps: (page) => button(page, 'For businesses').click(),
    shows: 'Bring your shop to Mendlane',
  },
  { name: 'visitor-review', path, steps: review, shows: /^After Submit/ },
  { name: 'visitor-submit', path, steps: submit, shows: /^Your request to .* is ready/ },
  {
    name: 'visitor-cannot-book',
    path,
    steps: (page, world) => submitAs(page, world, world.cast.newBusiness.user.email),
    shows: 'A business account can’t book',
  },
  {
    name: 'visitor-same-device',
    path,
    async steps(page, world) {
      const customer = await world.given.customer();
      const saved = { kind: 'laptop', brand: 'Dell', model: 'XPS 13', serial: '7HQ2L33' };
      await customer.send('PUT', `/devices/${crypto.randomUUID()}`, saved);
      await submitAs(page, world, customer.user.email);
    },
    shows: 'Is it one of your devices?',
    fleeting: true,
  },
];
