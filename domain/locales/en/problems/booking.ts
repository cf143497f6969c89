export const booking = {
  shop_unavailable: 'This shop isn’t taking bookings right now.',
  kind_not_repaired: 'This shop doesn’t repair that kind of device.',
  slot_unavailable: 'That time has passed or is outside the shop’s hours. Choose another.',
  repair_limit:
    'You’ve reached the limit of {{count}} active repairs. Collect or cancel one to book another.',
  already_booked: 'This device already has an open repair.',
  not_in_warranty: 'That repair has no warranty running at this shop. Book a new repair instead.',
  issue_too_short: 'Describe the problem in at least {{count}} characters.',
  only_customers_book: 'Only a customer account can book a repair.',
  account_suspended: 'Your account can’t make new bookings.',
  suspended_because: 'Your account can’t make new bookings. The reason given: {{reason}}',
  not_your_record: 'That isn’t one of your service records.',
} as const;
