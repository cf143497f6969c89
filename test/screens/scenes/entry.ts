import { SIGN_IN } from '@mendlane/domain';
import { expect, type Page } from '@playwright/test';
import { createApiClient } from '../../../dev/api-client';
import { button, control, field } from '../../support/steps';
import type { Scene } from '../scene';
import { expectText } from '../visit';

const SETUP_ANSWERS = [
  (page: Page) => field(page, 'Shop name').fill('Flux & Fuse'),
  (page: Page) => control(page, 'checkbox', 'Laptops').click(),
  (page: Page) => button(page, 'With a lunch break').click(),
  (page: Page) => field(page, 'Address').fill('12 Main St, Springfield'),
  (page: Page) => control(page, 'radio', /Illinois/).click(),
];

const setUp = (questions: number) => ({
  who: 'newBusiness' as const,
  path: 'set-up/basics',
  async steps(page: Page) {
    for (const [index, answer] of SETUP_ANSWERS.slice(0, questions).entries()) {
      if (index > 0) await button(page, 'Next').click();
      await answer(page);
    }
  },
});

export const ENTRY: Scene[] = [
  {
    name: 'welcome',
    path: 'welcome',
    from: ['shops', /^How Mendlane works/],
    shows: 'Find a shop',
  },
  { name: 'sign-in', path: 'sign-in', from: ['shops', 'Sign in'], shows: 'Send code' },
  {
    name: 'sign-in-code',
    path: 'sign-in',
    async steps(page) {
      await field(page, 'E-mail address').fill('newcomer@mendlane.test');
      await button(page, 'Send code').click();
    },
    shows: 'Check your e-mail',
  },
  {
    name: 'sign-in-used-up',
    path: 'sign-in',
    async steps(page, { stack }) {
      await field(page, 'E-mail address').fill('guesser@mendlane.test');
      await button(page, 'Send code').click();
      const code = await stack.nextCode('guesser@mendlane.test');
      for (let tries = 0; tries < SIGN_IN.codeTries; tries++) {
        await field(page, 'One-time code').fill(code === '000000' ? '111111' : '000000');
        await expect(field(page, 'One-time code')).toBeEmpty();
      }
    },
    shows: 'That code’s tries are used up',
    fleeting: true,
    provokes: /status of 422/,
  },
  {
    name: 'sign-in-paused',
    path: 'sign-in',
    async steps(page, { stack }) {
      const email = 'hasty@mendlane.test';
      await field(page, 'E-mail address').fill(email);
      await createApiClient(stack).post('/auth/code', { email });
      await button(page, 'Send code').click();
    },
    shows: 'Please wait a little',
    fleeting: true,
    provokes: /status of 429/,
  },
  {
    name: 'session-ended',
    who: 'leaver',
    path: 'repairs',
    async steps(page, { stack }) {
      await expectText(page, /ThinkPad X1/);
      const saved = await page.evaluate(() => localStorage.getItem('mendlane.session'));
      await stack.sql(`delete from sessions where user_id::text = $1::json #>> '{user,id}'`, [
        saved,
      ]);
      await page.reload();
    },
    shows: 'Your session has ended',
    fleeting: true,
    provokes: /status of 401/,
  },
  { name: 'role', who: 'newcomer', path: 'start', shows: 'What brings you here?' },
  { name: 'set-up-name', ...setUp(1), shows: 'What’s your shop called?' },
  { name: 'set-up-kinds', ...setUp(2), shows: 'What do you repair?' },
  { name: 'set-up-hours', ...setUp(3), shows: 'When are you open?' },
  { name: 'set-up-address', ...setUp(4), shows: 'Which place do you mean?' },
  { name: 'set-up-pin', ...setUp(5), shows: /^Until you pin your door/ },
];
