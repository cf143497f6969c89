import type { Db } from '../../../db/database';

export async function wantsUpdates(db: Db, id: string): Promise<boolean> {
  const user = db.selectFrom('users').select('notifyEnabled').where('id', '=', id);
  return (await user.executeTakeFirst())?.notifyEnabled ?? false;
}

export const stopUpdates = (db: Db, id: string) =>
  db
    .updateTable('users')
    .set({ notifyEnabled: false })
    .where('id', '=', id)
    .where('notifyEnabled', '=', true)
    .execute();

/** The shop's name as its e-mails gave it, if this is a walk-in's contact. */
export async function findShopOfContact(db: Db, id: string): Promise<string | undefined> {
  const repair = db
    .selectFrom('contacts')
    .innerJoin('repairs', 'repairs.id', 'contacts.repairId')
    .select('repairs.shop')
    .where('contacts.id', '=', id);
  return (await repair.executeTakeFirst())?.shop.name;
}

/** The person's address, if they have ever changed it. */
export async function findChangedAddress(db: Db, id: string): Promise<string | undefined> {
  const user = db
    .selectFrom('users')
    .innerJoin('emailChanges', 'emailChanges.userId', 'users.id')
    .select('email')
    .where('users.id', '=', id)
    .limit(1);
  return (await user.executeTakeFirst())?.email;
}
