import { MINUTE_MS, searchShops, WEEKDAYS, type Shop } from '@mendlane/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { LAYERS } from '@/components/discovery/map/MarkerFaces';
import { pinsOf } from '@/lib/discovery/mapFraming';
import { device } from '../support/device';
import { aShop, aUser } from '../support/fixtures';
import { dragMap, layOutMap } from '../support/mapSteps';
import { renderApp } from '../support/renderApp';
import { aPage, refuse, server } from '../support/server';
import { press } from '../support/steps';

const daily = (span: string) => Object.fromEntries(WEEKDAYS.map((day) => [day, [span.split('-')]]));

const home = aShop({ name: 'Home Fix' });
const uptown = aShop({ name: 'Uptown Fix', lat: 40.8, lng: -73.96 });
const boston = aShop({ name: 'Boston Fix', lat: 42.36, lng: -71.06 });
const BOSTON = { latitude: 42.36, longitude: -71.06, latitudeDelta: 0.1, longitudeDelta: 0.1 };

let listed: Shop[];
const pass = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));
const choose = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('checkbox', { name })));

async function chooseLaptop() {
  await choose('Device');
  const laptop = await screen.findByRole('radio', { name: 'Laptop' });
  await act(async () => fireEvent.press(laptop));
}

const markers = () =>
  screen
    .queryAllByTestId('marker')
    .map(({ props }) => ({ ...props, label: props.children.props['aria-label'] }));
const pins = () => markers().flatMap(({ label }) => label ?? []);
const selected = () => markers().find(({ zIndex }) => zIndex === LAYERS.selected)?.label;
const cards = () => screen.queryAllByText(/ Fix$/).map(({ children }) => children.join(''));

const expectResults = (...names: string[]) =>
  waitFor(() => expect([cards().sort(), pins().sort()]).toEqual([names, names]));

async function open(path: string, shops: Shop[]) {
  listed = shops;
  const find = (query) => searchShops(listed, { anyDistance: true, ...query }, new Date());
  server.on('GET /shops', ({ query }) => aPage(find(query)));
  server.on('GET /shops/map', ({ query }) => aPage(pinsOf(find(query), query)));
  server.on(
    'GET /shops/:id',
    ({ id }) => listed.find((one) => one.id === id) ?? refuse('not_found'),
  );
  device.location.permission = 'granted';
  await renderApp({ user: aUser(), path });
  await screen.findByText('Home Fix');
  layOutMap('Map of repair shops', { height: 600 });
}

beforeEach(() => void jest.useFakeTimers());

test('a pin in another city stays selected, and a filter leaves the map there', async () => {
  await open('map', [home, uptown, boston]);
  dragMap(BOSTON);
  const pin = await screen.findByLabelText('Boston Fix');
  await act(async () => fireEvent.press(pin));
  const row = screen.UNSAFE_getAllByType(FlatList).find(({ props }) => props.horizontal);
  const restOn = async (index: number) => {
    act(() =>
      row.props.onScroll({
        nativeEvent: { contentOffset: { x: index * row.props.snapToInterval } },
      }),
    );
    await pass(500);
  };
  await restOn(1);
  expect(selected()).toBe('Boston Fix');
  await restOn(2);
  await restOn(1);
  expect(selected()).toBe('Uptown Fix');

  dragMap(BOSTON);
  await chooseLaptop();
  await pass(500);
  expect(server.calls('GET /shops/map').at(-1)?.query).toMatchObject({
    kind: 'laptop',
    west: expect.closeTo(-71.11),
  });
});

test('a pin shows the price of the chosen service, and never that of the last one', async () => {
  const price = { fromMinor: 11_900, model: null, kind: 'laptop', minutes: 45 };
  const tax = { label: 'Sales tax', percent: 8, included: false, appliesTo: 'all' };
  await open('shops', [home]);
  listed = [{ ...home, price, tax }];
  await choose('Service');
  fireEvent.press(await screen.findByRole('radio', { name: 'Screen' }));
  await waitFor(() => expect(pins()).toEqual(['Home Fix, from $119 + tax']));
  await screen.findByText('from $119 + tax');

  server.hold('GET /shops');
  server.hold('GET /shops/map');
  await choose('Screen');
  fireEvent.press(await screen.findByRole('radio', { name: 'Battery' }));
  expect(pins()).toEqual(['Home Fix']);
  await pass(500);
  await expectResults('Home Fix');
  expect(screen.queryByText(/\$119/)).toBeNull();
});

test('Open now follows the clock, both ways', async () => {
  const closing = { ...home, hours: daily('09:00-11:07') };
  await open('shops', [closing, { ...uptown, hours: daily('11:07-17:00') }]);
  await choose('Open now');
  await expectResults('Home Fix');
  await pass(2.5 * MINUTE_MS);
  await expectResults('Uptown Fix');
});

test('a withdrawn shop leaves the results and the saved shops, which show at once', async () => {
  await open('shops', [home, uptown]);
  await expectResults('Home Fix', 'Uptown Fix');
  listed = [home];
  await pass(1.5 * MINUTE_MS);
  await expectResults('Home Fix');

  server.hold('GET /shops');
  server.hold('GET /shops/map');
  await chooseLaptop();
  await pass(500);
  await screen.findByText(/^Shops saved/);
  await expectResults('Home Fix');
});

test('a shop that turns out to be gone leaves the results there and then', async () => {
  await open('shops', [home, uptown]);
  await expectResults('Home Fix', 'Uptown Fix');
  await pass(35_000);
  listed = [home];
  await act(async () => fireEvent.press(screen.getByText('Uptown Fix')));
  await press('Back');
  await expectResults('Home Fix');
});

test('“Use my location” keeps the town until it has a new fix', async () => {
  const chosen = { label: 'Boston, United States', lat: 42.36, lng: -71.06, country: 'US' };
  const places = { chosen, recent: [] };
  await AsyncStorage.setItem('mendlane.settings', JSON.stringify({ places }));
  device.location.lastKnown = { coords: { latitude: 41, longitude: -74 } };
  await open('shops', [home]);

  device.location.switchedOn = false;
  await press(/near Boston/);
  await press(/Use my location/);
  await screen.findByText('Location is switched off');
  await press('Close');

  device.location.switchedOn = true;
  await press(/near Boston/);
  await press(/Use my location/);
  await screen.findByRole('button', { name: /near you/ });
  expect(server.calls('GET /shops').at(-1)?.query).toMatchObject({ lat: 40.742, lng: -73.989 });
});
