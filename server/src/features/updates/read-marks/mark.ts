import type { ReadMarks } from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { partyOf, type Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { readUser } from '../../account/auth/users';
import { feedsOf, rowsAround } from '../../repairs/parties';
import { publishRepairs } from '../../repairs/publish';
import { advanceMarks, findMarkedRepairs } from './queries';

/** Passes over any repair that is not the caller's. */
export async function markRead(
  { db, clock, changes }: Services,
  caller: Caller,
  marks: ReadMarks,
): Promise<void> {
  const claim = { partyId: partyOf(caller), marks: JSON.stringify(marks) };
  const repairs = await findMarkedRepairs(db, claim);
  const { users, shops } = rowsAround(repairs);

  const moved = await db.transaction().execute(async (trx) => {
    await lockRows(trx, { users, shops });
    const hasLeftShop = partyOf(await readUser(trx, caller.id)) !== claim.partyId;
    const rows = hasLeftShop ? [] : await advanceMarks(trx, { ...claim, now: clock() });
    const ids = rows.map(({ id }) => id);
    await publishRepairs(trx, { ids });
    return new Set(ids);
  });
  changes.announce(feedsOf(repairs.filter(({ id }) => moved.has(id))));
}
