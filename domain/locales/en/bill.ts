export const partOrigins = {
  original: 'Original',
  aftermarket: 'Aftermarket',
  refurbished: 'Refurbished',
  used: 'Used',
  unknown: 'Other origin',
} as const;

export const paymentMethods = {
  card: 'Card',
  cash: 'Cash',
  transfer: 'Transfer',
  other: 'Other',
  unknown: 'Other',
} as const;

export const paymentKinds = { deposit: 'Deposit', payment: 'Payment', refund: 'Refund' } as const;

export const correctedParts = {
  device: 'Device',
  issue: 'Fault',
  serial: 'Serial number',
  condition: 'Condition',
  accessories: 'Accessories',
  photos: 'Photos',
  outcome: 'Outcome',
  services: 'Services',
  workDone: 'Work done',
  summary: 'Summary',
  lines: 'Charges',
  discount: 'Discount',
  tax: 'Tax',
  warranty: 'Warranty',
  unknown: 'Other details',
} as const;

export const billRows = {
  discount: 'Discount',
  taxAdded: {
    all: '{{label}} {{percent}}',
    parts: '{{label}} {{percent}} on parts',
    unknown: '{{label}} {{percent}}',
  },
  taxIncluded: {
    all: 'Includes {{label}} {{percent}}',
    parts: 'Includes {{label}} {{percent}} on parts',
    unknown: 'Includes {{label}} {{percent}}',
  },
  total: 'Total',
  noCharge: 'No charge',
  noBill: 'No bill',
  totalChanged: 'Total: was {{from}}, now {{to}}',
} as const;
