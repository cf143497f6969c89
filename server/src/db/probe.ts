import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from './database';

const PROBE_MS = 2000;

// These timers must not keep a stopped server's process alive.
const after = (milliseconds: number) => sleep(milliseconds, false, { ref: false });

/** False within two seconds, also for a database that has hung with its connections open. */
export const databaseAnswers = (db: Db): Promise<boolean> =>
  Promise.race([sql`select 1`.execute(db).then(Boolean, () => false), after(PROBE_MS)]);

/** Settles no sooner than the deadline, once the database is not answering. */
export async function untilDatabaseSilent(db: Db, deadlineMs: number): Promise<void> {
  await after(deadlineMs - PROBE_MS);
  for (let answers = true; answers;) {
    [answers] = await Promise.all([databaseAnswers(db), after(PROBE_MS)]);
  }
}
