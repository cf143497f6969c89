import { totalOf, type ChargeLine, type Service } from '@mendlane/domain';
import { HOME_SHOP } from '../shops';
import { agreedAt, labour, part } from './charges';
import type { Story } from './story';

interface Job extends Pick<Story, 'customer' | 'device' | 'issue' | 'daysAgo'> {
  condition: string;
  benchHours: number;
  workDone: string;
  services: Service[];
  summary: string;
  lines: ChargeLine[];
}

const jobs: Job[] = [
  {
    customer: 'jonah',
    device: { kind: 'console', brand: 'Valve', model: 'Steam Deck', serial: 'FWAA3120C7' },
    issue: 'The right bumper works only if I press very hard.',
    daysAgo: 6,
    condition: 'Scuffed on the top right corner.',
    benchHours: 4,
    workDone: 'Soldered in a new switch and straightened its bracket.',
    services: ['buttons'],
    summary: 'Right bumper switch replaced.',
    lines: [part('Bumper switch', 500, 'aftermarket'), labour('Soldering', 5000)],
  },
  {
    customer: 'keisha',
    device: { kind: 'tablet', brand: 'Apple', model: 'iPad mini', serial: 'H4XG92LQ1V' },
    issue: 'It slid off the kitchen counter and the glass is cracked.',
    daysAgo: 17,
    condition: 'Cracked glass, and the lower left corner is bent.',
    benchHours: 9,
    workDone: 'Straightened the corner and replaced the display.',
    services: ['screen'],
    summary: 'Display replaced and frame straightened.',
    lines: [
      part('Display assembly', 13900, 'refurbished'),
      labour('Frame repair and fitting', 7000),
    ],
  },
  {
    customer: 'andre',
    device: { kind: 'smartphone', brand: 'Samsung', model: 'Galaxy S22', serial: 'RFCT40M8ZXE' },
    issue: 'It switches itself off at 30% in the cold.',
    daysAgo: 33,
    condition: 'Fine scratches on the screen.',
    benchHours: 2,
    workDone: 'Replaced the battery, which held 68% of its capacity, and resealed the back.',
    services: ['battery'],
    summary: 'Battery replaced.',
    lines: [part('Battery', 3900, 'original'), labour('Fitting', 4500)],
  },
  {
    customer: 'fatima',
    device: { kind: 'macbook', brand: 'Apple', model: 'MacBook Pro 13', serial: 'C02F71PJQ05D' },
    issue: 'It charges from only one of its two ports.',
    daysAgo: 72,
    condition: 'Stickers on the lid. No damage.',
    benchHours: 14,
    workDone: 'Replaced the USB-C board and its controller. Both ports charge and carry video.',
    services: ['charging'],
    summary: 'USB-C board replaced.',
    lines: [
      part('USB-C board', 2900, 'used'),
      part('Port controller', 1600),
      labour('Microsoldering', 14000),
    ],
  },
];

/** Finished work, enough of it for the staff test login's shop to have a measured turnaround. */
export const SHOP_RECORDS: Story[] = jobs.map(
  ({ condition, benchHours, workDone, services, summary, lines, ...story }, index) => ({
    ...story,
    shop: HOME_SHOP,
    steps: [
      { to: 'accepted' },
      { to: 'checked_in', after: 8, intake: { serial: story.device.serial, condition } },
      ...agreedAt(totalOf(lines)),
      { to: 'ready', after: benchHours, outcome: 'repaired', workDone, services, summary, lines },
      { to: 'collected', after: 7, paidBy: index % 2 === 0 ? 'cash' : 'card' },
    ],
  }),
);
