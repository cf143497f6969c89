import { formatEmail, type User } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db, Trx } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';
import { Refusal } from '../../../http/refusal';

/** Of a row of `users`. An account is locked from the moment that its deletion is asked for. */
export const isLocked = sql<boolean>`exists (select from deletion_requests where user_id = users.id)`;

const accountsAt = (db: Db, email: string) =>
  db
    .selectFrom('users')
    .select('id')
    .where('email', 'in', [email, formatEmail(email)]);

export const hasAccount = async (db: Db, email: string): Promise<boolean> =>
  (await accountsAt(db, email).execute()).length > 0;

export const isLockedAddress = async (db: Db, email: string): Promise<boolean> =>
  (await accountsAt(db, email).where(isLocked).execute()).length > 0;

/** Finds no locked account. */
export const findUser = prepare((db, { id }: Placeholders<{ id: string }>) =>
  db
    .selectFrom('users')
    .leftJoin('shopStaff', 'shopStaff.userId', 'users.id')
    .select([
      'users.id',
      'users.role',
      'name',
      'email',
      'phone',
      'notifyEnabled',
      'notifyLevel',
      'locale',
      'suspensionReason',
      'users.createdAt',
    ])
    .select(['shopId', 'shopStaff.role as shopRole'])
    .where('users.id', '=', id)
    .where((eb) => eb.not(isLocked)),
);

/** Called under the person's lock, it stops a write that their deletion has overtaken. */
export async function readUser(db: Db, id: string): Promise<User> {
  const [user] = await findUser(db, { id });
  if (!user) throw new Refusal('signed_out');
  return { ...user, createdAt: user.createdAt.toISOString() };
}

/** An address that was set in the database console may have its domain as people write it. */
async function adoptReadableAddress(trx: Trx, email: string): Promise<void> {
  const readable = formatEmail(email);
  if (readable === email) return;
  await trx
    .updateTable('users')
    .set({ authId: `email:${email}`, email })
    .where('email', '=', readable)
    .where(sql<boolean>`not exists (select from users where email = ${email})`)
    .execute();
}

/** The id of the address's account, which is opened if there is none. */
export async function ensureUser(trx: Trx, email: string, now: Date): Promise<string> {
  await adoptReadableAddress(trx, email);
  await trx
    .insertInto('users')
    .values({ authId: `email:${email}`, email, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { id } = await trx
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirstOrThrow();
  return id;
}

export async function findLocale(db: Db, account: { id: string } | { email: string }) {
  const user = db
    .selectFrom('users')
    .select('locale')
    .where((eb) => eb.and(account));
  return (await user.executeTakeFirst())?.locale;
}
