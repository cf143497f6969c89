import { formatPhone } from '@mendlane/domain/phone';
import { translator } from '../../../i18n';
import { mailQueue } from '../../../jobs/mail-queue';
import { composeMail } from '../../../mail/compose';
import { supportAddress } from '../../../mail/support';
import { findOwnedShop, type ApprovalMail } from './queries';

/** These concern the account, so they go even to an owner who has turned e-mail updates off. */
export const approvalMailQueue = mailQueue<ApprovalMail>(
  { name: 'approval-mail', jobsAtOnce: 2 },
  async ({ db, settings }, { shopId, kind }) => {
    const shop = await findOwnedShop(db, shopId);
    if (!shop) return undefined;
    const t = translator(kind === 'review' ? 'en' : shop.locale);
    const { name, addressText: address, country, ownerName: owner, ownerEmail: email } = shop;
    const support = supportAddress(settings);
    const words = t(`approvalMail.${kind}`, { shop: name, shopId, support, returnObjects: true });
    const url = new URL('/app/shop', settings.PUBLIC_URL).href;
    if (kind !== 'review') return composeMail(t, { ...words, to: email, url });

    const phone = shop.phone && formatPhone(shop.phone);
    const facts = [{ shop: name, address, country, phone, owner, email }];
    return composeMail(t, { ...words, to: support, facts });
  },
);
