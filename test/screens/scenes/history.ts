import { control } from '../../support/steps';
import { device, repair } from '../addresses';
import type { Scene } from '../scene';

const who = 'customer';
const newFan = repair('ThinkPad X1 Carbon', 'collected');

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
    path: device('iPhone 15 Pro', 'ready'),
    from: ['devices', /iPhone 15 Pro/],
    shows: 'Save history as PDF',
    fetches: true,
    empty: { who: 'troubledCustomer', path: device('Yoga 7', 'accepted'), shows: 'In progress' },
    sheets: [
      { name: 'edit', opener: 'Edit', confirm: 'Save' },
      { name: 'remove', opener: 'Remove', confirm: 'Remove' },
    ],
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
