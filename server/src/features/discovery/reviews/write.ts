import type { Review, TypedReview } from '@mendlane/domain';
import type { Updateable } from 'kysely';
import type { Tables } from '../../../db/tables';
import { Refusal } from '../../../http/refusal';
import type { LockedRepair } from '../../repairs/locked-repair';
import { queueReviewMail } from './mail';
import { readReviewState } from './of-repair';
import { findReview, toReview, type ReviewRow } from './queries';
import { noteAnswered } from './requests';

export const NO_REPORT = {
  reportReason: null,
  reportNote: null,
  reportedAt: null,
  reportSettled: false,
};

export async function readStored({ trx, repair }: LockedRepair): Promise<ReviewRow> {
  const stored = await findReview(trx, repair.id);
  if (!stored) throw new Refusal('not_found', { problem: 'review_gone' });
  return stored;
}

export const readReview = async (locked: LockedRepair): Promise<Review> =>
  toReview(await readStored(locked), locked.repair.shop.timezone, locked.actor.role);

export async function updateReview(
  { trx, repair }: LockedRepair,
  change: Updateable<Tables['reviews']>,
): Promise<void> {
  await trx.updateTable('reviews').set(change).where('repairId', '=', repair.id).execute();
}

export async function putReview(locked: LockedRepair, typed: TypedReview): Promise<void> {
  const { trx, repair, actor, now } = locked;
  const { stars, body = null } = typed;
  const { stored, obstacle, service } = await readReviewState(trx, repair, now);
  if (obstacle) throw new Refusal(obstacle);

  if (stored) {
    if (stored.stars === stars && stored.body === body) return;
    // What the admin let stand was other words, so the shop may report the new ones.
    const report = stored.reportSettled ? NO_REPORT : {};
    return updateReview(locked, { stars, body, editedAt: now, ...report });
  }

  const { wasHidden } = await noteAnswered(locked);
  await trx
    .insertInto('reviews')
    .values({
      repairId: repair.id,
      shopId: repair.shopId,
      customerId: actor.id,
      stars,
      body,
      deviceKind: repair.device.kind,
      service,
      createdAt: now,
      hidden: wasHidden,
    })
    .execute();
  await queueReviewMail(locked);
}

export async function removeReview(locked: LockedRepair): Promise<void> {
  const { trx, repair, actor } = locked;
  if (actor.role !== 'customer') throw new Refusal('not_allowed');
  const removed = await trx
    .deleteFrom('reviews')
    .where('repairId', '=', repair.id)
    .returning('hidden')
    .executeTakeFirst();
  if (removed) await noteAnswered(locked, removed.hidden);
}
