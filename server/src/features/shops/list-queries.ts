import { DEVICE_KINDS, type DeviceKind, type Point } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/database';
import { jsonObject, jsonText } from '../../db/json';
import { prepare, type Placeholders } from '../../db/prepare';
import { SHOP_COLUMNS } from './queries';

export interface Listed<Rank> {
  id: string;
  /** What the list is ordered by, ahead of the id. */
  rank: Rank;
  json: string;
}

interface After<Rank> {
  rank: Rank;
  id: string;
  count: number;
}

const shopJson = jsonText(
  jsonObject(Object.fromEntries(SHOP_COLUMNS.map((column) => [column, `shops.${column}`]))),
);

/** One statement for each kind, since only a literal lets Postgres choose that kind's index. */
function prepareByKind<Params extends object, Row>(
  build: (listed: RawBuilder<unknown>, params: Placeholders<Params>) => RawBuilder<Row>,
) {
  const where = (listed: RawBuilder<unknown>) =>
    prepare<Params, Row>((_, params) => build(listed, params));
  const anyKind = where(sql`approved`);
  const byKind = new Map<DeviceKind | undefined, typeof anyKind>(
    DEVICE_KINDS.map((kind) => [
      kind,
      where(sql`approved and ${sql.lit(kind)} = any(device_kinds)`),
    ]),
  );
  return (db: Db, kind: DeviceKind | undefined, params: Params) =>
    (byKind.get(kind) ?? anyKind)(db, params);
}

// The index orders by distance alone, so the inner query takes whole ties for the outer to cut.
export const nearestShops = prepareByKind(
  (listed, { lat, lng, rank, id, count }: Placeholders<Point & After<number>>) => {
    const distance = sql`pos <-> (select unit_vector(${lat}, ${lng}))`;
    return sql<Listed<number>>`
      select id, rank, ${shopJson} as json
      from (
        select *, ${distance} as rank from shops
        where ${listed} and (${distance}, id) > (${rank}, ${id})
        order by rank fetch first (${count}) rows with ties
      ) as shops
      order by rank, id limit ${count}`;
  },
);

export const shopsByName = prepareByKind(
  (listed, { rank, id, count }: Placeholders<After<string>>) => sql<Listed<string>>`
    select id, lower(name) as rank, ${shopJson} as json from shops
    where ${listed} and (lower(name), id) > (${rank}, ${id})
    order by rank, id limit ${count}`,
);
