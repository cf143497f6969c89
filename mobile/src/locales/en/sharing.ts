export const sharing = {
  action: 'Share history',
  actionHelp: 'For a buyer: a link, a QR code and a PDF.',
  title: 'Share history',
  preview: 'This is what a buyer will see',
  previewHelp:
    'Your name, prices, messages and photos are left out. Anyone with the link can open it.',
  showNotes: 'Show the work note and part names',
  showNotesOf: 'Show the work note and part names of {{reference}}',
  make: 'Make a link',
  makeAnother: 'Make another link',
  makeHelp: 'It lasts {{days}} days, and you can revoke it.',
  needsConnection: 'Making a link needs a connection.',
  links: 'Your links',
  made: 'Made {{date}}',
  until: 'Works until {{date}}',
  notes_zero: 'Shows no work notes',
  notes_one: 'Shows the notes of {{count}} record',
  notes_other: 'Shows the notes of {{count}} records',
  link: {
    title: 'Link for a buyer',
    code: 'QR code of the link',
    send: 'Share link',
    subject: 'Service history of {{device}}',
    pdf: 'Save history as PDF',
    pdfName: '{{device}} service history.pdf',
  },
  revoke: {
    action: 'Revoke link',
    question: 'Revoke this link?',
    help: 'It stops working at once, as does the QR code on any PDF that you saved with it.',
    keep: 'Keep it',
    done: 'Link revoked',
  },
};

export const addedRepair = {
  section: 'Repairs made elsewhere',
  add: 'Add a repair made elsewhere',
  edit: 'Edit repair',
  help: 'Anyone you share this history with sees it, marked “Added by the owner”.',
  fields: {
    services: 'What was repaired?',
    date: 'Date of the repair',
    shopName: 'Who repaired it?',
    summary: 'What was done?',
    photoPaths: 'Photos',
  },
  receiptHint: 'Add its receipt. Only you can see these.',
  photos_one: '{{count}} photo',
  photos_other: '{{count}} photos',
  remove: {
    action: 'Remove repair',
    question: 'Remove this repair?',
    help: 'It goes from the device’s history, with its photos.',
    keep: 'Keep it',
    done: 'Repair removed',
  },
};

export const serialCheck = {
  title: 'The serial differs from the booking',
  customer: 'The shop read {{read}} off the device, and you gave {{booked}}.',
  staff: 'The device has {{read}}, and the customer gave {{booked}}. They see this too.',
  typing: 'The customer gave {{booked}}. They’ll be told that the two differ.',
  adopt: 'Save the shop’s serial to my device',
};
