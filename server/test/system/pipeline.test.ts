import { sql } from 'kysely';
import { beforeEach, expect, test, vi } from 'vitest';
import type { Trx } from '../../src/db/database';
import { LockWaits } from '../../src/db/lock-waits';
import { prepare, prepareAhead, type Placeholders } from '../../src/db/prepare';
import { transact } from '../../src/db/transact';
import { useServer } from '../support/server';

const server = useServer();
const CHECK_VIOLATION = { code: '23514' };
const DIVISION_BY_ZERO = { code: '22012' };

const add = prepareAhead(
  (_, { amount }: Placeholders<{ amount: unknown }>) =>
    sql`insert into tallies values (${amount}) returning whole_amount`,
);
const readAll = prepare(() => sql`select whole_amount from tallies order by 1`);

function write<Result>(work: (trx: Trx) => Promise<Result>) {
  const waiters = { changes: { announce: vi.fn() }, workers: new Map() };
  return transact({ ...waiters, db: server.db, lockWaits: new LockWaits(1) }, work);
}

beforeEach(async () => {
  await sql`create table tallies (whole_amount int check (whole_amount > 0))`.execute(server.db);
  return () => sql`drop table tallies`.execute(server.db);
});

test('later statements see what was sent ahead, whose rows are there after the commit', async () => {
  const added = await write(async (trx) => {
    await add(trx, { amount: 1 });
    expect(await readAll(trx, {})).toEqual([{ wholeAmount: 1 }]);
    return add(trx, { amount: 2 });
  });
  expect(added()).toEqual([{ wholeAmount: 2 }]);
  expect(await readAll(server.db, {})).toHaveLength(2);
});

test.each(
  Object.entries({
    'the commit': () => Promise.resolve(),
    'a prepared read': (trx: Trx) => readAll(trx, {}),
    'a plain read': (trx: Trx) => sql`select 1`.execute(trx),
  }),
)('a failure ahead of %s undoes the write, and is the error', async (_, next) => {
  const hook = vi.fn();
  const writing = write(async (trx) => {
    trx.afterCommit(hook);
    for (const amount of [1, -1, 2]) await add(trx, { amount });
    await next(trx);
  });
  await expect(writing).rejects.toMatchObject(CHECK_VIOLATION);
  expect(hook).not.toHaveBeenCalled();

  await write((trx) => add(trx, { amount: 3 }));
  expect(await readAll(server.db, {})).toEqual([{ wholeAmount: 3 }]);
});

test('statements sent together fail with the first error, which decides on a retry', async () => {
  const divide = prepare(() => sql`select 1 / count(*) from tallies`);
  const writing = write(async (trx) => {
    const [, second] = await Promise.allSettled([divide(trx, {}), readAll(trx, {})]);
    expect(second).toMatchObject({ reason: DIVISION_BY_ZERO });
  });
  await expect(writing).rejects.toMatchObject(DIVISION_BY_ZERO);
});

test('a value that never reaches Postgres stops the commit too', async () => {
  const writing = write(async (trx) => {
    for (const amount of [1, { unwritable: 1n }]) await add(trx, { amount });
  });
  await expect(writing).rejects.toThrow('BigInt');
  expect(await readAll(server.db, {})).toEqual([]);
});

test('a refusal undoes what was sent ahead', async () => {
  const writing = write(async (trx) => {
    await sql`insert into tallies values (1)`.execute(trx);
    await add(trx, { amount: -1 });
    throw new Error('Refused');
  });
  await expect(writing).rejects.toThrow('Refused');
  expect(await readAll(server.db, {})).toEqual([]);
});

test('a transaction that has ended takes no more statements', async () => {
  const { trx } = await write((trx) => Promise.resolve({ trx }));
  await expect(readAll(trx, {})).rejects.toThrow('has ended');
});
