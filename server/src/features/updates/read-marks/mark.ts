import type { ReadMarks } from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { partyOf, type Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { readUser } from '../../account/auth/users';
import { republish } from '../../repairs/republish';
import { advanceMarks } from './queries';

/** Passes over any repair that is not the caller's. */
export async function markRead(
  services: Services,
  caller: Caller,
  marks: ReadMarks,
): Promise<void> {
  const partyId = partyOf(caller);
  await transact(services, async (trx) => {
    const [, user] = await Promise.all([
      lockRows(trx, caller.shopId ? { shops: [partyId] } : { users: [partyId] }),
      readUser(trx, caller.id),
    ]);
    const hasLeftShop = partyOf(user) !== partyId;
    if (hasLeftShop) return;
    const repairs = await advanceMarks(trx, { partyId, now: services.clock() }, marks);
    await republish(trx, { partyId, repairs }, 'others');
  });
}
