import {
  DEVICE_KINDS,
  type DeviceKind,
  type ModelQuery,
  type Point,
  type Service,
} from '@mendlane/domain';
import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { opaqueList, prepare, type Placeholders } from '../../../db/prepare';
import { chordFrom } from '../shop-sql';

const MOST_MATCHES = sql.lit(10);
/** How many of a model's prices tell its usual spelling and its services. */
const SAMPLE_PRICES = sql.lit(10);
const NEAR = { shops: sql.lit(40), prices: sql.lit(2000), models: sql.lit(100) };

export interface ListedModel {
  model: string;
  kind: DeviceKind;
  modelKey: string;
  brandKey: string;
  services: Service[];
}

interface ModelSearch {
  /** Keys that were typed whole. */
  keys: string[];
  /** Or else `like` patterns that a name must all match. */
  patterns: string[];
  /** A kind's name may be part of a model's, as in "Galaxy Watch", or only describe it. */
  kind: DeviceKind | null;
  kindPattern: string;
}

/** Those that were typed whole, and then the shortest. */
export const findModels = prepare((_, search: Placeholders<ModelSearch>) => {
  const isWhole = sql`model_key = any(${opaqueList(search.keys, 'text')})`;
  return sql<ListedModel>`
    select model, kind, model_key, brand_key, services
    from (
      select * from (
        select *, 0 as length from priced_models where ${isWhole}
        union all
        select *, length(model_key) from priced_models
        where name_key like all (${opaqueList(search.patterns, 'text')}) and not ${isWhole}
          and (kind = (select ${search.kind}::text) or name_key like (select ${search.kindPattern}::text))
      ) as matching order by length, name_key, kind
    ) as models, lateral (
      select mode() within group (order by model) as model, array_agg(distinct service) as services
      from (
        select model, service from shop_prices as price
        where (model_key, kind, brand_key) = (models.model_key, models.kind, models.brand_key)
          and model_key <> '' and (
            select approved and currency = price.currency and price.kind = any(device_kinds)
            from shops where id = shop_id)
        limit ${SAMPLE_PRICES}
      ) as shown
    ) as listed
    where model is not null order by length, name_key, kind limit ${MOST_MATCHES}`;
});

// Only a literal lets Postgres choose that kind's index.
const prepareModelsNear = (kind: DeviceKind) =>
  prepare(
    (_, origin: Placeholders<Point>) => sql<{ model: string }>`
      select mode() within group (order by model) as model
      from (
        select model, model_key, brand_key
        from (
          select id, currency from shops where approved and ${sql.lit(kind)} = any(device_kinds)
          order by ${chordFrom(origin)} limit ${NEAR.shops}
        ) as shops, lateral (
          select * from shop_prices
          where shop_id = shops.id and currency = shops.currency and kind = ${sql.lit(kind)}
            and model is not null
          offset 0
        ) as prices
        limit ${NEAR.prices}
      ) as listed
      -- Only a brand tells models apart whose names are bare numbers.
      group by model_key, case when model_key < 'a' then brand_key end
      order by count(*) desc, model_key limit ${NEAR.models}`,
  );
const MODELS_NEAR = new Map(DEVICE_KINDS.map((kind) => [kind, prepareModelsNear(kind)]));

/** Without a position, any shops' will do. */
export const findModelsNear = async (db: Db, { kind, lat = 0, lng = 0 }: ModelQuery) =>
  (await MODELS_NEAR.get(kind)?.(db, { lat, lng })) ?? [];

export const sweepUnlistedModels = ({ db }: { db: Db }) =>
  sql`
    delete from priced_models as models where (
      select true from shop_prices
      where (model_key, kind, brand_key) = (models.model_key, models.kind, models.brand_key)
        and model_key <> '' limit 1
    ) is null`.execute(db);
