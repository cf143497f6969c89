import { mailQueue } from '../../../jobs/mail-queue';
import { composeMail } from '../../../mail/compose';
import { APPROVAL_MAILS } from './mail-wording';
import { findOwnedShop, type ApprovalMail } from './queries';

/** These concern the account, so they go even to an owner who has turned e-mail updates off. */
export const approvalMailQueue = mailQueue<ApprovalMail>(
  { name: 'approval-mail', jobsAtOnce: 2 },
  async ({ db, settings }, { shopId, kind }) => {
    const shop = await findOwnedShop(db, shopId);
    return shop && composeMail(APPROVAL_MAILS[kind](shop, settings));
  },
);
