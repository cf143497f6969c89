import { formatEmail, TEAM } from '@mendlane/domain';
import { subDays } from 'date-fns/subDays';
import { translator } from '../../i18n';
import { mailQueue } from '../../jobs/mail-queue';
import { composeMail } from '../../mail/compose';
import type { Services } from '../../services';
import { findLocale, findUser, isLockedAddress } from '../account/auth/users';
import { readVisibleShop } from '../shop/queries';
import { unsubscribeUrl } from '../updates/unsubscribe/link';
import { describedInvites, membersOf } from './queries';

type MemberMail = Record<'userId' | 'shopId', string> & { kind: 'owner' | 'removed' };
type OwnerMail = Record<'memberId' | 'shopId', string> & { kind: 'joined' | 'left' };
type TeamMail = MemberMail | OwnerMail | { kind: 'invite'; inviteId: string };

async function toInvited({ db, clock, settings }: Services, id: string) {
  const invite = await describedInvites(db)
    .select('shops.language')
    .where('invites.id', '=', id)
    .where('invites.expiresAt', '>', clock())
    .executeTakeFirst();
  if (!invite || (await isLockedAddress(db, invite.email))) return undefined;
  const t = translator(await findLocale(db, { email: invite.email }), invite.language);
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
  if (role !== kind || (kind === 'removed' && !user.notifyEnabled)) return undefined;
  const { name: shop } = await readVisibleShop(db, shopId, { shopId });
  const url = new URL('/app/shop', settings.PUBLIC_URL).href;
  const t = translator(user.locale);
  const words = t(`teamMail.${kind}`, { shop, returnObjects: true });
  return composeMail(t, {
    ...words,
    to: user.email,
    eyebrow: shop,
    url,
    unsubscribeUrl: kind === 'removed' ? unsubscribeUrl(settings, userId, user.email) : undefined,
  });
}

async function toOwner({ db, settings }: Services, { kind, memberId, shopId }: OwnerMail) {
  const members = await membersOf(db, shopId)
    .select(['notifyLevel', 'locale'])
    .select('notifyEnabled')
    .execute();
  const owner = members.find(({ role }) => role === 'owner');
  const stands = members.some(({ id }) => id === memberId) === (kind === 'joined');
  if (!stands || !owner?.notifyEnabled || owner.id === memberId) return undefined;
  if (owner.notifyLevel !== 'all') return undefined;
  const member = await db
    .selectFrom('users')
    .select(['name', 'email'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  const { name: shop } = await readVisibleShop(db, shopId, { shopId });
  const url = new URL('/app/team', settings.PUBLIC_URL).href;
  const t = translator(owner.locale);
  const name = member.name || member.email;
  const words = t(`teamMail.${kind}`, { shop, name, returnObjects: true });
  return composeMail(t, {
    ...words,
    to: owner.email,
    eyebrow: shop,
    url,
    unsubscribeUrl: unsubscribeUrl(settings, owner.id, owner.email),
  });
}

export const teamMailQueue = mailQueue<TeamMail>(
  { name: 'team-mail', jobsAtOnce: 2 },
  (services, mail) => {
    if (mail.kind === 'invite') return toInvited(services, mail.inviteId);
    return 'memberId' in mail ? toOwner(services, mail) : toMember(services, mail);
  },
);

export const sweepInvites = ({ db, clock }: Services) =>
  db
    .deleteFrom('invites')
    .where('expiresAt', '<=', subDays(clock(), TEAM.expiredInviteDays))
    .execute();
