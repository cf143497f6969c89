import type { User } from '@mendlane/domain';
import type { Db, Trx } from '../../db/database';
import { prepare, type Placeholders } from '../../db/prepare';
import { found } from '../../http/refusal';

const findUser = prepare((db, { id }: Placeholders<{ id: string }>) =>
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
      'users.createdAt',
    ])
    .select(['shopId', 'shopStaff.role as shopRole'])
    .where('users.id', '=', id),
);

export async function readUser(db: Db, id: string): Promise<User> {
  const user = found(await findUser(db, { id }));
  return { ...user, createdAt: user.createdAt.toISOString() };
}

/** The id of the address's account, which is opened if there is none. */
export async function ensureUser(trx: Trx, email: string, now: Date): Promise<string> {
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
