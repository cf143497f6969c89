import { zoneDiffers, zoneRules, type ZoneRules } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../db/database';
import { transact } from '../../db/transact';
import type { Services } from '../../services';
import { shopTimeColumns } from '../repairs/index-record';

const BATCH_RECORDS = 5000;

interface DatedRecord {
  id: string;
  parties: string[];
  closedAt: Date;
  warrantyUntil: string | null;
  zone: string;
}

/** A search by the hour waits for a timetable this old, and upkeep renews it first. */
async function outdateTimetables(trx: Trx, former: ZoneRules): Promise<void> {
  const used = await trx.selectFrom('shops').select('timezone').distinct().execute();
  const changed = used
    .map(({ timezone }) => timezone)
    .filter((zone) => zoneDiffers(zone, former, zoneRules()));
  await sql`update shops set derived_at = 'epoch' where timezone = any(${changed})`.execute(trx);
}

/** An offset can only move the end of a running warranty, or a closing across New Year. */
async function redateRecordIndex(trx: Trx, now: Date): Promise<void> {
  await sql`
    declare dated cursor for
    select id, array[holder_of(id), shop_id] as parties, closed_at,
      to_char(warranty_until, 'YYYY-MM-DD') as warranty_until, shop ->> 'timezone' as zone
    from repairs
    where closed_at is not null and (warranty_until > ${now}::timestamptz - interval '3 days'
      or to_char(closed_at at time zone 'UTC', 'MM-DD') in ('12-31', '01-01'))`.execute(trx);
  for (;;) {
    const { rows } = await sql<DatedRecord>`fetch ${sql.lit(BATCH_RECORDS)} from dated`.execute(
      trx,
    );
    if (rows.length === 0) return;
    const redated = rows.map(({ warrantyUntil, zone, ...key }) => ({
      ...key,
      ...shopTimeColumns(key.closedAt, warrantyUntil, zone),
    }));
    await sql`
      update record_index set (warranty_ends_at, year) = ("warrantyEndsAt", redated.year)
      from json_to_recordset(${JSON.stringify(redated)}) as redated (
        id uuid, parties uuid[], "closedAt" timestamptz, "warrantyEndsAt" timestamptz, year integer
      ), unnest(parties) as party
      where (party_id, closed_at, repair_id) = (party, "closedAt", id)
        and (warranty_ends_at, record_index.year) <> ("warrantyEndsAt", redated.year)`.execute(trx);
  }
}

/** On the first start with other time zone rules, redoes what was stored by the former ones. */
export const applyZoneChanges = (services: Services): Promise<void> =>
  transact(services, async (trx) => {
    const { version, zones } = zoneRules();
    const [former] = (await sql<ZoneRules>`select * from zone_rules`.execute(trx)).rows;
    if (former?.version === version) return;

    // With none, the migrations have just outdated every timetable.
    if (former) await outdateTimetables(trx, former);
    await redateRecordIndex(trx, services.clock());
    await sql`delete from zone_rules`.execute(trx);
    await sql`insert into zone_rules values (${version}, ${JSON.stringify(zones)})`.execute(trx);
  });
