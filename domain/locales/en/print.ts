export const receiptPdf = {
  title: 'Receipt',
  number: 'No. {{number}}',
  heading: 'Receipt no. {{number}}',
  date: 'Date',
  customer: 'Customer',
  addressee: '{{name}}',
  taxNumber: 'Tax number {{number}}',
  work: 'Work',
  smallPrint:
    'Issued by {{shop}}. Payments are as the shop had noted them when the device was collected. Mendlane moves no money.',
} as const;

export const billPdf = {
  subtotal: 'Subtotal',
  payments: 'Payments',
  noPayments: 'None noted',
  balance: { due: 'Still due', owed: 'Owed to the customer' },
  settled: 'Paid in full',
} as const;

export const slipPdf = {
  title: 'Claim slip',
  follow: 'Follow your repair',
  followHelp: {
    tracking: 'Scan this with your phone’s camera. You don’t need an account.',
    account: 'Scan this with your phone’s camera to open it in Mendlane.',
  },
  received: 'Received',
  terms: 'Terms',
  signature: 'Customer’s signature',
  smallPrint: 'Keep this slip, and bring it when you collect. An estimate is not a charge.',
} as const;

export const tagPdf = { title: 'Device tag' } as const;

export const posterPdf = {
  title: 'Poster',
  headline: 'Something broken?\nLet’s mend it.',
  lead: 'Book your repair with us from your phone, day or night.',
  action: 'Scan to book a repair',
  steps: {
    book: { title: 'Book', text: 'Say what’s wrong and pick a time to drop it off.' },
    follow: { title: 'Follow', text: 'See each step, and hear the moment it’s ready.' },
    keep: { title: 'Collect', text: 'Your receipt and service record stay with you.' },
  },
} as const;
