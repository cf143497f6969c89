export const shopForm = {
  setupTitle: 'Set up your shop',
  create: 'Create shop',
  basics: {
    title: 'Name and turnaround',
    question: 'What’s your shop called?',
    help: 'This is the first thing customers see.',
    name: 'Shop name',
    turnaround: 'Typical turnaround',
    turnaroundUnset: 'Don’t say',
    note: 'Turnaround note',
    noteExample: 'Screens and batteries are usually done the same day.',
  },
  kinds: {
    title: 'Device kinds',
    question: 'What do you repair?',
    help: 'Customers can book only the kinds you choose.',
  },
  hours: {
    title: 'Opening hours',
    question: 'When are you open?',
    help: 'Drop-off times are offered every half hour within these hours.',
    presets: { weekdays: 'Weekdays', sixDays: 'Monday to Saturday', everyDay: 'Every day' },
    openOn: 'Open on {{day}}',
    opens: '{{day}} opens',
    closes: '{{day}} closes',
    overnight: 'Closes the next day',
    add: 'Add hours',
    remove: 'Remove these hours',
    copy: 'Copy to all',
  },
  address: {
    title: 'Address and phone',
    question: 'Where can people find you?',
    help: 'It places you on the map, and sets your time zone and currency.',
    country: 'Country',
    address: 'Address',
    addressExample: 'Street, town and postcode',
    phone: 'Shop phone',
  },
};

export const ownShop = {
  tab: 'Shop',
  live: 'Taking bookings',
  hidden: 'Not visible to customers',
  pending: 'Pending approval',
  pendingHelp:
    'We check every new shop before customers can see it. There’s nothing you need to do meanwhile.',
  settings: 'Settings',
  openDays_one: 'Open {{count}} day a week',
  openDays_other: 'Open {{count}} days a week',
};
