import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../../db/database';
import type { Identifiers } from '../../../db/tables/accounts';
import { ANY_EMAIL, anyPhone, thesePhones, thisEmail } from './contacts';
import { nameTargets, serialTargetsFor } from './names';
import { redact } from './redact';

/** Records from before `earlier_names` was kept still hold the names and numbers of their day. */
export function readIdentifiers(db: Db, userId: string): Promise<Identifiers> {
  const own = sql`repairs join repair_sides on repair_id = repairs.id where party_id = ${userId}`;
  const written = sql`select by_name from repair_entries where by_user_id = ${userId}`;
  const all = (values: RawBuilder<unknown>) =>
    sql<string[]>`array(select value from (${values}) as known (value) where value <> '')`;
  return db
    .selectFrom('users')
    .select([
      'email',
      all(sql`select old_email from email_changes where user_id = users.id`).as('earlierEmails'),
      all(sql`
        select unnest(users.name || earlier_names) union select customer ->> 'name' from ${own}
        union ${written} and repair_id = any(array(select id from ${own}))
        union ${written} and by_role = 'staff'`).as('names'),
      all(sql`
        select unnest(users.phone || earlier_phones)
        union select customer ->> 'phone' from ${own}
        union select reach_phone from ${own}`).as('phones'),
      all(sql`
        select serial from devices where owner_id = users.id
        union select serial from earlier_serials where owner_id = users.id
        union select intake ->> 'bookedSerial' from ${own}
        union select device ->> 'serial' from ${own}`).as('serials'),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

export function redactorsFor({ email, earlierEmails = [], names, phones, serials }: Identifiers) {
  const emails = [email, ...earlierEmails].map(thisEmail);
  const theirs = [...nameTargets(names), thesePhones(phones), ...emails];
  const serialsIn = serialTargetsFor(serials);
  return {
    /** Any number or address on a customer's repair may be a way to reach them. */
    onOwnRepair: (text: string, shopCountry: string) =>
      redact(text, [...theirs, ...serialsIn(text), ANY_EMAIL, anyPhone(shopCountry)]),
    onShopPage: (text: string) => redact(text, theirs),
  };
}

/** The person whom an erasure is about. */
export interface Subject {
  userId: string;
  closedShopId: string | null;
  known: Identifiers;
  redact: ReturnType<typeof redactorsFor>;
}
