import { DEVICE_KINDS, type Point, type Shop } from '@mendlane/domain';
import { sql } from 'kysely';
import type { JsonText } from '../../db/json';
import { prepare, type Placeholders } from '../../db/prepare';
import { shopJson } from './shop-sql';

export interface DirectoryRow extends Point {
  id: string;
  /** Null once the shop is deleted. */
  approved: boolean | null;
  townId: number | null;
  nameKey: string;
  /** The kinds that it repairs, each by `kindBitOf`. */
  kindBits: number;
  openWeekends: boolean;
  openMinutes: number[];
  typicalDays: number | null;
  ratingAverage: number | null;
  ratingScore: number;
  currency: string;
  json: JsonText<Shop>;
}

export const kindBitOf = (kind: string): number =>
  1 << DEVICE_KINDS.findIndex((one) => one === kind);

const kindBits = sql.join(
  DEVICE_KINDS.map(
    (kind) => sql`(${sql.lit(kind)} = any(device_kinds))::integer * ${sql.lit(kindBitOf(kind))}`,
  ),
  sql` + `,
);

const columns = sql`approved, lat, lng, town_id, name_key, ${kindBits} as kind_bits,
  open_weekends, to_json(open_minutes) as open_minutes, typical_days,
  rating_average, rating_score, currency, ${shopJson} as json`;

export interface Moment {
  /** Which transactions had committed. */
  snapshot: string;
  /** Differs after a restore, a failover or a truncate, when snapshots cannot be compared. */
  era: string;
}

export const readMoment = prepare(
  () => sql<Moment>`
    select pg_current_snapshot()::text as snapshot,
      concat(pg_postmaster_start_time(), pg_relation_filepath('shops')) as era`,
);

export const approvedShopsAfter = prepare(
  (_, { id }: Placeholders<{ id: string }>) => sql<DirectoryRow>`
    select id, ${columns} from shops where approved and id > ${id} order by id limit 5000`,
);

export const shopsChangedSince = prepare(
  (_, { snapshot }: Placeholders<Pick<Moment, 'snapshot'>>) => sql<
    DirectoryRow & { repriced: boolean }
  >`
    select shop_id as id, ${columns},
      pg_visible_in_snapshot(repriced_by, ${snapshot}::pg_snapshot) is false as repriced
    from shop_changes left join shops on shops.id = shop_id
    where changed_by >= pg_snapshot_xmin(${snapshot}::pg_snapshot)
      and changed_by < pg_snapshot_xmax(pg_current_snapshot())
      and not pg_visible_in_snapshot(changed_by, ${snapshot}::pg_snapshot)`,
);
