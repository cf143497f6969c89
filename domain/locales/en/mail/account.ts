export const signInMail = {
  code: {
    subject: '{{code}} is your Mendlane sign-in code',
    heading: 'Your sign-in code',
    body: 'Enter this code in Mendlane. It works once, for {{minutes}} minutes.',
    footnote:
      'If you didn’t ask for it, you can ignore this e-mail. Never share it: no repair shop needs it.',
  },
  locked: {
    subject: 'This Mendlane account can’t be opened',
    heading: 'This account is deleted',
    body: 'You can’t sign in to a deleted account. Its data is erased {{days}} days after the deletion, or up to {{latestDays}} while a shop still has a device. After that, this address can open a new, empty account.',
    footnote: 'If you didn’t try to sign in, you can ignore this e-mail.',
  },
} as const;

export const emailChangeMail = {
  code: {
    subject: '{{code}} confirms your new address for Mendlane',
    heading: 'Confirm your new address',
    body: 'Enter this code in Mendlane to move your account to this address. It works once, for {{minutes}} minutes.',
    footnote:
      'If you didn’t ask for it, you can ignore this e-mail. Never share it: no repair shop needs it.',
  },
  taken: {
    subject: 'This address already has a Mendlane account',
    heading: 'This address is in use',
    body: 'Someone asked to move another Mendlane account to this address, which already has one. Nothing has changed. Two accounts can’t be joined, and a deleted account keeps its address until its data is erased.',
    footnote: 'If it wasn’t you, you can ignore this e-mail. They weren’t told about your account.',
  },
  notice: {
    subject: 'Your Mendlane e-mail address was changed',
    heading: 'Your address was changed',
    body: 'Your Mendlane account now uses {{email}}. Sign-in codes and updates go there, and this address no longer opens the account.',
    footnote:
      'If it wasn’t you, open Profile on a device that is still signed in, sign out the others and change it back. Or write to {{support}}.',
  },
} as const;

export const deletionMail = {
  confirmation: {
    subject: 'Your Mendlane account is deleted',
    heading: 'Your account is deleted',
    body: 'You’ve been signed out everywhere, and the account can’t be opened again.',
    erasure: 'Your personal data will be erased in {{days}} days.',
    erasureWaits:
      'Erasure of your personal data waits while a device is still at the shop, for {{latestDays}} days at most.',
    keep: 'Keep this e-mail: it has what you need to collect from the shop.',
    footnote:
      'After the erasure, this address can open a new, empty account. If you didn’t ask for this, write to {{support}}.',
  },
  shopClosed: {
    subject: 'The shop has closed: {{device}} · {{reference}}',
    heading: 'The shop has closed',
    body: '{{shop}} has closed on Mendlane while it has your {{device}}. Nobody there reads messages in the app now, so call or visit them to get it back.',
    footnote: 'If you can’t reach them, write to {{support}}.',
  },
} as const;

export const suspensionMail = {
  imposed: {
    subject: 'Your Mendlane account can’t make new bookings',
    heading: 'New bookings are suspended',
    body: 'Mendlane has stopped new bookings from your account. Your open repairs carry on, and your records stay yours.',
    footnote: 'If you think this is a mistake, write to {{support}}.',
  },
  lifted: {
    subject: 'You can book on Mendlane again',
    heading: 'You can book again',
    body: 'The suspension of your account has been lifted.',
    footnote: 'If you have a question, write to {{support}}.',
  },
} as const;
