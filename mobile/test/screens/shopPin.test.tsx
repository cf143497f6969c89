import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anOwner, aShop } from '../support/fixtures';
import { dragMap, layOutMap } from '../support/mapSteps';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { press, type } from '../support/steps';

const SAVE = 'PATCH /shops/:id';
const CENTRE = { lat: 40.739, lng: -73.982 };

async function edit(section: string, changes = {}, geocoding = {}) {
  const shop = aShop(changes);
  server.on(SAVE, shop);
  server.on('GET /geocode', {
    found: { ...CENTRE, precision: 'postcode' },
    choices: [],
    timezone: shop.timezone,
    timezones: [shop.timezone],
    currency: 'USD',
    currencies: ['USD'],
    ...geocoding,
  });
  await renderApp({ user: anOwner(), shops: [shop], path: `shop/${section}` });
}

const expectSaved = (body: object) =>
  waitFor(() => expect(server.calls(SAVE)).toMatchObject([{ body }]));

test('the pin goes where the map is moved to, once a door can be made out', async () => {
  await edit('pin', { ...CENTRE, pinPrecision: 'postcode' });
  await screen.findByText(/customers see your postcode’s area/);
  layOutMap('Where customers will see your shop');
  const door = { latitude: 40.7415, longitude: -73.9903 };
  dragMap({ ...door, latitudeDelta: 0.02, longitudeDelta: 0.04 });
  expect(screen.queryByLabelText('Put the pin here')).toBeNull();

  await press('Zoom in');
  await press('Zoom in');
  await press('Put the pin here');
  await screen.findByText('Pinned at 40.74150, -73.99030');
  await press('Save');
  await expectSaved({ lat: expect.closeTo(40.7415, 5), lng: -73.9903 });
});

test.each([
  ['No, same door', { lat: 40.7415, lng: -73.9903 }],
  ['Yes, we’ve moved', CENTRE],
])('a changed address is not saved until the owner answers “%s”', async (answer, position) => {
  await edit('address');
  const addressText = '90 E 25th St, New York, NY 10010';
  await type('Address', addressText);
  await press('Save');
  await screen.findByLabelText('Has the shop moved?');
  expect(server.calls(SAVE)).toEqual([]);

  await press(answer);
  await expectSaved({ addressText, ...position });
});

const TOWN = { lat: 39.802, lng: -89.644 };
const SPRINGFIELD = { ...TOWN, label: 'Springfield, Illinois', country: 'US', precision: 'town' };

test('a move to a doubtful address waits for its town, and keeps no old door', async () => {
  await edit('address', {}, { found: null, choices: [SPRINGFIELD] });
  await type('Address', '12 Main St, Springfield');
  await press('Save');
  await screen.findByLabelText('Has the shop moved?');
  await press('Yes, we’ve moved');
  await screen.findByText(/could be in more than one place/);
  expect(server.calls(SAVE)).toEqual([]);

  fireEvent.press(await screen.findByRole('radio', { name: SPRINGFIELD.label }));
  await waitFor(() =>
    expect(screen.queryByText(/could be in more than one place/)).not.toBeOnTheScreen(),
  );
  await press('Save');
  await expectSaved(TOWN);
});

test('an address that cannot be placed is not saved at the old centre', async () => {
  await edit('address', { ...CENTRE, pinPrecision: 'postcode' }, { found: null });
  await type('Address', 'By the market');
  await press('Save');
  await screen.findByText(/We couldn’t place that address/);
  expect(server.calls(SAVE)).toEqual([]);
});
