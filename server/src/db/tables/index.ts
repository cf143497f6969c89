import type { AccountTables } from './accounts';
import type { Job } from './jobs';
import type { PlaceTables } from './places';
import type { RecordTables } from './records';
import type { RepairTables } from './repairs';
import type { ReviewTables } from './reviews';
import type { ShopTables } from './shops';
import type { TeamTables } from './team';
import type { WalkInTables } from './walk-ins';

export type Tables = AccountTables &
  PlaceTables &
  RecordTables &
  RepairTables &
  ReviewTables &
  ShopTables &
  TeamTables &
  WalkInTables & { jobs: Job };
