import { randomUUID } from 'node:crypto';
import type { Role } from '@mendlane/domain';
import { sql, type Selectable } from 'kysely';
import type { Db } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';
import type { Tables } from '../../../db/tables';

export type Notice = Selectable<Tables['notices']>;
type Origin = Pick<Notice, 'repairId' | 'position'>;
type NewNotices = Origin & Pick<Notice, 'kind' | 'dueAt'> & { sides: readonly Role[] };

/** A row for each person on the given sides, so that each one's mail succeeds or fails alone. */
export const addNotices = prepare(
  (_, { repairId, kind, position, dueAt, sides }: Placeholders<NewNotices>) => sql`
    insert into notices (repair_id, user_id, kind, position, due_at)
    select side.repair_id, coalesce(staff.user_id, side.party_id), ${kind}, ${position}, ${dueAt}
    from repair_sides as side
    left join shop_staff as staff on staff.shop_id = side.party_id
    where side.repair_id = ${repairId} and side.role = any(${sides}::text[])
      and (side.role = 'customer' or staff.user_id is not null)
    on conflict (repair_id, user_id, kind, position) do update
    set id = excluded.id, due_at = excluded.due_at, tries = 0, held_until = null`,
);

/** Makes a later notice of one that is being handled, which then finds nothing to delete. */
export const renewNotice = (db: Db, { id, dueAt }: Pick<Notice, 'id' | 'dueAt'>) =>
  db
    .updateTable('notices')
    .set({ id: randomUUID(), dueAt, tries: 0, heldUntil: null })
    .where('id', '=', id)
    .execute();

/** Nothing, unless the person still wants mail and still has the repair. */
export const findAddressedRepair = prepare(
  (db, { repairId, userId }: Placeholders<Pick<Notice, 'repairId' | 'userId'>>) =>
    db
      .selectFrom('users')
      .leftJoin('shopStaff', 'shopStaff.userId', 'users.id')
      .innerJoin('repairSides as side', (join) =>
        join.on('side.partyId', '=', sql<string>`coalesce(shop_staff.shop_id, users.id)`),
      )
      .innerJoin('repairs', 'repairs.id', 'side.repairId')
      .select([
        'users.email',
        'side.role as side',
        'repairs.id',
        'repairs.shopId',
        'repairs.createdAt',
      ])
      .select(['reference', 'status', 'customer', 'shop', 'device', 'issue', 'currency'])
      .select(['preferredSlot', 'confirmedSlot', 'outcome', 'workDone', 'totalMinor'])
      .select(sql<string | null>`to_char(warranty_until, 'YYYY-MM-DD')`.as('warrantyUntil'))
      .select(
        sql<string | null>`case when side.role = 'customer' then pickup_code end`.as('pickupCode'),
      )
      .where('users.id', '=', userId)
      .where('users.notifyEnabled', '=', true)
      .where('side.repairId', '=', repairId),
);
export type AddressedRepair = Awaited<ReturnType<typeof findAddressedRepair>>[number];

export const findEvent = prepare((db, { repairId, position }: Placeholders<Origin>) =>
  db
    .selectFrom('statusEvents')
    .select(['position', 'kind', 'from', 'to', 'note', 'confirmedSlot', 'estimateMinor'])
    .select(['byName', 'byRole', 'at'])
    .select(sql<string | null>`to_char(ready_by, 'YYYY-MM-DD')`.as('readyBy'))
    .where('repairId', '=', repairId)
    .where('position', '=', position),
);
export type NoticedEvent = Awaited<ReturnType<typeof findEvent>>[number];

export const findLaterSlot = (db: Db, { repairId, position }: Origin) =>
  db
    .selectFrom('statusEvents')
    .select('id')
    .where('repairId', '=', repairId)
    .where('position', '>', position)
    .where('confirmedSlot', 'is not', null)
    .executeTakeFirst();

export const findAddendum = (db: Db, { repairId, position }: Origin) =>
  db
    .selectFrom('addenda')
    .select(['byName as by', 'body as text'])
    .where('repairId', '=', repairId)
    .where('position', '=', position)
    .executeTakeFirst();

export const readSchedule = (db: Db, shopId: string) =>
  db
    .selectFrom('shops')
    .select(['hours', 'closures', 'timezone'])
    .where('id', '=', shopId)
    .executeTakeFirstOrThrow();

interface Reader {
  repairId: string;
  side: Role;
}

const unreadMessages = (db: Db, { repairId, side }: Placeholders<Reader>) =>
  db
    .selectFrom('repairSides as side')
    .innerJoin('messages', 'messages.repairId', 'side.repairId')
    .where('side.repairId', '=', repairId)
    .where('side.role', '=', side)
    .whereRef('messages.position', '>', 'side.seenMessages')
    .whereRef('messages.senderRole', '<>', 'side.role')
    .where('messages.kind', '<>', 'question')
    .orderBy('messages.position', 'desc');

export const findRecentUnread = prepare(
  (db, params: Placeholders<Reader & { position: number; since: Date }>) =>
    unreadMessages(db, params)
      .select('messages.id')
      .where('messages.position', '<', params.position)
      .where('messages.at', '>', params.since)
      .limit(1),
);

const QUOTED_MESSAGES = 3;

/** The newest first, each with the count of all. */
export const findLatestUnread = prepare((db, reader: Placeholders<Reader>) =>
  unreadMessages(db, reader)
    .select(['senderName', 'body', sql<number>`count(*) over ()::int`.as('total')])
    .limit(QUOTED_MESSAGES),
);
export type UnreadMessage = Awaited<ReturnType<typeof findLatestUnread>>[number];
