import { randomUUID } from 'node:crypto';
import { dateInZone, DAY_MS, type Status } from '@mendlane/domain';
import { expect, type Page } from '@playwright/test';
import { button, field } from '../../support/steps';
import { repair } from '../addresses';
import type { Scene, Visit } from '../scene';
import { spoilWrites } from '../spoil-writes';
import type { World } from '../world';

const who = 'customer';

const overtaken = (status: Status): Visit => ({
  who: 'troubledCustomer',
  async path({ given, stack, troubled }) {
    // An earlier visit's repair would count towards the customer's limit.
    const left = await stack.sql<{ id: string }>(
      `select id from repairs where shop_id = $1 and status = 'checked_in'`,
      [troubled.shop.id],
    );
    for (const { id } of left) {
      for (const to of ['diagnosing', 'ready', 'collected']) {
        await troubled.shop.owner.post(`/repairs/${id}/status`, { to });
      }
    }
    return `repairs/${(await given.repair({ ...troubled, status })).id}`;
  },
});

const moveOn = (page: Page, { troubled }: World, to: Status) =>
  troubled.shop.owner.post(`${new URL(page.url()).pathname.replace('/app', '')}/status`, { to });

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
    name: 'repair-waiting-for-parts',
    who: 'troubledCustomer',
    async path({ given, troubled }) {
      const device = { model: 'Yoga Slim 7', serial: 'PF3K9XQ1' };
      const { id } = await given.repair({ ...troubled, status: 'accepted', device });
      const post = (action: string, body: object) =>
        troubled.shop.owner.post(`/repairs/${id}/${action}`, body);
      await post('status', { to: 'checked_in', intake: { serial: 'PF3K9XQ7' } });
      await post('status', { to: 'diagnosing' });
      await post('parts', { partsDue: dateInZone(new Date(Date.now() + 3 * DAY_MS), 'UTC') });
      await post('payments', { id: randomUUID(), amountMinor: 4000, method: 'card' });
      return `repairs/${id}`;
    },
    shows: 'Save the shop’s serial to my device',
  },
  {
    name: 'repair-stranded',
    who: 'troubledCustomer',
    path: repair('Yoga 7', 'accepted'),
    shows: 'Your drop-off needs a new time',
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
    name: 'repair-cancel-too-late',
    ...overtaken('accepted'),
    async steps(page, world) {
      await button(page, 'Cancel').click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await moveOn(page, world, 'checked_in');
    },
    shows: 'It’s too late to cancel',
    fleeting: true,
  },
  {
    name: 'repair-closed-while-typing',
    ...overtaken('ready'),
    async steps(page, world) {
      await field(page, 'Message the shop').fill('Could you keep the old screen for me?');
      await moveOn(page, world, 'collected');
    },
    shows: 'You didn’t send this message',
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
