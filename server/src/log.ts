import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

export interface LogOptions {
  logLevel?: LevelWithSilent;
  logStream?: DestinationStream;
}

const ADDRESS = /[\w.+'-]{1,64}@[\w.-]+/g;

/** Drivers attach rows and recipients to their errors, and mail servers quote the address. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message.replace(ADDRESS, '[address]'),
    stack: error.stack?.replace(ADDRESS, '[address]'),
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

export const createLog = ({ logLevel = 'info', logStream }: LogOptions): FastifyBaseLogger =>
  pino(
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
    logStream,
  );
