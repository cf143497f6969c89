import { TEAM } from '@mendlane/domain';
import { subDays } from 'date-fns/subDays';
import { mailQueue } from '../../jobs/mail-queue';
import { composeMail } from '../../mail/compose';
import type { Services } from '../../services';
import { findUser, isLockedAddress } from '../account/auth/users';
import { readVisibleShop } from '../shop/queries';
import { inviteMail, MEMBER_MAILS } from './mail-wording';
import { describedInvites } from './queries';

type MemberMail = Record<'userId' | 'shopId', string> & { kind: keyof typeof MEMBER_MAILS };
type TeamMail = MemberMail | { kind: 'invite'; inviteId: string };

async function toInvited({ db, clock, settings }: Services, id: string) {
  const invite = await describedInvites(db)
    .where('invites.id', '=', id)
    .where('invites.expiresAt', '>', clock())
    .executeTakeFirst();
  if (!invite || (await isLockedAddress(db, invite.email))) return undefined;
  return inviteMail(invite, new URL(`/app/invites/${id}`, settings.PUBLIC_URL).href);
}

async function toMember({ db, settings }: Services, { kind, userId, shopId }: MemberMail) {
  const [user] = await findUser(db, { id: userId });
  if (!user) return undefined;
  const role = user.shopId === shopId ? user.shopRole : 'removed';
  if (role !== kind || !user.notifyEnabled) return undefined;
  const { name: shopName } = await readVisibleShop(db, shopId, { shopId });
  const url = new URL('/app/team', settings.PUBLIC_URL).href;
  return MEMBER_MAILS[kind]({ email: user.email, shopName }, url);
}

export const teamMailQueue = mailQueue<TeamMail>(
  { name: 'team-mail', jobsAtOnce: 2 },
  async (services, mail) => {
    const content = await (mail.kind === 'invite'
      ? toInvited(services, mail.inviteId)
      : toMember(services, mail));
    return content && composeMail(content);
  },
);

export const sweepInvites = ({ db, clock }: Services) =>
  db
    .deleteFrom('invites')
    .where('expiresAt', '<=', subDays(clock(), TEAM.expiredInviteDays))
    .execute();
