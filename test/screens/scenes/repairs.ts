import { button, field } from '../../support/steps';
import { repair } from '../addresses';
import type { Scene } from '../scene';
import { spoilWrites } from '../spoil-writes';

const who = 'customer';

export const REPAIRS: Scene[] = [
  {
    name: 'repairs',
    who,
    path: 'repairs',
    from: ['history', /^Repairs/],
    shows: 'Needs you',
    fetches: true,
    empty: { who: 'newCustomer', shows: /^No active repairs/ },
  },
  {
    name: 'repair-submitted',
    who,
    path: repair('ThinkPad X1 Carbon', 'submitted'),
    shows: 'Timeline',
  },
  {
    name: 'repair-accepted',
    who,
    path: repair('iPad Air', 'accepted'),
    shows: 'Before you go',
    sheets: [
      { name: 'reschedule', opener: 'Reschedule', confirm: 'Reschedule' },
      { name: 'cancel', opener: 'Cancel', confirm: 'Cancel repair' },
    ],
  },
  {
    name: 'repair-info-needed',
    who,
    path: repair('MacBook Air M2', 'info_needed'),
    from: ['repairs', /MacBook Air M2/],
    shows: 'This is the board, just behind the ports.',
    fetches: true,
    sheets: [{ name: 'photo', opener: 'Photo 1 of 1' }],
  },
  { name: 'repair-ready', who, path: repair('iPhone 15 Pro', 'ready'), shows: 'Ready for pickup' },
  {
    name: 'repair-estimate',
    who: 'troubledCustomer',
    path: repair('Legion 5', 'diagnosing'),
    shows: 'The shop sent an estimate',
    sheets: [{ name: 'decline', opener: 'Decline', confirm: 'Decline' }],
  },
  {
    name: 'repair-unanswered',
    who: 'troubledCustomer',
    path: repair('IdeaPad 3', 'submitted'),
    shows: 'No answer yet',
    sheets: [{ name: 'elsewhere', opener: 'Try another shop', confirm: 'Cancel request' }],
  },
  {
    name: 'repair-message-refused',
    who,
    path: repair('Switch OLED', 'repairing'),
    async steps(page) {
      await spoilWrites(page, '**/messages', { body: '' });
      await field(page, 'Message the shop').fill('Could I collect it on Saturday?');
      await button(page, 'Send').click();
    },
    shows: 'Not sent',
    provokes: /status of 422/,
    sheets: [{ name: 'discard', opener: 'Discard' }],
  },
  {
    name: 'updates',
    who,
    path: 'updates',
    from: ['repairs', /^Updates/],
    shows: 'A question for you',
    fetches: true,
    empty: { who: 'newCustomer', shows: 'No updates yet' },
  },
];
