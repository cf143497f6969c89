import { sql } from 'kysely';
import { translator } from '../../../i18n';
import { mailQueue } from '../../../jobs/mail-queue';
import { supportAddress } from '../../../mail/support';
import type { Services } from '../../../services';
import { readShopLanguage } from '../../shop/queries';
import { findMailedContact } from '../../updates/mail/contacts';
import { findLocale, findUser } from '../auth/users';
import { openRepairsOf } from './consequences';
import { confirmationMail, strandedMail } from './mail-wording';

type Stranded = Record<'userId' | 'repairId' | 'shopId', string> & { kind: 'stranded' };
type DeletionMail = Stranded | { kind: 'confirmation'; userId: string };

async function toLeaver({ db, settings }: Services, userId: string) {
  const request = await db
    .selectFrom('deletionRequests as request')
    .innerJoin('users', 'users.id', 'request.userId')
    .select(['email as to', sql<boolean>`erasure_due_at(request) > erase_from`.as('waits')])
    .where('userId', '=', userId)
    .where('state', '=', 'pending')
    .where(sql<boolean>`not exists (select from contacts where id = users.id)`)
    .executeTakeFirst();
  const atShop = await openRepairsOf(db, userId);
  const t = translator(await findLocale(db, { id: userId }));
  return request && confirmationMail(t, { ...request, atShop }, supportAddress(settings));
}

async function toStranded({ db, settings }: Services, { userId, repairId, shopId }: Stranded) {
  const repair = (await openRepairsOf(db, userId)).find(({ id }) => id === repairId);
  if (!repair) return null;
  const [reader] = repair.awaitingClaim
    ? await findMailedContact(db, { id: userId })
    : await findUser(db, { id: userId });
  const to = reader?.email;
  const t = translator(
    await (repair.awaitingClaim ? readShopLanguage(db, shopId) : findLocale(db, { id: userId })),
  );
  return to ? strandedMail(t, to, repair, supportAddress(settings)) : null;
}

/** These concern an account or someone's property, so they go even with e-mail updates off. */
export const deletionMailQueue = mailQueue<DeletionMail>(
  { name: 'deletion-mail', jobsAtOnce: 1 },
  (services, mail) =>
    mail.kind === 'stranded' ? toStranded(services, mail) : toLeaver(services, mail.userId),
);
