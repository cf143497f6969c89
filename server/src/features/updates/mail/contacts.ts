import { WALK_IN } from '@mendlane/domain';
import { secondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { prepare, type Placeholders } from '../../../db/prepare';
import { RateCounter } from '../../../db/rate-counter';
import { transact } from '../../../db/transact';
import type { Services } from '../../../services';
import type { Settings } from '../../../settings';
import type { UpdateMail } from './jobs';
import type { AddressedRepair } from './queries';

export const TRACKING_PATH = '/track';

export const trackingUrl = ({ PUBLIC_URL }: Pick<Settings, 'PUBLIC_URL'>, token: string): string =>
  new URL(`${TRACKING_PATH}/${token}`, PUBLIC_URL).href;

/** Nothing while the shop is suspended. One that has closed may still have to say so. */
export const findMailedContact = prepare((db, { id }: Placeholders<{ id: string }>) =>
  db
    .selectFrom('contacts')
    .innerJoin('repairs', 'repairs.id', 'contacts.repairId')
    .innerJoin('shops', 'shops.id', 'repairs.shopId')
    .leftJoin('users as offered', (join) =>
      join.onRef('offered.id', '=', 'offeredTo').on('offered.notifyEnabled', '=', true),
    )
    .select(['token', 'mailedAfter', 'offered.id as offeredId', 'offered.email as offeredEmail'])
    .select(['shops.language', 'offered.locale as offeredLocale'])
    .select(
      sql<string | null>`case when mailed_after is not null then contacts.email end`.as('email'),
    )
    .where('contacts.id', '=', id)
    .where(sql<boolean>`(shops.approved or shops.closed_at is not null)`),
);

/** A walk-in's mail goes to the address that the shop took, and leads to the tracking page. */
export async function addressToContact(
  { db, settings }: Services,
  update: UpdateMail,
  repair: AddressedRepair,
): Promise<AddressedRepair | null> {
  const [contact] = await findMailedContact(db, { id: update.userId });
  if (!contact) return null;
  const { email, mailedAfter, offeredId, offeredEmail } = contact;
  const linked = {
    ...repair,
    locale: contact.language,
    trackingUrl: trackingUrl(settings, contact.token),
  };
  if (update.kind === 'offer') {
    const locale = contact.offeredLocale ?? contact.language;
    return offeredId && offeredEmail
      ? { ...linked, userId: offeredId, email: offeredEmail, locale }
      : null;
  }
  const toldWithLink = update.kind === 'event' && update.position <= (mailedAfter ?? 0);
  return email && !toldWithLink ? { ...linked, email } : null;
}

/** Counts one more update to a typed address, and tells whether it may go. */
export function hasRoomForUpdate(services: Services, { shopId, email }: AddressedRepair) {
  const { settings, clock } = services;
  return transact(services, async (trx) => {
    const pastUntil = await new RateCounter(trx, settings.AUTH_SECRET, clock()).count({
      of: ['contact-updates', shopId, email],
      address: email,
      allowed: WALK_IN.updatesPerAddress,
      seconds: secondsInDay,
    });
    return pastUntil === null;
  });
}
