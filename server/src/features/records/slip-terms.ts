import type { Db } from '../../db/database';
import { lockRows } from '../../db/lock';
import { prepare, type Placeholders } from '../../db/prepare';
import { transact, type Transactor } from '../../db/transact';

const findSlipTerms = prepare((db, { id }: Placeholders<{ id: string }>) =>
  db.selectFrom('slipTerms').select('terms').where('repairId', '=', id),
);

/** The terms that were printed on a repair's slip. The caller has checked who may see the repair. */
export async function readSlipTerms(db: Db, id: string): Promise<string | undefined> {
  const [kept] = await findSlipTerms(db, { id });
  return kept?.terms;
}

/** Copies the shop's terms to an open repair that has none yet, and returns those that it then has. */
export const keepSlipTerms = (services: Transactor, id: string) =>
  transact(services, async (trx) => {
    await lockRows(trx, { repairs: [id] });
    const current = trx
      .selectFrom('repairs')
      .innerJoin('shops', 'shops.id', 'repairs.shopId')
      .select(['repairs.id', 'shops.terms'])
      .where('repairs.id', '=', id)
      .where('repairs.closedAt', 'is', null)
      .where('shops.terms', 'is not', null);
    await trx
      .insertInto('slipTerms')
      .columns(['repairId', 'terms'])
      .expression(current)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return readSlipTerms(trx, id);
  });
