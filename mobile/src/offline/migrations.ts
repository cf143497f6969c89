import type { SQLiteDatabase } from 'expo-sqlite';

/**
 * Append only: a database's `user_version` counts the steps that it has had. A release refuses a
 * count that it doesn't know, so a step is only for what the release before could not work with.
 */
const MIGRATIONS = [
  `create table feed (scope text primary key, since text, synced_at integer);
   create table repairs (id text primary key, version integer not null, body text not null);
   create table messages (
     repair_id text not null references repairs on delete cascade,
     position integer not null,
     body text not null,
     primary key (repair_id, position)
   );
   create table shops (id text primary key, seen_at integer not null, body text not null);`,
  `create table outbox_items (
     position integer primary key,
     id text not null unique,
     user_id text not null,
     kind text not null,
     payload text not null,
     attempts integer not null default 0,
     created_at integer not null,
     refusal text
   );`,
];

/** These leave the database fit for 0.1.0, which a browser gets again if its server is taken back. */
const ADDITIONS = `
  create table if not exists seen_answers (
    name text primary key, seen_at integer not null, body text not null
  );
  -- For a sign-out under 0.1.0, which knows nothing of that table.
  create trigger if not exists forget_answers after delete on feed
  begin delete from seen_answers; end;`;

export async function migrate(sqlite: SQLiteDatabase): Promise<void> {
  const row = await sqlite.getFirstAsync<{ user_version: number }>('pragma user_version');
  const done = row?.user_version ?? 0;
  if (done > MIGRATIONS.length) throw new Error('The database is from a later release.');

  if (done < MIGRATIONS.length) {
    await sqlite.withTransactionAsync(async () => {
      for (const step of MIGRATIONS.slice(done)) await sqlite.execAsync(step);
      await sqlite.execAsync(`pragma user_version = ${MIGRATIONS.length}`);
    });
  }
  await sqlite.execAsync(ADDITIONS);
}
