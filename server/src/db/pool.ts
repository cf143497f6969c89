import pg from 'pg';
import type { Settings } from '../settings';
import { connectionOptions } from './connection';

export type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>;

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
