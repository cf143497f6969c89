import { fastify } from 'fastify';
import { expect, test, vi } from 'vitest';
import { SERVER_FOLDERS } from '../../../scripts/paths';
import { openThreadPool } from '../../src/thread-pool';

const { dataDir, threadsDir } = SERVER_FOLDERS;

test('a full pool refuses a task without making its input, and outlives one that fails', async ({
  onTestFinished,
}) => {
  const app = fastify();
  onTestFinished(() => app.close());
  const run = openThreadPool(app, { threadsDir, name: 'tiles', threads: 1, waiting: 1 });
  const ocean = { z: 11, x: 0, y: 1000 };
  const inputs = [null, ocean, ocean].map((tile) => vi.fn(() => ({ dataDir, tile })));

  expect(await Promise.allSettled(inputs.map((input) => run(input)))).toMatchObject([
    { reason: { name: 'TypeError' } },
    { value: expect.stringContaining('water') },
    { reason: { code: 'unavailable' } },
  ]);
  expect(inputs[2]).not.toHaveBeenCalled();
});
