export const historyPage = {
  readOnly: 'Read-only',
  check: {
    label: 'Type the device’s serial',
    action: 'Check',
    blank: {
      title: 'Type the serial first',
      text: 'Look in the device’s settings, or on its case.',
    },
    read: { title: 'The serial matches', text: 'A shop read this serial off the device.' },
    typed: {
      title: 'The serial matches what the owner gave',
      text: 'No shop has read it off the device.',
    },
    earlier: {
      title: 'This serial is on only some of the records',
      text: 'The owner has saved another one for the device. Ask them why.',
    },
    other: {
      title: 'The serial doesn’t match',
      text: 'Check your typing. If it’s right, this is another device’s history.',
    },
    limited: 'The serial wasn’t checked',
  },
  expires: 'This link works until {{date}}, unless the owner ends it sooner.',
  ended: {
    heading: 'This link has ended',
    body: 'A link to a service history lasts {{days}} days, and the device’s owner can end it sooner. Ask them for a new one.',
    note: 'If you have only just been given it, check that you copied all of it.',
  },
} as const;

export const historyPdf = {
  marks: 'Take note',
  check: 'Check this document',
  scan: 'Scan the code to see the same history on Mendlane, and to check the device’s serial. Trust this page only if the two agree. The link works until {{date}}.',
  noLink: 'This copy has no code to check it by. Ask the owner to share the history from Mendlane.',
} as const;
