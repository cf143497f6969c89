import type { Role } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db, Trx } from '../../../db/database';
import { dateText } from '../../../db/date-text';
import { prepare, prepareAhead, type Placeholders } from '../../../db/prepare';
import { awaitingClaim, dueMinor } from '../../repairs/derived/columns';
import { isUnreadMessage } from './unread-sql';

/** One e-mail that one person is owed about a repair. */
export type UpdateMail = Record<'repairId' | 'userId' | 'shopId', string> & {
  kind:
    | 'event'
    | 'link'
    | 'offer'
    | 'assigned'
    | 'addendum'
    | 'unread'
    | 'unanswered'
    | 'drop_off'
    | 'missed'
    | 'uncollected';
  /** Of the event or addendum that caused it. Unread messages share position 0. */
  position: number;
};
type Origin = Pick<UpdateMail, 'repairId' | 'position'>;
export type NewMail = Pick<UpdateMail, 'kind' | 'position'> & {
  dueAt: Date;
  sides: readonly Role[];
};

const addJobs = prepareAhead(
  (_, { repairId, mails }: Placeholders<Record<'repairId' | 'mails', string>>) => sql`
    select add_jobs('update-mail', array_agg(jsonb_build_object(
      'repairId', side.repair_id, 'userId', coalesce(staff.user_id, side.party_id),
      'shopId', (select shop_id from repairs where id = side.repair_id),
      'kind', mail.kind, 'position', mail.position)), array_agg(mail."dueAt"))
    from json_to_recordset(${mails})
      as mail (kind text, position int, "dueAt" timestamptz, sides text[])
    join repair_sides as side on side.repair_id = ${repairId} and side.role = any(mail.sides)
    left join shop_staff as staff on staff.shop_id = side.party_id
    where side.role = 'customer' or staff.user_id is not null`,
);

/** A job for each person on a mail's sides, so that each one's mail succeeds or fails alone. */
export const addUpdateMails = (trx: Trx, repairId: string, mails: NewMail[]) =>
  addJobs(trx, { repairId, mails: JSON.stringify(mails) });

/** The same for many repairs at once: the latest event of each, to its customer. */
export const addCustomerMails = (db: Db, repairIds: string[], dueAt: Date) =>
  sql`
    select add_jobs('update-mail', array_agg(jsonb_build_object(
      'repairId', id, 'userId', holder_of(id), 'shopId', shop_id,
      'kind', 'event', 'position', event_count)), array_agg(${dueAt}::timestamptz))
    from repairs where id = any(${repairIds})`.execute(db);

/** What a contact was still owed, such as reminders, goes to the account that claims the repair. */
export const passMailsOn = (
  db: Db,
  from: Pick<UpdateMail, 'repairId' | 'userId'>,
  userId: string,
) =>
  sql`
    with owed as (
      delete from jobs where series = job_series('update-mail', ${from})
      returning data, first_due_at, added)
    select count(add_job('update-mail', data || ${{ userId }}::jsonb, first_due_at))
    from (select * from owed order by added) as in_order`.execute(db);

/** Nothing, unless the person still wants mail and still has the repair. */
export const findAddressedRepair = prepare(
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

export const findEvent = prepare((db, { repairId, position }: Placeholders<Origin>) =>
  db
    .selectFrom('statusEvents')
    .select(['position', 'kind', 'from', 'to', 'note', 'confirmedSlot', 'estimateMinor'])
    .select(['cause', 'detail', 'byName', 'byRole', 'at'])
    .select(dateText('readyBy').as('readyBy'))
    .where('repairId', '=', repairId)
    .where('position', '=', position),
);
export type NoticedEvent = Awaited<ReturnType<typeof findEvent>>[number];

export const findLaterEvents = prepare((db, { repairId, position }: Placeholders<Origin>) =>
  db
    .selectFrom('statusEvents')
    .select(['kind', 'confirmedSlot', 'estimateMinor', 'readyBy'])
    .where('repairId', '=', repairId)
    .where('position', '>', position)
    .orderBy('position'),
);
export type LaterEvent = Awaited<ReturnType<typeof findLaterEvents>>[number];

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
