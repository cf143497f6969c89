import type { Team } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { found, Refusal } from '../../http/refusal';
import type { Caller } from '../../http/session';
import type { Services } from '../../services';
import { withLockedTeam } from './locked-team';
import { membersOf, readTeam, setShopRole } from './queries';
import { teamMailJob } from './send-mail';

interface MemberKey {
  shopId: string;
  userId: string;
}

const readMember = async (trx: Trx, { shopId, userId }: MemberKey) =>
  found(await membersOf(trx, shopId).where('userId', '=', userId).execute());

/** The owner removes a technician, or a technician leaves. */
export async function removeMember(
  { db, changes, jobs }: Services,
  caller: Caller,
  member: MemberKey,
): Promise<void> {
  const leaving = member.userId === caller.id;
  await withLockedTeam(db, caller, { ...member, anyMember: leaving }, async (trx) => {
    if ((await readMember(trx, member)).role === 'owner') throw new Refusal('owner_needed');
    await trx.deleteFrom('shopStaff').where('userId', '=', member.userId).execute();
    if (!leaving) await jobs.add(trx, teamMailJob, { kind: 'removed', ...member });
  });
  // Their held calls wait on the shop's feed. Woken, they are refused.
  changes.announce([member.shopId]);
  jobs.wake(teamMailJob);
}

/** The former owner stays on as a technician. */
export async function handOver(
  { db, jobs }: Services,
  caller: Caller,
  member: MemberKey,
): Promise<Team> {
  const team = await withLockedTeam(db, caller, member, async (trx) => {
    if ((await readMember(trx, member)).role !== 'owner') {
      await setShopRole(trx, caller.id, 'tech');
      await setShopRole(trx, member.userId, 'owner');
      await jobs.add(trx, teamMailJob, { kind: 'owner', ...member });
    }
    return readTeam(trx, member.shopId, caller.id);
  });
  jobs.wake(teamMailJob);
  return team;
}
