import type { ReadMarks } from '@mendlane/domain';
import { lockRows } from '../../../db/lock';
import { transact } from '../../../db/transact';
import { partyOf, type Caller } from '../../../http/session';
import type { Services } from '../../../services';
import { readUser } from '../../account/auth/users';
import { rowsAround } from '../../repairs/parties';
import { publishRepairs } from '../../repairs/publish';
import { advanceMarks, findMarkedRepairs } from './queries';

/** Passes over any repair that is not the caller's. */
export async function markRead(
  services: Services,
  caller: Caller,
  marks: ReadMarks,
): Promise<void> {
  const reading = { partyId: partyOf(caller), marks: JSON.stringify(marks) };
  const repairs = await findMarkedRepairs(services.db, reading);
  const { users, shops } = rowsAround(repairs);

  await transact(services, async (trx) => {
    await lockRows(trx, { users, shops });
    const hasLeftShop = partyOf(await readUser(trx, caller.id)) !== reading.partyId;
    const rows = hasLeftShop ? [] : await advanceMarks(trx, { ...reading, now: services.clock() });
    const claimers = rows.map((row) => row.customerId).filter((id) => !users.includes(id));
    if (claimers.length > 0) await lockRows(trx, { users: claimers });
    await publishRepairs(trx, { ids: rows.map(({ id }) => id) });
  });
}
