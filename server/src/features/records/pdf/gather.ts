import { isClosed, photoPathOf } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { found, Refusal } from '../../../http/refusal';
import type { Caller } from '../../../http/session';
import type { PdfContent } from '../../../pdf/content';
import { readUser } from '../../account/auth/users';
import { repairKey } from '../../repairs/access';
import { readRepair } from '../../repairs/queries';
import { deviceHistoryPdf } from './device-history';
import { collectedRepairs, savedDevice, thumbnails, wholeThread } from './queries';
import { recordPdf } from './record';

const NO_RECORD_YET = 'This repair is still open. Its record can be exported once it has closed.';

export async function gatherRecord(db: Db, caller: Caller, id: string): Promise<PdfContent> {
  const key = repairKey(caller, id);
  const repair = await readRepair(db, key);
  if (!isClosed(repair.status))
    throw new Refusal('repair_open', { repair, message: NO_RECORD_YET });
  const photos = await thumbnails(db, key);
  const album = new Map(photos.map((photo) => [photoPathOf(photo.id), photo.thumbnail]));
  return recordPdf(repair, await wholeThread(db, key), album);
}

export async function gatherDeviceHistory(db: Db, caller: Caller, id: string): Promise<PdfContent> {
  const repairs = await collectedRepairs(db, caller.id, id);
  const device = repairs[0]?.device ?? found(await savedDevice(db, { id, ownerId: caller.id }));
  const owner = await readUser(db, caller.id);
  return deviceHistoryPdf(device, owner.name, repairs);
}
