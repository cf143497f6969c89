import type { Trx } from './database';
import { lockRows } from './lock';
import { transact, type Transactor } from './transact';

type Rows = Parameters<typeof lockRows>[1];

interface Steps<Subject, Result> {
  read: (trx: Trx) => Promise<Subject>;
  rowsOf: (subject: Subject) => Rows;
  act: (trx: Trx, subject: Subject) => Promise<Result>;
}

const idsOf = (rows: Rows) => Object.values(rows).flat();

/**
 * A transaction that must read before it knows what to lock. If it needs more rows once it holds
 * those, it starts again.
 */
export async function withSettledLocks<Subject, Result>(
  services: Transactor,
  steps: Steps<Subject, Result>,
): Promise<Result> {
  const { read, rowsOf, act } = steps;
  const done = await transact(services, async (trx) => {
    const rows = rowsOf(await read(trx));
    await lockRows(trx, rows);
    const held = new Set(idsOf(rows));
    const subject = await read(trx);
    const settled = idsOf(rowsOf(subject)).every((id) => held.has(id));
    return settled && { result: await act(trx, subject) };
  });
  return done ? done.result : withSettledLocks(services, steps);
}
