/** @runs-alone Styles and the pseudo-language cannot be taken back. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NavigationState, PartialState } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { Button } from '@/components/ui/Button';
import { en } from '@/locales/en';
import { navigationRef } from '@/navigation/frontScreen';
import { PALETTES } from '@/theme/palette';
import { device } from '../support/device';
import { aUser } from '../support/fixtures';
import { applyPhoneStyles } from '../support/phoneStyles';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { AUDIENCES } from '../support/screenCases';
import { REPLIES, SETTINGS, WORLD } from '../support/screenData';
import { server } from '../support/server';
import { press, type } from '../support/steps';
import { findUntranslated } from '../support/untranslated';

function script(replies: Record<string, object> = {}) {
  for (const [route, reply] of Object.entries(replies)) server.on(route, reply);
}

/** Every screen of a mounted navigator, with its tabs in place of their holder. */
const routesIn = (state?: NavigationState | PartialState<NavigationState>): string[] =>
  (state?.routeNames ?? []).flatMap((name) => {
    const tabs = state?.routes.find((route) => route.name === name)?.state;
    return tabs ? routesIn(tabs) : [name];
  });

applyPhoneStyles();

beforeEach(async () => {
  script(REPLIES);
  device.location.permission = 'granted';
  await AsyncStorage.setItem('mendlane.settings', JSON.stringify(SETTINGS));
});

test('tests have only what Hermes has, and the app’s own plural rules', () => {
  expect(Intl.RelativeTimeFormat).toBeUndefined();
  expect([].toSorted).toBeUndefined();
  expect(() => new Intl.NumberFormat('en', { notation: 'compact' })).toThrow('Hermes');
  expect(Intl.PluralRules).toHaveProperty('polyfill', true);
});

describe.each(Object.entries(AUDIENCES))('%s', (_, { user, cases }) => {
  test('every route has a case', async () => {
    await renderApp({ user });
    await screen.findAllByRole('button');
    const routes = routesIn(navigationRef.getRootState());
    expect(new Set(cases.map(({ route }) => route))).toEqual(new Set(routes));
  });

  test.each(cases)('$route shows “$shows”', async ({ route, path, shows, replies }) => {
    script(replies);
    await renderApp({ ...WORLD, user, path });
    await screen.findAllByText(shows, { exact: false });
    await settle();
    expect(screen.queryByText(en.crash.title)).toBeNull();
    expect(navigationRef.getCurrentRoute()?.name).toBe(route);

    expect(await findUntranslated([WORLD, REPLIES, SETTINGS, user, replies])).toEqual([]);
  });
});

test('someone who has left sees the farewell, and has no other screen', async () => {
  server.on('POST /me/deletion', REPLIES['GET /me/deletion']);
  await renderApp({ user: aUser(), path: 'delete-my-data' });
  await press('Continue');
  await type('Type DELETE to confirm', 'DELETE');
  await press(en.deletion.title);
  await screen.findByText(en.farewell.title);
  expect(routesIn(navigationRef.getRootState())).toEqual(['Farewell']);
});

test.each(['light', 'dark'] as const)('tokens become native styles in %s mode', (scheme) => {
  colorScheme.set(scheme);
  render(<Button look="secondary" label="Call" onPress={jest.fn()} />);

  const { card, outline, ink } = PALETTES[scheme];
  expect(screen.getByRole('button')).toHaveStyle({
    backgroundColor: card,
    borderColor: outline,
    borderRadius: 14,
    minHeight: 48,
  });
  expect(screen.getByText('Call')).toHaveStyle({
    color: ink,
    fontFamily: 'PlusJakartaSans_700Bold',
    fontSize: 15,
    lineHeight: 22,
  });
});
