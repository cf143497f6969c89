import type pg from 'pg';
import { buildApp } from './app';
import { Changes } from './db/changes';
import { createDatabase, type Db } from './db/database';
import { LockWaits } from './db/lock-waits';
import { migrate } from './db/migrate';
import { BRIEF_STATEMENTS, createPool } from './db/pool';
import { untilDatabaseSilent } from './db/probe';
import { readSchemaState, refuseRunningServers } from './db/schema-version';
import { withSetupLock } from './db/setup-lock';
import { SharedPool } from './db/shared-pool';
import { loadPlaces } from './features/discovery/places/load';
import { applyZoneChanges } from './features/system/zone-changes';
import { Backlog } from './http/backlog';
import { readCertificate } from './http/certificate';
import { GRACE_MS } from './http/drain';
import { followRenewals } from './http/renewal';
import type { App } from './http/types';
import { startWorker, type Worker } from './jobs/worker';
import { createLog, type LogOptions } from './log';
import type { Mailer } from './mail/delivery';
import { openMailThread } from './mail/in-thread';
import { QUEUES, queueUpkeep } from './queues';
import type { Clock, Services } from './services';
import type { Settings } from './settings';

export interface ServerOptions extends LogOptions {
  /** The folder of bundled data, such as the place table. */
  dataDir: string;
  /** The folder of fonts for PDFs. */
  fontsDir: string;
  /** The folder of the built threads/. */
  threadsDir: string;
  /** The exported web app, to be served at /app/. */
  webDir?: string;
  clock?: Clock;
  mailer?: Mailer;
}

export interface OpenServer {
  app: App;
  db: Db;
  workers: Services['workers'];
  reloadCertificate: () => Promise<void>;
  /** Finishes requests and jobs under way, then lets go of the database. It gives up on a hung one. */
  close: () => Promise<void>;
}

/** Migrates, starts the job workers and builds the app, with no listener. */
export async function openServer(settings: Settings, options: ServerOptions): Promise<OpenServer> {
  const { clock = () => new Date(), threadsDir, webDir } = options;
  const certificate = await readCertificate(settings);
  const log = createLog(options);
  const mailer = options.mailer ?? openMailThread({ settings, threadsDir, log });
  const onLost = (error: unknown) => {
    log.warn({ err: error }, 'database connection lost');
  };
  const shared = new SharedPool(
    Array.from({ length: settings.DATABASE_POOL_SIZE }, () =>
      createPool({ ...settings, DATABASE_POOL_SIZE: 1 }, onLost, BRIEF_STATEMENTS),
    ),
  );
  const addShare = () => createDatabase(shared.addShare());
  const db = addShare();
  const changes = new Changes(shared.addShare({ isBackground: true }), onLost);
  const workers = new Map<string, Worker>();
  const closing = new AbortController();
  const services: Services = {
    settings,
    dataDir: options.dataDir,
    fontsDir: options.fontsDir,
    threadsDir,
    clock,
    log,
    db,
    urgentDb: addShare(),
    lockWaits: new LockWaits(settings.DATABASE_POOL_SIZE),
    changes,
    workers,
    closing: closing.signal,
    mailer,
  };

  async function disconnect() {
    closing.abort();
    // A mail server may take minutes to answer. A mail that is cut off is tried again.
    const hangUp = setTimeout(() => void mailer.close?.(), GRACE_MS);
    await Promise.all([...workers.values()].map((worker) => worker.stop()));
    clearTimeout(hangUp);
    await mailer.close?.();
    await changes.stop();
    await shared.end();
  }

  /** On connections of its own, which wait for a lock as long as it takes. */
  async function setUp(lockHolder: pg.ClientBase) {
    const schema = await readSchemaState(lockHolder);
    if (schema === 'older') await refuseRunningServers(lockHolder);
    if (schema !== 'current') log.info({ schema }, 'preparing the database');

    const patient = createDatabase(createPool(settings, onLost));
    try {
      await migrate(patient);
      await loadPlaces(patient, options.dataDir);
      await applyZoneChanges({ ...services, db: patient });
      await queueUpkeep({ ...services, db: patient });
    } finally {
      await patient.destroy();
    }
  }

  try {
    await withSetupLock(settings.DATABASE_URL, setUp);
    const forJobs = { ...services, db: createDatabase(shared.addShare({ isBackground: true })) };
    for (const queue of QUEUES) workers.set(queue.name, startWorker(forJobs, queue));
    await changes.start(settings);
    const app = await buildApp(services, { certificate, backlog: new Backlog(shared), webDir });
    const renewals = followRenewals(app.server, certificate, services);
    return {
      app,
      db,
      workers,
      reloadCertificate: renewals.reload,
      close: () =>
        Promise.race([
          app.close().then(renewals.stop).then(disconnect),
          untilDatabaseSilent(db, GRACE_MS),
        ]),
    };
  } catch (error) {
    await disconnect();
    throw error;
  }
}
