export const intake = {
  checkSerial: 'The customer gave this. Check it against the device.',
  readSerial: 'Read it off the device, for the service record.',
  checkedSerial: 'Serial at check-in',
  condition: 'Condition',
  accessories: 'Accessories',
  usual: {
    condition: ['No marks', 'Scratches', 'Cracked screen', 'Dents', 'Liquid marks', 'No power'],
    accessories: ['Charger', 'Cable', 'Case', 'SIM card', 'Memory card', 'Stylus', 'Controller'],
  },
};

export const work = {
  outcome: 'Outcome',
  done: 'Work done',
  add: { part: 'Add a part', labour: 'Add labour' },
  description: 'Description',
  lineDescription: 'Line {{line}} description',
  lineAmount: 'Line {{line}} amount',
  removeLine: 'Remove line {{line}}',
  approved: 'Approved estimate',
  excess: '{{amount}} more than the approved estimate',
  warranty: {
    label: { days: 'Warranty days', months: 'Warranty months' },
    use: { days: 'Use days', months: 'Use months' },
    starts: 'From pickup',
    days_zero: 'None',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    months_zero: 'None',
    months_one: '{{count}} month',
    months_other: '{{count}} months',
    fromPickup: {
      days_one: '{{count}}-day warranty from pickup',
      days_other: '{{count}}-day warranty from pickup',
      months_one: '{{count}}-month warranty from pickup',
      months_other: '{{count}}-month warranty from pickup',
    },
  },
};

export const estimate = {
  title: 'The shop sent an estimate',
  question: 'Shall they go ahead at this price?',
  review: 'Review estimate',
  approve: 'Approve',
  approveAfterAll: 'Approve it after all',
  final: 'An approval can’t be taken back.',
  decline: 'Decline',
  declineQuestion: 'Decline {{amount}}?',
  declineHelp: 'The shop will be told, and may send another estimate.',
  sent: 'Answer sent',
  recorded: 'Recorded by the shop',
  withdrawn: 'The shop had recorded it by mistake',
  tooLate: 'Your answer came too late',
  needsConnection: 'Answering needs a connection.',
  state: {
    unanswered: '{{amount}} estimate not answered yet',
    lapsed: '{{amount}} estimate lapsed unanswered',
    approved: '{{amount}} estimate approved',
    declined: '{{amount}} estimate declined',
  },
};
