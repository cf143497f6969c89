import type { Trx } from '../../db/database';
import { addJob } from '../../jobs/queue';
import { publishTeam } from './news';
import { setShopRole } from './queries';
import { teamMailQueue } from './send-mail';

// The caller of each holds the shop's lock.

export interface MemberKey {
  shopId: string;
  userId: string;
}

export const forgetNewsOf = (trx: Trx, { shopId, userId: memberId }: MemberKey) =>
  trx
    .deleteFrom('teamNews')
    .where((eb) => eb.and({ shopId, memberId }))
    .returning('id')
    .execute();

/** Only the latest news of a person is kept. */
export async function tellOwner(
  trx: Trx,
  kind: 'joined' | 'left',
  member: MemberKey,
  now: Date,
): Promise<void> {
  const { shopId, userId: memberId } = member;
  await forgetNewsOf(trx, member);
  await trx.insertInto('teamNews').values({ shopId, kind, memberId, at: now }).execute();
  await addJob(trx, teamMailQueue, { kind, shopId, memberId }, now);
  await publishTeam(trx, shopId);
}

/** Notes, for their erasure, that the shop's details may be this person's own. */
export async function endOwnership(trx: Trx, owner: MemberKey): Promise<void> {
  await setShopRole(trx, owner.userId, 'tech');
  await trx
    .insertInto('formerOwners')
    .values(owner)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await trx.deleteFrom('teamNews').where('shopId', '=', owner.shopId).execute();
}

export async function beginOwnership(trx: Trx, heir: MemberKey, now: Date): Promise<void> {
  const { shopId, userId } = heir;
  await setShopRole(trx, userId, 'owner');
  const kinds = ['owner', 'check_contact'] as const;
  await trx
    .insertInto('teamNews')
    .values(kinds.map((kind) => ({ shopId, kind, at: now })))
    .execute();
  await addJob(trx, teamMailQueue, { kind: 'owner', shopId, userId }, now);
  await publishTeam(trx, shopId);
}
