import type { ReadMarks } from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { partyOf, type Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { readUser } from '../../account/auth/users';
import { rowsAround } from '../../repairs/parties';
import { advanceMarks, findAdvances } from './queries';

/** Passes over any repair that is not the caller's. */
export async function markRead(
  services: Services,
  caller: Caller,
  marks: ReadMarks,
): Promise<void> {
  const partyId = partyOf(caller);
  const role = caller.shopId ? 'staff' : 'customer';
  await transact(services, async (trx) => {
    // No repair changes without both parties' locks, so what is read under one of them holds.
    const [, user, advances] = await Promise.all([
      lockRows(trx, role === 'staff' ? { shops: [partyId] } : { users: [partyId] }),
      readUser(trx, caller.id),
      findAdvances(trx, partyId, marks),
    ]);
    const hasLeftShop = partyOf(user) !== partyId;
    if (hasLeftShop || advances.length === 0) return;
    const { users, shops } = rowsAround(advances);
    await lockRows(trx, { users, shops });
    await advanceMarks(trx, { partyId, role, now: services.clock() }, advances);
  });
}
