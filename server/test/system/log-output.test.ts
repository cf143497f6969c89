import { PassThrough } from 'node:stream';
import { expect, test, vi } from 'vitest';
import { droppingOutput } from '../../src/log-output';

const LINE = `${'x'.repeat(1023)}\n`;

test('an unread log keeps a megabyte, and later tells how many lines it dropped', async () => {
  const [pipe, onDropped] = [new PassThrough(), vi.fn()];
  const output = droppingOutput(pipe, onDropped);
  for (let line = 0; line < 10_000; line++) output.write(LINE);
  expect(pipe.writableLength).toBe(2 ** 20);

  let linesRead = 0;
  pipe.on('data', (chunk: Buffer) => (linesRead += chunk.length / LINE.length));
  await expect.poll(() => linesRead + onDropped.mock.lastCall?.[0]).toBe(10_000);
  expect(onDropped).toHaveBeenCalledOnce();
});
