export const common = {
  appName: 'Mendlane',
  pageTitle: '{{title}} · Mendlane',
  back: 'Back',
  close: 'Close',
  next: 'Next',
  continue: 'Continue',
  save: 'Save',
  saved: 'Saved',
  edit: 'Edit',
  editNamed: 'Edit {{name}}',
  notNow: 'Not now',
  tryAgain: 'Try again',
  loading: 'Loading',
  optional: 'Optional',
  choose: 'Choose',
  unknown: 'Other',
  search: 'Search',
  clearSearch: 'Clear search',
  noMatches: 'Nothing matches that.',
  step: 'Step {{step}} of {{total}}',
  listSeparator: ', ',
  counter: '{{used}} / {{limit}}',
  unread_one: '{{count}} unread update',
  unread_other: '{{count}} unread updates',
  unsaved: {
    title: 'Leave without saving?',
    text: 'What you changed here will be lost.',
    stay: 'Keep editing',
    leave: 'Discard',
  },
  otherTab: {
    title: 'Mendlane is open in another tab',
    text: 'It works in one tab at a time, so your saved repairs stay in step.',
    reclaim: 'Use it here',
  },
};

export const failure = {
  loadTitle: 'That didn’t load',
  unexpected: 'Something went wrong. Please try again.',
  offline: {
    title: 'You’re offline',
    text: 'This needs a connection. Try again when you’re back online.',
  },
  unreachable: {
    title: 'Mendlane isn’t answering',
    text: 'It may be down, its certificate may not be valid, or this network may want a sign-in.',
  },
  timeout: { title: 'Mendlane isn’t answering', text: 'No reply came in time. Please try again.' },
  trouble: { title: 'Mendlane is having trouble' },
  updating: { title: 'Updating' },
  unconfirmed: {
    title: 'Nothing here when last checked',
    text: 'There may be something new by now.',
    action: 'Check again',
  },
  savedData: '{{cause}}. Showing what was saved {{age}}.',
  noDialler: 'This device can’t make calls. The number is {{phone}}.',
  noMail: 'No e-mail app opened. Write to {{address}}.',
  noBrowser: 'No browser could open {{url}}.',
  noMaps: 'No maps app could be opened.',
};

export const time = {
  today: 'today',
  tomorrow: 'tomorrow',
  yesterday: 'yesterday',
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
  dayAndTime: '{{day}}, {{time}}',
  weekdays: {
    mon: 'Monday',
    tue: 'Tuesday',
    wed: 'Wednesday',
    thu: 'Thursday',
    fri: 'Friday',
    sat: 'Saturday',
    sun: 'Sunday',
  },
};

export const units = {
  km: '{{value, number}} km',
  mi: '{{value, number}} mi',
  money: '{{value, currency}}',
  percent: '{{value, number(style: percent)}}',
};
