import { LIMITS, type Message, type PageQuery } from '@mendlane/domain';
import { sql, type Expression } from 'kysely';
import * as z from 'zod';
import type { Db } from '../../../db/database';
import {
  bare,
  isoInstant,
  jsonItems,
  jsonObject,
  objectJson,
  quoted,
  type JsonText,
} from '../../../db/json';
import { prepare, prepareAhead, type Placeholders } from '../../../db/prepare';
import { decodeCursor, encodeCursor } from '../../../http/cursor';
import { found } from '../../../http/refusal';
import { visibleRepair, type RepairKey } from '../access';

const readAt = sql`(case messages.sender_role
  when side.role then (
    select read_times from repair_sides as other
    where other.repair_id = side.repair_id and other.party_id <> side.party_id)
  else side.read_times
end)[messages.position]`;

const messageJson = jsonObject<Message>({
  id: quoted('messages.id'),
  repairId: quoted('messages.repairId'),
  position: bare('messages.position'),
  kind: quoted('messages.kind'),
  senderId: quoted('messages.senderId'),
  senderName: 'messages.senderName',
  senderRole: quoted('messages.senderRole'),
  body: 'messages.body',
  photoPath: 'messages.photoPath',
  at: quoted(isoInstant('messages.at')),
  readAt: isoInstant(readAt),
});

/** Part of a visible repair's thread, or null if it is empty. */
const threadPart = (
  after: Expression<number>,
  length: Expression<number>,
) => sql<JsonText<Message> | null>`(
  select ${jsonItems(messageJson)} from (
    select * from messages
    where repairs.message_count > 0 and repair_id = repairs.id
      and position > ${after} and position <= (${after})::bigint + ${length}
    order by position
  ) as messages)`;

const feedLength = sql.lit(LIMITS.feedThreadLength);
export const latestMessages = threadPart(sql`repairs.message_count - ${feedLength}`, feedLength);

const findThread = prepare(
  (db, params: Placeholders<RepairKey & { after: number; limit: number }>) =>
    visibleRepair(db, params).select([
      'messageCount',
      threadPart(params.after, params.limit).as('thread'),
    ]),
);

export async function listMessagesJson(db: Db, key: RepairKey, { cursor, limit }: PageQuery) {
  const after = cursor ? decodeCursor(z.int32().min(0), cursor) : 0;
  const { thread, messageCount } = found(await findThread(db, { ...key, after, limit }));
  const next = after + limit < messageCount ? encodeCursor(after + limit) : null;
  return objectJson({ next }, { items: thread ? [thread] : [] });
}

const sentMessage = (
  db: Db,
  params: Placeholders<RepairKey & { messageId: string; senderId: string }>,
) =>
  visibleRepair(db, params)
    .innerJoin('messages', 'messages.repairId', 'repairs.id')
    .where('messages.id', '=', params.messageId)
    .where('messages.senderId', '=', params.senderId)
    .select(messageJson.as('json'));

export const findSentMessage = prepare(sentMessage);
export const findSentMessageAhead = prepareAhead(sentMessage);
