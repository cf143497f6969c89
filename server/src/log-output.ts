import type { Writable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DestinationStream } from 'pino';

const BACKLOG_BYTES = 1024 * 1024;
const FLUSH_MS = 500;

/**
 * Never waits for the log's reader, as Pino's own output does. Past a backlog it drops lines, and
 * tells how many once the reader has caught up.
 */
export function droppingOutput(
  output: Writable,
  onDropped: (lines: number) => void,
): DestinationStream {
  let dropped = 0;
  // The reader has gone, and there is nowhere left to say so.
  output.on('error', () => undefined);
  output.on('drain', () => {
    const lines = dropped;
    dropped = 0;
    if (lines > 0) onDropped(lines);
  });
  return {
    write(line) {
      // The lines of one turn of the event loop share a system call.
      if (!output.writableCorked) {
        output.cork();
        setImmediate(() => {
          output.uncork();
        });
      }
      if (output.writableLength < BACKLOG_BYTES) output.write(line);
      else dropped += 1;
    },
  };
}

/** Gives the reader a moment to take the backlog. */
export const flushBriefly = (output: Writable): Promise<unknown> =>
  Promise.race([new Promise((resolve) => output.write('', resolve)), sleep(FLUSH_MS)]);
