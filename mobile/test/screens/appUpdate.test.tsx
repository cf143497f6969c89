import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { en } from '@/locales/en';
import { device } from '../support/device';
import { aMessage, aRepair, aUser } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { refuse, Reply, server, TIMED_OUT } from '../support/server';
import { press, type } from '../support/steps';

const SEND = 'POST /repairs/:id/messages';
const { title } = en.appUpdate;
const repair = aRepair({ status: 'accepted' });

/** The app under test is 0.9.0. */
const about = (oldestAppVersion: string) => ({
  supportEmail: 'help@mendlane.example',
  version: '1.0.0',
  oldestAppVersion,
  appStoreId: '645',
});

async function sendMessage(reply: Reply) {
  server.on(SEND, reply);
  const app = await renderApp({ user: aUser(), repairs: [repair], path: `repairs/${repair.id}` });
  await type('Message the shop', 'Hello');
  await press('Send');
  await waitFor(() => expect(server.calls(SEND)).toHaveLength(1));
  await settle();
  return app;
}

test('an open app learns that it is too old, links to its store and keeps the outbox', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const app = await sendMessage(refuse('unavailable'));
  server.on('GET /about', about('0.10.0'));
  await device.setAppState('background');
  await device.setAppState('active');
  await screen.findByText(title);
  expect(screen.getByText('1 message hasn’t been sent')).toBeTruthy();
  await press(/^Update (in|on)/);
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'itms-apps://apps.apple.com/app/id645'
      : 'https://play.google.com/store/apps/details?id=app.mendlane',
  );
  app.unmount();

  server.on('GET /about', about('0.9.0'));
  const deliver = jest.fn(({ body }) => aMessage({ ...body, repairId: repair.id }));
  server.on(SEND, deliver);
  await renderApp();
  await waitFor(() => expect(deliver).toHaveBeenCalledTimes(1));
});

test('someone who is signed out is told too', async () => {
  server.on('GET /about', about('1.0.0'));
  await renderApp();
  expect(await screen.findByText(title)).toBeTruthy();
});

test('so is an account whose role this app has no screens for', async () => {
  await renderApp({ user: aUser({ role: 'insurer' as 'staff' }) });
  expect(await screen.findByText(title)).toBeTruthy();
});

test.each([
  ['names this very version', about('0.9.0')],
  ['names no version', about('soon')],
  ['fails', refuse('unavailable')],
  ['times out', TIMED_OUT],
])('the app carries on when /about %s', async (_, reply) => {
  server.on('GET /about', reply);
  await renderApp();
  await waitFor(() => expect(server.calls('GET /about')).not.toHaveLength(0));
  await settle();
  expect(screen.getByText(en.visitor.forBusinesses)).toBeTruthy();
});

const unheardOf = { error: { code: 'thread_paused', message: 'This thread is paused.' } };

test.each([
  [422, unheardOf, unheardOf.error.message],
  [413, '<h1>Too large</h1>', 'Not sent'],
  [429, unheardOf, 'Pending'],
  [503, refuse('invalid').data, 'Pending'],
  [408, '', 'Pending'],
  [401, '<h1>Proxy sign-in</h1>', 'Pending'],
  [401, unheardOf, en.visitor.forBusinesses],
])('the status decides: a %i with %j shows “%s”', async (status, body, shows) => {
  await sendMessage(new Reply(status, body));
  expect(await screen.findByText(shows)).toBeTruthy();
});
