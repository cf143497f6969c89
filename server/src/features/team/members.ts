import type { Team } from '@mendlane/domain';
import type { Trx } from '../../db/database';
import { announce } from '../../db/transact';
import { found, Refusal } from '../../http/refusal';
import type { Caller } from '../../http/session';
import { addJob } from '../../jobs/queue';
import type { Services } from '../../services';
import { beginOwnership, endOwnership, forgetNewsOf, tellOwner, type MemberKey } from './changes';
import { endMembership } from './end-membership';
import { withLockedTeam } from './locked-team';
import { publishTeam } from './news';
import { membersOf, readTeam } from './queries';
import { teamMailQueue } from './send-mail';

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
    await endMembership(trx, member);
    const now = services.clock();
    if (leaving) return tellOwner(trx, 'left', member, now);
    if ((await forgetNewsOf(trx, member)).length > 0) await publishTeam(trx, member.shopId);
    await addJob(trx, teamMailQueue, { kind: 'removed', ...member }, now);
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
      await endOwnership(trx, { shopId: member.shopId, userId: caller.id });
      await beginOwnership(trx, member, services.clock());
    }
    return readTeam(trx, member.shopId, caller.id, services.clock());
  });
}

/** News that has already gone is no fault, since the owner's other device may have dismissed it. */
export const dismissNews = (services: Services, caller: Caller, shopId: string, id: string) =>
  withLockedTeam(services, caller, { shopId }, async (trx) => {
    await trx
      .deleteFrom('teamNews')
      .where((eb) => eb.and({ shopId, id }))
      .execute();
    await publishTeam(trx, shopId);
  });
