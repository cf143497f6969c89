import {
  idField,
  LIMITS,
  type Device,
  type Page,
  type PageQuery,
  type TypedDevice,
} from '@mendlane/domain';
import * as z from 'zod';
import type { Db, Trx } from '../../../db/database';
import { decodeCursor, toPage } from '../../../http/cursor';

const COLUMNS = ['id', 'kind', 'brand', 'model', 'serial'] as const;
const cursorSchema = z.tuple([z.int().min(0).pipe(z.coerce.date()), idField]);

interface Saving {
  result: 'added' | 'changed' | 'no_room' | 'not_theirs';
  device: Device;
}

/** Adds the device, or updates the owner's device of that id. The caller holds the owner's lock. */
export async function saveDevice(
  trx: Trx,
  ownerId: string,
  typed: TypedDevice,
  now: Date,
): Promise<Saving> {
  const device = { ...typed, serial: typed.serial ?? null };
  const { id, ...details } = { ...device, savedAt: now };
  const owned = await trx
    .selectFrom('devices')
    .select('id')
    .where('ownerId', '=', ownerId)
    .execute();
  const isNew = !owned.some((other) => other.id === id);
  if (isNew && owned.length >= LIMITS.savedDevices) return { result: 'no_room', device };

  const stored = await trx
    .insertInto('devices')
    .values({ id, ownerId, ...details })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(details).where('devices.ownerId', '=', ownerId),
    )
    .returning('id')
    .executeTakeFirst();
  if (!stored) return { result: 'not_theirs', device };
  return { result: isNew ? 'added' : 'changed', device };
}

export async function findDevice(db: Db, id: string) {
  const row = await db
    .selectFrom('devices')
    .select([...COLUMNS, 'ownerId'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) return undefined;
  const { ownerId, ...device } = row;
  return { ownerId, device };
}

export const removeDevice = (db: Db, ownerId: string, id: string) =>
  db.deleteFrom('devices').where('id', '=', id).where('ownerId', '=', ownerId).execute();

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
