import { HOME_SHOP } from '../shops';
import { agreedAt, labour, part } from './charges';
import { DEVICES } from './devices';
import type { Story } from './story';

/** The rest of the customer test login's year, with one repair on a trip abroad. */
export const OLDER_HISTORY: Story[] = [
  {
    customer: 'maya',
    shop: 'Tompkins Console Garage',
    device: DEVICES.console,
    issue: 'The left stick drifts upwards in every game, even after calibration.',
    daysAgo: 148,
    steps: [
      { to: 'accepted' },
      {
        to: 'checked_in',
        after: 7,
        intake: { serial: DEVICES.console.serial, accessories: 'Both Joy-Con' },
      },
      ...agreedAt(4500),
      {
        to: 'ready',
        after: 6,
        outcome: 'repaired',
        workDone: 'Replaced both sticks with Hall-effect ones and calibrated them.',
        services: ['controller'],
        summary: 'Both sticks replaced.',
        lines: [part('Hall-effect sticks, pair', 2000, 'aftermarket'), labour('Fitting', 2500)],
      },
      { to: 'collected', after: 8 },
    ],
  },
  {
    customer: 'maya',
    shop: HOME_SHOP,
    device: DEVICES.sparePhone,
    issue: 'It fell in a lake and won’t turn on. I mostly want the photos back.',
    daysAgo: 187,
    steps: [
      { to: 'accepted', after: 0.5, note: 'Don’t try to charge it, and skip the rice.' },
      {
        to: 'checked_in',
        after: 2,
        intake: { condition: 'No power. Mist behind the camera glass.' },
      },
      ...agreedAt(21000, 'One power rail is shorted. The storage looks unharmed.'),
      { body: 'This is what the water left. We’re cleaning it now.', photo: 'corrodedBoard' },
      { body: 'Good news: it starts, and your photos are all there.', after: 12 },
      { by: 'customer', body: 'You have made my week.', after: 0.5 },
      {
        to: 'ready',
        after: 3,
        outcome: 'repaired',
        workDone:
          'Cleaned the board in an ultrasonic bath, then replaced two capacitors and the battery. All data is intact.',
        services: ['liquid', 'battery'],
        summary: 'Board cleaned after water damage, and battery replaced.',
        lines: [
          part('Battery', 4200, 'aftermarket'),
          part('Capacitors', 800),
          labour('Board cleaning and microsoldering', 16000),
        ],
        warrantyDays: 30,
      },
      { to: 'collected', after: 4 },
    ],
  },
  {
    customer: 'maya',
    shop: 'Second Spark Electronics',
    device: DEVICES.sparePhone,
    issue: 'It fell in a lake and won’t turn on.',
    daysAgo: 194,
    steps: [
      {
        to: 'declined',
        declineReason: 'We aren’t equipped for liquid damage. Copper Trace on 9th Street is.',
      },
    ],
  },
  {
    customer: 'maya',
    shop: 'Brick Lane Phone Works',
    device: DEVICES.phone,
    issue: 'I’m visiting for the week, and callers say they can barely hear me.',
    daysAgo: 221,
    steps: [
      { to: 'accepted', after: 0.5 },
      {
        to: 'checked_in',
        after: 2,
        intake: { serial: DEVICES.phone.serial, condition: 'As new.' },
      },
      ...agreedAt(7900, 'The lower microphone has failed.'),
      {
        to: 'ready',
        outcome: 'repaired',
        workDone: 'Replaced the lower microphone and renewed the water seal.',
        services: ['sound'],
        summary: 'Lower microphone and water seal replaced.',
        lines: [
          part('Microphone flex and seal', 3400, 'original'),
          labour('Fitting and call test', 4500),
        ],
        warrantyDays: 180,
      },
      { to: 'collected', after: 0.5 },
    ],
  },
  {
    customer: 'maya',
    shop: 'Chelsea Logic Lab',
    device: DEVICES.macbook,
    issue: 'I closed the lid on an earbud. There are purple lines down the display.',
    daysAgo: 262,
    steps: [
      { to: 'accepted' },
      {
        to: 'checked_in',
        after: 11,
        intake: {
          serial: DEVICES.macbook.serial,
          condition: 'Pressure mark at the bottom of the display.',
        },
      },
      ...agreedAt(42900, 'The panel is cracked under the glass.'),
      {
        to: 'ready',
        after: 20,
        outcome: 'repaired',
        workDone: 'Replaced the display assembly and calibrated it.',
        services: ['screen'],
        summary: 'Display replaced and calibrated.',
        lines: [
          part('13.6-inch display assembly', 33900, 'refurbished'),
          labour('Fitting and calibration', 9000),
        ],
      },
      { to: 'collected', after: 6 },
    ],
  },
  {
    customer: 'maya',
    shop: 'Hinge & Hertz',
    device: DEVICES.laptop,
    issue: 'The battery lasts under an hour and the trackpad has started to bulge.',
    daysAgo: 355,
    steps: [
      { to: 'accepted', note: 'That sounds like a swollen battery. Please stop charging it.' },
      {
        to: 'checked_in',
        after: 3,
        intake: { serial: DEVICES.laptop.serial, condition: 'The trackpad is raised by 2 mm.' },
      },
      ...agreedAt(15900),
      {
        to: 'ready',
        after: 8,
        outcome: 'repaired',
        workDone: 'Fitted a new battery and recycled the old one. The trackpad sits flat again.',
        services: ['battery'],
        summary: 'Swollen battery replaced.',
        lines: [part('57 Wh battery', 10900, 'original'), labour('Fitting', 5000)],
      },
      { to: 'collected', after: 5 },
    ],
  },
];
