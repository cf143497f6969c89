import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { fullNames, phoneParts } from './spellings';
import type { Identifiers } from './strike';

const ownRepairs = (userId: string) => sql`select * from repairs where customer_id = ${userId}`;

/** Each repair that the person wrote on, with the name that they had then. */
const writings = (userId: string) => sql`
  select repair_id, by_name as name from status_events
    where by_user_id = ${userId} and by_role = 'staff'
  union select repair_id, by_name from status_events
    where by_user_id = ${userId} and repair_id in (select id from (${ownRepairs(userId)}) as own)
  union select repair_id, sender_name from messages
    where sender_id = ${userId} and sender_role = 'staff'
  union select repair_id, sender_name from messages
    where sender_id = ${userId} and repair_id in (select id from (${ownRepairs(userId)}) as own)
  union select repair_id, by_name from addenda where by_user_id = ${userId}
  union select repair_id, by_name from staff_notes where by_user_id = ${userId}`;

/** Records keep the names and numbers that a person has since changed. */
export async function readIdentifiers(db: Db, userId: string): Promise<Identifiers> {
  const own = sql`(${ownRepairs(userId)}) as own`;
  const all = (values: ReturnType<typeof sql>) =>
    sql<string[]>`array(select value from (${values}) as known (value) where value <> '')`;
  return db
    .selectFrom('users')
    .select([
      'email',
      all(sql`
        select users.name union select customer ->> 'name' from ${own}
        union select written.name from (${writings(userId)}) as written`).as('names'),
      all(sql`select users.phone union select customer ->> 'phone' from ${own}`).as('phones'),
      all(sql`
        select serial from devices where owner_id = users.id
        union select device ->> 'serial' from ${own}`).as('serials'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export async function shopsDealtWith(db: Db, userId: string): Promise<string[]> {
  const { rows } = await sql<{ shopId: string }>`
    select distinct shop_id from repairs
    where id in (select repair_id from (${writings(userId)}) as written)`.execute(db);
  return rows.map(({ shopId }) => shopId);
}

const SEPARATORS = String.raw`[\s\u0300-\u036f\u2010-\u2019.,_/()'-]`;
const squeezed = (text: string) =>
  sql`regexp_replace(lower(normalize(${sql.ref(text)}, nfkd)), ${SEPARATORS}, '', 'g')`;

/** A rough search of the shops' other repairs, for text like "Ada Byron will collect it". */
export async function findRepairsMentioning(db: Db, shopIds: string[], known: Identifiers) {
  const needles = [
    known.email,
    ...known.phones.map((phone) => phoneParts(phone).local),
    ...known.names.flatMap((name) => fullNames(name).flatMap((words) => [name, words.join('')])),
  ];
  const { rows } = await sql<{ id: string }>`
    with texts as materialized (
      select id, ${squeezed('text')} as text from (
        select id, concat_ws('|', issue, work_done, decline_reason, intake, lines, device,
          (select string_agg(note, '|') from status_events where repair_id = repairs.id),
          (select string_agg(body, '|') from messages where repair_id = repairs.id),
          (select string_agg(body, '|') from addenda where repair_id = repairs.id),
          (select string_agg(body, '|') from staff_notes where repair_id = repairs.id)) as text
        from repairs where shop_id = any(${shopIds})) as whole
    ), needles as materialized (
      select distinct ${squeezed('needle')} as needle from unnest(${needles}::text[]) as needle
    )
    select distinct id from texts join needles on strpos(text, needle) > 0`.execute(db);
  return rows.map(({ id }) => id);
}

export interface Leaver {
  userId: string;
  closedShopId: string | null;
}

export interface Reached {
  id: string;
  customerId: string;
  shopId: string;
  tookPart: boolean;
}

/** Every repair that an erasure goes through. */
export async function readReach(
  db: Db,
  { userId, closedShopId }: Leaver,
  mentions: string[],
): Promise<Reached[]> {
  const { rows } = await sql<Reached>`
    select id, customer_id, shop_id, bool_or(took_part) as took_part
    from repairs join (
      select repair_id as id, true as took_part from (${writings(userId)}) as written
      union all select id, true from repairs
        where customer_id = ${userId} or shop_id = ${closedShopId}
      union all select unnest(${mentions}::uuid[]), false
    ) as reached using (id)
    group by repairs.id`.execute(db);
  return rows;
}
