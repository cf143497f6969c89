import type pg from 'pg';
import { withConnection } from './connection';

/**
 * Makes processes that start together take turns at setting the database up. The lock has a
 * connection of its own, so that the work has the whole pool, and goes when that connection does.
 */
export const withSetupLock = (
  url: string,
  setUp: (lockHolder: pg.ClientBase) => Promise<void>,
): Promise<void> =>
  withConnection(url, async (client) => {
    await client.query(`select pg_advisory_lock(hashtext('mendlane setup'))`);
    await setUp(client);
  });
