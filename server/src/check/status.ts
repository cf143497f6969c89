import { DAY_MS, MINUTE_MS } from '@mendlane/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { withConnection } from '../db/connection';
import { readSchemaState, refuseOlderSchema } from '../db/schema-version';
import { expiryWarning, readCertificate } from '../http/certificate';
import { readSettings, type Environment, type Settings } from '../settings';
import { runAll, type Finding } from './run';

const QUEUE_LATE_MS = 15 * MINUTE_MS;

interface Source {
  settings: Settings;
  now: Date;
}

const select = <Row extends object>({ settings }: Source, text: string, ...values: Date[]) =>
  withConnection(settings.DATABASE_URL, async (client) => {
    const schema = await readSchemaState(client);
    if (schema === 'empty')
      throw new Error('The database is empty until `mendlane serve` has run.');
    refuseOlderSchema(schema);
    return (await client.query<Row>(text, values)).rows;
  });

const ago = ({ now }: Source, ms: number) => subMilliseconds(now, ms);

function judged(detail: string, needsAttention: boolean): string {
  if (needsAttention) throw new Error(detail);
  return detail;
}

async function queues(source: Source) {
  const rows = await select<{ queue: string; due: number; later: number; since: Date }>(
    source,
    `select queue, min(first_due_at) as since, count(*) filter (where first_due_at <= $1)::int as due,
       count(*) filter (where first_due_at > $1)::int as later
     from jobs group by queue order by since`,
    source.now,
  );
  const waiting = rows
    .filter(({ due }) => due > 0)
    .map(
      ({ queue, due, since }) =>
        `${due} due in ${queue}, for up to ${formatDistanceStrict(since, source.now)}`,
    );
  const later = rows.reduce((sum, row) => sum + row.later, 0);
  return judged(
    `${waiting.join('; ') || 'nothing due'}; ${later} for later`,
    rows.some(({ since }) => since <= ago(source, QUEUE_LATE_MS)),
  );
}

async function mail(source: Source) {
  const [{ retried = 0, lost = 0, codes = 0 } = {}] = await select<Record<string, number>>(
    source,
    `select count(*)::int as lost, count(*) filter (where queue = 'sign-in-code')::int as codes,
       (select count(*)::int from jobs where (queue like '%-mail' or queue = 'sign-in-code')
         and tries > (held_until is not null)::int) as retried
     from failed_jobs where failed_at > $1`,
    ago(source, DAY_MS),
  );
  return judged(
    `${retried} to be tried again; ${lost} given up in the last day, ${codes} of them sign-in codes`,
    lost > codes,
  );
}

async function erasures(source: Source) {
  const [{ coming = 0, late = 0 } = {}] = await select<Record<string, number>>(
    source,
    'select count(*)::int as coming, count(*) filter (where due_at <= $1)::int as late from deletions_due',
    ago(source, DAY_MS),
  );
  return judged(`${coming} to come, ${late} late`, late > 0);
}

/** The rows of one of the admin's views, of which none should wait for a day. */
async function leftToAdmin(source: Source, what: string, view: string, sinceColumn: string) {
  const [first] = await select<{ count: number; since: Date }>(
    source,
    `select count(*) over ()::int, ${sinceColumn} as since from ${view} order by since limit 1`,
  );
  if (!first) return `none ${what}`;
  return judged(
    `${first.count} ${what}, for up to ${formatDistanceStrict(first.since, source.now)}`,
    first.since <= ago(source, DAY_MS),
  );
}

async function storage(source: Source) {
  const rows = await select<{ name: string; size: string }>(
    source,
    `select name, pg_size_pretty(bytes) as size from (
       select 'all' as name, pg_database_size(current_database()) as bytes
       union all select relname, pg_total_relation_size(relid) from pg_stat_user_tables
     ) as sizes order by bytes desc limit 4`,
  );
  return rows.map(({ name, size }) => `${size} in ${name}`).join(', ');
}

async function tls({ settings }: Source) {
  const certificate = await readCertificate(settings);
  const warning = expiryWarning(certificate);
  const date = certificate.expiresAt.toISOString().slice(0, 10);
  return judged(`${warning ?? 'the certificate expires'} on ${date}`, warning !== undefined);
}

/** How the service is doing, read from its database and certificate. It changes nothing. */
export function readStatus(environment: Environment, now = new Date()): Promise<Finding[]> {
  const source = { settings: readSettings(environment), now };
  const checks = {
    Queues: () => queues(source),
    Mail: () => mail(source),
    Erasures: () => erasures(source),
    Shops: () =>
      leftToAdmin(source, 'awaiting approval', 'shops_awaiting_approval', 'waiting_since'),
    Reviews: () => leftToAdmin(source, 'reported', 'reported_reviews', 'reported_at'),
    Storage: () => storage(source),
    TLS: () => tls(source),
  };
  return runAll(checks, environment);
}
