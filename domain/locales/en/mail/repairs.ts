export const moveMail = {
  submitted: {
    heading: 'New request',
    body: '{{customer}} would like {{shop}} to repair their {{device}}.',
  },
  accepted: {
    heading: 'Booking accepted',
    body: '{{shop}} is expecting your {{device}}. Back it up before you go. The attached file adds the drop-off to your calendar.',
  },
  declined: {
    heading: 'Request declined',
    body: '{{shop}} can’t take on your {{device}}. You can send the same request to another shop.',
    button: 'Try another shop',
  },
  cancelled: {
    heading: 'Repair cancelled',
    body: 'The booking for the {{device}} with {{other}} has been cancelled.',
  },
  checked_in: { heading: 'Checked in', body: '{{shop}} now has your {{device}}.' },
  diagnosing: {
    heading: 'Diagnosis under way',
    body: '{{shop}} is finding out what is wrong with your {{device}}.',
  },
  info_needed: {
    heading: 'Your answer is needed',
    body: '{{shop}} has a question. Work on your {{device}} waits until you reply.',
    button: 'Reply to the shop',
  },
  repairing: { heading: 'Repair under way', body: '{{shop}} is working on your {{device}}.' },
  ready: {
    heading: 'Ready for pickup',
    body: 'You can collect your {{device}} from {{shop}}. Show this code at the counter.',
  },
  collected: {
    heading: 'Collected',
    body: 'Your {{device}} has been collected from {{shop}}. Its service record is in your history.',
    button: 'View the record',
  },
} as const;

export const eventMail = {
  /** By who reads it. */
  reschedule: {
    staff: {
      heading: 'Drop-off rescheduled',
      body: '{{customer}} will bring their {{device}} at a new time.',
    },
    customer: {
      heading: 'Drop-off rescheduled',
      body: 'Your drop-off at {{shop}} has a new time. The attached file updates your calendar.',
    },
  },
  estimate: {
    heading: 'New estimate',
    body: '{{shop}} has priced the work on your {{device}}. Please approve or decline it.',
  },
  /** By who entered the answer. */
  estimate_approved: {
    staff: {
      heading: 'Estimate approved',
      body: '{{shop}} has recorded that you approved the estimate. If that is wrong, send them a message.',
    },
    customer: {
      heading: 'Estimate approved',
      body: '{{customer}} has approved the estimate for their {{device}}.',
    },
  },
  estimate_declined: {
    staff: {
      heading: 'Estimate declined',
      body: '{{shop}} has recorded that you declined the estimate. If that is wrong, send them a message.',
    },
    customer: {
      heading: 'Estimate declined',
      body: '{{customer}} has declined the estimate for their {{device}}.',
    },
  },
  decision_withdrawn: {
    heading: 'Decision taken back',
    body: '{{shop}} had recorded an answer from you to the estimate by mistake, and has taken it back.',
  },
  ready_by: {
    heading: 'New ready-by date',
    body: '{{shop}} expects to have your {{device}} ready by {{date}}.',
  },
  ready_by_withdrawn: {
    heading: 'Ready-by date withdrawn',
    body: '{{shop}} can’t yet say when your {{device}} will be ready.',
  },
  parts_awaited: {
    heading: 'Waiting for parts',
    body: '{{shop}} is waiting for parts for your {{device}}. You don’t need to do anything.',
  },
  parts_wait_ended: {
    heading: 'No longer waiting for parts',
    body: '{{shop}} is no longer waiting for parts for your {{device}}.',
  },
  address_changed: {
    heading: 'The shop has a new address',
    body: '{{shop}} has changed its address. Use the one below when you next go there about your {{device}}.',
  },
  drop_off_stranded: {
    heading: 'Your drop-off needs a new time',
    body: '{{shop}} has changed its hours, and is now closed at the time booked for your {{device}}. Please choose another.',
    button: 'Choose a new time',
  },
  drop_off_restored: {
    heading: 'Your drop-off stands after all',
    body: '{{shop}} has changed its hours again, and is open at the time booked for your {{device}}.',
  },
  payment_removed: {
    heading: 'Payment entry removed',
    body: '{{shop}} had noted a payment or refund for your {{device}} by mistake, and has removed it.',
  },
  assigned: {
    heading: 'Assigned to you',
    body: 'A colleague has given you the repair of the {{device}}.',
  },
  intake_corrected: {
    heading: 'Check-in corrected',
    body: '{{shop}} has corrected what it noted when it took in your {{device}}.',
  },
  work_corrected: {
    heading: 'Work or bill corrected',
    body: '{{shop}} has corrected the details of its work on your {{device}}.',
  },
  addendum: {
    heading: 'A note was added',
    body: '{{other}} has added a note beside the service record of the {{device}}. The record itself is unchanged.',
    button: 'View the record',
  },
} as const;

export const reminderMail = {
  unanswered: {
    staff: {
      heading: 'A request is waiting',
      body: '{{customer}} is still waiting to hear about their {{device}}, and may now try another shop.',
    },
    customer: {
      heading: 'No answer yet',
      body: '{{shop}} hasn’t answered about your {{device}}. You can keep waiting, or send the same request to another shop.',
      button: 'Try another shop',
    },
  },
  dropOff: {
    heading: 'Your drop-off is coming up',
    body: '{{shop}} is expecting your {{device}}. Back it up and sign out of your accounts first, and never send a passcode in a message.',
    button: 'View or reschedule',
  },
  missed: {
    heading: 'Missed your drop-off?',
    body: '{{shop}} hasn’t checked in your {{device}}. Your booking is still open, so choose a new time or cancel it. If you did hand it in, send them a message.',
    button: 'Choose a new time',
  },
  uncollected: {
    heading: 'Still waiting for pickup',
    body: 'Your {{device}} is waiting for you at {{shop}}. Show this code at the counter.',
  },
  unread: {
    heading_one: 'An unread message',
    heading_other: '{{count}} unread messages',
    all: '{{other}} has written about the {{device}}.',
    latest: '{{other}} has written about the {{device}}. These are the latest.',
    photo: 'Sent a photo',
    button: 'Read and reply',
  },
} as const;

export const repairMail = {
  subject: '{{heading}}: {{device}} · {{reference}}',
  unnamedCustomer: 'The customer',
  otherSerial: 'It’s not the one that you gave. Open the repair to compare them.',
  unsignedNote: 'Note',
  slot: '{{date}}, {{time}} shop time',
  anyTime: 'Any time',
  noDate: 'No date for now',
  until: 'Until {{date}}',
  button: { view: 'View the repair', answer: 'Answer the request', review: 'Review the estimate' },
  footnote: {
    staff:
      'You get this because you work at {{shop}}. To answer, use Mendlane: a reply to this e-mail isn’t passed on.',
    customer:
      'You get this because you booked a repair at {{shop}}. To answer, use Mendlane: a reply to this e-mail isn’t passed on.',
  },
  calendar: {
    summary: 'Drop off {{device}} at {{shop}}',
    description: 'Mendlane repair {{reference}}. Back up your device before you go.',
  },
} as const;
