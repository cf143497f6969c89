import { sql } from 'kysely';
import { lockRows } from '../../../db/lock';
import { transact, type Transactor } from '../../../db/transact';
import type { Subject } from './identifiers';

/** Nobody has yet told the app that the shop's name and phone are right. */
const isUnchecked = sql<boolean>`closed_at is not null or exists (
  select from team_news where shop_id = shops.id and kind = 'check_contact')`;

/** Takes a former owner off their shops' pages. A shop's name is left to its next owner. */
export async function eraseFromShopPages(services: Transactor, subject: Subject): Promise<void> {
  const { userId, known, redact } = subject;
  const owned = services.db
    .selectFrom('formerOwners')
    .select('shopId')
    .where('userId', '=', userId);
  for (const { shopId } of await owned.execute()) {
    await transact(services, async (trx) => {
      await lockRows(trx, { shops: [shopId] });
      const { phone, about, terms, turnaroundNote, closures, unchecked } = await trx
        .selectFrom('shops')
        .select([
          'phone',
          'about',
          'terms',
          'turnaroundNote',
          'closures',
          isUnchecked.as('unchecked'),
        ])
        .where('id', '=', shopId)
        .executeTakeFirstOrThrow();
      const kept = {
        taxNumber: sql<string | null>`case when closed_at is null then tax_number end`,
        phone: unchecked && known.phones.includes(phone ?? '') ? null : phone,
        about: about && redact.onShopPage(about),
        terms: terms && redact.onShopPage(terms),
        turnaroundNote: turnaroundNote && redact.onShopPage(turnaroundNote),
        closures: JSON.stringify(
          closures.map(({ reason, ...days }) => ({
            ...days,
            reason: reason && redact.onShopPage(reason),
          })),
        ),
      };
      await trx.updateTable('shops').set(kept).where('id', '=', shopId).execute();
    });
  }
}
