import type { FastifyBaseLogger } from 'fastify';
import type { Changes } from './db/changes';
import type { Db, Waiters } from './db/database';
import type { LockWaits } from './db/lock-waits';
import type { Mailer, SmsSender } from './mail/delivery';
import type { Settings } from './settings';

export type Clock = () => Date;

/** What features are given. An action asks for only the part that it uses. */
export interface Services {
  settings: Settings;
  /** The folder of bundled data. */
  dataDir: string;
  /** The folder of fonts for PDFs. */
  fontsDir: string;
  threadsDir: string;
  clock: Clock;
  log: FastifyBaseLogger;
  db: Db;
  /** Has its own share of the pool, for sessions, delivery and health checks. */
  urgentDb: Db;
  lockWaits: LockWaits;
  changes: Changes;
  workers: Waiters['workers'];
  /** Aborted as the server closes, for a long job to end early. */
  closing: AbortSignal;
  mailer: Mailer;
  sms?: SmsSender;
}
