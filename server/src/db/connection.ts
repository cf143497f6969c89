import pg from 'pg';
import { hopFault } from '../hops/faults';
import { Client, type ClientOptions } from './client';
import { parseDatabaseUrl } from './url';

export const CONNECT_TIMEOUT_MS = 10_000;
/** Left to the system, a listener would take two hours to notice a host that has vanished. */
const PROBE_AFTER_MS = 30_000;

// Amounts are numeric(14), which a number holds exactly. A bigint may not fit, and stays text.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/** Every connection to Postgres is made with these. */
export const connectionOptions = (url: string): ClientOptions => ({
  ...parseDatabaseUrl(url),
  types,
  connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: PROBE_AFTER_MS,
});

/** Lends a connection outside the pool. If none can be made, the error gives the cause and fix. */
export async function withConnection<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client(connectionOptions(url));
  // If the database goes away meanwhile, the work's own queries report it.
  client.on('error', () => undefined);
  await client.connect().catch((cause: unknown) => {
    client.connection.stream.destroy();
    throw hopFault(`The database at ${client.host}:${client.port} (DATABASE_URL)`, cause, [
      [/does not support SSL/, 'offers no TLS. Set ssl = on in PostgreSQL, or use a Unix socket.'],
      [
        /without channel binding/,
        'offers no channel binding. Have it ask for a scram-sha-256 password, or set channel_binding=prefer.',
      ],
      [/^28P01|password must be a/, 'refused the login. Check the user and password.'],
      [/^3D000/, 'has no database of that name. Create it, or correct the name.'],
    ]);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
