import { HOME_SHOP } from '../shops';
import { DEVICES } from './devices';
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
      { to: 'checked_in', after: 7, note: 'Received with charger. Small dent on the lid.' },
      {
        by: 'customer',
        body: 'I forgot to say: my thesis is on it, and my last backup is a month old.',
      },
      {
        body: 'Understood. We won’t do anything that risks the data without asking you first.',
        after: 0.5,
      },
      { to: 'diagnosing', after: 2 },
      {
        to: 'info_needed',
        after: 3,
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
    daysAgo: 0.05,
    unread: true,
    steps: [
      { to: 'accepted', after: 0.5 },
      { to: 'checked_in', after: 6 },
      { to: 'diagnosing' },
      {
        to: 'repairing',
        estimateMinor: 24900,
        note: 'The frame is straight, so it only needs a display.',
      },
      { by: 'customer', body: 'Will Face ID still work afterwards?', after: 0.5 },
      { body: 'Yes. We move your own sensor over to the new display.', after: 0.5 },
      {
        to: 'ready',
        after: 2,
        note: 'New display fitted and sealed. Touch and Face ID both tested.',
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
      { to: 'checked_in', after: 8, note: 'Console and dock received. No game card inside.' },
      { to: 'diagnosing', after: 3 },
      { body: 'Two pins in the USB-C port are bent. A new port is $85. Shall we go ahead?' },
      { by: 'customer', body: 'Yes please!', after: 0.5 },
      { to: 'repairing', estimateMinor: 8500, note: 'Replacing the USB-C port.' },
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
      { to: 'checked_in', after: 10, note: 'Received without its strap.' },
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
    ],
  },
  {
    customer: 'maya',
    shop: HOME_SHOP,
    device: DEVICES.laptop,
    issue: 'The left hinge creaks and the bezel lifts away when I open the lid.',
    daysAgo: 0.2,
    unread: true,
    steps: [],
  },
];
