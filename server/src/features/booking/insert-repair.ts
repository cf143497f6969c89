import type { StatusEvent } from '@mendlane/domain';
import type { Insertable } from 'kysely';
import type { Trx } from '../../db/database';
import { prepare, prepareAhead, type Placeholders } from '../../db/prepare';
import type { Tables } from '../../db/tables';
import { refuseField } from '../../http/refusal';
import { randomText } from '../../random';

// No vowels, so no words, and nothing that looks like 0 or 1.
const REFERENCE_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';

const newReference = () =>
  `ML-${randomText(REFERENCE_ALPHABET, 4)}-${randomText(REFERENCE_ALPHABET, 2)}`;

const COLUMNS = [
  ...(['id', 'walkIn', 'customerId', 'customer', 'reachPhone', 'shopId', 'shop'] as const),
  ...(['deviceId', 'device', 'issue', 'service', 'shownPrice', 'photoPaths'] as const),
  ...(['preferredSlot', 'currency', 'followsId', 'followsReason'] as const),
];

type NewRepair = Pick<Insertable<Tables['repairs']>, (typeof COLUMNS)[number]>;

const tryInsert = prepare(
  (db, repair: Placeholders<NewRepair & { reference: string; now: Date }>) => {
    const { reference, now } = repair;
    const given = Object.fromEntries(COLUMNS.map((column) => [column, repair[column]]));
    return db
      .insertInto('repairs')
      .values({
        ...(given as Placeholders<NewRepair>),
        reference,
        status: 'submitted',
        eventCount: 1,
        createdAt: now,
        updatedAt: now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id');
  },
);

async function insertRow(trx: Trx, repair: NewRepair, now: Date): Promise<void> {
  const row = { walkIn: false, photoPaths: [], ...repair, reference: newReference(), now };
  const [inserted] = await tryInsert(trx, row);
  if (inserted) return;

  const sameId = await trx.selectFrom('repairs').select('id').where('id', '=', repair.id).execute();
  if (sameId.length > 0) throw refuseField('id_taken', 'id');
  // So it was the reference that clashed: draw another.
  await insertRow(trx, repair, now);
}

type Opening = Pick<StatusEvent, 'repairId' | 'byUserId' | 'byName' | 'byRole'> &
  Pick<NewRepair, 'customerId' | 'shopId'> & { at: Date };

const insertEventAndSides = prepareAhead((db, opening: Placeholders<Opening>) => {
  const { repairId, customerId, shopId, byUserId, byName, byRole, at } = opening;
  return db
    .with('event', (creator) =>
      creator.insertInto('statusEvents').values({
        repairId,
        position: 1,
        kind: 'move',
        to: 'submitted',
        byUserId,
        byName,
        byRole,
        at,
      }),
    )
    .insertInto('repairSides')
    .values([
      { repairId, role: 'customer', partyId: customerId },
      { repairId, role: 'staff', partyId: shopId },
    ]);
});

/** Stores a submitted repair, with its first event and its two sides. */
export async function insertRepair(
  trx: Trx,
  repair: NewRepair,
  now: Date,
  /** The member of staff who entered a walk-in. */
  enteredBy?: { id: string; name: string },
): Promise<void> {
  const { id: repairId, customerId, shopId } = repair;
  await insertRow(trx, repair, now);
  await insertEventAndSides(trx, {
    repairId,
    customerId,
    shopId,
    byUserId: enteredBy?.id ?? customerId,
    byName: (enteredBy ?? repair.customer).name,
    byRole: enteredBy ? 'staff' : 'customer',
    at: now,
  });
}
