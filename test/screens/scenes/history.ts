import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { control, field } from '../../support/steps';
import { device, repair } from '../addresses';
import type { Address, Scene } from '../scene';

const who = 'customer';
const newFan = repair('ThinkPad X1 Carbon', 'collected');
const phone = device('iPhone 15 Pro', 'ready');
const sharedLink: Address = async (world) =>
  `../history/${await world.idOf('select token as id from device_shares')}`;

const checkSerial = (serial: string) => async (page: Page) => {
  await field(page, 'Type the device’s serial').fill(serial);
  await page.keyboard.press('Enter');
};

export const HISTORY: Scene[] = [
  {
    name: 'history',
    who,
    path: 'history',
    from: ['repairs', /^History/],
    shows: 'spent',
    fetches: true,
    empty: { who: 'newCustomer', shows: 'No past repairs yet' },
    sheets: [{ name: 'filters', opener: 'Filter records' }],
  },
  {
    name: 'history-no-match',
    who,
    path: 'history',
    async steps(page) {
      await control(page, 'checkbox', 'Declined').click();
      await control(page, 'searchbox', /reference/).fill('toaster');
    },
    shows: 'No records match',
    fleeting: true,
  },
  {
    name: 'record',
    who,
    path: newFan,
    from: ['history', /ThinkPad X1 Carbon/],
    shows: 'Lenovo fan assembly',
    sheets: [{ name: 'addendum', opener: 'Add an addendum', confirm: 'Add' }],
  },
  { name: 'record-cancelled', who, path: repair('iPad Air', 'cancelled'), shows: 'Read-only' },
  {
    name: 'devices',
    who,
    path: 'devices',
    from: ['profile', /^My devices/],
    shows: /^\d+ records?$/,
    fetches: true,
    empty: { who: 'newCustomer', shows: 'No devices yet' },
    sheets: [{ name: 'add', opener: 'Add a device', confirm: 'Save' }],
  },
  {
    name: 'device',
    who,
    path: phone,
    from: ['devices', /iPhone 15 Pro/],
    shows: 'Added by the owner',
    fetches: true,
    empty: { who: 'troubledCustomer', path: device('Yoga 7', 'accepted'), shows: 'In progress' },
    sheets: [
      { name: 'edit', opener: 'Edit' },
      { name: 'remove', opener: 'Remove', confirm: 'Remove' },
      { name: 'add-repair', opener: 'Add a repair made elsewhere' },
      { name: 'edit-repair', opener: 'Edit repair' },
      { name: 'remove-repair', opener: 'Remove repair', confirm: 'Remove repair' },
    ],
  },
  {
    name: 'device-doubled',
    who: 'troubledCustomer',
    async path({ cast: { troubledCustomer } }) {
      const [id, double] = [randomUUID(), randomUUID()];
      const saved = { kind: 'tablet', brand: 'Apple', serial: `DM${id.slice(0, 8).toUpperCase()}` };
      await troubledCustomer.put(`/devices/${id}`, { ...saved, model: 'iPad mini 6' });
      await troubledCustomer.put(`/devices/${double}`, { ...saved, model: 'iPad', serial: null });
      await troubledCustomer.patch(`/devices/${double}`, { serial: saved.serial });
      return `devices/${id}`;
    },
    shows: 'Saved more than once',
    sheets: [{ name: 'merge', opener: 'Merge devices', confirm: 'Merge devices' }],
  },
  {
    name: 'share-history',
    who,
    path: async (world) => `${await phone(world)}/share`,
    from: [phone, 'Share history'],
    shows: 'This is what a buyer will see',
    fetches: true,
    sheets: [
      { name: 'link', opener: /^Works until/ },
      { name: 'revoke', opener: /^Works until/, onward: ['Revoke link'], stepsBack: true },
    ],
  },
  { name: 'shared-history', path: sharedLink, shows: 'Added by the owner' },
  {
    name: 'shared-history-matched',
    path: sharedLink,
    steps: checkSerial('G7KQ2M4XPL'),
    shows: 'The serial matches',
    fleeting: true,
  },
  {
    name: 'shared-history-checked',
    path: sharedLink,
    steps: checkSerial('G7KQ2M4XP1'),
    shows: 'The serial doesn’t match',
    fleeting: true,
  },
  {
    name: 'page-failed',
    path: sharedLink,
    async steps(page) {
      await field(page, 'Type the device’s serial').evaluate((input: HTMLInputElement) => {
        input.value = 'X'.repeat(100_000);
        input.form?.submit();
      });
    },
    shows: 'That didn’t work',
    fleeting: true,
    provokes: /status of 413/,
  },
  {
    name: 'shared-history-ended',
    path: '../history/gone',
    shows: 'This link has ended',
    provokes: /404/,
  },
  {
    name: 'shop-records',
    who: 'owner',
    path: 'records',
    from: ['shop', /^Records/],
    shows: /^Warranty until/,
    fetches: true,
    empty: { who: 'newOwner', shows: 'No records yet' },
    sheets: [{ name: 'filters', opener: 'Filter records' }],
  },
  { name: 'shop-record', who: 'owner', path: newFan, shows: 'Lenovo fan assembly' },
];
