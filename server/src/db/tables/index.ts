import type { AccountTables } from './accounts';

export type Tables = AccountTables;
