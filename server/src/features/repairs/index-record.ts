import {
  addDaysToDate,
  dateInZone,
  instantInZone,
  recordSearchText,
  ROLES,
  type Repair,
  type SearchedRecord,
} from '@mendlane/domain';
import type { Trx } from '../../db/database';
import type { Tables } from '../../db/tables';
import type { RepairKey } from './access';
import { readRepair } from './queries';

export type IndexedRecord = SearchedRecord &
  Pick<Repair, 'id' | 'customerId' | 'shopId' | 'status' | 'closedAt' | 'warrantyUntil'>;

export const shopTimeColumns = (closedAt: Date, warrantyUntil: string | null, zone: string) => ({
  warrantyEndsAt: warrantyUntil
    ? instantInZone(addDaysToDate(warrantyUntil, 1), 0, zone)
    : new Date(0),
  year: Number(dateInZone(closedAt, zone).slice(0, 4)),
});

/** None for a repair that is still open. */
export function indexRows(record: IndexedRecord): Tables['recordIndex'][] {
  if (record.closedAt === null) return [];
  const closedAt = new Date(record.closedAt);
  const forBothSides = {
    closedAt,
    repairId: record.id,
    ...shopTimeColumns(closedAt, record.warrantyUntil, record.shop.timezone),
    status: record.status,
    kind: record.device.kind,
  };
  return ROLES.map((side) => ({
    partyId: side === 'staff' ? record.shopId : record.customerId,
    ...forBothSides,
    ...wordColumns(recordSearchText(record, side)),
  }));
}

// Postgres refuses an index entry over 2,704 bytes.
const INDEXED_BYTES = 2500;

const wordColumns = (text: string) =>
  Buffer.byteLength(text) <= INDEXED_BYTES
    ? { words: text, longWords: null }
    : { words: '', longWords: text };

export async function indexRecord(trx: Trx, key: RepairKey): Promise<void> {
  await indexRecords(trx, [await readRepair(trx, key)]);
}

/** Lists closed repairs among both sides' records. Called again, it rewrites their words. */
export async function indexRecords(trx: Trx, records: IndexedRecord[]): Promise<void> {
  const rows = records.flatMap(indexRows);
  if (rows.length === 0) return;
  await trx
    .insertInto('recordIndex')
    .values(rows)
    .onConflict((conflict) =>
      conflict.constraint('record_index_pkey').doUpdateSet((eb) => ({
        words: eb.ref('excluded.words'),
        longWords: eb.ref('excluded.longWords'),
      })),
    )
    .execute();
}
