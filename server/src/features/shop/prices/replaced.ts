import { DAY_MS, LIMITS, type Price } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';

const oldestKept = (now: Date) => new Date(now.getTime() - LIMITS.replacedPriceDays * DAY_MS);

const groupOf = ({ kind, service }: Price) => `${kind} ${service}`;

const copyGroups = prepare(
  (
    _,
    { shopId, groups, now }: Placeholders<{ shopId: string; groups: string[]; now: Date }>,
  ) => sql`
    insert into replaced_prices (shop_id, replaced_at, items)
    select ${shopId}::uuid, ${now}::timestamptz, jsonb_agg(price)
    from (
      select kind, service, model, from_minor as "fromMinor", minutes, currency from shop_prices
      where shop_id = ${shopId} and kind || ' ' || service = any(${groups}) order by position
    ) as price
    having count(*) > 0 returning position`,
);

/**
 * Call before rows change. It keeps every row of their kinds and services, since one row can hide
 * another.
 */
export async function keepReplacedPrices(
  trx: Trx,
  shopId: string,
  changed: Price[],
  now: Date,
): Promise<void> {
  const copies = await copyGroups(trx, { shopId, groups: [...new Set(changed.map(groupOf))], now });
  if (copies.length === 0) return;
  const kept = trx
    .selectFrom('replacedPrices')
    .select('position')
    .where('shopId', '=', shopId)
    .where('replacedAt', '>', oldestKept(now))
    .orderBy('position', 'desc')
    .limit(LIMITS.replacedPriceLists);
  await trx
    .deleteFrom('replacedPrices')
    .where('shopId', '=', shopId)
    .where('position', 'not in', kept)
    .execute();
}

/** The lately replaced rows of a list, where they hold this price. */
export const findReplacedPrices = (trx: Trx, shopId: string, price: Partial<Price>, now: Date) =>
  trx
    .selectFrom('replacedPrices')
    .select('items')
    .where('shopId', '=', shopId)
    .where('replacedAt', '>', oldestKept(now))
    .where(sql`items`, '@>', JSON.stringify([price]))
    .execute();
