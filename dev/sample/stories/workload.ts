import { HOME_SHOP } from '../shops';
import { agreedAt, labour, part } from './charges';
import type { Story } from './story';

const stories: Omit<Story, 'shop'>[] = [
  {
    customer: 'andre',
    device: { kind: 'console', brand: 'Sony', model: 'PlayStation 5' },
    issue:
      'No picture since we moved house. The white light comes on, but the HDMI port looks bent.',
    daysAgo: 0,
    unread: true,
    steps: [],
  },
  {
    customer: 'keisha',
    device: {
      kind: 'smartphone',
      brand: 'Samsung',
      model: 'Galaxy Z Flip5',
      serial: 'R5CW71KD2PA',
    },
    issue: 'A black line has appeared along the fold and it is getting wider every day.',
    anyTime: true,
    daysAgo: 0.1,
    unread: true,
    steps: [
      {
        by: 'customer',
        body: 'I need it for work, so a rough idea of how long it takes would help.',
        after: 0.5,
      },
    ],
  },
  {
    customer: 'tom',
    device: { kind: 'other', brand: 'Kobo', model: 'Libra 2' },
    issue: 'Half of the page stays frozen on the cover of the last book I read.',
    daysAgo: 0.8,
    steps: [],
  },
  {
    customer: 'bea',
    device: { kind: 'tablet', brand: 'Samsung', model: 'Galaxy Tab S9' },
    issue:
      'My toddler stood on it. It still works, but the glass is cracked from corner to corner.',
    dueIn: 1,
    daysAgo: 0.3,
    steps: [{ to: 'accepted', estimateMinor: 21900, note: 'We’ll have the display in by then.' }],
  },
  {
    customer: 'jonah',
    device: { kind: 'smartwatch', brand: 'Apple', model: 'Watch Series 8' },
    issue: 'The screen has lifted on one side and I can see the glue.',
    daysAgo: 0.1,
    steps: [
      { to: 'accepted' },
      {
        to: 'checked_in',
        after: 9,
        intake: { condition: 'The battery is swollen, so it is in a fireproof bag.' },
      },
    ],
  },
  {
    customer: 'fatima',
    device: { kind: 'laptop', brand: 'Dell', model: 'XPS 13', serial: '4JX9TW3' },
    issue: 'It says “No bootable device” about every other time I start it.',
    daysAgo: 0.05,
    unread: true,
    steps: [
      { to: 'accepted' },
      { to: 'checked_in', after: 6 },
      { to: 'diagnosing', after: 2, note: 'Copying the drive before we test it.' },
      { by: 'customer', body: 'Any news? I have a flight at the end of next week.', after: 4 },
    ],
  },
  {
    customer: 'carlos',
    device: { kind: 'desktop', brand: 'HP', model: 'Omen 25L' },
    issue: 'Three long beeps and two short ones at power-on, and nothing on screen.',
    daysAgo: 0.15,
    unread: true,
    steps: [
      { to: 'accepted' },
      { to: 'checked_in', after: 10 },
      { to: 'diagnosing', after: 3 },
      {
        to: 'info_needed',
        note: 'One memory module has failed. Replace it like for like ($49), or go up to 32 GB ($109)?',
      },
      { by: 'customer', body: 'Let’s do the 32 GB.', after: 3 },
    ],
  },
  {
    customer: 'andre',
    device: { kind: 'macbook', brand: 'Apple', model: 'MacBook Pro 14', serial: 'K2WQ9F7HXM' },
    issue: 'Coffee on the keyboard. Several keys stick and the space bar types twice.',
    daysAgo: 1,
    steps: [
      { to: 'accepted' },
      { to: 'checked_in', after: 3 },
      { to: 'diagnosing' },
      {
        to: 'info_needed',
        after: 2,
        estimateMinor: 31900,
        note: 'The board is dry, but it needs a new keyboard. Shall we go ahead?',
      },
      { kind: 'recorded_answer', body: 'André rang to say go ahead.', after: 4 },
      { decision: 'approved', amountMinor: 31900, after: 0.5 },
      { depositMinor: 10000, paidBy: 'transfer', after: 0.5 },
      { to: 'repairing', after: 0.5 },
    ],
  },
  {
    customer: 'bea',
    device: { kind: 'smartphone', brand: 'Google', model: 'Pixel 8' },
    issue: 'The glass over the cameras is cracked and every photo has a haze.',
    daysAgo: 2,
    steps: [
      { to: 'accepted' },
      { to: 'checked_in', after: 5 },
      ...agreedAt(6900),
      { depositMinor: 2000, paidBy: 'cash', after: 0.5 },
      {
        to: 'ready',
        after: 2,
        outcome: 'repaired',
        workDone: 'Camera glass replaced. The lenses were unharmed.',
        services: ['camera'],
        summary: 'Camera glass replaced.',
        lines: [part('Camera glass', 2400, 'aftermarket'), labour('Fitting', 4500)],
      },
    ],
  },
  {
    customer: 'tom',
    device: { kind: 'laptop', brand: 'Asus', model: 'Zenbook 14' },
    issue: 'The Wi-Fi drops every few minutes.',
    daysAgo: 23,
    steps: [
      { to: 'accepted' },
      { to: 'cancelled', after: 6, note: 'Tom rang to say that it was the router.' },
    ],
  },
  {
    customer: 'carlos',
    device: { kind: 'other', brand: 'LG', model: 'C2 65-inch TV' },
    issue: 'It clicks twice and turns itself off again.',
    anyTime: true,
    daysAgo: 58,
    steps: [
      { to: 'declined', declineReason: 'Sorry, we have no bench big enough for televisions.' },
    ],
  },
];

/** Other customers' repairs, which fill the staff test login's queue and bench. */
export const WORKLOAD: Story[] = stories.map((story) => ({ ...story, shop: HOME_SHOP }));
