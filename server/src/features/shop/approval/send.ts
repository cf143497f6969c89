import { mailTableSource } from '../../../jobs/mail-table';
import { composeMail } from '../../../mail/compose';
import type { Services } from '../../../services';
import { APPROVAL_MAILS } from './mail-wording';
import { findOwnedShop, type ShopNotice } from './queries';

/** These concern the account, so they go even to an owner who has turned e-mail updates off. */
export const shopNoticeSource = (services: Services) =>
  mailTableSource<ShopNotice>(services, {
    name: 'shop-notices',
    table: 'shopNotices',
    jobsAtOnce: 2,
    async compose({ shopId, kind }) {
      const shop = await findOwnedShop(services.db, shopId);
      return shop ? composeMail(APPROVAL_MAILS[kind](shop, services.settings)) : null;
    },
  });
