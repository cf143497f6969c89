/** What a buyer reads: in the owner's preview, on the shared page and in the PDF. */
export const deviceHistory = {
  title: 'Service history',
  serial: {
    read: 'Serial ending {{ending}}, as read by a shop',
    typed: 'Serial ending {{ending}}, as given by the owner',
    none: 'No serial on record',
  },
  records_one: 'shop record',
  records_other: 'shop records',
  warrantyUntil: 'end of warranty',
  latest: 'latest record',
  repairs: 'Repairs',
  empty: 'No repair of this device is on record in its owner’s account.',
  untitled: 'Repair',
  source: { shop: 'Shop record', owner: 'Added by the owner' },
  origins: {
    original: 'Original part',
    aftermarket: 'Aftermarket part',
    refurbished: 'Refurbished part',
    used: 'Used part',
    unknown: 'Part of another origin',
  },
  warranty: { running: 'In warranty until {{date}}', ended: 'Warranty ended {{date}}' },
  marks: {
    addendum: 'The shop added an addendum later. Ask the owner to show it.',
    model: 'Recorded under another model name than today’s.',
    serial: 'Recorded with another serial, ending {{ending}}.',
    byModelOnly: 'Matched by model alone, from a device that the owner removed.',
  },
  notes: { workDone: 'Work note', parts: 'Parts' },
  promise:
    'Every shop record of this device in its owner’s account is listed. They can’t change or hide one.',
  doubt:
    'The owner can’t change these shop records. Their account also has records of a removed device of this kind, under another name, and no serial shows whether it was this one.',
} as const;
