import type { Addendum, Repair, StaffNote, StatusEvent } from '@mendlane/domain';
import { endings } from '@mendlane/domain/locales/en/endings';
import { sql } from 'kysely';
import { isoInstant, jsonObject, mergedJsonText, type JsonText } from '../../db/json';
import { isUnreadMessage } from '../updates/mail/unread-sql';
import { holderId } from './access';
import { awaitingClaim, dueMinor } from './derived/columns';

/** A record stores the cause alone. The API's `note` and `declineReason` give it in English. */
const causeInEnglish = sql`case event.cause ${sql.join(
  Object.entries(endings).map(
    ([cause, words]) => sql`when ${sql.lit(cause)} then ${sql.lit(words)}`,
  ),
  sql` `,
)} end`;

const event = jsonObject<StatusEvent>({
  id: 'event.id',
  repairId: 'event.repairId',
  kind: 'event.kind',
  from: 'event.from',
  to: 'event.to',
  note: sql`coalesce(event.note, ${causeInEnglish})`,
  cause: 'event.cause',
  confirmedSlot: isoInstant('event.confirmedSlot'),
  estimateMinor: 'event.estimateMinor',
  readyBy: 'event.readyBy',
  detail: 'event.detail',
  byUserId: 'event.byUserId',
  byName: 'event.byName',
  byRole: 'event.byRole',
  at: isoInstant('event.at'),
});

const timeline = sql`
  select
    array_to_json(array_agg(${event} order by event.position)) as events,
    max(${causeInEnglish}) filter (where event."to" = 'declined') as decline_cause,
    count(*) filter (where event.position > side.seen_events and event.by_role <> side.role)
      + (select count(*) from messages where repair_id = repairs.id and ${isUnreadMessage})
      + side.unread_addenda as unread
  from status_events as event
  where event.repair_id = repairs.id`;

const addendum = jsonObject<Addendum>({
  id: 'addenda.id',
  body: 'addenda.body',
  byName: 'addenda.byName',
  byRole: 'addenda.byRole',
  at: isoInstant('addenda.at'),
});

const addenda = sql`array_to_json(array(
  select ${addendum} from addenda where addenda.repair_id = repairs.id order by addenda.position))`;

const staffNote = jsonObject<StaffNote>({
  id: 'note.id',
  body: 'note.body',
  byName: 'note.byName',
  at: isoInstant('note.at'),
});

const staffNotes = sql`array_to_json(array(
  select ${staffNote} from staff_notes as note
  where note.repair_id = repairs.id order by note.position))`;

const link = jsonObject<NonNullable<Repair['follows']>>({
  repairId: 'earlier.id',
  reason: 'repairs.followsReason',
  reference: 'earlier.reference',
});

/** A shop is not told of a link to another shop's record. */
const follows = sql`(
  select ${link} from repairs as earlier
  where earlier.id = repairs.follows_id
    and exists (select from repair_sides where repair_id = earlier.id and party_id = side.party_id))`;

/** The saved device that the repair belongs to. A shop knows only the one that it was booked with. */
export const filedDeviceId = sql<string>`coalesce(side.filed_under, repairs.device_id)`;

const facts = {
  id: 'repairs.id',
  reference: 'repairs.reference',
  status: 'repairs.status',
  customerId: holderId,
  walkIn: 'repairs.walkIn',
  awaitingClaim,
  shopId: 'repairs.shopId',
  deviceId: filedDeviceId,
  customer: 'repairs.customer',
  reachPhone: 'repairs.reachPhone',
  shop: 'repairs.shop',
  device: 'repairs.device',
  issue: 'repairs.issue',
  service: 'repairs.service',
  shownPrice: 'repairs.shownPrice',
  photoPaths: 'repairs.photoPaths',
  preferredSlot: isoInstant('repairs.preferredSlot'),
  confirmedSlot: isoInstant('repairs.confirmedSlot'),
  estimateMinor: 'repairs.estimateMinor',
  estimateDecision: 'repairs.estimateDecision',
  approvedMinor: 'repairs.approvedMinor',
  currency: 'repairs.currency',
  intake: 'repairs.intake',
  outcome: 'repairs.outcome',
  services: 'repairs.services',
  workDone: 'repairs.workDone',
  summary: 'repairs.summary',
  lines: 'repairs.lines',
  discountMinor: 'repairs.discountMinor',
  tax: 'repairs.tax',
  taxMinor: 'repairs.taxMinor',
  totalMinor: 'repairs.totalMinor',
  payments: 'repairs.payments',
  paidMinor: 'repairs.paidMinor',
  dueMinor,
  receiptNumber: 'repairs.receiptNumber',
  taxNumber: 'repairs.taxNumber',
  warrantyDays: 'repairs.warrantyDays',
  warrantyMonths: 'repairs.warrantyMonths',
  warrantyUntil: 'repairs.warrantyUntil',
  follows,
  addenda,
  readyBy: 'repairs.readyBy',
  partsDue: 'repairs.partsDue',
  declineReason: 'repairs.declineReason',
  awaitingReply: 'repairs.awaitingReply',
  otherSideGone: 'side.otherSideGone',
  pickupCodeChecked: 'repairs.pickupCodeChecked',
  messageCount: 'repairs.messageCount',
  version: 'side.version',
  createdAt: isoInstant('repairs.createdAt'),
  updatedAt: isoInstant('repairs.updatedAt'),
  closedAt: isoInstant('repairs.closedAt'),
};

const seen = jsonObject<Repair['seen']>({
  events: 'side.seenEvents',
  messages: 'side.seenMessages',
  addenda: 'side.seenAddenda',
});

const forBothSides = jsonObject<Omit<Repair, 'pickupCode' | 'staffNotes' | 'assigneeId'>>({
  ...facts,
  declineReason: sql`coalesce(repairs.decline_reason, timeline.decline_cause)`,
  seen,
  events: 'timeline.events',
  unread: 'timeline.unread',
});

const forStaff = jsonObject<Pick<Repair, 'staffNotes' | 'assigneeId'>>({
  staffNotes,
  assigneeId: 'repairs.assigneeId',
});

const forOneSide = sql`case
  when side.role = 'staff' then ${forStaff}
  when repairs.pickup_code is not null
  then ${jsonObject<Pick<Repair, 'pickupCode'>>({ pickupCode: 'repairs.pickupCode' })}
end`;

/** A row of `visibleRepairs` as its side may see it. Every answer that holds a repair uses this. */
export const repairJson = sql<JsonText<Repair>>`(
  select ${mergedJsonText(forOneSide, forBothSides)} from (${timeline}) as timeline)`;

export type RepairFacts = Pick<Repair, keyof typeof facts> & {
  lastEvent: Pick<StatusEvent, 'note' | 'cause' | 'detail'> | null;
  turnaroundMinutes: number | null;
  readiedBy: string | null;
  /** For staff alone. Empty once erased. */
  assignee: string | null;
};

/** The same without its timeline, which is most of the cost. */
export const repairFacts = jsonObject<RepairFacts>({
  ...facts,
  lastEvent: sql`(
    select json_build_object('note', note, 'cause', cause, 'detail', detail) from status_events
    where repair_id = repairs.id and position = repairs.event_count)`,
  turnaroundMinutes: sql`(select turnaround_minutes from record_figures where repair_id = repairs.id)`,
  readiedBy: sql`(
    select by_name from status_events where repair_id = repairs.id and kind = 'move' and "to" = 'ready'
    order by position desc limit 1)`,
  assignee: sql`(select name from users where id = repairs.assignee_id and side.role = 'staff')`,
});
