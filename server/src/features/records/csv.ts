import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Db } from '../../db/database';
import { CSV_COLUMNS } from './csv-columns';
import { findRecordFacts, NEWEST, type Cursor } from './queries';

const BATCH_ROWS = 100;
/** Other requests get their turn after each few rows. */
const ROWS_A_TURN = 2;

const FOR_SPREADSHEETS: Options = {
  record_delimiter: 'windows',
  escape_formulas: true,
  // A lone line feed would end the row, and some spreadsheets also split at these separators.
  quoted_match: /[\n;\t]/,
};

const CELLS = Object.values(CSV_COLUMNS);

async function writeRows(batch: Awaited<ReturnType<typeof findRecordFacts>>): Promise<string> {
  let csv = '';
  for (let from = 0; from < batch.length; from += ROWS_A_TURN) {
    await setImmediate();
    const records = batch.slice(from, from + ROWS_A_TURN);
    const rows = records.map(({ record }) => CELLS.map((cell) => cell(record)));
    csv += stringify(rows, FOR_SPREADSHEETS);
  }
  return csv;
}

/**
 * Every record, newest first. A batch is read only once the reader has taken the one before, and
 * the first before the stream exists, so that an outage can still be answered with a refusal.
 */
export async function streamRecordsCsv(db: Db, partyId: string): Promise<Readable> {
  const readAfter = ({ closedAt, id }: Cursor) =>
    findRecordFacts(db, { partyId, closedAt, id, limit: BATCH_ROWS });
  let batch = await readAfter(NEWEST);

  async function* chunks() {
    yield stringify([Object.keys(CSV_COLUMNS)], { ...FOR_SPREADSHEETS, bom: true });
    for (let last = batch.at(-1); last; last = batch.at(-1)) {
      yield await writeRows(batch);
      batch = await readAfter(last);
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
