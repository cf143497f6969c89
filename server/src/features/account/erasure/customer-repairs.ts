import { ERASED_CONTACT, ERASED_NAME, REDACTED } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { reindexRecords } from '../../repairs/index-record';
import { repairFacts, type RepairFacts } from '../../repairs/projection';
import type { Subject } from './identifiers';

const KEPT_ENTRIES = [
  ['statusEvents', 'note'],
  ['addenda', 'body'],
] as const;

/** Every field of a repair that holds typed text must be dealt with here. */
function withoutCustomer(repair: RepairFacts, redact: (text: string) => string): RepairFacts {
  const { device, intake, workDone, summary, declineReason, lines } = repair;
  return {
    ...repair,
    customer: { name: repair.awaitingClaim ? ERASED_CONTACT : ERASED_NAME, phone: null },
    reachPhone: null,
    device: { ...device, brand: redact(device.brand), model: redact(device.model), serial: null },
    issue: REDACTED,
    photoPaths: [],
    intake: intake && {
      ...intake,
      serial: null,
      bookedSerial: undefined,
      photoPaths: [],
      condition: intake.condition && redact(intake.condition),
      accessories: intake.accessories && redact(intake.accessories),
    },
    workDone: workDone && redact(workDone),
    summary: summary && redact(summary),
    declineReason: declineReason && redact(declineReason),
    lines: lines.map((line) => ({ ...line, description: redact(line.description) })),
    messageCount: 0,
  };
}

async function redactRepairs(trx: Trx, { redact }: Subject, ids: string[]): Promise<void> {
  const rows = await trx
    .selectFrom('repairSides as side')
    .innerJoin('repairs', 'repairs.id', 'side.repairId')
    .innerJoin('shops', 'shops.id', 'side.partyId')
    .select([repairFacts.as('facts'), 'shops.country'])
    .where('side.repairId', 'in', ids)
    .execute();
  const kept = rows.map(({ facts, country }) =>
    withoutCustomer(facts, (text) => redact.onOwnRepair(text, country)),
  );
  await sql`
    update repairs set
      reach_phone = null,
      customer = kept.customer, device = kept.device, intake = kept.intake, issue = kept.issue,
      lines = kept.lines, work_done = kept."workDone", decline_reason = kept."declineReason",
      summary = kept.summary, photo_paths = kept."photoPaths", message_count = kept."messageCount"
    from json_to_recordset(${JSON.stringify(kept)}) as kept (
      id uuid, customer json, device json, intake json, issue text, lines json, summary text,
      "workDone" text, "declineReason" text, "photoPaths" text[], "messageCount" integer)
    where repairs.id = kept.id`.execute(trx);
  await reindexRecords(trx, kept);
}

/** The customer's own words go whole. The shop's may correct its work or price, so they stay. */
async function redactEntries(trx: Trx, { redact }: Subject, ids: string[]): Promise<void> {
  for (const [table, column] of KEPT_ENTRIES) {
    const [entries, text] = [sql.table(table), sql.ref(column)];
    const { rows } = await sql<Record<'id' | 'byRole' | 'typed' | 'country', string>>`
      select entry.id, by_role, ${text} as typed, country from ${entries} as entry
        join repairs on repairs.id = repair_id join shops on shops.id = shop_id
      where repair_id = any(${ids}) and ${text} <> ''`.execute(trx);
    const changed = rows.flatMap(({ id, byRole, typed, country }) => {
      const kept = byRole === 'customer' ? REDACTED : redact.onOwnRepair(typed, country);
      return kept === typed ? [] : [{ id, kept }];
    });
    await sql`
      update ${entries} as entry set ${text} = kept
      from json_to_recordset(${JSON.stringify(changed)}) as changed (id uuid, kept text)
      where entry.id = changed.id`.execute(trx);
  }
}

async function deletePrivateParts(trx: Trx, ids: string[]): Promise<void> {
  for (const table of ['messages', 'staffNotes', 'photos', 'contacts', 'customerIndex'] as const) {
    await trx.deleteFrom(table).where('repairId', 'in', ids).execute();
  }
  await trx
    .updateTable('repairSides')
    .set({ seenMessages: 0, readTimes: null })
    .where('repairId', 'in', ids)
    .execute();
}

/** Takes a customer out of their own repairs, and out of the words that those are found by. */
export async function eraseCustomerFrom(trx: Trx, subject: Subject, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await deletePrivateParts(trx, ids);
  await redactEntries(trx, subject, ids);
  await redactRepairs(trx, subject, ids);
}
