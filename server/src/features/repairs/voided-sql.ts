import { VOID_CAUSE } from '@mendlane/domain';
import { sql } from 'kysely';

export const voided = sql<boolean>`exists (
  select from status_events where repair_id = repairs.id and cause = ${sql.lit(VOID_CAUSE)})`;
