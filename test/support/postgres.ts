import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { startEmbeddedPostgres, type EmbeddedPostgres } from '../../dev/embedded-postgres';
import { createSocketFolder, socketUrl } from '../../dev/socket-folder';
import { createCluster, findPostgresPrograms } from './installed-postgres';

type DatabaseKind = 'postgres' | 'embedded';

export interface TestPostgres {
  kind: DatabaseKind;
  /** The value for DATABASE_URL. It stays the same over a stop and a start. */
  url: string;
  /** The value for DATABASE_POOL_SIZE. */
  poolSize: number;
  /** Drops every connection and keeps the data. To PostgreSQL, `immediate` is a crash. */
  stop: (mode?: 'fast' | 'immediate') => Promise<void>;
  start: () => Promise<void>;
  /** Stops it and deletes the data. */
  destroy: () => Promise<void>;
}

/** PostgreSQL where it is installed, unless MENDLANE_TEST_DATABASE insists on one kind. */
export function testDatabaseKind(): DatabaseKind {
  const installed = findPostgresPrograms() !== undefined;
  const kind = process.env.MENDLANE_TEST_DATABASE ?? (installed ? 'postgres' : 'embedded');
  if (kind !== 'postgres' && kind !== 'embedded') {
    throw new Error(`MENDLANE_TEST_DATABASE is "postgres" or "embedded", not "${kind}".`);
  }
  if (kind === 'postgres' && !installed) {
    throw new Error('MENDLANE_TEST_DATABASE=postgres needs initdb and postgres on the PATH.');
  }
  return kind;
}

async function createEmbedded() {
  const socketFolder = await createSocketFolder();
  let running: EmbeddedPostgres | undefined;

  async function start() {
    running = await startEmbeddedPostgres({ dataDir: join(socketFolder, 'data'), socketFolder });
  }

  async function stop() {
    await running?.stop();
    running = undefined;
  }

  async function destroy() {
    await stop();
    await rm(socketFolder, { recursive: true, force: true });
  }

  return { url: socketUrl(socketFolder), start, stop, destroy };
}

/** A running, empty, throwaway database server. */
export async function startTestPostgres(kind = testDatabaseKind()): Promise<TestPostgres> {
  const programs = kind === 'postgres' ? findPostgresPrograms() : undefined;
  const server = await (programs ? createCluster(programs) : createEmbedded());
  await server.start();
  return { ...server, kind, poolSize: programs ? 10 : 1 };
}
