import type { ReadMarks, Role } from '@mendlane/domain';
import { sql, type Expression } from 'kysely';
import type { Trx } from '../../../db/database';
import { bare, jsonList, jsonObject, parseList, quoted, type JsonText } from '../../../db/json';
import { prepare, prepareAhead, type Placeholders } from '../../../db/prepare';
import { holderId, visibleRepair } from '../../repairs/access';
import {
  addendaAfter,
  inTurns,
  publisher,
  publishOtherSides,
  type Many,
} from '../../repairs/publish';

/** Where one side's mark on a repair is to move. */
type Advance = Record<'id' | 'customerId' | 'shopId', string> &
  Record<'events' | 'messages' | 'addenda' | 'messagesBefore', number>;

const advance = jsonObject<Advance>({
  id: quoted('id'),
  customerId: quoted('customerId'),
  shopId: quoted('shopId'),
  events: bare('reached.events'),
  messages: bare('reached.messages'),
  addenda: bare('reached.addenda'),
  messagesBefore: bare('seenMessages'),
});

const findAdvanceList = prepare(
  (db, { partyId, marks }: Placeholders<Record<'partyId' | 'marks', string>>) => {
    // The limit keeps Postgres to a look-up each.
    const repair = visibleRepair(db, { id: sql`mark."repairId"`, partyId })
      .select(['id', holderId.as('customerId'), 'shopId', 'eventCount', 'messageCount'])
      .select(['seenEvents', 'seenMessages', 'seenAddenda'])
      .limit(sql.lit(1));
    return sql<{ list: JsonText<Advance[]> }>`
      select ${jsonList(advance)} as list
      from json_to_recordset(${marks}) as mark ("repairId" uuid, events int, messages int, addenda int),
        lateral ${repair} as repair,
        lateral (
          select greatest(seen_events, least(mark.events, event_count)) as events,
            greatest(seen_messages, least(mark.messages, message_count)) as messages,
            case when mark.addenda > seen_addenda
              then least(mark.addenda, (select count(*) from addenda where repair_id = repair.id))
              else seen_addenda
            end as addenda
          offset 0
        ) as reached
      where (seen_events, seen_messages, seen_addenda)
        <> (reached.events, reached.messages, reached.addenda)`;
  },
);

/** The marks that move, on the party's own repairs. None moves back, or past what there is to read. */
export async function findAdvances(trx: Trx, partyId: string, marks: ReadMarks) {
  const all = parseList(await findAdvanceList(trx, { partyId, marks: JSON.stringify(marks) }));
  return [...new Map(all.map((one) => [one.id, one])).values()];
}

const rowsOf = (advances: Expression<string>) => sql`json_to_recordset(${advances})
  as advance (id uuid, events int, messages int, addenda int, "messagesBefore" int)`;

// One update, since a second of the same rows would cost as much again.
const storeAndPublish = publisher<Many & { advances: string }>((many) => ({
  ...inTurns(many),
  sets: sql`(seen_events, seen_messages, seen_addenda) = (events, messages, addenda),
    unread_addenda = case unread_addenda when 0 then 0 else ${addendaAfter(sql`advance.addenda`)} end`,
  from: rowsOf(many.advances),
  where: sql`side.repair_id = advance.id and side.party_id = ${many.partyId}`,
}));

const addReceipts = prepareAhead(
  (
    _,
    { advances, role, now }: Placeholders<Pick<Reader, 'role' | 'now'> & { advances: string }>,
  ) => sql`
    insert into message_reads (message_id, read_at)
    select unnest(array(
      select messages.id from messages
      where repair_id = advance.id and sender_role <> ${role}
        and position > "messagesBefore" and position <= advance.messages
    )), ${now} from ${rowsOf(advances)}`,
);

interface Reader {
  partyId: string;
  role: Role;
  now: Date;
}

/** The caller holds both parties' locks. */
export async function advanceMarks(trx: Trx, reader: Reader, moving: Advance[]): Promise<void> {
  const advances = JSON.stringify(moving, [
    'id',
    'events',
    'messages',
    'addenda',
    'messagesBefore',
  ]);
  const params = { ...reader, advances, ids: moving.map(({ id }) => id) };
  await storeAndPublish(trx, params);
  await addReceipts(trx, params);
  await publishOtherSides(trx, params);
}
