import { TEAM } from '@mendlane/domain';
import { subDays } from 'date-fns/subDays';
import type { JobKind } from '../../jobs/queue';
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

/** Each looks at how things stand now, and sends nothing that is no longer true. */
export const teamMailJob: JobKind<TeamMail, Services> = {
  queue: {
    name: 'team-mail',
    retryLimit: 15,
    retryDelay: 2,
    retryBackoff: true,
    expireInSeconds: 90,
  },

  async run(services, mail) {
    const { db, clock, mailer } = services;
    const longAgo = subDays(clock(), TEAM.expiredInviteDays);
    await db.deleteFrom('invites').where('expiresAt', '<=', longAgo).execute();

    const content = await (mail.kind === 'invite'
      ? toInvited(services, mail.inviteId)
      : toMember(services, mail));
    if (content) await mailer.send(composeMail(content));
  },
};
