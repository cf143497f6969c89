import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { device } from '../support/device';
import { anOwner, aRepair, aShop } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { press } from '../support/steps';

async function edit(section: string) {
  const shop = aShop();
  server.on('PATCH /shops/:id', shop);
  server.on('GET /geocode', {
    found: { lat: 40.7313, lng: -73.9892 },
    choices: [],
    timezone: 'America/New_York',
    timezones: ['America/New_York'],
    currency: 'USD',
    currencies: ['USD'],
  });
  await renderApp({ user: anOwner({ shopId: shop.id }), shops: [shop], path: `shop/${section}` });
}

async function expectSaved(body: object) {
  await press('Save');
  await waitFor(() => expect(server.calls('PATCH /shops/:id')).toMatchObject([{ body }]));
}

async function pickDate(field: RegExp, date: Date) {
  await press(field);
  const picker = Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;
  const [calendar] = (picker as jest.Mock).mock.lastCall;
  await act(async () => calendar.onValueChange({}, date));
}

test('a closure takes the days that the calendar showed, whatever the hour', async () => {
  await edit('closures');
  await press('Add a closure');
  await pickDate(/^First day/, new Date(2099, 11, 24, 0, 5));
  await pickDate(/^Last day: Dec 24, 2099/, new Date(2099, 11, 26, 23, 55));
  await press('Done');
  await expectSaved({ closures: [{ from: '2099-12-24', to: '2099-12-26', reason: null }] });
});

test('"Use my position" asks for location and saves it unrounded', async () => {
  await edit('address');
  await press('Use my position');
  await screen.findByText(/^Pinned at 40\.741/);
  expect(device.location.prompts).toBe(1);
  await expectSaved({ lat: 40.741895, lng: -73.989308 });
});

test.each([
  [{ answer: 'denied' }, /isn’t allowed to use your location/],
  [{ switchedOn: false }, /Location is switched off/],
])('"Use my position" explains %o', async (location, explanation) => {
  Object.assign(device.location, location);
  await edit('address');
  await press('Use my position');
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
});

test('a save during the first sync still warns of a drop-off that it strands', async () => {
  const answerFeed = server.hold('GET /repairs');
  await edit('closures');
  await press('Add a closure');
  await pickDate(/^First day/, new Date(2099, 11, 24));
  await press('Done');
  await press('Save');

  const items = [aRepair({ status: 'accepted', confirmedSlot: '2099-12-24T16:00:00.000Z' })];
  answerFeed({ items, messages: [], next: null, since: '1', reset: true });
  server.on('GET /repairs', ({ query }) =>
    query.wait ? new Promise(() => undefined) : { items, next: null, since: '1', reset: true },
  );
  expect(await screen.findByText('Save anyway')).toBeOnTheScreen();
  expect(server.calls('PATCH /shops/:id')).toEqual([]);
});
