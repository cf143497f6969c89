export const notifications = {
  title: 'Notifications',
  offerTitle: 'See unread updates at a glance',
  offer: {
    customer:
      'Allow notifications, and the app icon counts what you have yet to read from the shop.',
    staff:
      'Allow notifications, and the app icon counts the requests and replies you have yet to read.',
  },
  allow: 'Allow',
  allowAll: 'Allow notifications',
  email: 'E-mail updates',
  emailHelp: {
    customer: 'Status changes and missed messages',
    staff: 'New requests and missed messages',
  },
  badge: 'Badge on the app icon',
  permission: {
    undecided: 'Off until you allow notifications',
    granted: 'On. It counts your unread updates.',
    denied: 'Blocked. The bell still shows what’s new.',
  },
  blockedInBrowser:
    'To turn it on, allow notifications in this site’s settings, beside the address bar.',
  openSettings: 'Open settings',
} as const;

export const updates = {
  title: 'Updates',
  bell_one: 'Updates, {{count}} unread',
  bell_other: 'Updates, {{count}} unread',
  unreadMark: 'Unread',
  unread_one: '{{count}} unread',
  unread_other: '{{count, number}} unread',
  arrived_one: '{{count}} new update',
  arrived_other: '{{count}} new updates',
  unseen: {
    events_one: 'New update',
    events_other: '{{count}} new updates',
    messages_one: 'New message',
    messages_other: '{{count}} new messages',
    addenda_one: 'New addendum',
    addenda_other: '{{count}} new addenda',
  },
  seeAll: 'See them all',
  today: 'Today',
  yesterday: 'Yesterday',
  older: 'Older updates are in each repair’s timeline.',
  markAllRead: 'Mark all read',
  empty: 'No updates yet',
  emptyHelp: {
    customer: 'When a shop moves your repair along or writes to you, it shows here.',
    staff: 'New requests, answers and messages from customers show here.',
  },
  about: '{{device}} · {{name}}',
  moves: {
    submitted: 'New request',
    accepted: 'Booking accepted',
    checked_in: 'Device checked in',
    diagnosing: 'Diagnosis under way',
    info_needed: 'A question for you',
    repairing: 'Repair under way',
    ready: 'Ready to pick up',
    collected: 'Device collected',
    cancelled: 'Booking cancelled',
    declined: 'Request declined',
  },
  message: 'New message',
  photo: 'Sent a photo',
  addendum: 'New addendum',
} as const;
