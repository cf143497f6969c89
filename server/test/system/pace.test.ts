import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { paceBursts } from '../../src/http/pace';
import { refuseForRate } from '../../src/http/rates';

test('another client passes a burst, whose calls all start in order unless abandoned', async () => {
  const started = [];
  const paced = paceBursts(({ url }) => started.push(url));
  function call(authorization, url) {
    const socket = { destroyed: false };
    paced({ url, socket, headers: { authorization } } as any, {} as any);
    return socket;
  }

  const numbers = Array.from({ length: 200 }, (_, number) => number);
  const sockets = numbers.map((number) => call('busy', number));
  sockets[199].destroyed = true;
  await nextTurn();
  call('bystander', 'passes');
  expect(started).toEqual([...numbers.slice(0, 51), 'passes']);

  for (const _ of numbers) await nextTurn(_);
  expect(started.slice(52)).toEqual(numbers.slice(51, 199));
  call('busy', 'later');
  expect(started.at(-1)).toBe('later');
});

test('refusals whose pauses end during a stall are still made one a turn', async () => {
  let refused = 0;
  const refusals = Array.from({ length: 100 }, () => refuseForRate().catch(() => refused++));
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 510);

  const steps = [];
  for (let seen = 0; seen < refusals.length; seen = refused) {
    await nextTurn();
    steps.push(refused - seen);
  }
  expect(Math.max(...steps)).toBeLessThanOrEqual(2);
});
