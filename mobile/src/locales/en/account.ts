export const welcome = {
  find: {
    title: 'A good repair shop, right around the corner',
    text: 'See who fixes your device, when they are open and how long they take.',
    first: 'Close by',
    second: 'Open now',
  },
  follow: {
    title: 'Follow every step, without phoning',
    text: 'Book in a minute, then see each update and message the shop until pickup.',
    first: 'On the bench',
    second: 'Ready for pickup',
  },
  keep: {
    title: 'Every repair, on the record for good',
    text: 'What was done, by whom and for how much, there whenever you need it.',
    first: 'Read-only',
    second: 'Kept for you',
  },
  slide: 'Slide {{step}} of {{total}}. Show the next',
  start: 'Find a shop',
};

export const signIn = {
  title: 'Sign in',
  emailQuestion: 'What’s your e-mail?',
  emailHelp: 'We’ll send you a one-time code. New here? The same code opens your account.',
  email: 'E-mail address',
  emailExample: 'name@example.com',
  noPassword: 'No password to remember, and we only write to you about your repairs.',
  sendCode: 'Send code',
  codeQuestion: 'Check your e-mail',
  codeHelp: 'Enter the code we sent to {{email}}. It works for {{minutes}} minutes.',
  code: 'One-time code',
  verify: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{time}}',
  otherAddress: 'Use another e-mail address',
  resent: 'A new code is on its way',
  retryIn: 'Try again in {{time}}',
  usedUp: {
    title: 'That code’s tries are used up',
    text: 'It stopped working after {{tries}} wrong tries. Send a new one to carry on.',
  },
  ended: 'Your session has ended',
  paused: {
    title: 'Please wait a little',
    send: 'Codes were asked for too often. You can get another when the timer ends.',
    verify: 'There were too many wrong codes. You can try again when the timer ends.',
  },
};

export const role = {
  title: 'Your account',
  question: 'What brings you here?',
  help: 'You can change this until you book a repair or set up a shop.',
  customer: { title: 'I’m a customer', text: 'Find a shop, book a repair and follow it.' },
  staff: { title: 'I’m a business', text: 'List my repair shop and run its queue.' },
  name: 'Your name',
  nameHint: 'So the people on your repairs know who they’re talking to.',
};

export const profile = {
  title: 'Profile',
  customer: 'Customer',
  staff: 'Business',
  details: 'Your details',
  name: 'Name',
  phone: 'Phone number',
  phoneHint: 'Only a shop that you book with can see it.',
  account: 'Account',
  switchTo: { customer: 'Switch to a customer account', staff: 'Switch to a business account' },
  switchHint: 'Possible until you have a repair or a shop',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutHelp:
    'Saved repairs are removed from this device. They’ll be back when you sign in, but unfinished drafts won’t.',
};

export const sessions = {
  title: 'Signed-in devices',
  help: 'See where you’re signed in',
  thisDevice: 'This device',
  otherDevices: 'Other devices',
  unknown: 'Unknown device',
  browserOn: '{{browser}} on {{system}}',
  kind: { app: 'Mendlane app', browser: 'Web browser' },
  inUse: 'In use now',
  signedIn: 'Signed in {{day}}',
  lastUsed: 'Last used {{age}}',
  none: 'No other devices',
  noneHelp: 'You’re signed in only here.',
  advice:
    'Leaving a phone or laptop at a shop? Sign it out here. A device unused for {{days}} days is signed out for you.',
  one: {
    action: 'Sign out {{name}}',
    question: 'Sign out {{name}}?',
    help: 'It loses access now. Its saved repairs are removed when it next connects.',
    done: 'Device signed out',
  },
  others: {
    action: 'Sign out all other devices',
    question: 'Sign out all other devices?',
    help: 'They lose access now, and you stay signed in here.',
    done: 'Other devices signed out',
  },
};
