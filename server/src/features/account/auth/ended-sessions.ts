import { DAY_MS, problem, SIGN_IN, type Problem } from '@mendlane/domain';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { sql, type ExpressionOrFactory, type SqlBool } from 'kysely';
import type { Db } from '../../../db/database';
import type { Tables } from '../../../db/tables';
import type { Services } from '../../../services';

type Cause = Tables['endedSessions']['cause'];

export const WHY_ENDED: Record<Cause, Problem> = {
  elsewhere: 'session_ended_elsewhere',
  lapsed: problem('session_lapsed', { days: SIGN_IN.idleSessionDays }),
  borrowed: problem('session_borrowed_over', {
    minutes: SIGN_IN.borrowedIdleMinutes,
    hours: SIGN_IN.borrowedHours,
  }),
  displaced: problem('session_displaced', { limit: SIGN_IN.sessions }),
  deleted: 'account_deleted',
};

export const idleCutoff = (now: Date) => new Date(now.getTime() - SIGN_IN.idleSessionDays * DAY_MS);

const borrowedCutoffs = (now: Date) => ({
  used: subMinutes(now, SIGN_IN.borrowedIdleMinutes),
  opened: subHours(now, SIGN_IN.borrowedHours),
});

export function hasLapsed(
  { borrowed, lastUsedAt, createdAt }: { borrowed: boolean; lastUsedAt: Date; createdAt: Date },
  now: Date,
): boolean {
  if (!borrowed) return lastUsedAt <= idleCutoff(now);
  const { used, opened } = borrowedCutoffs(now);
  return lastUsedAt <= used || createdAt <= opened;
}

/** The opposite of `hasLapsed`, of a row of `sessions`. */
export function isAlive(now: Date) {
  const { used, opened } = borrowedCutoffs(now);
  return sql<boolean>`case when borrowed then last_used_at > ${used} and created_at > ${opened}
    else last_used_at > ${idleCutoff(now)} end`;
}

/** Deletes sessions, keeps the cause for when their devices next call, and counts them. */
export async function closeSessions(
  db: Db,
  which: ExpressionOrFactory<Tables, 'sessions', SqlBool>,
  cause: Cause,
  now: Date,
): Promise<number> {
  const causeUnlessLapsed = sql`case when ${isAlive(now)} then ${cause}
    when borrowed then 'borrowed' else 'lapsed' end`;
  const closed = await db
    .with('ended', () => db.deleteFrom('sessions').where(which).returningAll())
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
