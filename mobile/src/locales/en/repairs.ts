import {
  EVENT_KIND_LABELS,
  MESSAGE_KIND_LABELS,
  OUTCOME_LABELS,
  STATUS_LABELS,
} from '@mendlane/domain';

export const status = STATUS_LABELS;

export const repairs = {
  tab: 'Repairs',
  groups: { needsYou: 'Needs you', atTheShop: 'At the shop', upcoming: 'Upcoming' },
  empty: 'No active repairs. Find a shop to book one.',
  findShop: 'Find a shop',
  updated: 'Updated {{age}}',
  answer: 'Answer the shop',
  pickupCode: 'Pickup code {{code}}',
  awaitingShop: 'Waiting for the shop',
};

export const repair = {
  title: 'Repair',
  stages: { booked: 'Booked', checkedIn: 'Checked in', repair: 'Repair', ready: 'Ready' },
  callShop: 'Call the shop',
  infoNeeded: {
    title: 'The shop needs your answer',
    reply: 'Reply',
    answered: 'Thanks for your answer',
    answeredText: 'The shop has it, and will carry on from here.',
  },
  ready: { title: 'Ready for pickup', text: 'Give the shop this code when you collect.' },
  details: 'Details',
  serial: 'Serial number',
  preferredSlot: 'Preferred drop-off',
  confirmedSlot: 'Drop-off',
  timeline: 'Timeline',
  eventSlot: 'Drop-off {{slot}}',
  eventEstimate: 'Estimate {{amount}}',
  cancel: {
    action: 'Cancel',
    question: 'Cancel this repair?',
    help: 'The shop will be told, and the booking moves to your History.',
    keep: 'Keep it',
    confirm: 'Cancel repair',
  },
};

export const thread = {
  title: 'Messages',
  empty: {
    customer: 'No messages yet. Ask the shop anything about this repair.',
    staff: 'No messages yet. What you write here goes to the customer.',
  },
  compose: { customer: 'Message the shop', staff: 'Message the customer' },
  send: 'Send',
  kinds: MESSAGE_KIND_LABELS,
};

export const outcomes = OUTCOME_LABELS;

export const eventKinds = EVENT_KIND_LABELS;
