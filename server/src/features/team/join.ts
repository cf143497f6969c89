import { LIMITS, type ReceivedInvite, type User } from '@mendlane/domain';
import type { Db } from '../../db/database';
import { lockRows } from '../../db/lock';
import { announce, transact } from '../../db/transact';
import { found, Refusal } from '../../http/refusal';
import type { Services } from '../../services';
import { readUser } from '../account/auth/users';
import { hasRepairs } from '../repairs/queries';
import { tellOwner } from './changes';
import { describedInvites, isInviteFor, toInvite } from './queries';

/** The one way from a person to invites, so that only the invited person can use one. */
const invitesFor = (db: Db, user: User) => describedInvites(db).where(isInviteFor(user));

const readInvite = async (db: Db, user: User, id: string) =>
  found(await invitesFor(db, user).where('invites.id', '=', id).execute());

/** Tells of each invite what keeps this person from accepting it. */
async function obstaclesFor(db: Db, user: User, now: Date) {
  const staysCustomer = !user.shopId && (await hasRepairs(db, user));
  return ({ expiresAt }: { expiresAt: Date }): ReceivedInvite['obstacle'] => {
    if (expiresAt <= now) return 'invite_expired';
    if (user.shopId) return 'already_has_shop';
    return staysCustomer ? 'role_fixed' : null;
  };
}

export async function listReceived(
  { db, clock }: Services,
  userId: string,
): Promise<ReceivedInvite[]> {
  const user = await readUser(db, userId);
  const rows = await invitesFor(db, user)
    .orderBy('invites.expiresAt', 'desc')
    .orderBy('invites.id')
    .limit(LIMITS.pageSize)
    .execute();
  const obstacleTo = await obstaclesFor(db, user, clock());
  return rows.map((row) => ({ ...toInvite(row), obstacle: obstacleTo(row) }));
}

export const acceptInvite = (services: Services, userId: string, id: string): Promise<User> =>
  transact(services, async (trx) => {
    const { shopId } = await readInvite(trx, await readUser(trx, userId), id);
    await lockRows(trx, { users: [userId], shops: [shopId] });
    // Read again: it may have been revoked meanwhile, or the person have joined or booked elsewhere.
    const user = await readUser(trx, userId);
    const obstacleTo = await obstaclesFor(trx, user, services.clock());
    const obstacle = obstacleTo(await readInvite(trx, user, id));
    if (obstacle) throw new Refusal(obstacle);

    // The shop may have invited an earlier address of theirs as well.
    await trx.deleteFrom('invites').where('shopId', '=', shopId).where(isInviteFor(user)).execute();
    await trx.updateTable('users').set({ role: 'staff' }).where('id', '=', userId).execute();
    await trx
      .insertInto('shopStaff')
      .values({ shopId, userId, role: 'tech', joinedAt: services.clock() })
      .execute();
    await tellOwner(trx, 'joined', { shopId, userId }, services.clock());
    // Their other devices still wait on their own feed.
    announce(trx, [userId]);
    return readUser(trx, userId);
  });

export const declineInvite = (services: Services, userId: string, id: string): Promise<void> =>
  transact(services, async (trx) => {
    const { shopId } = await readInvite(trx, await readUser(trx, userId), id);
    await lockRows(trx, { shops: [shopId] });
    found(await trx.deleteFrom('invites').where('id', '=', id).returning('id').execute());
  });
