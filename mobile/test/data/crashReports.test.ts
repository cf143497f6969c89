import '@context/startCrashReports';
import { useServices } from '@context/ServicesContext';
import { act, waitFor } from '@testing-library/react-native';
import { crashReports } from '@/platform/crashReports';
import { aRepair, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { renderData, settle } from '../support/renderData';
import { DROPPED, refuse, server, TIMED_OUT } from '../support/server';
import { firebase } from '../support/standIns/crashlytics';
import { press, type } from '../support/steps';

jest.mock('@react-native-firebase/crashlytics', () =>
  jest.requireActual('../support/standIns/crashlytics'),
);
jest.mock('@/platform/crashReports', () => {
  const { expoConfig } = jest.requireMock('expo-constants').default;
  process.env.FIREBASE_DIR = 'firebase';
  const { extra } = jest.requireActual('../../app.config').default;
  expoConfig.extra = { ...extra, ...expoConfig.extra };
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  return jest.requireActual('@/platform/crashReports');
});

const PRIVATE = 'Maya, /shops?lat=40.74 Bearer abc\n    at Maya (main.jsbundle:40:74)';
const user = aUser();
const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.calls[0];
const messages = () => firebase.reports.map(({ message }) => message);

function hermesError() {
  const error = Object.assign(new TypeError(PRIVATE, { cause: PRIVATE }), { code: PRIVATE });
  error.stack = `TypeError: ${PRIVATE}
    at parse (native)
    at send (address at /var/containers/Bundle/Application/1F/Mendlane.app/main.jsbundle:1:4096)
    at ?anon_0_ (address at index.android.bundle:1:77)`;
  return error;
}

beforeEach(() => {
  Object.assign(firebase, { reports: [], userId: '', broken: false });
});

test('a crash is reported with its class and places in the code, and nothing that it quotes', () => {
  ErrorUtils.getGlobalHandler()(hermesError(), true);
  const stack = `uncaught: TypeError
    at send (main.jsbundle:1:4096)
    at ?anon_0_ (index.android.bundle:1:77)`;
  expect(firebase.reports).toEqual([
    { userId: '', message: 'uncaught: TypeError', stack, fatal: true },
  ]);
});

test.each([
  PRIVATE,
  { message: PRIVATE, stack: PRIVATE },
  Object.assign(new Error(), { name: PRIVATE }),
  null,
])('whatever is thrown, none of it is sent (%#)', (thrown) => {
  ErrorUtils.getGlobalHandler()(thrown, true);
  expect(firebase.reports).toMatchObject([
    { message: 'uncaught: Error', stack: 'uncaught: Error' },
  ]);
});

test('an unhandled rejection is reported once, however often it comes', () => {
  for (const id of [1, 2]) onUnhandled(id, hermesError());
  expect(firebase.reports).toMatchObject([{ message: 'promise: TypeError', fatal: false }]);
});

test('a storage failure carries the user id, which sign-out clears', async () => {
  const { result } = await renderData(useServices, { user, repairs: [] });
  const full = Object.assign(new Error(PRIVATE), { code: 'ERR_INTERNAL_SQLITE_ERROR' });
  await expect(result.current.database.run(() => Promise.reject(full))).rejects.toBe(full);
  expect(firebase.reports).toMatchObject([
    { userId: user.id, message: 'storage: Error ERR_INTERNAL_SQLITE_ERROR' },
  ]);
  await act(result.current.signOut);
  expect(firebase.userId).toBe('');
});

describe.each([
  ['an answer that cannot be read is', { items: PRIVATE }, 1],
  ['a lost connection is not', DROPPED, 0],
  ['a timeout is not', TIMED_OUT, 0],
  ['a refusal is not', refuse('not_found'), 0],
])('%s reported', (_, answer, count) => {
  test('by sync', async () => {
    server.on('GET /repairs', answer);
    await renderData(useServices, { user });
    await waitFor(() =>
      expect(server.calls('GET /repairs').length).toBeGreaterThan(answer === DROPPED ? 2 : 0),
    );
    await settle();
    expect(messages()).toEqual(Array(count).fill('sync: ApiError'));
  });

  test('by the outbox', async () => {
    const [route, repair] = ['POST /repairs/:id/messages', aRepair()];
    server.on(route, answer);
    await renderApp({ user, repairs: [repair], path: `repairs/${repair.id}` });
    await type('Message the shop', PRIVATE);
    await press('Send');
    await waitFor(() =>
      expect(server.calls(route).length).toBeGreaterThan(answer === DROPPED ? 2 : 0),
    );
    await settle();
    expect(messages()).toEqual(Array(count).fill('outbox: ApiError'));
  });
});

test('the app carries on when Firebase itself fails', async () => {
  firebase.broken = true;
  crashReports.start(jest.fn());
  crashReports.record('render', hermesError());
  const { result } = await renderData(useServices, { user, repairs: [] });
  expect(result.current.session.store.getState().user).toEqual(user);
  expect(firebase).toMatchObject({ userId: '', reports: [] });
});
