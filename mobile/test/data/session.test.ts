import '@/lib/i18n';
import { useSession } from '@context/SessionContext';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { createHash } from 'node:crypto';
import * as z from 'zod';
import { useChangeUser, useSignOut, useVerifyCode } from '@/hooks/account/useAccount';
import { useShopResults } from '@/hooks/discovery/useShopResults';
import { useMoveRepair } from '@/hooks/repairs/useRepairChange';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useSyncedAt, useWhyBehind } from '@/hooks/useConnection';
import { useSessionValue } from '@/hooks/useSessionValue';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { openSqlite } from '@/platform/sqlite';
import { device } from '../support/device';
import { aMessage, aRepair, aShop, aUser } from '../support/fixtures';
import { signedInAs } from '../support/given';
import { renderData, settle } from '../support/renderData';
import { DROPPED, refuse, server } from '../support/server';

const text = z.string();
const useAccount = () => ({
  ...useSession(),
  whyBehind: useWhyBehind(),
  syncedAt: useSyncedAt(),
  verify: useVerifyCode(),
  change: useChangeUser(),
  signOut: useSignOut(),
  town: useStoredSetting('town', text, ''),
});

async function savedRows() {
  const sqlite = await openSqlite();
  return sqlite.getAllAsync(
    'select id from repairs union all select repair_id from messages union all select id from shops',
  );
}

test('a session, its profile and its settings outlast a restart without a network', async () => {
  server.on('POST /auth/verify', signedInAs(aUser({ role: null, name: '' })));
  server.on('PATCH /me', aUser());
  const first = await renderData(useAccount, { signedOut: true });
  await act(() =>
    first.result.current.verify.mutateAsync({ email: 'a@example.com', code: '012345' }),
  );
  expect(server.calls('GET /repairs')).toEqual([]);
  await act(() => first.result.current.change.mutateAsync({ role: 'customer' }));
  await act(async () => first.result.current.town[1]('Tromsø'));
  await waitFor(() => expect(first.result.current.syncedAt).not.toBeNull());
  first.unmount();

  device.online = false;
  const { result } = await renderData(useAccount);
  expect(result.current.user).toEqual(aUser());
  expect(result.current.town).toEqual(['Tromsø', expect.any(Function), true]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['mendlane.settings']);
});

test.each(['a 401', 'signing out offline'])('%s leaves nothing on the device', async (cause) => {
  const repair = aRepair({ messageCount: 1 });
  const { result } = await renderData(
    () => ({ ...useAccount(), repairs: useRepairs(), shops: useShopResults() }),
    {
      user: aUser(),
      shops: [aShop()],
      repairs: [repair],
      messages: [aMessage({ repairId: repair.id })],
    },
  );
  await act(async () => result.current.town[1]('Tromsø'));
  await waitFor(async () => expect(await savedRows()).toHaveLength(3));

  if (cause === 'a 401') {
    server.on('GET /repairs', refuse('signed_out'));
    await act(() => result.current.repairs.refresh());
  } else {
    await device.setOnline(false);
    await act(() => result.current.signOut.mutateAsync());
  }
  await waitFor(async () => expect(await savedRows()).toEqual([]));
  expect([...device.keychain.values()].join()).not.toContain(aUser().id);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a sign-out made offline reaches the server after a restart, a failure and another’s sign-in', async () => {
  const tokenHash = createHash('sha256').update(signedInAs(aUser()).token).digest('hex');
  const first = await renderData(useAccount, { user: aUser(), signedOut: true });
  await device.setOnline(false);
  await act(() => first.result.current.signOut.mutateAsync());
  expect([...device.keychain.values()]).toEqual([JSON.stringify([tokenHash])]);
  first.unmount();

  server.on('POST /auth/revoke', refuse('server_error'));
  server.on('POST /auth/verify', signedInAs(aUser({ id: crypto.randomUUID() })));
  const { result } = await renderData(useAccount, { signedOut: true });
  await device.setOnline(true);
  await waitFor(() => expect(server.calls('POST /auth/revoke')).not.toEqual([]));
  await act(() => result.current.verify.mutateAsync({ email: 'b@example.com', code: '012345' }));
  expect(device.keychain.has('mendlane.sign-outs')).toBe(true);

  server.on('POST /auth/revoke', {});
  await device.setAppState('active');
  await waitFor(() => expect([...device.keychain.keys()]).toEqual(['mendlane.session']));
  expect(server.calls('POST /auth/revoke').at(-1)).toMatchObject({
    body: { tokenHash },
    token: undefined,
  });
  expect(result.current.user).not.toBeNull();
});

test('an answer that arrives after sign-out is not kept', async () => {
  const repair = aRepair();
  const answer = server.hold('POST /repairs/:id/status');
  const { result } = await renderData(() => ({ ...useAccount(), move: useMoveRepair(repair.id) }), {
    user: aUser(),
  });
  await act(async () => result.current.move.mutate({ to: 'cancelled' }));
  await act(() => result.current.signOut.mutateAsync());
  answer(repair);
  await settle();
  expect(server.calls('POST /repairs/:id/status')).toHaveLength(1);
  expect(await savedRows()).toEqual([]);
});

test('A signs out with a sync in flight, and B sees and sends nothing of A’s', async () => {
  const [ofA, ofB] = [aRepair(), aRepair()];
  const b = signedInAs(aUser({ id: crypto.randomUUID() }));
  const answerA = server.hold('GET /repairs');
  const answerMeOfA = server.hold('PATCH /me');
  const { result } = await renderData(useAccount, { user: aUser(), signedOut: true });
  await waitFor(() => expect(server.calls('GET /repairs')).toHaveLength(1));
  await act(async () => result.current.change.mutate({ name: 'A' }));
  await act(() => result.current.signOut.mutateAsync());

  server.on('POST /auth/verify', b);
  const answerB = server.hold('GET /repairs');
  await act(() => result.current.verify.mutateAsync({ email: 'b@example.com', code: '012345' }));
  await waitFor(() => expect(server.calls('GET /repairs')).toHaveLength(2));
  server.hold('GET /repairs');
  answerB({ items: [ofB], next: null, since: 'b', reset: true });
  answerA({ items: [ofA], next: null, since: 'a', reset: false });
  answerMeOfA(refuse('signed_out'));
  await settle();

  expect(result.current.user).toEqual(b.user);
  expect(await savedRows()).toEqual([{ id: ofB.id }]);
  const sentAsB = server.calls('GET /repairs').filter(({ token }) => token === b.token);
  expect(sentAsB.map(({ query }) => query.since)).toEqual([undefined, 'b']);
});

test('a connection that fails on a live network is unreachable, and keeps the session', async () => {
  server.on('GET /repairs', DROPPED);
  const { result } = await renderData(useAccount, { user: aUser(), signedOut: true });
  await waitFor(() => expect(result.current.whyBehind).toBe('unreachable'));
  expect(result.current.user).toEqual(aUser());
});

test('a slow refresh of the profile does not undo a change saved meanwhile', async () => {
  const { result } = await renderData(useAccount, { user: aUser() });
  const answer = server.hold('GET /me');
  await device.setAppState('active');
  server.on('PATCH /me', aUser({ name: 'Ada O.' }));
  await act(() => result.current.change.mutateAsync({ name: 'Ada O.' }));
  answer(aUser());
  await settle();
  expect(result.current.user?.name).toBe('Ada O.');
});

test('a damaged saved session means signing in again', async () => {
  device.keychain.set('mendlane.session', '{"token":');
  const { result } = await renderData(useSession, { signedOut: true });
  expect(result.current).toMatchObject({ ready: true, user: null });
});

test('a session value is shared, never saved, and dropped at sign-out', async () => {
  const { result } = await renderData(
    () => ({ ...useAccount(), map: useSessionValue('area'), list: useSessionValue('area') }),
    { user: aUser(), signedOut: true },
  );
  await act(async () => result.current.map[1]('Near home'));
  await act(async () => result.current.town[1]('Tromsø'));
  expect(result.current.list[0]).toBe('Near home');
  expect(await AsyncStorage.getItem('mendlane.settings')).toBe(
    JSON.stringify({ account: aUser().id, town: 'Tromsø' }),
  );

  await act(() => result.current.signOut.mutateAsync());
  expect(result.current.list[0]).toBeNull();
});

test('a reinstalled app starts signed out, though the keychain outlived the old one', async () => {
  new Directory(Paths.document, 'SQLite').delete();
  const reinstalled = await renderData(useSession, { user: aUser(), signedOut: true });
  expect(reinstalled.result.current.user).toBeNull();
  expect(device.keychain.has('mendlane.session')).toBe(false);
  expect(server.calls('GET /me')).toEqual([]);
  await waitFor(() => expect(server.calls('POST /auth/revoke')).toHaveLength(1));
  reinstalled.unmount();

  const signedInSince = await renderData(useSession, { user: aUser(), signedOut: true });
  expect(signedInSince.result.current.user).not.toBeNull();
});

test('the sync starts anew on another network, and not when the same one is reported again', async () => {
  await renderData(useSession, { user: aUser() });
  async function callsAfter(type: string) {
    await device.setOnline(true, type);
    await settle();
    return server.calls('GET /repairs').length + server.calls('GET /me').length;
  }
  const before = await callsAfter('WIFI');
  expect(await callsAfter('WIFI')).toBe(before);
  expect(await callsAfter('CELLULAR')).toBeGreaterThan(before);
});
