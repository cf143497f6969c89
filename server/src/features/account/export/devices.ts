import type { Db } from '../../../db/database';
import { ownAddedRepairs } from '../../records/added-repairs/queries';

/** A link's token is left out, as a session's is. */
export const readDevices = async (db: Db, ownerId: string) => ({
  savedDevices: await db
    .selectFrom('devices')
    .select(['id', 'kind', 'brand', 'model', 'serial', 'savedAt'])
    .where('ownerId', '=', ownerId)
    .orderBy('savedAt')
    .execute(),
  earlierSerials: await db
    .selectFrom('earlierSerials')
    .select(['deviceId', 'serial'])
    .where('ownerId', '=', ownerId)
    .execute(),
  repairsAddedByOwner: await ownAddedRepairs(db, ownerId).execute(),
  historyLinks: await db
    .selectFrom('deviceShares')
    .select(['deviceId', 'notesOf', 'createdAt', 'expiresAt'])
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt')
    .execute(),
});
