import { HOME_SHOP } from '../shops';
import { agreedAt, approves, labour, part } from './charges';
import { DEVICES } from './devices';
import type { Story } from './story';

export const NEW_FAN: Story = {
  customer: 'maya',
  shop: HOME_SHOP,
  device: DEVICES.laptop,
  issue: 'The fan rattles and it gets too hot to keep on my lap.',
  daysAgo: 41,
  steps: [
    { to: 'accepted' },
    {
      to: 'checked_in',
      after: 8,
      intake: {
        serial: DEVICES.laptop.serial,
        condition: 'Light scratches on the lid, and one rubber foot is missing.',
        accessories: '65 W charger, gray sleeve',
      },
    },
    { to: 'diagnosing', after: 2 },
    {
      to: 'info_needed',
      estimateMinor: 12900,
      note: 'The fan’s bearing is worn. An original fan takes two days to arrive. Shall we order it?',
    },
    approves(12900),
    { by: 'customer', body: 'Yes, please. I can wait.', after: 0.5 },
    { to: 'repairing', note: 'Original fan ordered.' },
    {
      to: 'ready',
      after: 19,
      outcome: 'repaired',
      workDone:
        'Replaced the fan, cleared the heat sink and renewed the thermal paste. It ran 18 °C cooler through an hour under full load.',
      services: ['heat'],
      summary: 'Fan replaced and thermal paste renewed.',
      lines: [
        part('Lenovo fan assembly', 5800, 'original'),
        part('Thermal paste', 600),
        labour('Fitting and load test', 6500),
      ],
    },
    { by: 'customer', body: 'Brilliant, thank you. I’ll come by as soon as I can.' },
    { to: 'collected', after: 3 },
    {
      addendum:
        'For your insurer, as you asked: the fan is an original Lenovo part, number 5H41B77205.',
      after: 12,
    },
  ],
};

/** The customer test login's past four months. */
export const HISTORY: Story[] = [
  {
    customer: 'maya',
    shop: 'Bedford Bench',
    device: DEVICES.headphones,
    issue: 'A loud whistle in the left ear whenever noise cancelling is on.',
    daysAgo: 12,
    steps: [
      { to: 'accepted' },
      {
        to: 'checked_in',
        after: 9,
        intake: { serial: '5031846', condition: 'Both ear pads are worn.', accessories: 'Case' },
      },
      ...agreedAt(6500, 'Moisture has damaged the left inner microphone.'),
      {
        to: 'ready',
        after: 10,
        outcome: 'repaired',
        workDone: 'Replaced the left inner microphone and cleaned both ear pads.',
        services: ['sound'],
        summary: 'Left inner microphone replaced.',
        lines: [
          part('Feedback microphone', 1400, 'used'),
          labour('Soldering and listening test', 4500),
        ],
        warrantyDays: 30,
      },
      { to: 'collected', after: 5 },
    ],
  },
  NEW_FAN,
  {
    customer: 'maya',
    shop: 'Hinge & Hertz',
    device: DEVICES.tablet,
    issue: 'The Pencil won’t pair or charge when I attach it.',
    daysAgo: 66,
    steps: [
      { to: 'accepted', after: 2 },
      { by: 'customer', to: 'cancelled', after: 3, note: 'A software update fixed it.' },
    ],
  },
  {
    customer: 'maya',
    shop: 'Bowery Board Works',
    device: DEVICES.desktop,
    issue: 'None of the USB ports on the front work any more.',
    daysAgo: 84,
    steps: [
      { to: 'accepted' },
      {
        to: 'checked_in',
        after: 6,
        intake: { serial: DEVICES.desktop.serial, condition: 'Dusty inside. No damage.' },
      },
      {
        to: 'diagnosing',
        after: 3,
        estimateMinor: 38500,
        note: 'The USB controller has failed, and it comes only with a new motherboard.',
      },
      { by: 'customer', decision: 'declined', amountMinor: 38500, after: 2 },
      { by: 'customer', body: 'That’s more than it’s worth to me. I’ll use a hub.', after: 0.5 },
      {
        to: 'ready',
        outcome: 'estimate_declined',
        workDone:
          'Traced the fault to the motherboard and put it back together. The rear ports all work.',
        services: ['diagnosis'],
        summary: 'The front USB ports do not work, and were left as they are.',
        lines: [labour('Diagnosis', 3500)],
      },
      { to: 'collected', after: 7 },
    ],
  },
  {
    customer: 'maya',
    shop: 'Night Owl Phone Clinic',
    device: DEVICES.phone,
    issue: 'The cable keeps falling out and it charges only wirelessly.',
    anyTime: true,
    daysAgo: 103,
    steps: [
      { to: 'accepted', after: 0.5 },
      { to: 'checked_in' },
      { to: 'diagnosing', after: 0.5 },
      {
        to: 'ready',
        after: 0.5,
        outcome: 'no_fault_found',
        workDone: 'Only pocket lint. We cleaned the port, and it charges at full speed.',
        services: ['charging'],
        summary: 'Charging port cleaned.',
        lines: [labour('Port cleaning', 0)],
      },
      { to: 'collected', after: 0.5 },
    ],
  },
];
