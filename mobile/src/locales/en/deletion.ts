export const deletion = {
  title: 'Delete my data',
  help: 'Close your account for good',
  heading: 'Delete your Mendlane account and data',
  signInHelp:
    'First sign in with the account’s e-mail address, so we know it’s you. Nothing is deleted until you confirm.',
  signIn: 'Sign in to continue',
  final: 'This can’t be undone',
  finalHelp: 'The account for {{email}} closes for good.',
  whatHappens: 'What happens',
  terms: {
    locked: {
      title: 'Your account locks at once',
      text: 'You’re signed out everywhere and can’t sign in again. Bookings not yet dropped off are cancelled, your reviews are removed, and anything unsent is discarded.',
    },
    erased: {
      title: 'Your data is erased after {{days}} days',
      text: 'Your name, e-mail, phone number and saved devices go, with the serial numbers, photos, messages and all you wrote on repairs you booked. If a shop still has your device this waits, but never past day {{latestDays}}.',
    },
    kept: {
      title: 'Shops keep a record without your name',
      text: 'It shows the device’s kind, brand and model, the timeline, the work and the price. If you worked at a shop, what you wrote for it stays too.',
    },
  },
  atShop: 'Still at a shop',
  atShopHelp_one:
    'You can still collect it, but you’ll get no more updates. We’ll e-mail you the pickup code.',
  atShopHelp_other:
    'You can still collect them, but you’ll get no more updates. We’ll e-mail you the pickup codes.',
  cancelled: 'Will be cancelled',
  warranties: 'Still under warranty',
  warrantyUntil: 'Until {{date}}',
  warrantiesHelp_one:
    'You won’t be able to claim in the app. Save its record as a PDF first, to show the shop.',
  warrantiesHelp_other:
    'You won’t be able to claim in the app. Save their records as PDFs first, to show the shops.',
  lost: 'You’ll lose',
  records_one: '{{count}} service record',
  records_other: '{{count}} service records',
  recordsHelp: 'Your history can’t be moved to a new account.',
  savedDevices_one: '{{count}} saved device',
  savedDevices_other: '{{count}} saved devices',
  savedDevicesHelp: 'Serial numbers go too.',
  changed: 'Something has just changed',
  changedHelp: 'Nothing is deleted yet. Read the list again before you go on.',
  code: 'Pickup code {{pickupCode}}',
  shop: {
    title: 'Your shop',
    stays: { title: 'You leave {{name}}', text: 'The shop and its repairs carry on without you.' },
    passes: {
      title: '{{name}} passes to {{heirName}}',
      text: 'They’ve been on the team longest. To choose someone else, make them the owner in Team first.',
    },
    closes: {
      title: '{{name}} closes',
      text: 'Nobody else is on the team, so customers can no longer find or book it.',
    },
    unknown: {
      title: 'You leave {{name}}',
      text: 'To see what happens to the shop, update Mendlane first.',
    },
    requests_one: '{{count}} booking is called off',
    requests_other: '{{count}} bookings are called off',
    requestsHelp: 'We’ll tell each customer.',
    devices_one: 'You still have {{count}} customer’s device',
    devices_other: 'You still have {{count}} customers’ devices',
    devicesHelp_one:
      'Please hand it back first. Afterwards nobody can update its repair, and it’s cancelled on day {{latestDays}}.',
    devicesHelp_other:
      'Please hand them back first. Afterwards nobody can update their repairs, and they’re cancelled on day {{latestDays}}.',
    invites_one: '{{count}} invite is withdrawn',
    invites_other: '{{count}} invites are withdrawn',
    invitesHelp: 'If someone joins first, the shop passes to them and stays open.',
    records_one: 'The shop’s {{count}} record closes with it',
    records_other: 'The shop’s {{count}} records close with it',
    recordsHelp: 'Customers keep their own. For your books, export them from Records first.',
    ownPhone: 'Its phone number is also yours',
    ownPhoneHelp:
      'It leaves the shop’s page when your data is erased, unless the new owner says it’s the shop’s. To be sure, change it first.',
  },
  downloadFirst: 'Keep a copy before you go',
  keep: 'Keep account',
  question: 'Delete your data?',
  word: 'DELETE',
  typeWord: 'Type {{word}} to confirm',
  wrongWord: 'Type the word {{word}} to go ahead.',
};

export const farewell = {
  title: 'Your account is closed',
  text: 'You’re signed out everywhere, and this device is cleared. Thank you for using Mendlane.',
  next: 'What’s next',
  mail: 'A confirmation is on its way',
  mailHelp: 'Keep that e-mail as your record of this request.',
  erasedOn: 'Your data is erased on {{date}}',
  erasedBy: 'Your data is erased by {{date}}',
  erasedHelp: 'After that, the same address can open a new, empty account.',
  done: 'Done',
  unconfirmed: 'We couldn’t confirm the deletion',
  unconfirmedHelp:
    'You’re signed out, and this device is cleared. If the deletion went through, an e-mail is on its way. If none comes, sign in and try again.',
};
