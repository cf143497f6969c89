import { retryAt } from '../../jobs/mail-retry';
import type { JobSource } from '../../jobs/worker';
import { composeLetter } from '../../mail/letter';
import type { Services } from '../../services';
import { LETTERS } from './letters';
import { findOwnedShop, takeShopNotice, type ShopNotice } from './queries';

/** These concern the account, so they go even to an owner who has turned e-mail updates off. */
export function shopNoticeSource(services: Services): JobSource<ShopNotice> {
  const { db, clock, mailer, settings, log } = services;
  const { hostname } = new URL(settings.PUBLIC_URL);
  const complete = ({ id }: ShopNotice) =>
    db.deleteFrom('shopNotices').where('id', '=', id).execute();

  return {
    name: 'shop-notices',
    jobsAtOnce: 2,
    take: async () => (await takeShopNotice(db, { now: clock() }))[0],
    async run({ id, shopId, kind }) {
      const shop = await findOwnedShop(db, shopId);
      if (!shop) return;
      const mail = composeLetter(LETTERS[kind](shop, settings));
      await mailer.send({ ...mail, messageId: `<${id}@${hostname}>` });
    },
    complete,
    fail(notice) {
      const dueAt = retryAt(notice.tries, clock());
      if (!dueAt) {
        log.error({ job: notice.id }, 'e-mail given up');
        return complete(notice);
      }
      return db
        .updateTable('shopNotices')
        .set({ dueAt, heldUntil: null })
        .where('id', '=', notice.id)
        .execute();
    },
  };
}
