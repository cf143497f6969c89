export const slots = {
  anyTime: 'Any time',
  shopTime: 'Shop time',
  inShopTime: '{{time}} shop time',
  days: 'Day',
  times: 'Time',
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
  },
  review: {
    question: 'Does this look right?',
    shop: 'Shop',
    device: 'Device',
    issue: 'Issue',
    next: 'The shop will confirm a drop-off time. Booking is free, and you can cancel until you hand the device over.',
    submit: 'Submit',
    sent: 'Request sent',
  },
};

export const follows = {
  again: 'Booked again from {{reference}}',
  warranty: 'Warranty claim on {{reference}}',
  drop: 'Remove the link to this record',
  open: 'Open the earlier record',
  elsewhere: 'That record is another shop’s',
};
