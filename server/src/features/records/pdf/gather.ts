import { isClosed, photoPathOf } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { found, Refusal } from '../../../http/refusal';
import type { Caller } from '../../../http/session';
import { readUser } from '../../account/auth/users';
import { repairKey } from '../../repairs/access';
import { readRepair } from '../../repairs/queries';
import type { PdfSource } from './documents';
import { collectedRepairs, savedDevice, thumbnails, wholeThread } from './queries';

export async function gatherRecord(db: Db, caller: Caller, id: string): Promise<PdfSource> {
  const key = repairKey(caller, id);
  const repair = await readRepair(db, key);
  if (!isClosed(repair.status))
    throw new Refusal('repair_open', { repair, problem: 'no_record_yet' });
  const photos = await thumbnails(db, key);
  const album = new Map(photos.map((photo) => [photoPathOf(photo.id), photo.thumbnail]));
  return { document: 'record', repair, messages: await wholeThread(db, key), album };
}

export async function gatherDeviceHistory(db: Db, caller: Caller, id: string): Promise<PdfSource> {
  const repairs = await collectedRepairs(db, caller.id, id);
  const device = repairs[0]?.device ?? found(await savedDevice(db, { id, ownerId: caller.id }));
  const owner = await readUser(db, caller.id);
  return { document: 'history', device, ownerName: owner.name, repairs };
}
