import { ERASED_NAME } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db, Trx } from '../../../db/database';
import { rowsAround } from '../../repairs/parties';
import { eraseCustomerFrom } from './customer-repairs';
import type { Subject } from './identifiers';
import { restartCustomerFeeds } from './restart-feeds';

/** A batch ends once it has this many repairs, events and messages. */
const BATCH_ROWS = 400;

const AUTHORS = [
  { table: 'statusEvents', id: 'byUserId', name: 'byName' },
  { table: 'messages', id: 'senderId', name: 'senderName' },
  { table: 'addenda', id: 'byUserId', name: 'byName' },
  { table: 'staffNotes', id: 'byUserId', name: 'byName' },
];

export interface Unerased {
  id: string;
  customerId: string;
  shopId: string;
  size: number;
}

/** Of a repair. A number that the next owner has kept for the shop is no longer the person's. */
const givesTheirPhone = ({ userId, known }: Subject) => sql`
  shop_id = any(array(select shop_id from former_owners where user_id = ${userId}))
  and customer_id <> ${userId} and shop ->> 'phone' = any(${known.phones})
  and shop ->> 'phone' is distinct from (select phone from shops where id = shop_id)
  and (closed_at is null or took_part_as_owner(${userId}, shop_id, id))`;

// Any write raises the version of the shop's side, so the repair is then gone through again.
const ownUnerased = ({ userId }: Subject) => sql`
  select repair_id from repair_sides as own join repair_sides as shops using (repair_id)
  where own.party_id = ${userId} and shops.role = 'staff'
    and shops.erased_version is distinct from shops.version`;

async function findRepairs(db: Db, ids: ReturnType<typeof ownUnerased>): Promise<Unerased[]> {
  const { rows } = await sql<Unerased>`
    select id, holder_of(id) as customer_id, shop_id, 1 + event_count + message_count as size
    from repairs where id in (${ids}) order by 2, created_at`.execute(db);
  return rows;
}

export const findOwnUnerased = (db: Db, subject: Subject) => findRepairs(db, ownUnerased(subject));

/** Read from the rows themselves, so an erasure that was cut short goes on where it stopped. */
export const findUnerased = (db: Db, subject: Subject) =>
  findRepairs(
    db,
    sql`${ownUnerased(subject)}
      union select repair_id from repair_entries
        where by_user_id = ${subject.userId} and by_role = 'staff' and by_name <> ${ERASED_NAME}
      union select id from repairs where ${givesTheirPhone(subject)}`,
  );

export function* inBatches(repairs: Unerased[]): Generator<Unerased[]> {
  let batch: Unerased[] = [];
  let rows = 0;
  for (const repair of repairs) {
    batch.push(repair);
    rows += repair.size;
    if (rows < BATCH_ROWS) continue;
    yield batch;
    [batch, rows] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

/**
 * The caller holds the locks of these repairs and their customers. It need not hold their shops',
 * whose feeds are only noted here as stale.
 */
export async function eraseBatch(trx: Trx, subject: Subject, batch: Unerased[]): Promise<void> {
  const { userId } = subject;
  const { users, shops, repairs } = rowsAround(batch);
  const own = batch.filter(({ customerId }) => customerId === userId).map(({ id }) => id);
  await sql`select declare_erasure(${userId})`.execute(trx);

  await eraseCustomerFrom(trx, subject, own);
  for (const { table, id, name } of AUTHORS) {
    // Concatenating hides the author's index, which lists all that they ever wrote.
    await sql`
      update ${sql.table(table)} set ${sql.ref(name)} = ${ERASED_NAME}
      where repair_id = any(${repairs}) and concat(${sql.ref(id)}) = ${userId}`.execute(trx);
  }
  await sql`
    update repairs set shop = jsonb_set(shop::jsonb, '{phone}', 'null')
    where id = any(${repairs}) and (${givesTheirPhone(subject)}) is true`.execute(trx);

  await sql`
    update repair_sides set version = version + 1,
      erased_version = case when repair_id = any(${own}) then version + 1 end
    where repair_id = any(${repairs})`.execute(trx);
  await restartCustomerFeeds(
    trx,
    users.filter((id) => id !== userId),
  );
  await sql`
    update deletion_requests
    set stale_shop_ids = array(select distinct unnest(stale_shop_ids || ${shops}::uuid[]))
    where user_id = ${userId} and not stale_shop_ids @> ${shops}`.execute(trx);
}
