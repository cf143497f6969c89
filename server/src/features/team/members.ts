import type { ShopRole, Team } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { found, Refusal } from '../../http/refusal';
import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { withLockedTeam } from './locked-team';
import { membersOf, readTeam } from './queries';
import { teamMailJob } from './send-mail';

interface Place {
  shopId: string;
  userId: string;
}

const readMember = async (trx: Trx, { shopId, userId }: Place) =>
  found(await membersOf(trx, shopId).where('userId', '=', userId).execute());

const setRole = (trx: Trx, userId: string, role: ShopRole) =>
  trx.updateTable('shopStaff').set({ role }).where('userId', '=', userId).execute();

/** The owner removes a technician, or a technician leaves. */
export async function removeMember(
  { db, changes, jobs }: Services,
  caller: Caller,
  place: Place,
): Promise<void> {
  const leaving = place.userId === caller.id;
  await withLockedTeam(db, caller, { ...place, anyMember: leaving }, async (trx) => {
    if ((await readMember(trx, place)).role === 'owner') throw new Refusal('owner_needed');
    await trx.deleteFrom('shopStaff').where('userId', '=', place.userId).execute();
    if (!leaving) await jobs.add(trx, teamMailJob, { kind: 'removed', ...place });
  });
  // Their held calls wait on the shop's feed. Woken, they are refused.
  changes.announce([place.shopId]);
  jobs.wake(teamMailJob);
}

/** The former owner stays on as a technician. */
export async function handOver(
  { db, jobs }: Services,
  caller: Caller,
  place: Place,
): Promise<Team> {
  const team = await withLockedTeam(db, caller, place, async (trx) => {
    if ((await readMember(trx, place)).role !== 'owner') {
      await setRole(trx, caller.id, 'tech');
      await setRole(trx, place.userId, 'owner');
      await jobs.add(trx, teamMailJob, { kind: 'owner', ...place });
    }
    return readTeam(trx, place.shopId, caller.id);
  });
  jobs.wake(teamMailJob);
  return team;
}
