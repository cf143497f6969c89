import type { PaymentMethod, Period, ReportFigures, ShopReport } from '@mendlane/domain';
import { sql, type RawBuilder } from 'kysely';
import { prepare, type Placeholders } from '../../../db/prepare';
import type { Tables } from '../../../db/tables';
import { dueMinor } from '../../repairs/derived/columns';

/** Every zone that the shop's records were closed in, by hopping along the index. */
export const findZones = prepare(
  (_, { shopId }: Placeholders<{ shopId: string }>) => sql<{ zone: string }>`
    with recursive zones as (
      select min(zone) as zone from record_figures where shop_id = ${shopId}
      union all
      select (select min(zone) from record_figures where shop_id = ${shopId} and zone > zones.zone)
      from zones where zone is not null
    ) select zone from zones where zone is not null`,
);

export const findDueOnReady = prepare(
  (_, { shopId }: Placeholders<{ shopId: string }>) => sql<ShopReport['dueOnReady'][number]>`
    select currency, sum(${dueMinor}) as due_minor from repairs
    where shop_id = ${shopId} and closed_at is null and status = 'ready' and ${dueMinor} > 0
    group by currency order by currency`,
);

interface Scope extends Period {
  shopId: string;
  /** The first day of each step. */
  steps: string[];
  /** With the instants at which the period starts and ends in each. */
  zones: string[];
  starts: Date[];
  ends: Date[];
}

type Summed<Name extends string> = Record<Name, number | null> & { currency: string };

export interface Sums extends Pick<
  ReportFigures,
  'turnaroundMinutes' | 'services' | 'kinds' | 'technicians'
> {
  payments: (Summed<'taken' | 'refunded'> & { method: PaymentMethod; step: number })[];
  onOpen: Summed<'taken'>[];
  records: (Summed<'count' | 'walkIns' | 'warranty' | 'billed' | 'tax' | 'due' | 'over' | 'left'> &
    Pick<Tables['recordFigures'], 'ending'>)[];
}

const list = (rows: RawBuilder<unknown>) =>
  sql`array_to_json(array(select row_to_json(item) from (${rows}) as item))`;

/** One statement, so that all of a period's figures are of the same moment. */
export const findSums = prepare((_, scope: Placeholders<Scope>) => {
  const { shopId, from, to, steps, zones, starts, ends } = scope;
  const counted = sql`day between ${from} and ${to} and not removed`;
  const payments = sql`
    select currency, method, width_bucket(day, ${steps}::date[]) - 1 as step,
      sum(net_minor) as taken, -sum(net_minor) filter (where net_minor < 0) as refunded
    from payments where shop_id = ${shopId} and ${counted} group by 1, 2, 3`;
  const onOpen = sql`
    select currency,
      sum((select sum(net_minor) from payments where repair_id = repairs.id and ${counted})) as taken
    from repairs where shop_id = ${shopId} and closed_at is null group by 1`;
  const records = sql`
    select currency, ending, count(*),
      count(*) filter (where walk_in) as "walkIns", count(*) filter (where under_warranty) as warranty,
      sum(billed_minor) as billed, sum(tax_minor) as tax, sum(left_minor) as left,
      sum(due_minor) filter (where due_minor > 0) as due,
      -sum(due_minor) filter (where due_minor < 0) as over
    from closed group by 1, 2`;
  const services = sql`
    select service, sum(count) as count
    from (select services, count(*) from closed where repaired group by 1) as alike,
      unnest(services) as service
    group by 1 order by 2 desc, 1`;
  const kinds = sql`select kind, count(*) from closed where repaired group by 1 order by 2 desc, 1`;
  const technicians = sql`
    select technician_id as id, (select name from users where id = technician_id), count(*)
    from closed where technician_id is not null group by 1 order by 3 desc, 2, 1`;

  // The offset keeps Postgres from reading all the shop's records and joining afterwards.
  return sql<Sums>`
    with closed as materialized (
      select figures.*
      from unnest(${zones}::text[], ${starts}::timestamptz[], ${ends}::timestamptz[])
        as span (zone, starts, ends),
        lateral (
          select technician_id, turnaround_minutes, walk_in, under_warranty, repaired, kind, services,
            ending, currency, billed_minor, tax_minor, due_minor, left_minor
          from record_figures
          where shop_id = ${shopId} and zone = span.zone and closed_at >= starts and closed_at < ends
          offset 0
        ) as figures
    )
    select ${list(payments)} as payments, ${list(onOpen)} as on_open, ${list(records)} as records,
      ${list(services)} as services, ${list(kinds)} as kinds, ${list(technicians)} as technicians,
      (select percentile_cont(0.5) within group (order by turnaround_minutes) from closed)
        as turnaround_minutes`;
});
