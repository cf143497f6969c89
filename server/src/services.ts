import type { FastifyBaseLogger } from 'fastify';
import type { Changes } from './db/changes';
import type { Db } from './db/database';
import type { JobQueue } from './jobs/queue';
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
  clock: Clock;
  log: FastifyBaseLogger;
  db: Db;
  changes: Changes;
  jobs: JobQueue;
  mailer: Mailer;
  sms?: SmsSender;
}
