import { sql } from 'kysely';
import type { Db } from '../../../db/database';
import { prepare, type Placeholders } from '../../../db/prepare';
import { holderId, visibleRepair } from '../../repairs/access';

interface Reading {
  partyId: string;
  /** `ReadMarks` as JSON. */
  marks: string;
}

/** Each mark beside its repair, if that is the party's. The limit keeps Postgres to a look-up each. */
const markedRepairs = (db: Db, reading: Placeholders<Reading>) => sql`
  json_to_recordset(${reading.marks}) as mark ("repairId" uuid, events int, messages int, addenda int),
  lateral ${visibleRepair(db, { id: sql`mark."repairId"`, partyId: reading.partyId })
    .select(['id', holderId.as('customerId'), 'shopId', 'eventCount', 'messageCount'])
    .select(['partyId', 'seenEvents', 'seenMessages', 'seenAddenda'])
    .limit(sql.lit(1))} as repair`;

export const findMarkedRepairs = prepare(
  (db, reading: Placeholders<Reading>) =>
    sql<Record<'id' | 'customerId' | 'shopId', string>>`
      select id, customer_id, shop_id from ${markedRepairs(db, reading)}`,
);

/** A mark never moves back, nor past what there is to read. Gives the repairs whose mark moved. */
export const advanceMarks = prepare(
  (db, reading: Placeholders<Reading & { now: Date }>) => sql<{ id: string; customerId: string }>`
    with advanced as materialized (
      select id, customer_id, party_id, seen_messages as messages_before,
        greatest(seen_events, least(events, event_count)) as events,
        greatest(seen_messages, least(messages, message_count)) as messages,
        case when mark.addenda > seen_addenda
          then least(mark.addenda, (select count(*) from addenda where repair_id = repair.id))
          else seen_addenda
        end as addenda
      from ${markedRepairs(db, reading)}
    ), moved as (
      update repair_sides as side
      set (seen_events, seen_messages, seen_addenda) = (events, messages, addenda)
      from advanced
      where (side.repair_id, side.party_id) = (advanced.id, advanced.party_id)
        and (seen_events, seen_messages, seen_addenda) <> (events, messages, addenda)
      returning id, customer_id, role, messages_before, seen_messages
    ), receipts as (
      insert into message_reads (message_id, read_at)
      select unnest(array(
        select messages.id from messages
        where repair_id = moved.id and sender_role <> role
          and position > messages_before and position <= seen_messages
      )), ${reading.now} from moved
    )
    select id, customer_id from moved`,
);
