import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { QueryResultRow } from 'pg';
import type { Service } from '../../dev/accounts';
import type { Endpoint } from '../../dev/api-client';
import { startMailCatcher, type MailCatcher } from '../../dev/mail-catcher';
import { probePort } from '../../dev/ports';
import { AMPLE_RATES, type ServerSetup } from '../../dev/server-environment';
import { startServerProcess, type ServerProcess } from '../../dev/server-process';
import { runSql } from '../../dev/sql';
import { ensureTlsFiles, type TlsFiles } from '../../dev/tls-files';
import { startMigratedPostgres } from './migrated-postgres';
import type { TestPostgres } from './postgres';

export interface Stack extends Service {
  tls: TlsFiles;
  mail: MailCatcher;
  database: TestPostgres;
  serverLog: string[];
  serverMemory: ServerProcess['memory'];
  sql: <Row extends QueryResultRow>(text: string, values?: unknown[]) => Promise<Row[]>;
  stopServer: (signal?: NodeJS.Signals) => Promise<void>;
  startServer: () => Promise<void>;
  restartServer: () => Promise<void>;
  /** Starts another server process on the same database unless `changes` names another. */
  addServer: (changes?: Partial<ServerSetup>) => Promise<Endpoint & Pick<ServerProcess, 'stop'>>;
  /** Forgets every person, shop, repair and mail. */
  reset: () => Promise<void>;
  destroy: () => Promise<void>;
}

// Not by `truncate`, after which the server's connections would plan each statement again.
const EMPTY_TABLES = `do $$
declare
  tables regclass[] := array(
    with recursive reached (id) as (
      select unnest('{users, shops, sign_in_codes, rate_counts, jobs, failed_jobs}'::regclass[])
      union select conrelid::regclass from pg_constraint join reached on confrelid = id
    ) select id from reached);
  each_table regclass;
begin
  execute format('lock %s in exclusive mode', array_to_string(tables, ','));
  -- As a replica, the database runs no triggers, so closed records can go too.
  set local session_replication_role = replica;
  foreach each_table in array array_remove(tables, 'shops') loop
    execute format('delete from %s', each_table);
  end loop;
  -- A trigger tells the server's copy of the shops.
  set local session_replication_role = origin;
  delete from shops;
end $$`;

/** The release build as an operator would run it: its own process, TLS, Postgres and SMTP. */
export async function startStack(
  limits?: Pick<ServerSetup, 'heapMegabytes' | 'rateLimitFactor'>,
  startDatabase = startMigratedPostgres,
): Promise<Stack> {
  const folder = await mkdtemp(join(tmpdir(), 'mendlane-stack-'));
  const tls = await ensureTlsFiles(folder);
  const mail = await startMailCatcher({ credentials: tls.server });
  const database = await startDatabase();
  const port = await probePort(0);
  const setup = {
    host: '127.0.0.1',
    port,
    publicUrl: `https://localhost:${port}`,
    databaseUrl: database.url,
    poolSize: database.poolSize,
    smtpUrl: mail.url,
    authSecret: randomBytes(32).toString('hex'),
    tls,
    ...AMPLE_RATES,
    ...limits,
  };
  const serverLog: string[] = [];
  const launch = () => startServerProcess(setup, (line) => serverLog.push(line));
  let server = await launch();
  const added: ServerProcess[] = [];

  const stack: Stack = {
    origin: setup.publicUrl,
    ca: tls.ca,
    nextCode: mail.nextCode,
    tls,
    mail,
    database,
    serverLog,
    serverMemory: () => server.memory(),
    sql: (text, values) => runSql(database.url, text, values),
    stopServer: (signal) => server.stop(signal),
    async startServer() {
      server = await launch();
    },
    restartServer: () => stack.stopServer().then(stack.startServer),
    async addServer(changes) {
      const own = { ...setup, port: await probePort(0), ...changes };
      const another = await startServerProcess(own, (line) => serverLog.push(line));
      added.push(another);
      return { origin: `https://localhost:${own.port}`, ca: tls.ca, stop: another.stop };
    },
    async reset() {
      await stack.sql(EMPTY_TABLES);
      mail.clear();
      serverLog.length = 0;
    },
    async destroy() {
      await Promise.all([server, ...added].map((running) => running.stop()));
      await Promise.all([mail.stop(), database.destroy(), rm(folder, { recursive: true })]);
    },
  };
  return stack;
}
