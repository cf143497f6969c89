import { stat } from 'node:fs/promises';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { startEmbeddedPostgres } from '../embedded-postgres';
import { runSql } from '../sql';

const { url, stop } = await startEmbeddedPostgres();
const pool = new pg.Pool({ connectionString: url, max: 8 });
afterAll(() => pool.end().then(stop));

test('only its owner can reach the socket', async () => {
  const folder = decodeURIComponent(new URL(url).hostname);
  expect((await stat(folder)).mode & 0o777).toBe(0o700);
});

test('connections side by side each get their own rows, with named statements too', async () => {
  const numbers = [...Array(200).keys()];
  const answers = await Promise.all(
    numbers.map((n) =>
      pool.query({ name: n % 2 ? 'echo' : undefined, text: 'select $1::int as n', values: [n] }),
    ),
  );
  expect(answers.map(({ rows }) => rows[0].n)).toEqual(numbers);
});

test('a write is not undone by another connection’s rollback', async () => {
  await pool.query('create table notes (author text)');
  const client = await pool.connect();
  await client.query('begin');
  await client.query('insert into notes values ($1)', ['server']);
  const meanwhile = runSql(url, 'insert into notes values ($1)', ['admin']);
  for (let turn = 0; turn < 50; turn++) await client.query('select 1');
  await expect(client.query('select 1 / $1::int', [0])).rejects.toThrow('division by zero');
  await client.query('rollback');
  client.release();
  await meanwhile;

  expect(await runSql(url, 'select author from notes')).toEqual([{ author: 'admin' }]);
});
