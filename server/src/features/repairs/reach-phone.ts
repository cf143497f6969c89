import type { ReachPhone } from '@mendlane/domain';
import { checkedPhone } from '../../http/checked-phone';
import { found, invalidField } from '../../http/refusal';
import { requireOpen } from './guards';
import { repairChange } from './repair-action';
import { findShopTerms } from './shop-terms';

/** No event is made, so a wrong number leaves no trace. */
export const setReachPhone = repairChange<ReachPhone>(async (locked, typed) => {
  const { trx, repair, actor } = locked;
  const { country } = found(await findShopTerms(trx, repair));
  const reachPhone = checkedPhone(typed.reachPhone, country, 'reachPhone') ?? null;
  if (reachPhone === repair.reachPhone) return;
  await requireOpen(locked);
  if (reachPhone && actor.role === 'staff' && repair.otherSideGone) {
    throw invalidField('reachPhone', 'reach_phone_after_deletion');
  }
  await trx.updateTable('repairs').set({ reachPhone }).where('id', '=', repair.id).execute();
  await locked.publish();
});
