import type { ReadMarks } from '@mendlane/domain';
import { sql } from 'kysely';
import type { Trx } from '../../../db/database';
import { jsonList, jsonObject, parseList, quoted, type JsonText } from '../../../db/json';
import { prepare, type Placeholders } from '../../../db/prepare';
import { announce } from '../../../db/transact';
import { holderId } from '../../repairs/access';
import type { Between } from '../../repairs/parties';
import { addendaAfter, headOf, withMoved } from '../../repairs/publish';

interface Reader {
  partyId: string;
  now: Date;
}

// A mark never moves back, nor past what there is to read.
const events = sql`greatest(seen_events, least(mark.events, event_count))`;
const messages = sql`greatest(seen_messages, least(mark.messages, message_count))`;
const addenda = sql`case when mark.addenda > seen_addenda
  then least(mark.addenda, (select count(*) from addenda as added where added.repair_id = repairs.id))
  else seen_addenda
end`;

const repair = jsonObject<Between>({
  id: quoted('repairs.id'),
  customerId: quoted(holderId),
  shopId: quoted('repairs.shopId'),
});

const advance = prepare((_, { partyId, marks, now }: Placeholders<Reader & { marks: string }>) => {
  const moved = withMoved({
    sets: sql`(seen_events, seen_messages, seen_addenda) = (${events}, ${messages}, ${addenda}),
      unread_addenda = case unread_addenda when 0 then 0 else ${addendaAfter(addenda)} end,
      read_times = read_times || array_fill(
        ${now}::timestamptz, array[${messages} - seen_messages], array[seen_messages + 1])`,
    // The limit keeps Postgres to a look-up each.
    from: sql`rows from (
        json_to_recordset(${marks}) as ("repairId" uuid, events int, messages int, addenda int)
      ) with ordinality as mark,
      lateral (
        select id, customer_id, shop_id, event_count, message_count, ${partyId}::uuid as reader_id
        from repairs where id = mark."repairId" limit 1
      ) as repairs`,
    where: sql`(side.repair_id, side.party_id) = (repairs.id, reader_id)
      and (seen_events, seen_messages, seen_addenda) <> (${events}, ${messages}, ${addenda})`,
    head: headOf(partyId),
    turn: sql`mark.ordinality`,
    returning: sql`${repair} as repair`,
  });
  return sql<{ list: JsonText<Between[]> }>`
    ${moved} select ${jsonList<Between>(sql`repair`)} as list from moved`;
});

/**
 * Stores marks on the party's own repairs, and publishes those to it alone. Gives the repairs whose
 * mark moved. The caller holds the party's lock.
 */
export async function advanceMarks(trx: Trx, reader: Reader, marks: ReadMarks): Promise<Between[]> {
  const repairs = parseList(await advance(trx, { ...reader, marks: JSON.stringify(marks) }));
  if (repairs.length > 0) announce(trx, [reader.partyId]);
  return repairs;
}
