import { addDaysToDate, dateInZone, instantInZone, type Shop } from '@mendlane/domain';
import { screen, waitFor, within } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';
import { anOwner, aRepair, aShop } from '../support/fixtures';
import type { World } from '../support/given';
import { renderApp } from '../support/renderApp';
import { report } from '../support/screenData';
import { refuse, server } from '../support/server';
import { press } from '../support/steps';

const ZONE = 'America/New_York';
const POSTCODE_CENTRE = { lat: 40.7313, lng: -73.9892 };

async function open(path: string, shop: Partial<Shop> = {}, world: World = {}) {
  server.on('PATCH /shops/:id', ({ body }) => aShop({ ...shop, ...body }));
  server.on('GET /geocode', {
    found: POSTCODE_CENTRE,
    choices: [],
    timezone: ZONE,
    timezones: [ZONE],
    currency: 'USD',
    currencies: ['USD'],
  });
  await renderApp({ user: anOwner(), shops: [aShop(shop)], path, ...world });
}

function dropOffAt(hour: number, name: string) {
  const day = addDaysToDate(dateInZone(new Date(), ZONE), 2);
  const confirmedSlot = instantInZone(day, hour * 60, ZONE).toISOString();
  return aRepair({ status: 'accepted', confirmedSlot, customer: { name, phone: null } });
}

test('a pending shop is told what comes next, and can write to support', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await open('shop', { approved: false });
  expect(await screen.findByText(/we e-mail the owner/)).toBeOnTheScreen();
  await press('help@mendlane.example');
  expect(openURL).toHaveBeenCalledWith(
    'mailto:help@mendlane.example?subject=Approval%20of%20Flatiron%20Fix',
  );
});

test('a shop that lost its approval is not called pending', async () => {
  await open('shop', { approved: false, suspended: true });
  expect(await screen.findByText('Not approved')).toBeOnTheScreen();
  expect(screen.queryByText(/Pending approval|Waiting for our approval/)).toBeNull();
});

test('the setup card counts what is missing, and leads to it', async () => {
  await open('shop', {
    pinPrecision: 'postcode',
    approved: false,
    phone: null,
    turnaroundDays: null,
    warrantyDays: 0,
  });
  expect(await screen.findByText('1 of 7 done')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Offer a warranty' })).toBeOnTheScreen();
  await press('Say how long repairs take');
  expect(await screen.findByLabelText('Turnaround note')).toBeOnTheScreen();
});

test('a new owner’s queue leads on to the price list', async () => {
  await open('queue', { approved: false });
  await press('Add your prices');
  expect(await screen.findByText('No prices yet')).toBeOnTheScreen();
});

test('an approved shop can put the setup card away', async () => {
  await open('shop', { phone: null });
  expect(await screen.findByText('5 of 7 done')).toBeOnTheScreen();
  await press('Hide this list');
  expect(screen.queryByText('Finish setting up')).toBeNull();
});

test('a pending shop can be viewed as a customer, but not booked', async () => {
  await open('shop/preview', { approved: false });
  expect(await screen.findByText(/Only your team can see this page/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book repair' })).toBeNull();
});

test.each(['shop', 'shop/hours'])('a technician gets no editor at %s', async (path) => {
  await open(path, { phone: null }, { user: anOwner({ shopRole: 'tech' }) });
  expect(await screen.findByText(/Only the shop’s owner/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Save$|Opening hours|Add a phone/ })).toBeNull();
});

test('shorter hours name the drop-offs they strand, before and after saving', async () => {
  const hours = Object.fromEntries(
    Object.keys(aShop().hours).map((day) => [day, [['09:00', '22:00']]]),
  ) as Shop['hours'];
  const repairs = [dropOffAt(10, 'Eli Early'), dropOffAt(20, 'Lou Late')];
  await open('shop/hours', { hours }, { repairs });
  await press('Every day');
  await press('Save');
  expect(await screen.findByText('You’d be closed for 1 drop-off')).toBeOnTheScreen();
  expect(screen.getByText(/^Lou Late/)).toBeOnTheScreen();
  expect(server.calls('PATCH /shops/:id')).toEqual([]);

  await press('Save anyway');
  await waitFor(() => expect(server.calls('PATCH /shops/:id')).toHaveLength(1));
  expect(await screen.findByRole('button', { name: 'Reschedule' })).toBeOnTheScreen();
  expect(screen.getByText(/^Lou Late/)).toBeOnTheScreen();
});

test('hours that run into the next day are named, and hold up saving', async () => {
  await open('shop/hours', { hours: { ...aShop().hours, sun: [['22:00', '10:00']] } });
  await press('Save');
  expect(screen.getByText(/^9\sAM – 5\sPM overlaps Sunday’s 10\sPM – 10\sAM/)).toBeOnTheScreen();
  expect(screen.getByText('Check the hours for Monday.')).toBeOnTheScreen();
  expect(server.calls('PATCH /shops/:id')).toEqual([]);

  await press('Weekdays');
  expect(screen.queryByText(/overlaps|Check the hours/)).toBeNull();
});

test('scrolling the price list ends the typing, which a reused row would take over', async () => {
  const price = { kind: 'laptop', service: 'screen', model: null, fromMinor: 9900, minutes: null };
  server.on('GET /shops/:id/prices', { currency: 'USD', items: [price] });
  await open('shop/prices');
  await screen.findByDisplayValue('99.00');
  const scrollers = screen.UNSAFE_getAllByType(ScrollView);
  const list = scrollers.findLast((each) => within(each).queryByDisplayValue('99.00'));
  expect(list?.props.keyboardDismissMode).toBe('on-drag');
});

test.each([
  [0, false],
  [5, true],
])('while the feed is behind, a report %i minutes old is called saved: %s', async (age, saved) => {
  const madeAt = new Date(Date.now() - age * 60_000).toISOString();
  server.on('GET /shops/:id/report', { ...report, madeAt });
  server.on('GET /repairs', refuse('not_found'));
  await open('shop/reports');
  await screen.findAllByText('1.8 days');
  await screen.findAllByText(/Mendlane is having trouble/);
  expect(screen.queryByText(/^These figures were saved/) !== null).toBe(saved);
});
