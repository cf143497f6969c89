import { isWarrantyEnding } from '@mendlane/domain';
import { formatDate } from '../../format';
import { translator } from '../../i18n';
import { mailQueue } from '../../jobs/mail-queue';
import { visibleRepairs } from '../repairs/access';
import { toMail } from '../updates/mail/compose';
import { findAddressedRepair } from '../updates/mail/queries';
import { about, visitFacts } from '../updates/mail/wording';
import { readShopContact } from './shop-contact';

export const warrantyMailQueue = mailQueue<Record<'repairId' | 'userId' | 'shopId', string>>(
  { name: 'warranty-mail', jobsAtOnce: 1 },
  async ({ db, clock, settings }, data) => {
    const [repair] = await findAddressedRepair(db, data);
    if (!repair?.warrantyUntil) return null;
    const own = visibleRepairs(db, data.userId).select('repairs.closedAt');
    const { closedAt } = await own.where('side.repairId', '=', repair.id).executeTakeFirstOrThrow();
    if (!isWarrantyEnding({ ...repair, closedAt }, clock())) return null;

    const openClaim = await own
      .where((eb) => eb.and({ active: true, followsId: repair.id, followsReason: 'warranty' }))
      .executeTakeFirst();
    const shop = await readShopContact(db, { id: repair.id, partyId: data.userId });
    if (openClaim || shop.standing === 'closed') return null;

    const t = translator(repair.locale);
    const today = { ...repair, shop };
    const date = formatDate(t, repair.warrantyUntil, repair.shop.timezone, 'day');
    const words = t('warrantyMail', { ...about(t, today), date });
    return toMail(t, settings, today, { ...words, facts: visitFacts(today) });
  },
);
