import { mailTableSource } from '../../jobs/mail-table';
import { composeLetter } from '../../mail/letter';
import type { Services } from '../../services';
import { LETTERS } from './letters';
import { findOwnedShop, type ShopNotice } from './queries';

/** These concern the account, so they go even to an owner who has turned e-mail updates off. */
export const shopNoticeSource = (services: Services) =>
  mailTableSource<ShopNotice>(services, {
    name: 'shop-notices',
    table: 'shopNotices',
    jobsAtOnce: 2,
    async compose({ shopId, kind }) {
      const shop = await findOwnedShop(services.db, shopId);
      return shop ? composeLetter(LETTERS[kind](shop, services.settings)) : null;
    },
  });
