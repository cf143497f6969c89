import type { Repair, StatusEvent } from '@mendlane/domain';
import { sql } from 'kysely';
import { isoInstant, jsonObject, jsonText } from '../../db/json';

const event = jsonObject<StatusEvent>({
  id: 'event.id',
  repairId: 'event.repairId',
  from: 'event.from',
  to: 'event.to',
  note: 'event.note',
  confirmedSlot: isoInstant('event.confirmedSlot'),
  estimateMinor: 'event.estimateMinor',
  byUserId: 'event.byUserId',
  byName: 'event.byName',
  byRole: 'event.byRole',
  at: isoInstant('event.at'),
});

const timeline = sql`
  select
    array_to_json(array_agg(${event} order by event.position)) as events,
    count(*) filter (where event.position > side.seen_events and event.by_role <> side.role)
      -- A question is counted with its move, not again as a message.
      + (select count(*) from messages
         where repair_id = repairs.id and position > side.seen_messages
           and sender_role <> side.role and kind <> 'question') as unread
  from status_events as event
  where event.repair_id = repairs.id`;

const forBothSides = {
  id: 'repairs.id',
  reference: 'repairs.reference',
  status: 'repairs.status',
  customerId: 'repairs.customerId',
  shopId: 'repairs.shopId',
  deviceId: 'repairs.deviceId',
  customer: 'repairs.customer',
  shop: 'repairs.shop',
  device: 'repairs.device',
  issue: 'repairs.issue',
  photoPaths: 'repairs.photoPaths',
  preferredSlot: isoInstant('repairs.preferredSlot'),
  confirmedSlot: isoInstant('repairs.confirmedSlot'),
  estimateMinor: 'repairs.estimateMinor',
  currency: 'repairs.currency',
  declineReason: 'repairs.declineReason',
  awaitingReply: 'repairs.awaitingReply',
  pickupCodeChecked: 'repairs.pickupCodeChecked',
  events: 'timeline.events',
  messageCount: 'repairs.messageCount',
  unread: 'timeline.unread',
  version: 'side.version',
  createdAt: isoInstant('repairs.createdAt'),
  updatedAt: isoInstant('repairs.updatedAt'),
  closedAt: isoInstant('repairs.closedAt'),
};

/** A row of `visibleRepairs` as its side may see it. Every answer that holds a repair uses this. */
export const repairJson = jsonText(sql`
  select case
    when side.role = 'customer' and repairs.pickup_code is not null
    then ${jsonObject<Repair>({ ...forBothSides, pickupCode: 'repairs.pickupCode' })}
    else ${jsonObject<Omit<Repair, 'pickupCode'>>(forBothSides)}
  end
  from (${timeline}) as timeline`);
