import pg from 'pg';
import { parse } from 'pg-connection-string';
import type { Settings } from '../settings';
import { VERIFIED_TLS } from '../tls';

const CONNECT_TIMEOUT_MS = 10_000;

export type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>;

/** The URL gives only the address and login: passed whole, its `sslmode` would override ours. */
export function connectionOptions(url: string): pg.ClientConfig {
  const { host, port, user, password, database } = parse(url);
  if (!host)
    throw new Error('DATABASE_URL names no host. For a Unix socket, add ?host=/its/folder.');
  return {
    host,
    port: port ? Number(port) : undefined,
    user,
    password,
    database: database ?? undefined,
    ssl: host.startsWith('/') ? false : { ...VERIFIED_TLS, host },
    application_name: 'mendlane',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  };
}

export function createPool(settings: DatabaseSettings, onLost: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    ...connectionOptions(settings.DATABASE_URL),
    max: settings.DATABASE_POOL_SIZE,
    // A connection that stays keeps its prepared statements.
    idleTimeoutMillis: 0,
  });
  // Each client reports its own loss, in use or idle. Unheard, either event would end the process.
  pool.on('connect', (client) => client.on('error', onLost));
  pool.on('error', () => undefined);
  return pool;
}
