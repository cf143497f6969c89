import { button, control, field } from '../../support/steps';
import type { Scene } from '../scene';

const setting = (section: string, row: string): Scene => ({
  name: `setting-${section}`,
  who: 'owner',
  path: `shop/${section}`,
  from: ['shop', new RegExp(`^${row}`)],
  shows: 'Save',
});

export const OWN_SHOP: Scene[] = [
  {
    name: 'own-shop',
    who: 'owner',
    path: 'shop',
    from: ['queue', /^Shop( \d|$)/],
    shows: 'Taking bookings',
    sheets: [{ name: 'shop-language', opener: /^Shop language/ }],
    fetches: true,
  },
  { name: 'own-shop-pending', who: 'pendingOwner', path: 'shop', shows: 'Pending approval' },
  { name: 'own-shop-not-approved', who: 'unlistedOwner', path: 'shop', shows: 'Not approved' },
  { name: 'own-shop-technician', who: 'technician', path: 'shop', shows: 'Taking bookings' },
  {
    name: 'own-shop-preview',
    who: 'owner',
    path: 'shop/preview',
    from: ['shop', /^View as a customer/],
    shows: 'Directions',
    fetches: true,
  },
  {
    ...setting('basics', 'Name and turnaround'),
    keepsDraft: true,
    fetches: true,
    sheets: [
      { name: 'turnaround', opener: /^Typical turnaround/ },
      {
        name: 'unsaved',
        before: (page) => field(page, 'Shop name').fill('Copper'),
        opener: 'Back',
      },
    ],
  },
  setting('about', 'About and photos'),
  setting('kinds', 'Device kinds'),
  { ...setting('hours', 'Opening hours'), sheets: [{ name: 'time', opener: /^Monday opens/ }] },
  {
    ...setting('address', 'Address and phone'),
    sheets: [
      { name: 'country', opener: /^Country/ },
      { name: 'coordinates', opener: 'Paste coordinates', confirm: 'Move the pin' },
    ],
  },
  {
    ...setting('address', 'Address and phone'),
    name: 'setting-address-changed',
    steps: (page) => field(page, 'Address').fill('90 E 10th St, New York, NY 10003'),
    shows: 'Has the shop moved?',
    from: undefined,
    fleeting: true,
    sheets: [{ name: 'moved', opener: 'Save' }],
  },
  setting('pin', 'Pin on the map'),
  {
    ...setting('closures', 'Closures'),
    who: 'troubledOwner',
    empty: { who: 'newOwner', shows: 'No closures planned' },
    sheets: [{ name: 'add', opener: 'Add a closure' }],
  },
  setting('warranty', 'Warranty'),
  setting('terms', 'Terms'),
  setting('tax', 'Tax'),
  {
    ...setting('region', 'Time zone and currency'),
    keepsDraft: true,
    who: 'troubledOwner',
    sheets: [
      { name: 'currency', opener: /^Currency/ },
      {
        name: 'disruption',
        async before(page) {
          await button(page, /^Time zone:/).click();
          await control(page, 'searchbox', 'Search').fill('Denver');
          await control(page, 'radio', 'Denver').click();
        },
        opener: 'Save',
      },
    ],
  },
  { name: 'setting-owner-only', who: 'technician', path: 'shop/hours', shows: 'Back to the shop' },
  {
    name: 'drop-offs',
    who: 'troubledOwner',
    path: 'shop/drop-offs',
    from: ['shop', 'Review drop-offs'],
    shows: 'Reschedule',
    fetches: true,
    empty: { who: 'newOwner', shows: 'You’re open for every confirmed drop-off.' },
  },
];
