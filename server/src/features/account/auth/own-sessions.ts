import type { Session } from '@mendlane/domain';
import { sql } from 'kysely';
import { partyOf, type Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { closeSessions, isAlive } from './ended-sessions';
import { hashToken } from './sessions';

/** This device first, then the most recently used. */
export async function listSessions(
  { db, clock }: Services,
  caller: Caller,
  token: string,
): Promise<Session[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'kind', 'deviceName', 'borrowed', 'createdAt', 'lastUsedAt'])
    .select((eb) => eb('tokenHash', '=', hashToken(token)).$castTo<boolean>().as('current'))
    .where('userId', '=', caller.id)
    .where(isAlive(clock()))
    .orderBy('current', 'desc')
    .orderBy('lastUsedAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(({ createdAt, lastUsedAt, ...session }) => ({
    ...session,
    signedInAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt.toISOString(),
  }));
}

/** The session's held calls are woken, and find themselves signed out. */
export async function signOut({ db, changes }: Services, tokenHash: Buffer) {
  const shopId = sql`(select shop_id from shop_staff where user_id = sessions.user_id)`;
  const ended = await db
    .deleteFrom('sessions')
    .where('tokenHash', '=', tokenHash)
    .returning(sql<string>`coalesce(${shopId}, user_id)`.as('partyId'))
    .executeTakeFirst();
  if (ended) changes.announce([ended.partyId]);
}

/** The same for other devices, which are told why. Returns how many it ended. */
export async function endSessions(
  { db, changes, clock }: Services,
  caller: Caller,
  which: { id: string } | { exceptToken: string },
): Promise<number> {
  const ended = await closeSessions(
    db,
    (eb) =>
      eb('userId', '=', caller.id).and(
        'id' in which
          ? eb('id', '=', which.id)
          : eb('tokenHash', '<>', hashToken(which.exceptToken)),
      ),
    'elsewhere',
    clock(),
  );
  if (ended > 0) changes.announce([partyOf(caller)]);
  return ended;
}
