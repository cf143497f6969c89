import { DAY_MS, LIMITS, type PriceQuestion } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { prepareAhead, type Placeholders } from '../../../db/prepare';
import { modelKeysFor, type StoredPrice } from './queries';

const oldestKept = (now: Date) => new Date(now.getTime() - LIMITS.replacedPriceDays * DAY_MS);

function groupByModel(rows: StoredPrice[], modelKeys: string[]) {
  const groups = new Map(modelKeys.map((key) => [key, new Array<StoredPrice>()]));
  for (const row of rows) groups.get(row.modelKey)?.push(row);
  return groups;
}

const addCopy = prepareAhead(
  (_, copy: Placeholders<{ shopId: string; byModel: string; now: Date; oldest: Date }>) => sql`
    with dropped as (
      delete from replaced_prices where shop_id = ${copy.shopId} and position not in (
        select position from replaced_prices
        where shop_id = ${copy.shopId} and replaced_at > ${copy.oldest}
        order by position desc limit ${sql.lit(LIMITS.replacedPriceLists - 1)})
    )
    insert into replaced_prices (shop_id, replaced_at, by_model)
    values (${copy.shopId}, ${copy.now}, ${copy.byModel})`,
);

/** Keeps the rows that each changed model had, which is enough to take the change back. */
export async function keepReplacedPrices(
  trx: Trx,
  shopId: string,
  { stored, modelKeys }: { stored: StoredPrice[]; modelKeys: string[] },
  now: Date,
): Promise<void> {
  if (modelKeys.length === 0) return;
  const byModel = JSON.stringify(Object.fromEntries(groupByModel(stored, modelKeys)));
  await addCopy(trx, { shopId, byModel, now, oldest: oldestKept(now) });
}

/** What `findPricesFor` gave before each recent change, worked back from what it gives today. */
export async function* earlierPrices(
  trx: Trx,
  shopId: string,
  { question, current }: { question: PriceQuestion; current: StoredPrice[] },
  now: Date,
): AsyncGenerator<StoredPrice[]> {
  const bearing = sql<Record<string, StoredPrice[]> | null>`(
    select jsonb_object_agg(key, value) from jsonb_each(by_model)
    where (key = any(${modelKeysFor(question)})) is not false)`;
  const changes = await trx
    .selectFrom('replacedPrices')
    .select(bearing.as('before'))
    .where('shopId', '=', shopId)
    .where('replacedAt', '>', oldestKept(now))
    .orderBy('position', 'desc')
    .execute();

  const list = groupByModel(
    current,
    current.map(({ modelKey }) => modelKey),
  );
  for (const { before } of changes) {
    if (!before) continue;
    for (const [modelKey, rows] of Object.entries(before)) list.set(modelKey, rows);
    yield [...list.values()].flat().sort((a, b) => a.position - b.position);
  }
}
