import { DAY_MS, problem, SIGN_IN, type Problem } from '@mendlane/domain';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import type { Db } from '../../../db/database';
import type { Tables } from '../../../db/tables';
import type { Services } from '../../../services';

type Cause = Tables['endedSessions']['cause'];

export const WHY_ENDED: Record<Cause, Problem> = {
  elsewhere: 'session_ended_elsewhere',
  lapsed: problem('session_lapsed', { days: SIGN_IN.idleSessionDays }),
  displaced: problem('session_displaced', { limit: SIGN_IN.sessions }),
  deleted: 'account_deleted',
};

export const idleCutoff = (now: Date) => new Date(now.getTime() - SIGN_IN.idleSessionDays * DAY_MS);

/** Deletes sessions, keeps the cause for when their devices next call, and counts them. */
export async function closeSessions(
  db: Db,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
  cause: Cause,
  now: Date,
): Promise<number> {
  const causeUnlessLapsed = sql`case when last_used_at <= ${idleCutoff(now)} then 'lapsed' else ${cause} end`;
  const closed = await db
    .with('ended', () =>
      db.deleteFrom('sessions').where(which).returning(['tokenHash', 'lastUsedAt']),
    )
    .insertInto('endedSessions')
    .columns(['tokenHash', 'cause', 'endedAt'])
    .expression(sql`select token_hash, ${causeUnlessLapsed}, ${now} from ended`)
    .onConflict((conflict) => conflict.column('tokenHash').doUpdateSet({ cause, endedAt: now }))
    .returning('cause')
    .execute();
  return closed.length;
}

export async function findWhyEnded(db: Db, tokenHash: Buffer): Promise<Problem | undefined> {
  const ended = await db
    .selectFrom('endedSessions')
    .select('cause')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
  return ended && WHY_ENDED[ended.cause];
}

export function sweepEndedSessions({ db, clock }: Services) {
  const cutoff = new Date(clock().getTime() - SIGN_IN.endedSessionDays * DAY_MS);
  return db.deleteFrom('endedSessions').where('endedAt', '<=', cutoff).execute();
}
