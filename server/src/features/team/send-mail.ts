import { formatEmail, TEAM } from '@mendlane/domain';
import { subDays } from 'date-fns/subDays';
import { translator } from '../../i18n';
import { mailQueue } from '../../jobs/mail-queue';
import { composeMail } from '../../mail/compose';
import type { Services } from '../../services';
import { findUser, isLockedAddress } from '../account/auth/users';
import { readVisibleShop } from '../shop/queries';
import { describedInvites } from './queries';

type MemberMail = Record<'userId' | 'shopId', string> & { kind: 'owner' | 'removed' };
type TeamMail = MemberMail | { kind: 'invite'; inviteId: string };

async function toInvited({ db, clock, settings }: Services, id: string) {
  const invite = await describedInvites(db)
    .where('invites.id', '=', id)
    .where('invites.expiresAt', '>', clock())
    .executeTakeFirst();
  if (!invite || (await isLockedAddress(db, invite.email))) return undefined;
  const t = translator();
  const { email, shopName: shop, addressText: address } = invite;
  const name = invite.byName || t('teamMail.unnamedOwner');
  return composeMail(t, {
    ...t('teamMail.invite', { shop, name, days: TEAM.inviteDays, returnObjects: true }),
    to: email,
    eyebrow: shop,
    facts: [{ shop, address, signInAs: formatEmail(email) }],
    url: new URL(`/app/invites/${id}`, settings.PUBLIC_URL).href,
  });
}

async function toMember({ db, settings }: Services, { kind, userId, shopId }: MemberMail) {
  const [user] = await findUser(db, { id: userId });
  if (!user) return undefined;
  const role = user.shopId === shopId ? user.shopRole : 'removed';
  if (role !== kind || !user.notifyEnabled) return undefined;
  const { name: shop } = await readVisibleShop(db, shopId, { shopId });
  const url = new URL('/app/team', settings.PUBLIC_URL).href;
  const t = translator();
  const words = t(`teamMail.${kind}`, { shop, returnObjects: true });
  return composeMail(t, { ...words, to: user.email, eyebrow: shop, url });
}

export const teamMailQueue = mailQueue<TeamMail>(
  { name: 'team-mail', jobsAtOnce: 2 },
  (services, mail) =>
    mail.kind === 'invite' ? toInvited(services, mail.inviteId) : toMember(services, mail),
);

export const sweepInvites = ({ db, clock }: Services) =>
  db
    .deleteFrom('invites')
    .where('expiresAt', '<=', subDays(clock(), TEAM.expiredInviteDays))
    .execute();
