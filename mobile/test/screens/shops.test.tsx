import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList, Linking } from 'react-native';
import { device } from '../support/device';
import { aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { aPage, refuse, server } from '../support/server';
import { press, type } from '../support/steps';

const SEARCH = 'Repair, shop, city or postcode';
const berlin = { label: 'Berlin, Germany', lat: 52.52, lng: 13.41, country: 'DE' };
const bern = { label: 'Bern, Switzerland', lat: 46.95, lng: 7.45, country: 'CH' };
const suggest = (found: object) => ({ shops: [], places: [], postcodesMissing: false, ...found });
const openShops = () => renderApp({ user: aUser(), shops: [aShop()] });
const submit = () => act(async () => fireEvent(screen.getByLabelText(SEARCH), 'submitEditing'));

beforeEach(() => {
  // It stands in for the FlashList beneath, which can scroll to a row that is not laid out.
  jest.spyOn(FlatList.prototype, 'scrollToIndex').mockReturnValue();
});

test('location is explained before it is asked for, and is never stored', async () => {
  await openShops();
  await screen.findByText('See the nearest shops first');
  expect(device.location.prompts).toBe(0);
  await press('Use my location');
  await screen.findByText('0.1 mi');

  fireEvent.press(screen.getByText('Device'));
  await act(async () => fireEvent.press(screen.getByText('Laptop')));
  await settle();
  const stored = await AsyncStorage.getItem('mendlane.settings');
  expect(stored).toContain('laptop');
  expect(stored).not.toContain('40.7');
});

test('blocked location links to settings and offers served towns', async () => {
  device.location.permission = 'blocked';
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  server.on('GET /towns', aPage([{ ...berlin, name: 'Berlin', shopCount: 3 }]));
  await openShops();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  await press('Berlin');
  await press(/near Berlin/);
  expect(await screen.findByText('Recent places')).toBeOnTheScreen();
});

test('with location switched off, shops are listed without distances', async () => {
  Object.assign(device.location, { permission: 'granted', switchedOn: false });
  await openShops();
  await screen.findByText('Location is switched off');
  await screen.findByText('Flatiron Fix');
  expect(screen.queryByText(/\d mi$/)).toBeNull();
});

test('a late answer to earlier text is neither shown nor taken', async () => {
  await openShops();
  const answerLate = server.hold('GET /suggestions');
  await type(SEARCH, 'berl');
  await submit();
  server.on('GET /suggestions', suggest({ places: [{ ...bern, clearlyBest: true }] }));
  await type(SEARCH, 'bern');
  await act(async () => answerLate(suggest({ places: [{ ...berlin, clearlyBest: true }] })));
  await screen.findByText('Switzerland');
  expect(screen.queryByText(/Berlin/)).toBeNull();

  await submit();
  expect(await screen.findByRole('button', { name: /near Bern/ })).toBeOnTheScreen();
});

test('Enter takes a model that is clearly meant, and asks what needs fixing', async () => {
  const need = { kind: 'laptop', model: 'XPS 13' };
  await openShops();
  server.on('GET /suggestions', suggest({ needs: [need] }));
  await type(SEARCH, 'xps');
  await submit();
  await screen.findByText('XPS 13');
  expect(screen.queryByText('What needs fixing?')).toBeNull();

  server.on('GET /suggestions', suggest({ needs: [{ ...need, clearlyBest: true }] }));
  await type(SEARCH, 'xps 13');
  await submit();
  fireEvent.press(await screen.findByRole('radio', { name: 'Battery' }));
  await screen.findByDisplayValue('XPS 13 · Battery');
  await settle();
  expect(server.calls('GET /shops').at(-1)?.query).toMatchObject({ ...need, service: 'battery' });
});

test('a page that fails is tried again, and repeats no shop', async () => {
  const [first, second] = [aShop({ name: 'First' }), aShop({ name: 'Second' })];
  server.on('GET /shops', ({ query }) =>
    query.cursor ? refuse('server_error') : aPage([first], 'more'),
  );
  await renderApp({ user: aUser() });
  const card = await screen.findByText('First');
  await act(async () => fireEvent(card, 'endReached'));
  await screen.findByText('More shops didn’t load');

  server.on('GET /shops', aPage([first, second]));
  await press('Try again');
  await waitFor(() => expect(screen.getAllByText(/^(First|Second)$/)).toHaveLength(2));
});

test('when the position never comes, the list does, and then the reason', async () => {
  Object.assign(device.location, { permission: 'granted', position: null });
  jest.useFakeTimers();
  await openShops();
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.queryByText(/Finding where you are|Flatiron Fix/)).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(2000));
  await screen.findByText('Flatiron Fix');
  expect(screen.getByText('Finding where you are')).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(8000));
  expect(await screen.findByText('We couldn’t find where you are')).toBeOnTheScreen();
});
