import { sendingWith } from '@context/sending';
import type { Feed, Repair, User } from '@mendlane/domain';
import { setImmediate as settle } from 'node:timers/promises';
import { refusal } from '@/api/failures';
import { openAccountData } from '@/offline/accountData';
import { createDatabase } from '@/offline/database';
import { savedOutbox } from '@/offline/outbox/savedOutbox';
import { openSqlite } from '@/platform/sqlite';
import { aMessage, anOwner, aRepair, aUser } from '../support/fixtures';

const { signal } = new AbortController();
const aFeedPage = (items: Repair[], changes: Partial<Feed> = {}): Feed => ({
  items,
  next: null,
  since: '1',
  reset: false,
  ...changes,
});

async function start(user: User = aUser(), open = openSqlite) {
  await settle();
  const parts = { database: createDatabase(open), fetchFeed: jest.fn(), fetchThread: jest.fn() };
  const data = openAccountData(user, {
    ...parts,
    savedOutbox: savedOutbox(parts.database, user.id),
    sending: sendingWith({ upload: jest.fn(), discard: jest.fn() }),
  });
  await data.replica.restoring;
  const held = () => {
    const { repairs, since } = data.replica.store.getState();
    return { repairs: [...repairs.values()], since };
  };
  return { ...parts, ...data, held };
}

test('of two copies the higher version stays, whichever came first', async () => {
  const early = aRepair();
  const late = aRepair({ id: early.id, status: 'accepted' });
  const { replica, held } = await start();
  replica.accept({ repairs: [late] });
  await replica.applyPage(aFeedPage([early]), signal);
  expect(held()).toEqual({ repairs: [late], since: '1' });
  expect((await start()).held()).toEqual(held());
});

test('a start reads the threads of active repairs, and leaves those of records on disk', async () => {
  const [active, record] = [
    aRepair({ messageCount: 1 }),
    aRepair({ messageCount: 1, status: 'collected' }),
  ];
  const messages = [active, record].map(({ id }) => aMessage({ repairId: id }));
  await (await start()).replica.applyPage(aFeedPage([active, record], { messages }), signal);

  const { replica, fetchThread } = await start();
  const heldThreads = () => [...replica.store.getState().threads.keys()];
  await settle();
  expect(heldThreads()).toEqual([active.id]);
  await replica.completeThread(record);
  expect(heldThreads()).toEqual([active.id, record.id]);
  expect(fetchThread).not.toHaveBeenCalled();
});

test('a thread that is being read from disk does not outlast a reset', async () => {
  const record = aRepair({ messageCount: 1, status: 'collected' });
  const messages = [aMessage({ repairId: record.id, body: 'Since erased.' })];
  await (await start()).replica.applyPage(aFeedPage([record], { messages }), signal);

  const { replica } = await start();
  const reading = replica.recallThreads([record]);
  await replica.applyPage(aFeedPage([], { reset: true, next: 'more' }), signal);
  await reading;
  expect(replica.store.getState().threads.size).toBe(0);
});

test('a reset, as after a restore, replaces even later copies', async () => {
  const restored = aRepair();
  const { replica, held } = await start();
  await replica.applyPage(aFeedPage([{ ...restored, version: 7 }, aRepair()]), signal);
  await replica.applyPage(aFeedPage([restored], { reset: true, since: 'new' }), signal);
  expect(held()).toEqual({ repairs: [restored], since: 'new' });
  expect((await start()).held()).toEqual(held());
});

test('rows that a sign-out failed to wipe are not shown to the next account', async () => {
  await (await start()).replica.applyPage(aFeedPage([aRepair()]), signal);
  expect((await start(anOwner())).held()).toEqual({ repairs: [], since: undefined });
});

test('the position waits for a long thread to be filled in', async () => {
  const { replica, fetchThread, held } = await start();
  fetchThread.mockRejectedValue(new Error('Dropped'));
  await expect(
    replica.applyPage(aFeedPage([aRepair({ messageCount: 60 })]), signal),
  ).rejects.toThrow();
  expect(held().since).toBeUndefined();
});

test('after a failed write the saved position stays behind the lost rows', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { replica, held } = await start();
  jest.spyOn(await openSqlite(), 'runAsync').mockRejectedValueOnce(new Error('Disk is full'));
  await replica.applyPage(aFeedPage([aRepair()]), signal);
  await replica.applyPage(aFeedPage([aRepair()], { since: '2' }), signal);

  expect(held().repairs).toHaveLength(2);
  expect((await start()).held()).toEqual({ repairs: [], since: undefined });
  warn.mockRestore();
});

test('the app works from memory where the database cannot open', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  const { replica, held } = await start(aUser(), () => Promise.reject(new Error('No storage')));
  await replica.applyPage(aFeedPage([aRepair()]), signal);
  expect(held().repairs).toHaveLength(1);
  expect(warn).toHaveBeenCalledTimes(1);
  warn.mockRestore();
});

test('a failing feed is tried again after 2, 4, 8 … 60 seconds, until it is closed', async () => {
  const { fetchFeed, refresh, close } = await start();
  jest.useFakeTimers({ now: 0 });
  const seconds: number[] = [];
  fetchFeed.mockImplementation(async () => {
    seconds.push(Date.now() / 1000);
    throw new Error('Unavailable');
  });
  await refresh();
  await jest.advanceTimersByTimeAsync(200_000);
  close();
  await refresh();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(seconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
});

test('a server that holds no call is asked once a second', async () => {
  const { fetchFeed, refresh, close } = await start();
  jest.useFakeTimers();
  fetchFeed.mockResolvedValue(aFeedPage([]));
  await refresh();
  await jest.advanceTimersByTimeAsync(3500);
  close();
  expect(fetchFeed.mock.calls.map(([{ wait }]) => wait)).toEqual([0, 25, 25, 25, 25]);
});

test('a tab whose call the server will not hold asks every ten seconds, and shows no trouble', async () => {
  const { fetchFeed, refresh, close, syncStatus } = await start();
  jest.useFakeTimers();
  fetchFeed.mockImplementation(async ({ wait }) => {
    if (wait) throw refusal('rate_limited');
    return aFeedPage([]);
  });
  await refresh();
  await jest.advanceTimersByTimeAsync(25_000);
  expect(syncStatus.getState().error).toBeNull();
  close();
  expect(fetchFeed.mock.calls.map(([{ wait }]) => wait)).toEqual([0, 25, 0, 25, 0, 25]);
});

test('staff keep a closed repair only while its addendum is unread', async () => {
  const record = aRepair({ status: 'collected', unread: 1 });
  const { id, createdAt: at } = record;
  record.addenda = [{ id, at, body: 'Claim 4471.', byName: 'Ada Okafor', byRole: 'customer' }];
  (await start(anOwner())).replica.accept({ repairs: [record] });

  const restarted = await start(anOwner());
  expect(restarted.held().repairs).toEqual([record]);
  restarted.replica.accept({ repairs: [{ ...record, unread: 0, version: record.version + 1 }] });
  expect((await start(anOwner())).held().repairs).toEqual([]);
});
