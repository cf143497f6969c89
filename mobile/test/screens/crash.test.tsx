import { screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { ShopHero } from '@/components/discovery/ShopHero';
import { Toasts } from '@/components/layout/Toasts';
import { Bell } from '@/components/updates/Bell';
import { crashReports } from '@/platform/crashReports';
import { device } from '../support/device';
import { aShop, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { press } from '../support/steps';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('@/components/layout/Toasts', () => ({ Toasts: jest.fn() }));
jest.mock('@/components/discovery/ShopHero', () => ({ ShopHero: jest.fn() }));
jest.mock('@/components/updates/Bell', () => ({ Bell: jest.fn() }));

const TITLE = 'Something broke on our side';
const fault = new TypeError('A fault');
const shop = aShop();
const world = { user: aUser(), shops: [shop], repairs: [] };
const breakPart = (part: unknown) =>
  jest.mocked(part).mockImplementation(() => {
    throw fault;
  });

beforeEach(() => {
  for (const part of [Toasts, ShopHero, Bell]) jest.mocked(part).mockReset();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

test('a screen that crashes is reported, and the way back does not follow its link again', async () => {
  const record = jest.spyOn(crashReports, 'record');
  breakPart(ShopHero);
  await renderApp({ ...world, path: `shops/${shop.id}` });
  await screen.findByText(TITLE);
  expect(record).toHaveBeenCalledWith('render', fault);
  expect(screen.queryByText('Clear and sign out')).toBeNull();
  await press('Back to the start');
  expect(await screen.findByRole('tab', { name: 'Shops' })).toBeOnTheScreen();
});

test('when the first screen keeps crashing, signing out is the way back', async () => {
  breakPart(Bell);
  await renderApp(world);
  await screen.findByText(TITLE);
  await press('Back to the start');
  await screen.findByText(/Keeps happening/);
  await press('Clear and sign out');
  await waitFor(() => expect(screen.queryByText(TITLE)).not.toBeOnTheScreen());
  expect(device.keychain.size).toBe(0);
});

test('a crash outside the screens offers a restart', async () => {
  breakPart(Toasts);
  await renderApp(world);
  await press('Back to the start');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
