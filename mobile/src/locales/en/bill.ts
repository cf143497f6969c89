export const bill = {
  title: 'Bill',
  money: 'Money',
  edit: 'Edit',
  editNamed: 'Edit the bill',
  none: 'No bill yet',
  estimate: 'Estimate',
  estimateStates: {
    unanswered: 'Not answered',
    lapsed: 'Lapsed',
    approved: 'Approved',
    declined: 'Declined',
  },
  estimateWithTax: 'The whole amount to pay ({{label}} included).',
  paymentRow: '{{kind}} · {{method}}, {{day}}',
  paymentBrief: '{{amount}} · {{method}}',
  balance: {
    open: { due: 'To pay at pickup', owed: 'To be refunded', settled: 'Paid in full' },
    counter: { due: 'To take now', owed: 'To give back', settled: 'Paid in full' },
    closed: { due: 'Unpaid at pickup', owed: 'Not refunded at pickup', settled: 'Paid in full' },
    brief: { due: '{{amount}} due', owed: '{{amount}} to refund', settled: 'Paid' },
  },
  noChargeHelp: 'The record will say that this repair was free.',
  chargeNeeded: 'Add a charge, or choose No charge.',
  startedFrom: {
    estimate: 'Started from the estimate.',
    price: 'Started from the price that the customer was shown.',
  },
  firstLine: 'Repair',
  lineOrigin: 'Line {{line}} origin',
  addDiscount: 'Add a discount',
  discount: 'Discount ({{currency}})',
  currentTax: 'Use the shop’s current tax setting',
  services: 'Services',
  workDoneHint: 'For the customer. They choose whether a buyer sees it.',
  summary: 'Shown to future owners',
  summaryHint: 'One sentence on what was done. Leave out names and anything private.',
  heldMoney: {
    staff: '{{amount}} is noted as paid. If you give it back, note the refund first.',
    customer: 'You have paid {{amount}}. Ask the shop to refund it before you cancel.',
  },
};

export const payments = {
  note: 'Note a payment',
  help: 'Mendlane moves no money. The customer sees what you note.',
  amount: 'Amount ({{currency}})',
  method: { payment: 'Paid by', refund: 'Refunded by' },
  notYet: { payment: 'Not paid yet', refund: 'Not refunded yet' },
  confirm: { payment: 'Note payment', refund: 'Note refund' },
  aboveDue: 'That is {{amount}} more than is due.',
  part: 'Note a part payment',
  remove: {
    title: 'Remove a mistaken entry',
    help: 'The timeline keeps both steps, and the customer is told. You can then note it afresh.',
    choose: 'Choose the entry to remove.',
    confirm: 'Remove it',
  },
};

export const handBack = {
  noCode: 'No code?',
  nothingSaved: 'Nothing is noted yet, the money included. Correct the code, or clear it.',
};

export const corrections = {
  work: 'Correct the work or bill',
  intake: 'Correct the check-in',
  intakeParts: 'Serial, condition, accessories and photos',
  help: 'The customer sees each correction on the timeline.',
  confirm: 'Save correction',
  changed: 'Changed: {{parts}}',
  addMine: 'Add mine',
  discardMine: 'Discard mine',
  addHelp: 'It isn’t saved yet. Add it to what is there, and check the whole before you save.',
  joined: 'Your changes are now beside theirs. Check them, then save.',
  theirSerial: 'They saved the serial as {{serial}}.',
};

export const taxForm = {
  kind: 'Tax on bills',
  none: { title: 'No tax', text: 'Bills show no tax.' },
  added: { title: 'Added on top', text: 'Your prices are before tax, as with a sales tax.' },
  included: { title: 'Included in prices', text: 'Your prices already include it, as with VAT.' },
  label: 'Name of the tax',
  labelHint: 'As bills should show it, such as VAT, GST or Sales tax.',
  percent: 'Rate (%)',
  appliesTo: 'Applies to',
  scopes: { all: 'Parts and labour', parts: 'Parts only' },
  number: 'Tax number',
  numberHint: 'Printed on your receipts, and not shown on your page.',
};
