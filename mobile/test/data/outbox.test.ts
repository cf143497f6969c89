import * as fc from 'fast-check';
import { ApiError } from '@/api/ApiError';
import { refusal } from '@/api/failures';
import { createDatabase } from '@/offline/database';
import { idOf, repairIdOf, type Outgoing } from '@/offline/outbox/item';
import { savedOutbox } from '@/offline/outbox/savedOutbox';
import { DownloadFailure } from '@/platform/DownloadFailure';
import { openSqlite } from '@/platform/sqlite';
import { booking, FAULTS, message, outboxWorld, RETRY_AFTER_SECONDS } from '../support/outboxWorld';

const noDisk = () => Promise.reject(new Error('The disk is full.'));

test('an item is tried again after 2, 4, 8 … 60 seconds', async () => {
  const world = outboxWorld(Array(7).fill('503'));
  await world.add(message('1'));
  await world.clock.pass(600);
  expect(world.triedAt).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  expect(world.stored).toEqual(['1']);
});

test('reconnecting cuts a backoff short, but not a wait that the server asked for', async () => {
  const world = outboxWorld(['timeout', '429']);
  await world.add(message('1'));
  for (const seconds of [1, 5, 200]) {
    await world.clock.pass(seconds);
    world.setNetwork(true);
  }
  expect(world.triedAt).toEqual([0, 1, 1 + RETRY_AFTER_SECONDS]);
});

test('a daily limit is shown as a refusal, while an outage as long is waited out', async () => {
  const inAnHour = (status: number, code: ApiError['code']) =>
    new ApiError({ kind: 'refused', status, code, message: 'Later.', retryAfterSeconds: 3600 });
  const world = outboxWorld([inAnHour(429, 'rate_limited'), inAnHour(503, 'unavailable')]);
  for (const id of ['limited', 'delayed']) await world.add(message(id));
  await world.clock.pass(7200);
  expect(world.stored).toEqual(['delayed']);
  expect(world.items()).toMatchObject([{ id: 'limited', refusal: { message: 'Later.' } }]);
});

test('a message typed online waits behind queued ones, and another repair’s does not', async () => {
  const world = outboxWorld(['503']);
  world.setNetwork(false);
  for (const id of ['1', '2', '3']) await world.add(message(id));
  world.setNetwork(true);
  await world.clock.pass(1);
  await world.add(message('4'));
  await world.add(message('other', 'phone'));
  await world.clock.pass(1);
  expect(world.stored).toEqual(['other', '1', '2', '3', '4']);
  expect(world.triedAt).toHaveLength(6);
});

test('a refused booking stays through a restart, with its photo, and holds nothing up', async () => {
  const world = outboxWorld(['none', refusal('slot_unavailable')]);
  await world.add(booking('late', [world.keepPhoto()]));
  await world.clock.pass(1);
  world.restart();
  await world.add(message('1'));
  await world.clock.pass(600);
  expect(world.stored).toEqual(['1']);
  expect(await world.outbox().takeBack('late')).toMatchObject({
    refusal: { code: 'slot_unavailable' },
  });
  expect(world.items()).toEqual([]);
  expect(world.kept.size).toBe(1);
});

test('only an item that the server cannot have is discarded', async () => {
  const world = outboxWorld(['lost reply']);
  await world.add(booking('tried'));
  await world.clock.pass(1);
  world.setNetwork(false);
  await world.add(booking('untried', [world.keepPhoto()]));
  for (const id of ['tried', 'untried']) await world.outbox().discard(id);
  expect(world.items().map(idOf)).toEqual(['tried']);
  expect(world.kept.size).toBe(0);
});

test('with no disk, an item is safe only once the server has it', async () => {
  const world = outboxWorld(['503'], noDisk);
  await expect(world.add(message('1'))).rejects.toMatchObject({ code: 'unavailable' });
  await world.add(message('2'));
  world.setNetwork(false);
  await expect(world.add(message('3'))).rejects.toMatchObject({ kind: 'offline' });
  world.setNetwork(true);
  await world.clock.pass(600);
  expect(world.stored).toEqual(['2']);
  expect(world.items()).toEqual([]);
});

const step = fc.oneof(
  fc.record({ write: fc.constantFrom('laptop', 'phone', 'watch'), photo: fc.boolean() }),
  fc.record({ bookWithPhotos: fc.nat(4) }),
  fc.record({ wait: fc.nat(70) }),
  fc.constantFrom('restart', 'clear photos', 'offline', 'online'),
);

test('whatever goes wrong, every item is stored once and in its repair’s order', async () => {
  const faults = fc.array(fc.constantFrom(...FAULTS), { maxLength: 60, size: 'max' });
  const steps = fc.array(step, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(faults, steps, async (script, actions) => {
    const world = outboxWorld([...script]);
    const added: Outgoing[] = [];
    const add = (outgoing: Outgoing) => world.add(outgoing).then(() => added.push(outgoing));

    for (const [index, action] of actions.entries()) {
      const id = `item ${index}`;
      if (action === 'restart') world.restart();
      else if (action === 'clear photos')
        await world.clock.pass(0).then(() => world.uploaded.clear());
      else if (typeof action === 'string') world.setNetwork(action === 'online');
      else if ('wait' in action) await world.clock.pass(action.wait);
      else if ('write' in action)
        await add(message(id, action.write, action.photo ? world.keepPhoto() : undefined));
      else await add(booking(id, Array.from({ length: action.bookWithPhotos }, world.keepPhoto)));
    }
    world.setNetwork(true);
    await world.clock.pass((script.length + 1) * RETRY_AFTER_SECONDS);

    expect([...world.stored].sort()).toEqual(added.map(idOf).sort());
    for (const repairId of new Set(added.map(repairIdOf))) {
      const ids = added.filter((outgoing) => repairIdOf(outgoing) === repairId).map(idOf);
      expect(world.stored.filter((id) => ids.includes(id))).toEqual(ids);
    }
    expect(world.kept.size).toBe(0);

    const tries = world.triedAt.length;
    world.restart();
    await world.clock.pass(60);
    expect(world.items()).toEqual([]);
    expect(world.triedAt).toHaveLength(tries);
  });
  await fc.assert(property, { seed: 6, numRuns: 150 });
});

test('an edit takes a tried booking’s place, and the server may still have that one', async () => {
  const world = outboxWorld(['lost reply']);
  await world.add(booking('tried'));
  await world.clock.pass(1);
  world.setNetwork(false);
  const edited = booking('tried', [world.keepPhoto()]);
  await world.add(edited);
  world.restart();
  await world.clock.pass(1);

  expect(await world.outbox().discard('tried')).toBeUndefined();
  expect(world.items()).toMatchObject([edited]);
});

test('an earlier visit’s items are sent once SQLite has downloaded after a failure', async () => {
  const download = jest.fn(openSqlite).mockRejectedValueOnce(new DownloadFailure());
  const world = outboxWorld([], download);
  const earlier = {
    ...message('earlier'),
    id: 'earlier',
    attempts: 0,
    createdAt: 0,
    refusal: null,
  };
  await savedOutbox(createDatabase(openSqlite), 'maya').add(earlier);
  world.setNetwork(false);
  await world.clock.pass(1);
  expect(world.items()).toEqual([]);

  await world.add(message('later'));
  await world.clock.pass(1);
  world.setNetwork(true);
  await world.clock.pass(1);
  expect(world.stored).toEqual(['earlier', 'later']);
});
