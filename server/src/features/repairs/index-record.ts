import { addDaysToDate, dateInZone, instantInZone, ROLES, type Repair } from '@mendlane/domain';
import { recordSearchText, type SearchedRecord } from '@mendlane/domain/records/search';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { prepareAhead, type Placeholders } from '../../db/prepare';
import { signatureOf } from '../../db/signature';
import type { Tables } from '../../db/tables';
import type { RepairKey } from './access';
import { readRepairJson } from './queries';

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

const wordColumns = (text: string) => ({
  signature: signatureOf(text),
  ...(Buffer.byteLength(text) <= INDEXED_BYTES
    ? { words: text, longWords: null }
    : { words: '', longWords: text }),
});

const insertEntry = prepareAhead((db, row: Placeholders<Tables['recordIndex']>) => {
  const { partyId, closedAt, repairId, warrantyEndsAt, year, status, kind } = row;
  const { words, longWords, signature } = row;
  const filters = { warrantyEndsAt, year, status, kind };
  return db
    .insertInto('recordIndex')
    .values({ partyId, closedAt, repairId, ...filters, words, longWords, signature });
});

/** Lists a repair that has just closed among both sides' records. */
export async function indexRecord(trx: Trx, key: RepairKey): Promise<void> {
  const record = JSON.parse(await readRepairJson(trx, key)) as Repair;
  for (const row of indexRows(record)) await insertEntry(trx, row);
}

/**
 * Rewrites what records are found by. It adds no row, so an erased customer's stays gone, and
 * gives no words to a voided entry.
 */
export async function reindexRecords(trx: Trx, records: IndexedRecord[]): Promise<void> {
  await sql`
    update record_index
    set (words, long_words, signature) = (entry.words, "longWords", entry.signature)
    from json_to_recordset(${JSON.stringify(records.flatMap(indexRows))}) as entry (
      "partyId" uuid, "closedAt" timestamptz, "repairId" uuid, words text, "longWords" text,
      signature varbit)
    where (party_id, closed_at, repair_id) = ("partyId", "closedAt", "repairId")
      and (record_index.words <> '' or long_words is not null)`.execute(trx);
}
