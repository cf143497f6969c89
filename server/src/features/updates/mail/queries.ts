import type { Role } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { dateText } from '../../../db/date-text';
import { prepareLookup } from '../../../db/lookup';
import { prepare, type Placeholders } from '../../../db/prepare';
import { awaitingClaim, dueMinor } from '../../repairs/derived/columns';
import type { UpdateMail } from './jobs';
import { isUnreadMessage } from './unread-sql';

type Origin = Pick<UpdateMail, 'repairId' | 'position'>;

/** Nothing, unless the person still wants mail and still has the repair. */
export const findAddressedRepair = prepareLookup(
  { repairId: 'uuid', userId: 'uuid' },
  (db, { repairId, userId }: Placeholders<Pick<UpdateMail, 'repairId' | 'userId'>>) =>
    db
      .selectFrom('users')
      .leftJoin('shopStaff', 'shopStaff.userId', 'users.id')
      .innerJoin('repairSides as side', (join) =>
        join.on('side.partyId', '=', sql<string>`coalesce(shop_staff.shop_id, users.id)`),
      )
      .innerJoin('repairs', 'repairs.id', 'side.repairId')
      .select([
        'users.id as userId',
        'users.email',
        'side.role as side',
        'repairs.id',
        'repairs.shopId',
        'repairs.createdAt',
      ])
      .select(['reference', 'status', 'customer', 'shop', 'device', 'intake', 'issue', 'currency'])
      .select([
        'preferredSlot',
        'confirmedSlot',
        'outcome',
        'workDone',
        'totalMinor',
        'paidMinor',
        dueMinor.as('dueMinor'),
        'awaitingReply',
        awaitingClaim.as('awaitingClaim'),
      ])
      .select(dateText('warrantyUntil').as('warrantyUntil'))
      .select(
        sql<string | null>`case when side.role = 'customer' then pickup_code end`.as('pickupCode'),
      )
      .select(['notifyLevel', 'locale', 'assigneeId'])
      .where('users.id', '=', userId)
      .where('users.notifyEnabled', '=', true)
      .where('side.repairId', '=', repairId),
);
export type AddressedRepair = Awaited<ReturnType<typeof findAddressedRepair>>[number] & {
  /** For a reader who has no account on it. */
  trackingUrl?: string;
};

/** The event at a position, and then those after it. */
export const findEventsFrom = prepareLookup(
  { repairId: 'uuid', position: 'integer' },
  (db, { repairId, position }: Placeholders<Origin>) =>
    db
      .selectFrom('statusEvents')
      .select(['position', 'kind', 'from', 'to', 'note', 'confirmedSlot', 'estimateMinor'])
      .select(['cause', 'detail', 'byName', 'byRole', 'at'])
      .select(dateText('readyBy').as('readyBy'))
      .where('repairId', '=', repairId)
      .where('position', '>=', position)
      .orderBy('position'),
);
export type NoticedEvent = Awaited<ReturnType<typeof findEventsFrom>>[number];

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
    .where(isUnreadMessage)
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
