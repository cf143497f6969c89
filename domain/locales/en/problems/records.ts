export const records = {
  repair_open: 'This repair is still open. Send a message instead.',
  device_limit: 'You’ve reached the limit of {{count}} saved devices. Remove one to add another.',
  addendum_limit: 'Each side can add at most {{count}} addenda to a record.',
  serial_change_limit:
    'The serial of a device with repairs can be changed at most {{count}} times.',
  share_limit: 'A device can have at most {{count}} links. Revoke one to make another.',
  added_repair_limit: 'You can add at most {{count}} repairs to a device.',
  serial_check_limit: 'That’s too many serials that didn’t match. $t(retry)',
  not_in_history: 'That record isn’t in this device’s history.',
  repair_date_range: 'Choose the day of the repair: today or earlier.',
  repair_services_needed: 'Choose what was repaired.',
  kind_needed: 'Choose a kind of device.',
  brand_needed: 'Enter the brand.',
  model_needed: 'Enter the model.',
  addendum_needed: 'Write your addendum.',
  only_customers_save: 'Only a customer account can save a device.',
  no_record_yet: 'This repair is still open. Its record can be exported once it has closed.',
} as const;
