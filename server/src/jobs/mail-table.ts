import { MINUTE_MS } from '@mendlane/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { sql, type Selectable } from 'kysely';
import { prepare, type Placeholders } from '../db/prepare';
import type { NoticeTables } from '../db/tables/notices';
import type { Mail } from '../mail/delivery';
import type { Services } from '../services';
import type { JobSource } from './worker';

const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 30 * MINUTE_MS;
/** Enough for three days. */
const TRIES = 155;

type Owed = Pick<Selectable<NoticeTables[keyof NoticeTables]>, 'id' | 'tries' | 'dueAt'>;

interface MailTable<Row> extends Pick<JobSource<Row>, 'name' | 'jobsAtOnce'> {
  table: keyof NoticeTables;
  /** Null when the row no longer calls for a mail. */
  compose: (row: Row) => Promise<Mail | null>;
}

/** Sends a table's rows as they fall due. pg-boss would time them by the database's clock. */
export function mailTableSource<Row extends Owed>(
  { db, clock, mailer, settings, log }: Services,
  { table, compose, ...worker }: MailTable<Row>,
): JobSource<Row> {
  const { hostname } = new URL(settings.PUBLIC_URL);
  // The hold outlasts any one try, and lapses by itself if the process dies.
  const take = prepare(
    (_, { now }: Placeholders<{ now: Date }>) => sql<Row>`
      update ${sql.table(table)} set held_until = now() + interval '5 minutes', tries = tries + 1
      where id = (
        select id from ${sql.table(table)}
        where due_at <= ${now} and (held_until is null or held_until < now())
        order by due_at limit 1 for update skip locked)
      returning *`,
  );
  const remove = prepare((from, { id }: Placeholders<Pick<Owed, 'id'>>) =>
    from.deleteFrom(table).where('id', '=', id),
  );

  return {
    ...worker,
    take: async () => (await take(db, { now: clock() }))[0],
    async run(row) {
      const mail = await compose(row);
      if (mail) await mailer.send({ ...mail, messageId: `<${row.id}@${hostname}>` });
    },
    complete: (row) => remove(db, row),
    fail({ id, tries }) {
      if (tries >= TRIES) {
        log.error({ job: id }, 'e-mail given up');
        return remove(db, { id });
      }
      const wait = Math.min(FIRST_WAIT_MS * 2 ** (tries - 1), LONGEST_WAIT_MS);
      const later = { dueAt: addMilliseconds(clock(), wait), heldUntil: null };
      return db.updateTable(table).set(later).where('id', '=', id).execute();
    },
  };
}
