import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { device } from '../support/device';
import { anOwner, aRepair, aShop } from '../support/fixtures';
import { attachPhoto } from '../support/photoSteps';
import { renderApp } from '../support/renderApp';
import { refuse, server } from '../support/server';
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

test('a photo is uploaded before it is saved, beside one that another device added meanwhile', async () => {
  await edit('about');
  await attachPhoto();
  const theirs = '/shop-photos/00000000-0000-4000-8000-000000000001';
  server.on('GET /shops/:id', aShop({ photoPaths: [theirs] }));
  server.on('PATCH /shops/:id', ({ body }) =>
    body.expected.photoPaths?.includes(theirs) ? aShop() : refuse('edit_conflict'),
  );
  await press('Save');
  await waitFor(() => expect(server.calls('PATCH /shops/:id')).toHaveLength(2));
  const mine = `/photos/${server.calls('POST /photos')[0].body.id}`;
  expect(server.calls('PATCH /shops/:id')[1].body.photoPaths).toEqual([theirs, mine]);
});

test('a price file from the system’s picker is sent as its own bytes, and saved after a preview', async () => {
  const bytes = Uint8Array.from([0xff, 0xfe, 0x4b, 0x00]);
  const file = new File(Paths.cache, 'prices.csv');
  file.write(bytes);
  const pick = jest.spyOn(File, 'pickFileAsync');
  const price = { kind: 'laptop', service: 'screen', model: null, fromMinor: 9900, minutes: null };
  server.on('POST /shops/:id/prices/preview', { items: [price] });
  server.on('PATCH /shops/:id/prices', { items: [price], currency: 'USD' });
  await edit('prices');
  await press('Import a CSV file');

  pick.mockResolvedValue({ canceled: true, result: null });
  await press('Choose a file');
  pick.mockResolvedValue({ canceled: false, result: file });
  await press('Choose a file');
  await press('Apply 1 change');

  const previews = server.calls('POST /shops/:id/prices/preview');
  expect(previews.map(({ body }) => [...new Uint8Array(body)])).toEqual([[...bytes]]);
  expect(await screen.findByLabelText('Price of Screen, Laptop')).toHaveDisplayValue('99.00');
  expect(server.calls('PATCH /shops/:id/prices')).toMatchObject([
    { body: { changes: [{ from: null, to: price }] } },
  ]);
});
