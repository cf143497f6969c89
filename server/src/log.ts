import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';
import { droppingOutput } from './log-output';

export interface LogOptions {
  logLevel?: LevelWithSilent;
  logStream?: DestinationStream;
}

const PERSONAL: [pattern: RegExp, label: string][] = [
  [/[^\s<>"(/]{1,64}@[^\s<>")/]+/g, '[address]'],
  [/[\da-f-]{36}\.[\w-]{43}/g, '[token]'],
  [/(?<![\w.])-?\d{1,3}\.\d+(?!\.?\d)/g, '[number]'],
  [/\b\d{6}\b/g, '[code]'],
];

const scrub = (text: string) =>
  PERSONAL.reduce((clean, [pattern, label]) => clean.replace(pattern, label), text);

/** Drivers attach rows and recipients to their errors, and servers quote what they were sent. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: scrub(error.message),
    stack: error.stack && scrub(error.stack),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export function createLog({ logLevel = 'info', logStream }: LogOptions): FastifyBaseLogger {
  const onDropped = (lines: number) => {
    log.warn({ lines }, 'log lines dropped');
  };
  const log = pino(
    {
      level: logLevel,
      serializers: {
        err: describeError,
        // The route's pattern and not the URL, whose query can hold a position or a search.
        req: (request: { method: string; routeOptions: { url?: string } }) => ({
          method: request.method,
          route: request.routeOptions.url,
        }),
        res: ({ statusCode }: { statusCode: number }) => ({ statusCode }),
      },
    },
    logStream ?? droppingOutput(process.stdout, onDropped),
  );
  return log;
}
