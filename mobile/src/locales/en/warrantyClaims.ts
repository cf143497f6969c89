export const shopToday = {
  title: 'The shop today',
  changed: 'These details have changed since this repair.',
  standing: {
    unlisted: 'It isn’t taking bookings on Mendlane at the moment.',
    closed: 'It has left Mendlane. These are the details on your record.',
    unknown: 'It may not be taking bookings at the moment.',
  },
};

export const writtenClaim = {
  title: 'Claim your warranty',
  because: {
    unlisted: 'The shop isn’t taking bookings',
    closed: 'The shop has left Mendlane',
    suspended: 'Your account can’t make bookings',
    atLimit: 'You have too many open repairs to book another',
  },
  sent: 'Your warranty still runs. Claim it in writing here: the shop is told, and can answer on this record.',
  keptOnly:
    'It may still be trading, but won’t see what you write here. Note the fault now, so that its date is on your record. Then save the PDF and take it to the shop.',
  field: 'What has gone wrong?',
  hint: 'It’s kept as a dated addendum, which can’t be edited or removed.',
  confirm: 'Add claim',
  added: 'Claim added to the record',
  support: 'Ask Mendlane',
  subject: 'Warranty claim on {{reference}}',
  instead: 'Claim in writing',
};
