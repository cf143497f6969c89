import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import * as photoEncoder from '@/platform/photoEncoder';
import { openSqlite } from '@/platform/sqlite';
import { device } from '../support/device';
import { aMessage, aRepair, aUser } from '../support/fixtures';
import { attachPhoto } from '../support/photoSteps';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { DROPPED, refuse, server } from '../support/server';
import { press, type } from '../support/steps';

const SEND = 'POST /repairs/:id/messages';
const TYPED = 'The charger is in the bag.';
const repair = aRepair();
const openThread = (user = aUser()) =>
  renderApp({ user, repairs: [repair], path: `repairs/${repair.id}` });
const queuedRows = async () =>
  (await openSqlite()).getAllAsync<{ attempts: number }>('select attempts from outbox_items');

async function send() {
  await type('Message the shop', TYPED);
  await press('Send');
  await settle();
}

test('a message outlasts a 401, and only its own account sends it', async () => {
  server.on(SEND, refuse('signed_out'));
  await openThread();
  await send();
  await waitFor(() => expect(device.keychain.size).toBe(0));
  screen.unmount();

  server.on(SEND, ({ body }) => aMessage({ ...body, repairId: repair.id }));
  await openThread(aUser({ id: crypto.randomUUID() }));
  await screen.findByText(/No messages yet/);
  expect(server.calls(SEND)).toHaveLength(1);
  screen.unmount();

  await openThread();
  await waitFor(async () => expect(await queuedRows()).toEqual([]));
  expect(await screen.findByText(TYPED)).toBeOnTheScreen();
  const [first, second] = server.calls(SEND);
  expect(second).toEqual(first);
});

test('a message that left as the app ended does not come back as a draft', async () => {
  const withMessage = aRepair({ messageCount: 1 });
  const sent = aMessage({ repairId: withMessage.id, body: TYPED });
  await AsyncStorage.setItem(
    'mendlane.settings',
    JSON.stringify({ [`message-draft.${withMessage.id}`]: { id: sent.id, body: TYPED } }),
  );
  const path = `repairs/${withMessage.id}`;
  await renderApp({ user: aUser(), repairs: [withMessage], messages: [sent], path });
  await screen.findByText(TYPED);
  expect(screen.getByLabelText('Message the shop')).toHaveDisplayValue('');
});

test('signing out warns of an unsent message, then deletes it', async () => {
  await openThread();
  await screen.findByText(/No messages yet/);
  await device.setOnline(false);
  await send();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  screen.unmount();

  await renderApp({ path: 'profile' });
  await press('Sign out');
  expect(await screen.findByText('1 message hasn’t been sent')).toBeOnTheScreen();
  await press('Sign out');
  await waitFor(async () => expect(await queuedRows()).toEqual([]));
});

test('each of the outbox’s tries is one call', async () => {
  server.on(SEND, DROPPED);
  await openThread();
  await send();
  await screen.findAllByText(/Mendlane isn’t answering/);
  expect(await queuedRows()).toEqual([{ attempts: server.calls(SEND).length }]);
});

test('what can be neither stored nor sent stays in the composer, under the same id', async () => {
  server.on(SEND, refuse('unavailable'));
  await openThread();
  await screen.findByText(/No messages yet/);
  await (await openSqlite()).execAsync('drop table outbox_items');
  await send();
  expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message the shop')).toHaveDisplayValue(TYPED);

  server.on(SEND, ({ body }) => aMessage({ ...body, repairId: repair.id }));
  await press('Send');
  await waitFor(() => expect(server.calls(SEND)).toHaveLength(2));
  const [first, second] = server.calls(SEND);
  expect(second).toEqual(first);
  expect(screen.getByLabelText('Message the shop')).toHaveDisplayValue('');
});

test('Edit puts a refused message back ahead of what was typed since', async () => {
  server.on(SEND, refuse('photo_missing'));
  await openThread();
  await send();
  await screen.findByText('Not sent');
  await type('Message the shop', 'And the case.');
  await press('Edit');
  await waitFor(() =>
    expect(screen.getByLabelText('Message the shop').props.value).toBe(`${TYPED}\nAnd the case.`),
  );
  expect(await queuedRows()).toEqual([]);
});

test('a long thread opens on its latest messages', async () => {
  const messages = Array.from({ length: 45 }, (_, index) =>
    aMessage({ repairId: repair.id, position: index + 1, body: `Note ${index + 1}` }),
  );
  await renderApp({
    user: aUser(),
    repairs: [{ ...repair, messageCount: 45 }],
    messages,
    path: `repairs/${repair.id}`,
  });
  expect(await screen.findAllByText(/^Note /)).toHaveLength(30);
  await press('Show earlier messages');
  expect(screen.getAllByText(/^Note /)).toHaveLength(45);
  expect(screen.queryByText('Show earlier messages')).toBeNull();
});

test('a message waits for the photo that is being prepared', async () => {
  jest.spyOn(photoEncoder, 'encodePhoto').mockReturnValueOnce(new Promise(() => undefined));
  await openThread();
  await type('Message the shop', TYPED);
  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();

  await attachPhoto();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled());
});
