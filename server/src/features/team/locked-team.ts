import type { Db, Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { Refusal } from '../../http/refusal';
import type { Caller } from '../../http/session';
import { readMembership } from '../shops/queries';

interface TeamWrite {
  shopId: string;
  /** The member whom it is about. */
  userId?: string;
  /** Any member may do it, and not only the owner. */
  anyMember?: boolean;
}

function requirePlace(place: Omit<Caller, 'id'>, { shopId, anyMember }: TeamWrite): void {
  if (place.shopId !== shopId) throw new Refusal('not_found');
  if (!anyMember && place.shopRole !== 'owner') {
    throw new Refusal('not_allowed', { message: 'Only the shop’s owner can change its team.' });
  }
}

/**
 * The transaction of a member's change to their team. A write to a repair takes the same shop
 * lock, so none can commit after its author's removal.
 */
export async function withLockedTeam<Result>(
  db: Db,
  caller: Caller,
  write: TeamWrite,
  act: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  // Asked before the locks too, so that a stranger cannot hold up the shop.
  requirePlace(caller, write);
  const { shopId, userId } = write;
  return db.transaction().execute(async (trx) => {
    await lockRows(trx, { users: userId ? [userId] : undefined, shops: [shopId] });
    requirePlace(await readMembership(trx, caller.id), write);
    return act(trx);
  });
}
