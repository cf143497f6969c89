import type { Trx } from '../../db/database';
import { lockRows } from '../../db/lock';
import { transact, type Transactor } from '../../db/transact';
import type { Caller } from '../../http/session';
import { readUser } from '../account/auth/users';
import { requireMember, requireOwner } from '../shop/membership';

interface TeamWrite {
  shopId: string;
  /** The member whom it is about. */
  userId?: string;
  /** Any member may do it, and not only the owner. */
  anyMember?: boolean;
}

/**
 * The transaction of a member's change to their team. A write to a repair takes the same shop
 * lock, so none can commit after its author's removal.
 */
export async function withLockedTeam<Result>(
  services: Transactor,
  caller: Caller,
  { shopId, userId, anyMember }: TeamWrite,
  act: (trx: Trx) => Promise<Result>,
): Promise<Result> {
  const requirePlace = anyMember ? requireMember : requireOwner;
  // Asked before the locks too, so that a stranger cannot hold up the shop.
  requirePlace(caller, shopId);
  return transact(services, async (trx) => {
    await lockRows(trx, { users: userId ? [userId] : undefined, shops: [shopId] });
    requirePlace(await readUser(trx, caller.id), shopId);
    return act(trx);
  });
}
