import { HOME_SHOP } from '../shops';
import { agreedAt, approves, labour, part } from './charges';
import { DEVICES } from './devices';
import { NEW_FAN } from './history';
import type { Story } from './story';

/** The customer test login's open repairs: one in each active status. */
export const ACTIVE: Story[] = [
  {
    customer: 'maya',
    shop: HOME_SHOP,
    device: DEVICES.macbook,
    issue:
      'It won’t wake or charge since Sunday. The charger’s light stays off, though the same charger works on another laptop.',
    daysAgo: 0,
    unread: true,
    steps: [
      { to: 'accepted', note: 'Please bring the charger and cable too.' },
      {
        to: 'checked_in',
        after: 7,
        photo: 'dentedLid',
        intake: {
          serial: DEVICES.macbook.serial,
          condition: 'Small dent on the lid.',
          accessories: 'Charger and cable',
        },
      },
      {
        by: 'customer',
        body: 'I forgot to say: my thesis is on it, and my last backup is a month old.',
      },
      {
        body: 'Understood. We won’t do anything that risks the data without asking you first.',
        after: 0.5,
      },
      { to: 'diagnosing', after: 2 },
      { body: 'This is the board, just behind the ports.', photo: 'corrodedBoard', after: 2.5 },
      {
        to: 'info_needed',
        after: 0.5,
        note: 'There’s some corrosion by the left ports. Has anything been spilled on it, and if so, what?',
      },
    ],
  },
  {
    customer: 'maya',
    shop: HOME_SHOP,
    device: DEVICES.phone,
    issue:
      'Dropped on the subway stairs. The glass is shattered and the bottom third doesn’t respond to touch.',
    photos: ['phoneAtHome'],
    daysAgo: 0.05,
    unread: true,
    steps: [
      { to: 'accepted', after: 0.5 },
      {
        to: 'checked_in',
        after: 6,
        photo: 'phoneOnBench',
        intake: { serial: DEVICES.phone.serial, condition: 'Front glass shattered. Back intact.' },
      },
      ...agreedAt(24900, 'The frame is straight, so it only needs a display.'),
      { depositMinor: 5000, after: 0.5 },
      { by: 'customer', body: 'Will Face ID still work afterwards?', after: 0.5 },
      { body: 'Yes. We move your own sensor over to the new display.', after: 0.5 },
      {
        to: 'ready',
        after: 2,
        outcome: 'repaired',
        workDone: 'New display fitted and sealed. Touch and Face ID both tested.',
        services: ['screen'],
        summary: 'Screen replaced. Face ID and the seal tested.',
        lines: [part('OLED display', 18900, 'aftermarket'), labour('Fitting and sealing', 6000)],
      },
    ],
  },
  {
    customer: 'maya',
    shop: 'Tompkins Console Garage',
    device: DEVICES.console,
    issue:
      'It charges only if I hold the cable at an angle, and no longer shows on the TV when docked.',
    daysAgo: 1,
    steps: [
      { to: 'accepted' },
      {
        to: 'checked_in',
        after: 8,
        intake: { condition: 'No game card inside.', accessories: 'Dock' },
      },
      { to: 'diagnosing', after: 3, estimateMinor: 8500 },
      { body: 'Two pins in the USB-C port are bent, so it needs a new one. Shall we go ahead?' },
      approves(8500),
      { to: 'repairing', note: 'Replacing the USB-C port.' },
      { readyInDays: 2, after: 0.5 },
    ],
  },
  {
    customer: 'maya',
    shop: 'Bowery Board Works',
    device: DEVICES.desktop,
    issue: 'It restarts without warning a few minutes into any video export.',
    anyTime: true,
    daysAgo: 1.5,
    steps: [
      { to: 'accepted', after: 2 },
      { to: 'checked_in', after: 9 },
      { to: 'diagnosing', after: 4, note: 'Running it under load with our own power supply.' },
    ],
  },
  {
    customer: 'maya',
    shop: 'Little Lever Watch & Phone',
    device: DEVICES.watch,
    issue: 'The start button sticks, and sometimes pauses a run by itself.',
    daysAgo: 2,
    steps: [
      { to: 'accepted' },
      { to: 'checked_in', after: 10, intake: { condition: 'Received without its strap.' } },
    ],
  },
  {
    customer: 'maya',
    shop: 'Second Spark Electronics',
    device: DEVICES.tablet,
    issue: 'The battery drops from 60% to nothing in about an hour.',
    daysAgo: 2.2,
    steps: [
      {
        to: 'accepted',
        estimateMinor: 11900,
        note: 'The battery is in stock. Back up before you come.',
      },
      { by: 'customer', postponeHours: 2, note: 'A meeting has moved, so I’ll come later.' },
    ],
  },
  {
    customer: 'maya',
    shop: HOME_SHOP,
    device: DEVICES.laptop,
    issue: 'The new fan has started to tick whenever it speeds up.',
    follows: { story: NEW_FAN, reason: 'warranty' },
    daysAgo: 0.2,
    unread: true,
    steps: [],
  },
];
