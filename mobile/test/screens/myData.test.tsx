import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { openSqlite } from '@/platform/sqlite';
import { device } from '../support/device';
import { aRepair, aUser } from '../support/fixtures';
import { signedInAs } from '../support/given';
import { renderApp } from '../support/renderApp';
import { settle } from '../support/renderData';
import { DROPPED, refuse, Reply, server } from '../support/server';
import { press, type } from '../support/steps';

const DELETE = 'POST /me/deletion';
const repair = aRepair({ status: 'repairing' });
const deletion = {
  cancelled: [],
  atShop: [{ ...repair, pickupCode: '4821' }],
  warranties: [],
  records: 0,
  savedDevices: 0,
  version: 'first',
  shop: null,
  eraseFrom: '2027-03-08T12:00:00.000Z',
  eraseBy: '2027-03-29T12:00:00.000Z',
};
const queued = async () => (await openSqlite()).getAllAsync('select id from outbox_items');

beforeEach(() => server.on('GET /me/deletion', deletion));

async function confirmWith(word: string) {
  await type('Type DELETE to confirm', word);
  await press('Delete my data');
}

async function deleteWithUnsentMessage() {
  server.on('POST /repairs/:id/messages', refuse('unavailable'));
  await renderApp({ user: aUser(), repairs: [repair], path: `repairs/${repair.id}` });
  await type('Message the shop', 'Any news?');
  await press('Send');
  await waitFor(async () => expect(await queued()).toHaveLength(1));
  screen.unmount();
  await renderApp({ path: 'profile' });
  await press(/Delete my data/);
  await press('Continue');
  await confirmWith('DELETE');
}

async function anotherCallIsRefused() {
  server.on('GET /me', refuse('signed_out'));
  await device.setAppState('active');
  await settle();
}

async function expectWiped() {
  await waitFor(async () => expect(await queued()).toEqual([]));
  expect(device.keychain.size).toBe(0);
}

test('nothing is deleted until the word is typed, in any case and spacing', async () => {
  server.on(DELETE, deletion);
  await renderApp({ user: aUser(), path: 'delete-my-data' });
  await press('Continue');
  await confirmWith('delet');
  expect(screen.getByText('Type the word DELETE to go ahead.')).toBeOnTheScreen();
  expect(server.calls(DELETE)).toEqual([]);
  await confirmWith(' De lete\u00a0');
  expect(await screen.findByText('Your account is closed')).toBeOnTheScreen();
  expect(screen.getByText('Pickup code 4821')).toBeOnTheScreen();
  expect(screen.getByText(/erased by .*29/)).toBeOnTheScreen();
  await press('Done');
  await settle();
  expect(await screen.findByRole('button', { name: 'For businesses' })).toBeOnTheScreen();
  expect(screen.queryByText('Sign in to continue')).toBeNull();
});

test('a 401 that overtakes the answer still ends in the farewell and a wiped device', async () => {
  const answer = server.hold(DELETE);
  await deleteWithUnsentMessage();
  await anotherCallIsRefused();
  answer(deletion);
  expect(await screen.findByText('Your account is closed')).toBeOnTheScreen();
  await expectWiped();
});

test('a lost answer keeps everything until the session turns out to be over', async () => {
  server.on(DELETE, DROPPED);
  await deleteWithUnsentMessage();
  await screen.findAllByText(/Mendlane isn’t answering/);
  expect(await queued()).toHaveLength(1);
  await anotherCallIsRefused();
  expect(await screen.findByText('We couldn’t confirm the deletion')).toBeOnTheScreen();
  await expectWiped();
});

test('a session that had already ended is not passed off as a deletion', async () => {
  server.on(DELETE, refuse('signed_out'));
  await deleteWithUnsentMessage();
  expect(await screen.findByText('We couldn’t confirm the deletion')).toBeOnTheScreen();
});

test('a deletion on another device leaves no draft or unsent message on this one', async () => {
  server.on('POST /repairs/:id/messages', refuse('unavailable'));
  await renderApp({ user: aUser(), repairs: [repair], path: `repairs/${repair.id}` });
  await type('Message the shop', 'Any news?');
  await press('Send');
  await waitFor(async () => expect(await queued()).toHaveLength(1));
  await type('Message the shop', 'Half written');

  const problem = { code: 'account_deleted', params: {} };
  server.on('GET /me', new Reply(401, { error: { code: 'signed_out', message: 'Gone', problem } }));
  await device.setAppState('active');
  await screen.findByText(/because the account was deleted/);
  await settle();
  await expectWiped();
  expect(String(await AsyncStorage.getItem('mendlane.settings'))).not.toContain('Half written');
});

test('signing in from the deletion link comes back to it, with what closing a shop does', async () => {
  const shop = {
    name: 'Fixery',
    outcome: 'closes',
    heirName: null,
    requests: 2,
    devices: 1,
    invites: 0,
    givesOwnPhone: false,
  };
  server.on('GET /me/deletion', { ...deletion, atShop: [], shop });
  server.on('POST /auth/verify', signedInAs(aUser({ role: 'staff' })));
  await renderApp();
  await press('Sign in');
  await press('Privacy and your data');
  await press(/Delete my data/);
  await press('Sign in to continue');
  await type('E-mail address', 'ada@example.com');
  await press('Send code');
  await type('One-time code', '012345');
  expect(await screen.findByText('Fixery closes')).toBeOnTheScreen();
  expect(screen.getByText('2 bookings are called off')).toBeOnTheScreen();
  expect(screen.getByText('You still have 1 customer’s device')).toBeOnTheScreen();
});

test('the download explains a refusal, and otherwise opens the share sheet', async () => {
  server.on('GET /me/data.zip', refuse('unavailable'));
  await renderApp({ user: aUser(), path: 'profile' });
  await press(/Download my data/);
  expect(await screen.findByText(/unavailable for a moment/)).toBeOnTheScreen();
  server.on('GET /me/data.zip', () => 'PK');
  await press(/Download my data/);
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/mendlane-data\.zip$/), {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    }),
  );
});
