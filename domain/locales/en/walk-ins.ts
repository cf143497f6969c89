export const walkInMail = {
  link: {
    heading: 'Follow your repair',
    body: '{{shop}} has entered a repair for your {{device}}. You can follow it with no account. Sign in from there to write to the shop and keep the record.',
    button: 'Follow the repair',
  },
  offer: {
    heading: 'Is this your repair?',
    body: '{{shop}} has entered a repair for your {{device}}. Add it to your account to get its updates, write to the shop and keep the record.',
    button: 'See the repair',
  },
  collected: {
    heading: 'Collected',
    body: 'Your {{device}} has been collected from {{shop}}. Sign in to keep its service record and to review the shop.',
    button: 'Keep the record',
  },
  footnote:
    'You get this because {{shop}} entered a repair for you on Mendlane. If it isn’t yours, you can turn these e-mails off. A reply to this e-mail isn’t passed on.',
} as const;

export const tracking = {
  eyebrow: 'Repair {{reference}}',
  status: 'Status',
  dropOff: 'Drop-off',
  readyBy: 'Ready by',
  partsDue: 'Parts expected',
  waitingForParts: 'The shop is waiting for parts for your device.',
  estimate: 'Estimate',
  due: 'Amount due',
  progress: 'Progress',
  stages: { accepted: 'Booked', checked_in: 'Checked in', repairing: 'Repair', ready: 'Ready' },
  now: {
    submitted: 'The shop has your request.',
    accepted: 'The shop is expecting your device. Back it up before you go.',
    checked_in: 'The shop has your device, and will look at it soon.',
    diagnosing: 'The shop is finding out what is wrong.',
    info_needed: 'The shop has a question. Sign in to answer it, or get in touch with them.',
    repairing: 'The shop is working on your device.',
    ready: 'Your device is ready to collect.',
    collected: 'Your device has been collected.',
    cancelled: 'This repair was cancelled.',
    declined: 'The shop couldn’t take this repair on.',
  },
  answered: 'The shop has noted your answer, and will carry on soon.',
  estimateOpen:
    'The estimate is waiting for your answer. Sign in to give it, or get in touch with the shop.',
  shopClosed:
    'This shop has left Mendlane, so this page won’t be updated. Please contact it directly.',
  call: 'Call {{phone}}',
  claim: {
    open: {
      button: 'Sign in to answer or write',
      note: 'Signing in adds this repair to your Mendlane account and ends this link. It’s free, and takes only an e-mail address.',
    },
    closed: {
      button: 'Sign in to keep the record',
      note: 'Signing in adds this service record and its warranty to your Mendlane account, and ends this link.',
    },
  },
  ended: {
    heading: 'This link no longer works',
    body: 'If you have signed in from it, the repair is now in your account.',
    note: 'Otherwise, ask the shop for a new link.',
    button: 'Open Mendlane',
  },
} as const;

export const contactUnsubscribe = {
  on: {
    heading: 'Turn off e-mail updates?',
    body: 'We’ll stop e-mailing you about repairs that {{shop}} enters, even when a device is ready.',
    note: 'The link to your repair keeps working.',
  },
  off: {
    heading: 'E-mail updates are off',
    body: 'We won’t e-mail you about repairs that {{shop}} enters.',
    note: 'A repair that you add to a Mendlane account follows that account’s settings.',
  },
} as const;
