import { isClosed, isVoided, photoPathOf } from '@mendlane/domain';
import type { Db } from '../../../db/database';
import { found, Refusal } from '../../../http/refusal';
import type { Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { repairKey } from '../../repairs/access';
import { readRepair } from '../../repairs/queries';
import { readHistory } from '../history/facts';
import { liveShares, type OwnDevice } from '../history/shares';
import { readSlipTerms } from '../slip-terms';
import type { PdfSource } from './documents';
import { thumbnails, wholeThread } from './queries';

export async function gatherReceipt(db: Db, caller: Caller, id: string): Promise<PdfSource> {
  const repair = await readRepair(db, repairKey(caller, id));
  const { receiptNumber: number } = repair;
  if (number !== null) return { document: 'receipt', repair, number };
  if (isClosed(repair.status)) throw new Refusal('no_receipt', { repair });
  throw new Refusal('repair_open', { repair, problem: 'no_receipt_yet' });
}

export async function gatherRecord(db: Db, caller: Caller, id: string): Promise<PdfSource> {
  const key = repairKey(caller, id);
  const repair = await readRepair(db, key);
  if (!isClosed(repair.status))
    throw new Refusal('repair_open', { repair, problem: 'no_record_yet' });
  if (isVoided(repair)) throw new Refusal('not_found');
  const photos = await thumbnails(db, key);
  const album = new Map(photos.map((photo) => [photoPathOf(photo.id), photo.thumbnail]));
  const terms = await readSlipTerms(db, repair.id);
  return { document: 'record', repair, messages: await wholeThread(db, key), album, terms };
}

/** It says what one link shows: the named one, or else the newest. Without a link it has no notes. */
export async function gatherDeviceHistory(
  services: Services,
  device: OwnDevice,
  shareId?: string,
): Promise<PdfSource> {
  const shares = await liveShares(services, device);
  const share = shareId ? found(shares.filter(({ id }) => id === shareId)) : shares[0];
  const subject = { ...device, notesOf: share?.notesOf ?? [] };
  const { history, timezone } = await readHistory(services.db, subject, services.clock());
  return { document: 'history', history, timezone, share };
}
