import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { DAY_MS, foldText } from '@mendlane/domain';
import { sql } from 'kysely';
import { beforeEach, expect } from 'vitest';
import { isEmbedded, PLACE_TABLES } from './database';
import { useUpdateMail } from './update-mail';
import type { Person, TestServer } from './server';

export const add = (who: Person, { id }: { id: string }, what: 'notes' | 'addenda', body: string) =>
  who.post(`/repairs/${id}/${what}`, { id: randomUUID(), body });

async function dumpOf(server: TestServer): Promise<string> {
  if (!isEmbedded) {
    const url = server.environment().DATABASE_URL;
    const skipped = PLACE_TABLES.map((table) => `--exclude-table-data=${table}`);
    return (await promisify(execFile)('pg_dump', [...skipped, url], { maxBuffer: 2 ** 28 })).stdout;
  }
  const { rows: tables } = await sql<{ name: string }>`
    select schemaname || '.' || tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
      and tablename <> all(${PLACE_TABLES})`.execute(server.db);
  const texts = tables.map(
    ({ name }) => sql`select string_agg(t::text, E'\n') as text from ${sql.raw(name)} t`,
  );
  const all = sql<{ text: string }>`${sql.join(texts, sql` union all `)}`;
  return (await all.execute(server.db)).rows.map(({ text }) => text).join('\n');
}

export function useErasure() {
  const updateMail = useUpdateMail();
  const { server } = updateMail;
  // Each test starts on the same morning, so one's unfinished erasure would come due in the next.
  beforeEach(async () => {
    await sql`update deletion_requests set erase_from = 'infinity'`.execute(server.db);
  });

  const requestOf = ({ user }: Person) =>
    server.db
      .selectFrom('deletionRequests')
      .select('state')
      .where('userId', '=', user.id)
      .executeTakeFirst();

  async function leave(person: Person) {
    const answer = await person.post('/me/deletion');
    expect(answer).toMatchObject({ status: 202 });
    return answer.body;
  }

  async function erasedAfter(days: number, person: Person) {
    server.clock.advance(days * DAY_MS);
    await server.dueJobsDone('erasure');
    expect(await requestOf(person)).toEqual({ state: 'done' });
  }

  /** Which of these a dump of the whole database holds, whatever their case and accents. */
  async function foundInDump(needles: string[]) {
    const dump = foldText(await dumpOf(server));
    return needles.filter((needle) => dump.includes(foldText(needle)));
  }

  return { ...updateMail, requestOf, leave, erasedAfter, foundInDump };
}
