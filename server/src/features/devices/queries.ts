import {
  idField,
  type Device,
  type Page,
  type PageQuery,
  type TypedDevice,
} from '@mendlane/domain';
import * as z from 'zod';
import type { Db, Trx } from '../../db/database';
import { decodeCursor, toPage } from '../../http/cursor';
import { refuseField } from '../../http/refusal';

const COLUMNS = ['id', 'kind', 'brand', 'model', 'serial'] as const;
const cursorSchema = z.tuple([z.int().min(0).pipe(z.coerce.date()), idField]);

/** Adds the device, or updates the owner's device of that id. */
export async function saveDevice(
  trx: Trx,
  ownerId: string,
  device: TypedDevice,
  now: Date,
): Promise<Device> {
  const { id, ...details } = { ...device, savedAt: now };
  return trx
    .insertInto('devices')
    .values({ id, ownerId, ...details })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(details).where('devices.ownerId', '=', ownerId),
    )
    .returning(COLUMNS)
    .executeTakeFirstOrThrow(() => refuseField('id_taken', 'device.id'));
}

export async function listDevices(
  db: Db,
  ownerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Device>> {
  let query = db
    .selectFrom('devices')
    .select([...COLUMNS, 'savedAt'])
    .where('ownerId', '=', ownerId)
    .orderBy('savedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) {
    const [savedAt, id] = decodeCursor(cursorSchema, cursor);
    query = query.where((eb) => eb(eb.refTuple('savedAt', 'id'), '<', eb.tuple(savedAt, id)));
  }
  return toPage(await query.execute(), limit, (last) => [last.savedAt.getTime(), last.id]);
}
