import type { AfterCommit, Db, Trx, Waiters } from './database';

export type Transactor = Waiters & { db: Db };

/** The transaction of a write. Its hooks run once it has committed, and never if it fails. */
export async function transact<Result>(
  services: Transactor,
  work: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const hooks: AfterCommit[] = [];
  const afterCommit = (hook: AfterCommit) => hooks.push(hook);
  const result = await services.db
    .transaction()
    .execute((trx) => work(Object.assign(trx, { afterCommit })));
  for (const hook of hooks) hook(services);
  return result;
}

/** Wakes the calls that are held on these parties' feeds. */
export function announce(trx: Trx, partyIds: string[]): void {
  trx.afterCommit(({ changes }) => {
    changes.announce([...new Set(partyIds)]);
  });
}
