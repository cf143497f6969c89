import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import type { Services } from '../services';

const KEPT_DAYS = 7;

/** The job is kept aside, for the operator to count or to queue again. */
export const giveUp = (db: Db, id: string, now: Date) =>
  sql`
    with job as (delete from jobs where id = ${id} returning id, queue, data)
    insert into failed_jobs select *, ${now}::timestamptz from job`.execute(db);

export const sweepFailedJobs = ({ db, clock }: Services) =>
  sql`delete from failed_jobs where failed_at <= ${subDays(clock(), KEPT_DAYS)}`.execute(db);
