import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { STRUCK } from './strike';

/** What a repair's people write: each table, with its author's id and name and its text. */
const WRITINGS = [
  { table: 'status_events', author: 'by_user_id', name: 'by_name', text: 'note' },
  { table: 'messages', author: 'sender_id', name: 'sender_name', text: 'body' },
  { table: 'addenda', author: 'by_user_id', name: 'by_name', text: 'body' },
  { table: 'staff_notes', author: 'by_user_id', name: 'by_name', text: 'body' },
];

export const ERASED_NAME = 'Deleted account';

/** All that the shop does not keep of an erased customer's repairs. */
export async function dropPrivateParts(trx: Trx, customerId: string): Promise<void> {
  const own = trx.selectFrom('repairs').select('id').where('customerId', '=', customerId);
  for (const table of ['messages', 'staffNotes', 'photos'] as const) {
    await trx.deleteFrom(table).where('repairId', 'in', own).execute();
  }
  await trx
    .updateTable('repairSides')
    .set({ seenMessages: 0 })
    .where('repairId', 'in', own)
    .execute();
  // The shop's addenda may correct its work or price, so they stay, and so do the places between.
  await trx
    .updateTable('addenda')
    .set({ body: STRUCK })
    .where('repairId', 'in', own)
    .where('byRole', '=', 'customer')
    .execute();
}

export async function strikeWritings(
  trx: Trx,
  userId: string,
  repairIds: string[],
  strike: (text: string, repairId: string) => string,
): Promise<void> {
  for (const columns of WRITINGS) {
    const [table, text] = [sql.table(columns.table), sql.ref(columns.text)];
    await sql`
      update ${table} set ${sql.ref(columns.name)} = ${ERASED_NAME}
      where repair_id = any(${repairIds}) and ${sql.ref(columns.author)} = ${userId}`.execute(trx);

    const { rows } = await sql<{ id: string; repairId: string; typed: string }>`
      select id, repair_id, ${text} as typed from ${table}
      where repair_id = any(${repairIds}) and ${text} <> ''`.execute(trx);
    const changed = rows.flatMap(({ id, repairId, typed }) => {
      const struck = strike(typed, repairId);
      return struck === typed ? [] : [{ id, struck }];
    });
    await sql`
      update ${table} as part set ${text} = struck
      from json_to_recordset(${JSON.stringify(changed)}) as changed (id uuid, struck text)
      where part.id = changed.id`.execute(trx);
  }
}
