import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Turns } from '../../src/turns';

test('work takes turns by key, past failures, and whoever leaves the line makes room', async () => {
  const turns = new Turns({ atOnce: 1, overflow: { after: 2, refuse: () => new Error('Full') } });
  const started: string[] = [];
  const run = (key: string, name: string, signal?: AbortSignal) =>
    turns
      .run(
        key,
        async () => {
          started.push(name);
          await setImmediate();
          if (name === 'first') throw new Error('Failed');
          return 'Done';
        },
        signal,
      )
      .catch(({ message }: Error) => message);

  const leaver = new AbortController();
  const runs = [
    run('a', 'first'),
    run('a', 'leaver', leaver.signal),
    run('a', 'second'),
    run('a', 'extra'),
    run('b', 'other'),
  ];
  leaver.abort(new Error('Left'));
  runs.push(run('a', 'third'));

  expect(await Promise.all(runs)).toEqual(['Failed', 'Left', 'Done', 'Full', 'Done', 'Done']);
  expect(started).toEqual(['first', 'other', 'second', 'third']);
});
