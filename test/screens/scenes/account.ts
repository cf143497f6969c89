import { randomInt } from 'node:crypto';
import type { User } from '@mendlane/domain';
import { outdateApp } from '../../support/later-server';
import { button, confirmDeletion, enterEmailAndCode, field } from '../../support/steps';
import type { Scene } from '../scene';
import { expectText } from '../visit';

const who = 'customer';

export const ACCOUNT: Scene[] = [
  {
    name: 'profile',
    who,
    path: 'profile',
    from: ['repairs', 'Profile'],
    shows: 'Contact support',
    sheets: [
      { name: 'language', opener: /^Language/ },
      { name: 'sign-out', opener: 'Sign out' },
      { name: 'change-email', opener: /^Change e-mail address/ },
    ],
  },
  {
    name: 'change-email-code',
    who: 'newCustomer',
    path: 'profile',
    async steps(page) {
      await button(page, /^Change e-mail address/).click();
      await field(page, 'New e-mail address').fill(`ada.${randomInt(1000, 9999)}@example.com`);
      await button(page, 'Send code').click();
    },
    shows: 'Check your e-mail',
    fleeting: true,
  },
  {
    name: 'sign-in-borrowed',
    path: 'sign-in',
    steps: (page) => page.getByRole('switch', { name: 'This isn’t my computer' }).click(),
    shows: /^Read your e-mail in another tab/,
    fleeting: true,
  },
  {
    name: 'profile-borrowed',
    path: 'sign-in',
    async steps(page, { stack, given, forgetSignIns }) {
      const { user } = await given.customer();
      await forgetSignIns();
      await page.getByRole('switch', { name: 'This isn’t my computer' }).click();
      await enterEmailAndCode(page, stack, user.email);
      await button(page, 'Profile').click();
    },
    shows: 'Borrowed computer',
    fleeting: true,
  },
  {
    name: 'profile-conflict',
    who: 'newOwner',
    path: 'profile',
    async steps(page, { cast }) {
      const other = (await cast.newOwner.get<User>('/me')).phone === '+12125550142' ? 3 : 2;
      await field(page, /^Phone/).fill('+1 212 555 0177');
      await cast.newOwner.patch('/me', { phone: `+1212555014${other}` });
      await button(page, 'Save').click();
    },
    shows: 'Also changed on another device',
    provokes: /status of 409/,
    fleeting: true,
  },
  { name: 'profile-staff', who: 'owner', path: 'profile', shows: 'Contact support' },
  {
    name: 'signed-in-devices',
    who,
    path: 'profile/signed-in',
    from: ['profile', /^Signed-in devices/],
    shows: 'In use now',
    fetches: true,
    empty: { who: 'newCustomer', shows: 'No other devices' },
    sheets: [{ name: 'end', opener: 'Sign out all other devices', confirm: 'Sign out' }],
  },
  {
    name: 'privacy',
    path: 'privacy',
    from: ['welcome', 'Privacy and your data'],
    shows: 'Contact support',
  },
  { name: 'credits', who, path: 'credits', from: ['profile', /^Credits/], shows: 'GeoNames' },
  { name: 'delete-signed-out', path: 'delete-my-data', shows: 'Contact support' },
  {
    name: 'delete',
    who,
    path: 'delete-my-data',
    from: ['profile', /^Delete my data/],
    shows: 'Still at a shop',
    fetches: true,
    empty: { who: 'newCustomer', shows: 'What happens' },
    sheets: [{ name: 'confirm', opener: 'Continue', confirm: 'Delete my data' }],
  },
  { name: 'delete-owner', who: 'troubledOwner', path: 'delete-my-data', shows: 'Your shop' },
  {
    name: 'farewell',
    who: 'leaver',
    path: 'delete-my-data',
    steps: confirmDeletion,
    shows: 'Your account is closed',
    fleeting: true,
    provokes: /status of 401/,
  },
  {
    name: 'other-tab',
    who,
    path: 'repairs',
    async steps(page) {
      await expectText(page, 'Needs you');
      await (await page.context().newPage()).goto(page.url());
      await page.bringToFront();
    },
    shows: 'Mendlane is open in another tab',
    fleeting: true,
  },
  {
    name: 'update-app',
    who,
    path: 'repairs',
    async steps(page) {
      await outdateApp(page);
      await page.reload();
    },
    shows: 'Update Mendlane to carry on',
    fleeting: true,
  },
  {
    name: 'crash',
    who,
    path: 'history',
    async steps(page) {
      // History formats its count of repairs.
      await page.addInitScript(
        `Number.prototype.toLocaleString = () => { throw new Error('No figures today'); }`,
      );
      await page.reload();
    },
    shows: 'Something broke on our side',
    fleeting: true,
    provokes: /No figures today/,
  },
];
