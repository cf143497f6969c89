import { repairSchema, type Repair } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';
import { visibleRepair, visibleRepairs, type RepairKey } from '../../repairs/access';
import { repairJson } from '../../repairs/projection';

export const wholeThread = prepare((db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key)
    .innerJoin('messages', 'messages.repairId', 'repairs.id')
    .select([
      'messages.kind',
      'messages.senderName',
      'messages.senderRole',
      'messages.body',
      'messages.photoPath',
      'messages.at',
    ])
    .orderBy('messages.position'),
);
export type PrintedMessage = Awaited<ReturnType<typeof wholeThread>>[number];

export const thumbnails = prepare((db, key: Placeholders<RepairKey>) =>
  visibleRepair(db, key)
    .innerJoin('photos', 'photos.repairId', 'repairs.id')
    .innerJoin('photoBytes', 'photoBytes.digest', 'photos.digest')
    .select(['photos.id', 'photoBytes.thumbnail']),
);

/** Newest first. A person's own id finds only the repairs that they booked, never their shop's. */
export async function collectedRepairs(
  db: Db,
  userId: string,
  deviceId: string,
): Promise<Repair[]> {
  const rows = await visibleRepairs(db, userId)
    .where('repairs.deviceId', '=', deviceId)
    .where('repairs.status', '=', 'collected')
    .orderBy('repairs.closedAt', 'desc')
    .orderBy('repairs.id', 'desc')
    .select(repairJson.as('json'))
    .execute();
  return rows.map(({ json }) => repairSchema.parse(JSON.parse(json)));
}

export const savedDevice = prepare(
  (db, { id, ownerId }: Placeholders<{ id: string; ownerId: string }>) =>
    db
      .selectFrom('devices')
      .select(['id', 'kind', 'brand', 'model', 'serial'])
      .where('id', '=', id)
      .where('ownerId', '=', ownerId),
);
