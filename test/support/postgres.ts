import { cp, rm } from 'node:fs/promises';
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
  /** Its files, which can be copied while it is stopped. */
  dataDir: string;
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

async function createEmbedded(copyOf?: string) {
  const socketFolder = await createSocketFolder();
  const dataDir = join(socketFolder, 'data');
  if (copyOf) await cp(copyOf, dataDir, { recursive: true });
  let running: EmbeddedPostgres | undefined;

  async function start() {
    running = await startEmbeddedPostgres({ dataDir, socketFolder });
  }

  async function stop() {
    await running?.stop();
    running = undefined;
  }

  async function destroy() {
    await stop();
    await rm(socketFolder, { recursive: true, force: true });
  }

  return { url: socketUrl(socketFolder), dataDir, start, stop, destroy };
}

/** A running, throwaway database server: empty, or a copy of a stopped one's `dataDir`. */
export async function startTestPostgres(
  kind = testDatabaseKind(),
  copyOf?: string,
): Promise<TestPostgres> {
  const programs = kind === 'postgres' ? findPostgresPrograms() : undefined;
  const server = await (programs ? createCluster(programs, copyOf) : createEmbedded(copyOf));
  await server.start();
  return { ...server, kind, poolSize: programs ? 10 : 1 };
}
