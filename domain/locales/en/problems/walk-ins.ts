export const walkIns = {
  contact_name_needed: 'Enter the customer’s name.',
  shop_not_approved: 'Your shop can enter repairs once it is approved.',
  daily_walk_in_limit: 'Your shop has entered its {{limit}} repairs for the day. $t(retry)',
  not_past_customer: 'That isn’t one of your shop’s customers. Search for them again.',
  not_their_record: 'That isn’t one of this customer’s records at your shop.',
  no_contact: 'This customer’s details are no longer the shop’s to change.',
  only_owner_erases: 'Only the shop’s owner can erase a customer.',
  entry_not_correctable:
    'Only the device and fault of a walk-in that is checked in can be corrected.',
  too_late_to_void: 'An entry can be voided only until work begins or the customer claims it.',
  link_ended:
    'This link no longer works. The repair may already be in an account, or have a new link.',
  only_customers_claim: 'You’re signed in as a business. Only a customer account can add a repair.',
  claim_other_address:
    'The shop took another e-mail address for this repair. Sign in with that one, or ask the shop to correct it.',
  claim_past_limit:
    'You’ve reached the limit of {{count}} active repairs. Collect or cancel one to add this one.',
} as const;
