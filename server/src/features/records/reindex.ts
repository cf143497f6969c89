import { sql } from 'kysely';
import { lockRows } from '../../db/lock';
import { transact } from '../../db/transact';
import type { Services } from '../../services';
import { reindexRecords } from '../repairs/index-record';
import { repairFacts } from '../repairs/projection';

const BATCH = 200;

/** One batch of the records that a migration has listed. It is due again at once if more may be left. */
export const reindexListedRecords = (services: Services): Promise<Date | undefined> =>
  transact(services, async (trx) => {
    const batch = await trx
      .deleteFrom('recordsToReindex')
      .where(
        sql<boolean>`repair_id = any(array(select repair_id from records_to_reindex limit ${BATCH}))`,
      )
      .returning('repairId')
      .execute();
    if (batch.length === 0) return undefined;

    const ids = batch.map(({ repairId }) => repairId);
    // Or words that an erasure is taking out could be written back.
    await lockRows(trx, { repairs: ids });
    const rows = await trx
      .selectFrom('repairSides as side')
      .innerJoin('repairs', 'repairs.id', 'side.repairId')
      .select(repairFacts.as('facts'))
      .where('side.repairId', 'in', ids)
      .where('side.role', '=', 'staff')
      .execute();
    await reindexRecords(
      trx,
      rows.map(({ facts }) => facts),
    );
    return batch.length === BATCH ? services.clock() : undefined;
  });
