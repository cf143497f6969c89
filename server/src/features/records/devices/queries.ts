import { idField, type Device, type Page, type PageQuery } from '@mendlane/domain';
import * as z from 'zod';
import type { Db, Trx } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';
import { decodeCursor, toPage } from '../../../http/cursor';
import { found } from '../../../http/refusal';

const COLUMNS = ['id', 'kind', 'brand', 'model', 'serial'] as const;
const cursorSchema = z.tuple([z.int().min(0).pipe(z.coerce.date()), idField]);

/** Last saved first. */
export const devicesOf = prepare((db, { ownerId }: Placeholders<{ ownerId: string }>) =>
  db
    .selectFrom('devices')
    .select(COLUMNS)
    .where('ownerId', '=', ownerId)
    .orderBy('savedAt', 'desc'),
);

const upsertDevice = prepare(
  (db, device: Placeholders<Device & { ownerId: string; savedAt: Date }>) => {
    const { id, ownerId, kind, brand, model, serial, savedAt } = device;
    const details = { kind, brand, model, serial, savedAt };
    return db
      .insertInto('devices')
      .values({ id, ownerId, ...details })
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet(details).where('devices.ownerId', '=', ownerId),
      )
      .returning('id');
  },
);

/** False when the id is someone else's. */
export const writeDevice = async (trx: Trx, ownerId: string, device: Device, now: Date) =>
  (await upsertDevice(trx, { ...device, ownerId, savedAt: now })).length > 0;

export const isDeviceSaved = async (db: Db, id: string): Promise<boolean> =>
  (await db.selectFrom('devices').select('id').where('id', '=', id).execute()).length > 0;

/** The owner's saved device, or a 404. */
export const readDevice = async (db: Db, ownerId: string, id: string): Promise<Device> =>
  found((await devicesOf(db, { ownerId })).filter((device) => device.id === id));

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
