import { act, waitFor } from '@testing-library/react-native';
import { useMoveRepair } from '@/hooks/repairs/useRepairChange';
import { useHistory, useRepair, useRepairs } from '@/hooks/repairs/useRepairs';
import { useSendMessage, useThread } from '@/hooks/repairs/useThread';
import { useSyncedAt, useWhyBehind } from '@/hooks/useConnection';
import { device } from '../support/device';
import { aMessage, anOwner, aRepair, aUser } from '../support/fixtures';
import { renderData, settle } from '../support/renderData';
import { refuse, server } from '../support/server';

const user = aUser();
const useLists = () => ({
  active: useRepairs(),
  history: useHistory(),
  whyBehind: useWhyBehind(),
  syncedAt: useSyncedAt(),
});

test('before the first sync nothing is known, which is not the same as no repairs', async () => {
  device.online = false;
  const { result } = await renderData(useLists, { user });
  await waitFor(() => expect(result.current.active.error).toMatchObject({ kind: 'offline' }));
  expect(result.current).toMatchObject({ whyBehind: 'offline', active: { data: undefined } });

  await device.setOnline(true);
  await waitFor(() => expect(result.current.active).toMatchObject({ data: [], error: null }));
  await waitFor(() => expect(result.current.whyBehind).toBeNull());
});

test('a collected repair moves to History, and untouched rows keep their identity', async () => {
  const [ready, other] = [aRepair({ status: 'ready' }), aRepair()];
  const older = aRepair({ status: 'declined', closedAt: '2026-05-01T10:00:00Z' });
  const { result } = await renderData(useLists, { user, repairs: [ready, other, older] });
  await waitFor(() => expect(result.current.active.data).toHaveLength(2));
  const untouched = result.current.active.data?.find(({ id }) => id === other.id);

  server.publish([aRepair({ id: ready.id, status: 'collected' })]);
  await waitFor(() => expect(result.current.active.data).toHaveLength(1));
  expect(result.current.active.data?.[0]).toBe(untouched);
  const history = result.current.history.data;
  expect(history?.map(({ id }) => id)).toEqual([ready.id, older.id]);

  server.publish([aRepair({ id: other.id, status: 'accepted' })]);
  await waitFor(() => expect(result.current.active.data?.[0]?.status).toBe('accepted'));
  expect(result.current.history.data).toBe(history);
});

test('a cold start offline has every record, and the whole of a thread never opened', async () => {
  const talkative = aRepair({ messageCount: 230 });
  const messages = Array.from({ length: 230 }, (_, index) =>
    aMessage({ repairId: talkative.id, position: index + 1, body: `“Ça va?” 🔧 '${index}'` }),
  );
  const records = Array.from({ length: 250 }, () => aRepair({ status: 'collected' }));
  const first = await renderData(useLists, { user, repairs: [talkative, ...records], messages });
  await waitFor(() => expect(first.result.current.history.data).toHaveLength(250));
  const { syncedAt } = first.result.current;
  await settle();
  first.unmount();

  device.online = false;
  const { result } = await renderData(() => ({ ...useLists(), thread: useThread(talkative) }));
  await waitFor(() => expect(result.current.thread.data).toEqual(messages));
  expect(result.current.history.data).toHaveLength(250);
  expect(result.current).toMatchObject({ syncedAt, active: { data: [talkative] } });
});

test('the feed stops in the background and catches up in front', async () => {
  const { result } = await renderData(useRepairs, { user });
  await waitFor(() => expect(server.calls('GET /repairs')).toHaveLength(2));
  expect(server.calls('GET /repairs')[1]?.query).toEqual({
    since: '0',
    wait: 25,
    threads: true,
    limit: 100,
  });

  await device.setAppState('background');
  server.publish([aRepair()]);
  await device.setOnline(true);
  await settle();
  expect(result.current.data).toEqual([]);
  expect(server.calls('GET /repairs')).toHaveLength(2);

  await device.setAppState('active');
  await waitFor(() => expect(result.current.data).toHaveLength(1));
});

test('a repair that closes stays on the staff screen, but not on their device', async () => {
  const { id } = aRepair();
  const first = await renderData(() => ({ one: useRepair(id), all: useRepairs() }), {
    user: anOwner(),
    repairs: [aRepair({ id, status: 'ready' })],
  });
  await waitFor(() => expect(first.result.current.all.data).toHaveLength(1));
  server.publish([aRepair({ id, status: 'collected' })]);
  await waitFor(() => expect(first.result.current.all.data).toEqual([]));
  expect(first.result.current.one.data?.status).toBe('collected');
  await settle();
  first.unmount();

  device.online = false;
  const { result } = await renderData(() => useRepair(id));
  await waitFor(() => expect(result.current.error).toMatchObject({ kind: 'offline' }));
  expect(result.current.data).toBeUndefined();
  await device.setOnline(true);
  await waitFor(() => expect(result.current.data?.status).toBe('collected'));
});

test('a move that lost a race shows the repair as it stands', async () => {
  const repair = aRepair();
  const cancelled = aRepair({ id: repair.id, status: 'cancelled' });
  server.on('POST /repairs/:id/status', refuse('move_not_allowed', { repair: cancelled }));
  const { result } = await renderData(
    () => ({ shown: useRepair(repair.id), move: useMoveRepair(repair.id) }),
    { user: anOwner(), repairs: [repair] },
  );
  await waitFor(() => expect(result.current.shown.data).toEqual(repair));

  await act(async () => result.current.move.mutate({ to: 'declined', declineReason: 'No parts' }));
  await waitFor(() =>
    expect(result.current.move.error).toMatchObject({ code: 'move_not_allowed' }),
  );
  expect(result.current.shown.data).toEqual(cancelled);
});

test('a sent message shows at once, and only once when the feed brings it too', async () => {
  const repair = aRepair();
  const sent = aMessage({ repairId: repair.id, senderRole: 'customer' });
  server.on('POST /repairs/:id/messages', sent);
  const { result } = await renderData(
    () => ({ thread: useThread(repair), send: useSendMessage(repair.id), all: useRepairs() }),
    { user, repairs: [repair] },
  );
  await waitFor(() => expect(result.current.all.data).toHaveLength(1));
  await act(() => result.current.send.mutateAsync({ id: sent.id, body: sent.body }));
  expect(result.current.thread.data).toEqual([sent]);

  const read = { ...sent, readAt: sent.at };
  server.publish([{ ...repair, version: 9, messageCount: 1 }], [read]);
  await waitFor(() => expect(result.current.thread.data).toEqual([read]));
});
