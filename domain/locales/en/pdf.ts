export const pdf = {
  page: 'Page {{page}} of {{pages}}',
  unprintable:
    '{{mark}} stands for a character that this document cannot print. The Mendlane app shows the full text.',
  warranty_one: '{{count}} day from collection, until {{date}}',
  warranty_other: '{{count}} days from collection, until {{date}}',
  warrantyMonths_one: '{{count}} month from collection, until {{date}}',
  warrantyMonths_other: '{{count}} months from collection, until {{date}}',
} as const;

export const recordPdf = {
  title: 'Service record',
  seeAddenda: 'See the addenda at the end',
  notRecorded: 'Not recorded',
  noWarranty: 'None',
  serial: 'Serial {{serial}}',
  stages: { reported: 'Reported', received: 'Received', done: 'Done' },
  estimate: { approved: 'Agreed', unapproved: 'Estimated' },
  lastEstimate: { declined: '{{amount}} (declined)', open: '{{amount}} (no answer recorded)' },
  charges: { title: 'Charges', kind: 'Type', description: 'Description', amount: 'Amount' },
  moreMessages_one:
    'The thread is too long to print. The Mendlane app shows {{count}} more message.',
  moreMessages_other:
    'The thread is too long to print. The Mendlane app shows {{count}} more messages.',
  slipTerms: 'Terms on the claim slip',
  noReason: 'None given',
  pickupCode: { checked: 'Checked at handover', unchecked: 'Handed over without the code' },
  logs: { events: 'Timeline', messages: 'Messages', addenda: 'Addenda' },
  event: { slot: 'Drop-off {{slot}}', estimate: 'Estimate {{amount}}', withdrawn: 'Withdrawn' },
  author: { customer: '{{name}} (owner)', staff: '{{name}} (shop)' },
  smallPrint:
    'Entered by the shop and the owner, and closed to edits on {{date}}. Anything added later is a dated addendum. An estimate is not a charge, and this record is not a receipt for payment. Times are the shop’s ({{zone}}).',
} as const;
