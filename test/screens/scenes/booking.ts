import type { Page } from '@playwright/test';
import { button, control, field, goOffline, repairsHaveArrived } from '../../support/steps';
import { homeShop } from '../addresses';
import type { Scene } from '../scene';
import { spoilWrites } from '../spoil-writes';

const booking = { who: 'customer', path: homeShop('/book') } as const;

async function describeIssue(page: Page) {
  await control(page, 'radio', /Apple|Lenovo/)
    .first()
    .click();
  await button(page, 'Next').click();
  await field(page, 'Describe the problem').fill('The screen flickers, then goes black.');
}

async function review(page: Page) {
  await describeIssue(page);
  await button(page, 'Next').click();
  await repairsHaveArrived(page);
}

/** The sample's device has a repair open already. */
async function submit(page: Page) {
  await button(page, 'Submit').click();
  await button(page, 'Book anyway').click();
}

export const BOOKING: Scene[] = [
  { ...booking, name: 'book-suspended', who: 'suspendedCustomer', shows: 'The reason given' },
  {
    name: 'book-device',
    ...booking,
    from: [homeShop(), 'Book repair'],
    shows: 'A different device',
    fetches: true,
    empty: { who: 'newCustomer', shows: 'Kind of device' },
  },
  { name: 'book-issue', ...booking, steps: describeIssue, shows: 'What’s wrong with it?' },
  {
    name: 'book-review',
    ...booking,
    steps: review,
    shows: 'Does this look right?',
    sheets: [
      { name: 'other-number', opener: /^Add a number to call/ },
      { name: 'duplicate', opener: 'Submit' },
    ],
  },
  {
    name: 'book-pending',
    ...booking,
    async steps(page) {
      await review(page);
      await goOffline(page);
      await submit(page);
    },
    shows: 'Sends when you’re back online',
    fleeting: true,
    provokes: /ERR_INTERNET_DISCONNECTED/,
  },
  {
    name: 'book-refused',
    ...booking,
    async steps(page) {
      await spoilWrites(page, '**/repairs', { preferredSlot: '2020-01-06T15:00:00.000Z' });
      await review(page);
      await submit(page);
    },
    shows: /^The shop hasn’t seen this request/,
    provokes: /status of 422/,
    sheets: [{ name: 'discard', opener: 'Discard' }],
  },
];
