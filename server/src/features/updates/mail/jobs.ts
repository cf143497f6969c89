import type { Role } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db, Trx } from '../../../db/database';
import { prepare, prepareAhead, type Placeholders } from '../../../db/prepare';

/** One e-mail that one person is owed about a repair, or each member if `userId` is the shop. */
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

export type NewMail = Pick<UpdateMail, 'kind' | 'position'> & {
  dueAt: Date;
  sides: readonly Role[];
};

/** A larger one gets one job, so that a write does not wait while each member's is added. */
export const SMALL_TEAM = 5;

const addJobs = prepareAhead(
  (_, { repairId, mails }: Placeholders<Record<'repairId' | 'mails', string>>) => sql`
    select add_jobs('update-mail', array_agg(jsonb_build_object(
      'repairId', side.repair_id, 'userId', user_id,
      'shopId', (select shop_id from repairs where id = side.repair_id),
      'kind', mail.kind, 'position', mail.position)), array_agg(mail."dueAt"))
    from json_to_recordset(${mails})
      as mail (kind text, position int, "dueAt" timestamptz, sides text[])
    join repair_sides as side on side.repair_id = ${repairId} and side.role = any(mail.sides),
      lateral (select case side.role when 'staff' then array(
        select user_id from shop_staff where shop_id = side.party_id limit ${sql.lit(SMALL_TEAM + 1)}
      ) end as team offset 0) as members,
      unnest(case when cardinality(team) <= ${sql.lit(SMALL_TEAM)} then team
        else array[side.party_id] end) as user_id`,
);

/** A job for each person on a mail's sides, so that each one's mail succeeds or fails alone. */
export const addUpdateMails = (trx: Trx, repairId: string, mails: NewMail[]) =>
  addJobs(trx, { repairId, mails: JSON.stringify(mails) });

/** Replaces a team's job by one for each member, at once, so that it cannot be done twice. */
export const shareOutMail = prepare(
  (_, { id }: Placeholders<{ id: string }>) => sql`
    with shared as (delete from jobs where id = ${id} returning data, shop_id, first_due_at)
    select add_jobs('update-mail',
      array_agg(data || jsonb_build_object('userId', user_id)), array_agg(first_due_at))
    from shared join shop_staff using (shop_id)`,
);

/** For many repairs at once: the latest event of each, to its customer. */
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
