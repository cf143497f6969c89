import type { Session } from '@mendlane/domain';
import { partyOf, type Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { hashToken, idleCutoff } from './sessions';

/** This device first, then the most recently used. */
export async function listSessions(
  { db, clock }: Services,
  caller: Caller,
  token: string,
): Promise<Session[]> {
  const rows = await db
    .selectFrom('sessions')
    .select(['id', 'kind', 'deviceName', 'createdAt', 'lastUsedAt'])
    .select((eb) => eb('tokenHash', '=', hashToken(token)).$castTo<boolean>().as('current'))
    .where('userId', '=', caller.id)
    .where('lastUsedAt', '>', idleCutoff(clock()))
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

type Which = { id: string } | { token: string } | { exceptToken: string };

/** Returns those that it ended. Their held calls are woken, and find themselves signed out. */
export async function endSessions(
  { db, changes }: Services,
  caller: Caller,
  which: Which,
): Promise<{ id: string }[]> {
  const ended = await db
    .deleteFrom('sessions')
    .where('userId', '=', caller.id)
    .where((eb) => {
      if ('id' in which) return eb('id', '=', which.id);
      if ('token' in which) return eb('tokenHash', '=', hashToken(which.token));
      return eb('tokenHash', '<>', hashToken(which.exceptToken));
    })
    .returning('id')
    .execute();
  if (ended.length > 0) changes.announce([partyOf(caller)]);
  return ended;
}
