import type { AccountTables } from './accounts';
import type { InviteTables } from './invites';
import type { Job } from './jobs';
import type { PlaceTables } from './places';
import type { RecordTables } from './records';
import type { RepairTables } from './repairs';
import type { ShopTables } from './shops';

export type Tables = AccountTables &
  InviteTables &
  PlaceTables &
  RecordTables &
  RepairTables &
  ShopTables & { jobs: Job };
