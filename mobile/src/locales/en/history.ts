export const history = {
  tab: 'History',
  empty: 'No past repairs yet',
  emptyHelp: 'When a repair is collected, cancelled or declined, its record is kept here.',
};

export const record = {
  title: 'Service record',
  readOnly: 'Read-only',
  shop: 'Shop',
  owner: 'Owner',
};
