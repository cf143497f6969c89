import type { TFunction } from 'i18next';
import { sql } from 'kysely';
import type { MailContent } from '../../../mail/content';
import type { Services } from '../../../services';
import type { AddressedRepair } from './queries';
import { about } from './wording';

/** Of a repair and a `side` of it: that party is the shop, or someone who has ever worked there. */
export const isOfTeam = sql<boolean>`(side.role = 'staff' or exists (
  select from shop_staff where user_id = side.party_id and shop_id = repairs.shop_id
  union all
  select from former_members where user_id = side.party_id and shop_id = repairs.shop_id))`;

/** Likewise: that party could write a review, and has neither done so nor said no. */
export const isAskedToReview = sql<boolean>`(
  repairs.status = 'collected' and not side.other_side_gone and not ${isOfTeam}
  and not exists (select from answered_review_requests where repair_id = repairs.id))`;

/** For the mail about a collection. Someone with no account cannot review, and is not asked. */
export async function reviewInvitation(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  t: TFunction,
  repair: AddressedRepair,
): Promise<MailContent['invitation']> {
  const asked = await db
    .selectFrom('repairSides as side')
    .innerJoin('repairs', 'repairs.id', 'side.repairId')
    .innerJoin('users', 'users.id', 'side.partyId')
    .select('repairs.id')
    .where((eb) => eb.and({ repairId: repair.id, partyId: repair.userId }))
    .where('users.role', '=', 'customer')
    .where(isAskedToReview)
    .executeTakeFirst();
  const url = new URL(`/app/repairs/${repair.id}/review`, settings.PUBLIC_URL).href;
  return asked && { ...t('reviewMail.request', about(t, repair)), url };
}
