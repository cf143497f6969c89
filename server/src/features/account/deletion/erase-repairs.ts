import { deviceName, type Repair } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { indexRecords } from '../../repairs/index-record';
import { repairFacts, type RepairFacts } from '../../repairs/projection';
import { dropPrivateParts, ERASED_NAME, strikeWritings } from './erase-parts';
import { strikerFor, type Identifiers } from './strike';
import type { Leaver, Reached } from './traces';

const BATCH = 200;

function struck(repair: RepairFacts, strike: (text: string) => string): RepairFacts {
  const { device, intake, issue, workDone, declineReason, lines } = repair;
  return {
    ...repair,
    device: { ...device, brand: strike(device.brand), model: strike(device.model) },
    intake: intake && {
      ...intake,
      condition: intake.condition && strike(intake.condition),
      accessories: intake.accessories && strike(intake.accessories),
    },
    issue: strike(issue),
    workDone: workDone && strike(workDone),
    declineReason: declineReason && strike(declineReason),
    lines: lines.map((line) => ({ ...line, description: strike(line.description) })),
  };
}

const withoutCustomer = ({ device, intake }: RepairFacts): Partial<Repair> => ({
  customer: { name: ERASED_NAME, phone: null },
  device: { ...device, serial: null },
  intake: intake && { ...intake, serial: null, photoPaths: [] },
  photoPaths: [],
  messageCount: 0,
});

async function readFacts(trx: Trx, ids: string[]): Promise<RepairFacts[]> {
  const rows = await trx
    .selectFrom('repairSides as side')
    .innerJoin('repairs', 'repairs.id', 'side.repairId')
    .select(repairFacts.as('facts'))
    .where('side.repairId', 'in', ids)
    .where('side.role', '=', 'staff')
    .execute();
  return rows.map(({ facts }) => facts);
}

const saveWords = (trx: Trx, repairs: RepairFacts[]) =>
  sql`
    update repairs set
      customer = kept.customer, shop = kept.shop, device = kept.device, intake = kept.intake,
      issue = kept.issue, lines = kept.lines, work_done = kept."workDone",
      decline_reason = kept."declineReason", photo_paths = kept."photoPaths",
      message_count = kept."messageCount"
    from json_to_recordset(${JSON.stringify(repairs)}) as kept (
      id uuid, customer json, shop json, device json, intake json, issue text, lines json,
      "workDone" text, "declineReason" text, "photoPaths" text[], "messageCount" integer)
    where repairs.id = kept.id`.execute(trx);

/** Takes a person out of repairs, and out of the words that their records are found by. */
export async function eraseFromRepairs(
  trx: Trx,
  { userId, closedShopId }: Leaver,
  known: Identifiers,
  reach: Reached[],
): Promise<void> {
  const strike = strikerFor(known);
  const withPart = new Set(reach.filter(({ tookPart }) => tookPart).map(({ id }) => id));
  await dropPrivateParts(trx, userId);

  for (let start = 0; start < reach.length; start += BATCH) {
    const ids = reach.slice(start, start + BATCH).map(({ id }) => id);
    const repairs = await readFacts(trx, ids);
    const devices = new Map(repairs.map(({ id, device }) => [id, deviceName(device)]));
    const strikeIn = (text: string, id: string) =>
      strike(text, { tookPart: withPart.has(id), deviceName: devices.get(id) ?? '' });

    const kept = repairs.map((was) => {
      const repair = struck(was, (text) => strikeIn(text, was.id));
      if (repair.customerId === userId) return { ...repair, ...withoutCustomer(repair) };
      const { shopId, shop } = repair;
      const ownNumber = shopId === closedShopId && known.phones.includes(shop.phone ?? '');
      return ownNumber ? { ...repair, shop: { ...shop, phone: null } } : repair;
    });
    await saveWords(trx, kept);
    await strikeWritings(trx, userId, ids, strikeIn);
    await indexRecords(trx, kept);
  }
}
