import type { Db, Trx } from './database';
import { lockRows } from './lock';

type Rows = Parameters<typeof lockRows>[1];

interface Steps<Subject, Result> {
  read: (trx: Trx) => Promise<Subject>;
  rowsOf: (subject: Subject) => Rows;
  act: (trx: Trx, subject: Subject) => Promise<Result>;
}

const idsOf = (rows: Rows) => Object.values(rows).flat();

/**
 * A transaction that must read before it knows what to lock. If it needs more rows once it holds
 * those, it starts again, since taking them late would break the lock order.
 */
export async function withSettledLocks<Subject, Result extends object>(
  db: Db,
  steps: Steps<Subject, Result>,
): Promise<Result> {
  const { read, rowsOf, act } = steps;
  const result = await db.transaction().execute(async (trx) => {
    const rows = rowsOf(await read(trx));
    await lockRows(trx, rows);
    const held = new Set(idsOf(rows));
    const subject = await read(trx);
    return idsOf(rowsOf(subject)).every((id) => held.has(id)) ? act(trx, subject) : null;
  });
  return result ?? withSettledLocks(db, steps);
}
