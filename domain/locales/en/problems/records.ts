export const records = {
  repair_open: 'This repair is still open. Send a message instead.',
  device_limit: 'You’ve reached the limit of {{count}} saved devices. Remove one to add another.',
  addendum_limit: 'Each side can add at most {{count}} addenda to a record.',
  kind_needed: 'Choose a kind of device.',
  brand_needed: 'Enter the brand.',
  model_needed: 'Enter the model.',
  addendum_needed: 'Write your addendum.',
  only_customers_save: 'Only a customer account can save a device.',
  no_record_yet: 'This repair is still open. Its record can be exported once it has closed.',
} as const;
