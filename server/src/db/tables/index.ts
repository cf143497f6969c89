import type { AccountTables } from './accounts';
import type { PlaceTables } from './places';
import type { RepairTables } from './repairs';
import type { ShopTables } from './shops';

export type Tables = AccountTables & PlaceTables & RepairTables & ShopTables;
