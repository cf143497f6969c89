import { dateInZone } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';

/**
 * Call when open repairs change their zone. A record tells all its times in the one that it closed
 * with, and reports must put its payments on those same days.
 */
export async function redatePayments(trx: Trx, repairIds: string[], zone: string): Promise<void> {
  const moved = await trx
    .selectFrom('repairs')
    .select('payments')
    .where(sql<boolean>`id = any(${repairIds})`)
    .execute();
  const days = moved
    .flatMap(({ payments }) => payments)
    .map(({ id, at }) => ({ id, day: dateInZone(new Date(at), zone) }));
  if (days.length === 0) return;
  await sql`
    update payments set day = redated.day
    from json_to_recordset(${JSON.stringify(days)}) as redated (id uuid, day date)
    where payments.id = redated.id and payments.day <> redated.day`.execute(trx);
}
