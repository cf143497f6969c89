import type { Team } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { announce } from '../../db/transact';
import { found, Refusal } from '../../http/refusal';
import type { Caller } from '../../http/session';
import { addJob } from '../../jobs/queue';
import type { Services } from '../../services';
import { withLockedTeam } from './locked-team';
import { membersOf, readTeam, setShopRole } from './queries';
import { teamMailQueue } from './send-mail';

interface MemberKey {
  shopId: string;
  userId: string;
}

const readMember = async (trx: Trx, { shopId, userId }: MemberKey) =>
  found(await membersOf(trx, shopId).where('userId', '=', userId).execute());

/** The owner removes a technician, or a technician leaves. */
export async function removeMember(
  services: Services,
  caller: Caller,
  member: MemberKey,
): Promise<void> {
  const leaving = member.userId === caller.id;
  await withLockedTeam(services, caller, { ...member, anyMember: leaving }, async (trx) => {
    if ((await readMember(trx, member)).role === 'owner') throw new Refusal('owner_needed');
    await trx.deleteFrom('shopStaff').where('userId', '=', member.userId).execute();
    const now = services.clock();
    if (!leaving) await addJob(trx, teamMailQueue, { kind: 'removed', ...member }, now);
    // Their held calls wait on the shop's feed. Woken, they are refused.
    announce(trx, [member.shopId]);
  });
}

/** The former owner stays on as a technician. */
export async function handOver(
  services: Services,
  caller: Caller,
  member: MemberKey,
): Promise<Team> {
  return withLockedTeam(services, caller, member, async (trx) => {
    if ((await readMember(trx, member)).role !== 'owner') {
      await setShopRole(trx, caller.id, 'tech');
      await setShopRole(trx, member.userId, 'owner');
      await addJob(trx, teamMailQueue, { kind: 'owner', ...member }, services.clock());
    }
    return readTeam(trx, member.shopId, caller.id);
  });
}
