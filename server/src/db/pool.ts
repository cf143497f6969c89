import pg from 'pg';
import type { Settings } from '../settings';
import { Client } from './client';
import { connectionOptions } from './connection';

export type DatabaseSettings = Pick<Settings, 'DATABASE_URL' | 'DATABASE_POOL_SIZE'>;

/**
 * No statement keeps its connection for long while someone else holds a lock. Nor is one compiled
 * to machine code, which takes longer than any of ours runs.
 */
export const BRIEF_STATEMENTS = {
  // A statement and not a start-up parameter, which poolers refuse.
  onConnect: (client: pg.ClientBase) => client.query(`set lock_timeout = '500ms'; set jit = off`),
};

export function createPool(
  settings: DatabaseSettings,
  onLost: (error: Error) => void,
  options?: typeof BRIEF_STATEMENTS,
): pg.Pool {
  const pool = new pg.Pool({
    ...connectionOptions(settings.DATABASE_URL),
    Client,
    max: settings.DATABASE_POOL_SIZE,
    // A connection that stays keeps its prepared statements.
    idleTimeoutMillis: 0,
    pipeline: true,
    ...options,
  });
  // Each client reports its own loss, in use or idle. Unheard, either event would end the process.
  pool.on('connect', (client) => client.on('error', onLost));
  pool.on('error', () => undefined);
  return pool;
}
