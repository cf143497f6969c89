export const panes = {
  keys: 'Use the arrow keys to go through the list, and Escape to close what is open.',
  shops: {
    name: 'List of shops',
    title: 'Shops open here',
    text: 'Choose one to see its prices, hours and reviews, and to book.',
  },
  repairs: {
    name: 'List of repairs',
    title: 'Your repairs open here',
    text: 'Choose one to see how it is going, and to write to the shop.',
  },
  history: {
    name: 'List of past repairs',
    title: 'Service records open here',
    text: 'Choose a repair to see what was done, what it cost and its warranty.',
  },
  devices: {
    name: 'List of devices',
    title: 'Your devices open here',
    text: 'Choose one to see its repairs, or to share its history.',
  },
  queue: {
    name: 'List of requests',
    title: 'Requests open here',
    text: 'Choose one to read it, then accept it, decline it or ask a question.',
  },
  bench: {
    name: 'List of repairs in progress',
    title: 'Repairs open here',
    text: 'Choose one from the list, search for it or scan its tag.',
  },
  records: {
    name: 'List of records',
    title: 'Records open here',
    text: 'Choose one to see the work, the bill and the messages.',
  },
  stranded: {
    name: 'List of drop-offs',
    title: 'Repairs open here',
    text: 'Choose a drop-off to see its repair, and to write to the customer.',
  },
  ownShop: {
    name: 'Shop menu',
    title: 'Your shop’s pages open here',
    text: 'Choose prices, reviews, the team or a setting.',
  },
  updates: {
    name: 'List of updates',
    title: 'Repairs open here',
    text: 'Choose an update to see the repair that it is about.',
  },
  profile: {
    name: 'Profile menu',
    title: 'Your account’s pages open here',
    text: 'See where you are signed in, or how your data is kept.',
  },
} as const;
