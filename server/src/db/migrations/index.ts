import { accounts } from './0001-accounts';

/** Run in the order of their names. Listed here, not read from disk, so that they are bundled. */
export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accounts,
};
