import type pg from 'pg';
import { CHANNEL } from './changes';
import { listenStatement } from './listen';
import { MIGRATIONS } from './migrations';

/** How a database compares with this release's. */
type SchemaState = 'empty' | 'older' | 'current';

/** Refuses a database of a newer release, which no command can use. */
export async function readSchemaState(client: pg.ClientBase): Promise<SchemaState> {
  const table = await client.query(`select where to_regclass('kysely_migration') is not null`);
  if (!table.rowCount) return 'empty';

  const { rows } = await client.query<{ name: string }>('select name from kysely_migration');
  if (rows.some(({ name }) => !(name in MIGRATIONS))) {
    throw new Error(
      'A newer release of Mendlane has upgraded this database. Install that release, or restore a backup from before it.',
    );
  }
  if (rows.length === 0) return 'empty';
  return rows.length < Object.keys(MIGRATIONS).length ? 'older' : 'current';
}

/** An upgrade can't be undone, so no command but `serve` makes one in passing. */
export function refuseOlderSchema(state: SchemaState): void {
  if (state !== 'older') return;
  throw new Error(
    'The database is an older release’s. Stop that release, take a backup, and upgrade it with `mendlane serve`.',
  );
}

/** Every server listens for changes, once it has migrated. So before an upgrade, any listener is older. */
export async function refuseRunningServers(client: pg.ClientBase): Promise<void> {
  const { rows } = await client.query<{ place: string }>(
    `select format('%s, as Postgres process %s', coalesce(host(client_addr), 'a Unix socket'), pid) as place
     from pg_stat_activity where datname = current_database() and query = $1`,
    [listenStatement(CHANNEL)],
  );
  if (rows.length === 0) return;
  const places = rows.map(({ place }) => place).join('; ');
  throw new Error(
    `An older Mendlane still uses this database (from ${places}). Stop it on every machine, then start this one again.`,
  );
}
