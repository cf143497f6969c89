import type { AccountTables } from './accounts';
import type { PlaceTables } from './places';
import type { RecordTables } from './records';
import type { RepairTables } from './repairs';
import type { ShopTables } from './shops';

export type Tables = AccountTables & PlaceTables & RecordTables & RepairTables & ShopTables;
