import type { FastifyBaseLogger } from 'fastify';
import type { Db } from './db/database';
import type { Settings } from './settings';

export type Clock = () => Date;

/** What features are given. An action asks for only the part that it uses. */
export interface Services {
  settings: Settings;
  clock: Clock;
  log: FastifyBaseLogger;
  db: Db;
}
