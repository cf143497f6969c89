import { DAY_MS, TEAM, problem, type Invite } from '@mendlane/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { secondsInDay } from 'date-fns/constants';
import type { Db, Trx } from '../../db/database';
import { RateCounter, type Quota } from '../../db/rate-counter';
import { found, Refusal, refuseField } from '../../http/refusal';
import type { Caller } from '../../http/session';
import { addJob } from '../../jobs/queue';
import type { Services } from '../../services';
import { readVisibleShop } from '../shop/queries';
import { withLockedTeam } from './locked-team';
import { INVITE_COLUMNS, invitesOf, membersOf, toInvite } from './queries';
import { teamMailQueue } from './send-mail';

interface Offer {
  shopId: string;
  email: string;
  sentBy: string;
}

/** Both count within one shop, so a refusal says nothing of what other shops have sent. */
const mailQuotas = ({ shopId, email }: Offer, approved: boolean): Quota[] => [
  {
    of: ['invites', shopId],
    allowed: approved ? TEAM.mailsPerDay : TEAM.mailsPerDayUnapproved,
    seconds: secondsInDay,
    cause: 'invites_from_shop',
  },
  {
    of: ['invites', shopId, email],
    address: email,
    allowed: TEAM.mailsPerAddress,
    seconds: secondsInDay,
    cause: problem('invites_to_address', { limit: TEAM.mailsPerAddress }),
  },
];

/** An invite that is sent again keeps its id, so the link in every one of its e-mails works. */
async function send({ clock, settings }: Services, trx: Trx, offer: Offer): Promise<Invite> {
  const now = clock();
  const { approved } = await readVisibleShop(trx, offer.shopId, offer);
  await new RateCounter(trx, settings.AUTH_SECRET, now).spend(mailQuotas(offer, approved));
  const row = { ...offer, sentAt: now, expiresAt: addMilliseconds(now, TEAM.inviteDays * DAY_MS) };
  const invite = await trx
    .insertInto('invites')
    .values(row)
    // Each sending is for whoever has the address by then.
    .onConflict((conflict) =>
      conflict.columns(['shopId', 'email']).doUpdateSet({ ...row, keptBy: null }),
    )
    .returning(INVITE_COLUMNS)
    .executeTakeFirstOrThrow();
  await addJob(trx, teamMailQueue, { kind: 'invite', inviteId: invite.id }, now);
  return toInvite(invite);
}

/** Looks at no account outside the team, so neither its answer nor its timing tells who has one. */
export async function createInvite(
  services: Services,
  caller: Caller,
  shopId: string,
  email: string,
): Promise<{ invite: Invite; sent: boolean }> {
  return withLockedTeam(services, caller, { shopId }, async (trx) => {
    const members = await membersOf(trx, shopId).execute();
    if (members.some((member) => member.email === email)) throw refuseField('on_team', 'email');

    const invites = await invitesOf(trx, shopId).execute();
    const earlier = invites.find((invite) => invite.email === email);
    if (earlier && earlier.expiresAt > services.clock()) {
      return { invite: toInvite(earlier), sent: false };
    }
    if (!earlier && members.length + invites.length >= TEAM.size) throw new Refusal('team_limit');
    return { invite: await send(services, trx, { shopId, email, sentBy: caller.id }), sent: true };
  });
}

async function withOwnInvite<Result>(
  services: Services,
  caller: Caller,
  id: string,
  act: (trx: Trx, offer: Offer) => Promise<Result>,
): Promise<Result> {
  const { shopId } = caller;
  if (!shopId) throw new Refusal('not_found');
  const read = async (from: Db) =>
    found(await invitesOf(from, shopId).where('id', '=', id).execute());
  // Another shop's invite is a 404 even for a technician.
  await read(services.db);
  return withLockedTeam(services, caller, { shopId }, async (trx) =>
    act(trx, { shopId, email: (await read(trx)).email, sentBy: caller.id }),
  );
}

export const resendInvite = (services: Services, caller: Caller, id: string) =>
  withOwnInvite(services, caller, id, (trx, offer) => send(services, trx, offer));

export const revokeInvite = (services: Services, caller: Caller, id: string) =>
  withOwnInvite(services, caller, id, (trx) =>
    trx.deleteFrom('invites').where('id', '=', id).execute(),
  );
