export const slots = {
  anyTime: 'Any time',
  shopTime: 'Shop time',
  inShopTime: '{{time}} shop time',
  days: 'Day',
  times: 'Time',
  calendar: 'Pick a date',
  jump: 'Jump to a day',
  noneThatDay: 'There are no drop-off times on that day. Pick another.',
  none: 'The shop has no opening hours in the next two weeks.',
};

export const booking = {
  title: 'Book a repair',
  limitAction: 'See my repairs',
  gone: {
    title: 'This shop can no longer take this booking',
    text: 'Choose another shop, and what is filled in so far comes with you.',
    action: 'Find another shop',
  },
  device: {
    removed: 'You removed this device. Booking with these details adds it to My devices again.',
    question: 'Which device is it?',
    saved: 'Your devices',
    showAll: 'Show all {{total}} devices',
    another: 'A different device',
    anotherHelp: 'We’ll save it for next time.',
    notRepaired: 'This shop doesn’t repair this kind',
    kind: 'Kind of device',
    kindsNotTaken: '{{shop}} doesn’t repair the kinds that are greyed out.',
    brand: 'Brand',
    model: 'Model',
    serial: 'Serial number',
    serialHint: 'It ties the service record to this exact device.',
  },
  issue: {
    question: 'What’s wrong with it?',
    label: 'Describe the problem',
    example: 'What happens, and when did it start?',
    slot: 'Preferred drop-off',
    slotGone: '{{slot}} is no longer available. Pick another time, or go on with “Any time”.',
  },
  duplicate: {
    title: 'This device is already booked',
    help: 'Book again only if this is another device, or a separate job.',
    confirm: 'Book anyway',
  },
  duplicateUnsent: {
    title: 'You have an unsent request for this device',
    help: 'This one will take its place.',
    confirm: 'Replace it',
  },
  review: {
    question: 'Does this look right?',
    shop: 'Shop',
    device: 'Device',
    issue: 'Issue',
    next: 'The shop will confirm a drop-off time. Booking is free, and you can cancel until you hand the device over.',
    submit: 'Submit',
  },
};

export const follows = {
  again: 'Booked again from {{reference}}',
  warranty: 'Warranty claim on {{reference}}',
  unknown: 'Follows {{reference}}',
  drop: 'Remove the link to this record',
  open: 'Open the earlier record',
  elsewhere: 'That record is another shop’s',
};

export const queued = {
  title: 'Your request',
  pending: 'Pending',
  waiting: 'Sends when you’re back online',
  sending: 'Sending to the shop…',
  kept: 'It’s saved on this device, and goes out while Mendlane is open.',
  refused: 'Not sent',
  refusedHelp: 'The shop hasn’t seen this request. Edit it and submit again, or discard it.',
  discard: 'Discard',
  discardQuestion: 'Discard this request?',
  discardHelp: 'Its description and photos are removed from this device.',
  tooLate: 'That request is already on its way.',
  late: {
    told: 'The shop already had it. Your changes go as a message.',
    opening: 'I’ve changed my request:',
    device: 'Device: {{device}}',
    slot: 'Preferred drop-off: {{slot}}',
  },
};
