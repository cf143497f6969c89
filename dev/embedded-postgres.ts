import { rm } from 'node:fs/promises';
import { PGlite, protocol } from '@electric-sql/pglite';
import { btree_gin } from '@electric-sql/pglite/contrib/btree_gin';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { cube } from '@electric-sql/pglite/contrib/cube';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { PGLiteSocketServer } from '@electric-sql/pglite-socket';
import { createSocketFolder, socketFile, socketUrl } from './socket-folder';

export interface EmbeddedPostgres {
  /** The value for DATABASE_URL, to be used with DATABASE_POOL_SIZE=1. */
  url: string;
  stop: () => Promise<void>;
}

// Parse, Bind, Describe, Execute, Close and Flush: the messages that come before a Sync.
const MID_STATEMENT = 'PBDECH';
const HEADER_BYTES = 5;

/** PGlite has one session, which every connection shares. This keeps them out of each other's way. */
class SharedSession extends PGlite {
  private midStatement = false;

  /**
   * The socket server switches connections whenever this is false. Left alone it would switch
   * between the Bind and the Execute of one statement, and hand one client another's rows.
   */
  override isInTransaction() {
    return this.midStatement || super.isInTransaction();
  }

  override async execProtocolRawStream(...call: Parameters<PGlite['execProtocolRawStream']>) {
    const message = Buffer.from(call[0]);
    const type = message.toString('latin1', 0, 1);
    this.midStatement = MID_STATEMENT.includes(type);
    if (type === 'P') {
      // Named statements outlive their connection here, so the next one would find the name taken.
      const name = message.toString('utf8', HEADER_BYTES, message.indexOf(0, HEADER_BYTES));
      if (name) await this.execProtocolRaw(protocol.serialize.close({ type: 'S', name }));
    }
    return super.execProtocolRawStream(...call);
  }
}

/**
 * Postgres inside this process, in memory unless given a folder. Opening one folder twice ruins
 * it, so the caller holds a lock on it.
 */
export async function startEmbeddedPostgres({
  dataDir,
  socketFolder,
}: { dataDir?: string; socketFolder?: string } = {}): Promise<EmbeddedPostgres> {
  const db = new SharedSession({ dataDir, extensions: { btree_gin, btree_gist, cube, pg_trgm } });
  await db.waitReady;
  const folder = socketFolder ?? (await createSocketFolder());
  const server = new PGLiteSocketServer({ db, path: socketFile(folder), maxConnections: 100 });
  await server.start();
  return {
    url: socketUrl(folder),
    async stop() {
      await server.stop();
      await db.close();
      if (!socketFolder) await rm(folder, { recursive: true, force: true });
    },
  };
}
