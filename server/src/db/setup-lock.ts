import pg from 'pg';
import { connectionOptions } from './pool';

/**
 * Makes processes that start together take turns at setting the database up. The lock has a
 * connection of its own, so that the work has the whole pool, and goes when that connection does.
 */
export async function withSetupLock(url: string, setUp: () => Promise<void>): Promise<void> {
  const client = new pg.Client(connectionOptions(url));
  // If the database goes away meanwhile, the work's own queries report it.
  client.on('error', () => undefined);
  await client.connect().catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL could not be reached', { cause });
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('mendlane setup'))`);
    await setUp();
  } finally {
    await client.end();
  }
}
