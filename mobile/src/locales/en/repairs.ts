import { EVENT_KIND_LABELS, OUTCOME_LABELS, STATUS_LABELS } from '@mendlane/domain';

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
  shopClosed: {
    title: 'This shop has closed',
    text: 'Nobody there uses Mendlane now. Call or visit them to get your device back. Your pickup code is {{code}}.',
  },
  infoNeeded: {
    title: 'The shop needs your answer',
    reply: 'Reply',
    answered: 'Thanks for your answer',
    answeredText: 'The shop has it, and will carry on from here.',
  },
  ready: { title: 'Ready for pickup', text: 'Give the shop this code when you collect.' },
  sent: { title: 'Request sent', text: '{{shop}} will confirm your drop-off time here.' },
  beforeYouGo: {
    title: 'Before you go',
    backUp: { title: 'Back up your data', text: 'Some repairs wipe the device.' },
    signOut: { title: 'Sign out of your accounts', text: 'Turn off any activation lock too.' },
    passcode: {
      title: 'Never send a passcode',
      text: 'If the shop needs it, unlock the device in person.',
    },
  },
  elsewhere: {
    action: 'Try another shop',
    title: 'No answer yet',
    text: '{{shop}} still hasn’t answered your request. You can keep waiting, or take it elsewhere.',
    question: 'Cancel this request first?',
    help: 'So that two shops don’t expect your device, we’ll cancel at {{shop}}. Your device, description and photos come with you.',
    keep: 'Keep waiting',
    confirm: 'Cancel request',
    ready: 'Pick a shop. Your details are filled in.',
    photosLeft: 'Pick a shop. Some photos need adding again.',
  },
  intakePhotos: 'Photos at check-in',
  collectAt: 'Where to collect it',
  needsConnection: 'Changing this booking needs a connection.',
  earlierEvents: 'Show {{total}} earlier updates',
  fewerEvents: 'Show fewer',
  readyByRemoved: 'No date for now',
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

export const outcomes = OUTCOME_LABELS;

export const eventKinds = EVENT_KIND_LABELS;
