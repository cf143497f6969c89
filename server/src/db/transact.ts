import type { AfterCommit, Db, Trx, Waiters } from './database';
import { waitForRows } from './lock';
import type { LockWaits } from './lock-waits';
import { pipelinedTransaction } from './pipelined-transaction';

export type Transactor = Waiters & { db: Db; lockWaits: LockWaits };

/**
 * The transaction of a write. Its hooks run once it has committed, and never if it fails. Work that
 * meets a lock is rolled back and run again, so it must change nothing outside the database.
 */
export async function transact<Result>(
  services: Transactor,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  let hooks: AfterCommit[] = [];
  const afterCommit = (hook: AfterCommit) => hooks.push(hook);
  const result = await services.lockWaits.retry((awaited) =>
    pipelinedTransaction(services.db, async (plain, pipeline) => {
      hooks = [];
      const trx = Object.assign(plain, { pipeline, afterCommit });
      if (awaited) await waitForRows(trx, awaited);
      return work(trx);
    }),
  );
  for (const hook of hooks) hook(services);
  return result;
}

/** Wakes the calls that are held on these parties' feeds. */
export function announce(trx: Trx, partyIds: string[]): void {
  trx.afterCommit(({ changes }) => {
    changes.announce([...new Set(partyIds)]);
  });
}
