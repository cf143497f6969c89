import type { Addendum, Repair, StaffNote, StatusEvent } from '@mendlane/domain';
import { endings } from '@mendlane/domain/locales/en/endings';
import { sql } from 'kysely';
import {
  asValue,
  bare,
  isoInstant,
  jsonList,
  jsonObject,
  mergedJsonText,
  quoted,
  type JsonText,
} from '../../db/json';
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

const partsOfRepair = (table: string) =>
  sql`(select * from ${sql.table(table)} where repair_id = repairs.id order by position)`;

const event = jsonObject<StatusEvent>({
  id: quoted('event.id'),
  repairId: quoted('event.repairId'),
  kind: quoted('event.kind'),
  from: 'event.from',
  to: quoted('event.to'),
  note: sql`coalesce(event.note, ${causeInEnglish})`,
  cause: 'event.cause',
  confirmedSlot: isoInstant('event.confirmedSlot'),
  estimateMinor: bare('event.estimateMinor'),
  readyBy: 'event.readyBy',
  detail: bare('event.detail'),
  byUserId: quoted('event.byUserId'),
  byName: 'event.byName',
  byRole: quoted('event.byRole'),
  at: quoted(isoInstant('event.at')),
});

const unreadMessages = sql`case when repairs.message_count > side.seen_messages
  then (select count(*) from messages where repair_id = repairs.id and ${isUnreadMessage})
  else 0 end`;

const timeline = sql`
  select
    ${jsonList(event)} as events,
    max(${causeInEnglish}) filter (where event."to" = 'declined') as decline_cause,
    count(*) filter (where event.position > side.seen_events and event.by_role <> side.role)
      + ${unreadMessages} + side.unread_addenda as unread
  from ${partsOfRepair('statusEvents')} as event`;

const addendum = jsonObject<Addendum>({
  id: quoted('addenda.id'),
  body: 'addenda.body',
  byName: 'addenda.byName',
  byRole: quoted('addenda.byRole'),
  at: quoted(isoInstant('addenda.at')),
});

const addenda = sql`(select ${jsonList(addendum)} from ${partsOfRepair('addenda')} as addenda)`;

const staffNote = jsonObject<StaffNote>({
  id: quoted('note.id'),
  body: 'note.body',
  byName: 'note.byName',
  at: quoted(isoInstant('note.at')),
});

const staffNotes = sql`(select ${jsonList(staffNote)} from ${partsOfRepair('staffNotes')} as note)`;

const link = jsonObject<NonNullable<Repair['follows']>>({
  repairId: quoted('earlier.id'),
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
  id: quoted('repairs.id'),
  reference: 'repairs.reference',
  status: quoted('repairs.status'),
  customerId: quoted(holderId),
  walkIn: bare('repairs.walkIn'),
  awaitingClaim: bare(awaitingClaim),
  shopId: quoted('repairs.shopId'),
  deviceId: quoted(filedDeviceId),
  customer: bare('repairs.customer'),
  reachPhone: 'repairs.reachPhone',
  shop: bare('repairs.shop'),
  device: bare('repairs.device'),
  issue: 'repairs.issue',
  service: 'repairs.service',
  shownPrice: bare('repairs.shownPrice'),
  photoPaths: 'repairs.photoPaths',
  preferredSlot: isoInstant('repairs.preferredSlot'),
  confirmedSlot: isoInstant('repairs.confirmedSlot'),
  estimateMinor: bare('repairs.estimateMinor'),
  estimateDecision: 'repairs.estimateDecision',
  approvedMinor: bare('repairs.approvedMinor'),
  currency: 'repairs.currency',
  intake: bare('repairs.intake'),
  outcome: 'repairs.outcome',
  services: 'repairs.services',
  workDone: 'repairs.workDone',
  summary: 'repairs.summary',
  lines: bare('repairs.lines'),
  discountMinor: bare('repairs.discountMinor'),
  tax: bare('repairs.tax'),
  taxMinor: bare('repairs.taxMinor'),
  totalMinor: bare('repairs.totalMinor'),
  payments: bare('repairs.payments'),
  paidMinor: bare('repairs.paidMinor'),
  dueMinor: bare(dueMinor),
  receiptNumber: bare('repairs.receiptNumber'),
  taxNumber: 'repairs.taxNumber',
  warrantyDays: bare('repairs.warrantyDays'),
  warrantyMonths: bare('repairs.warrantyMonths'),
  warrantyUntil: 'repairs.warrantyUntil',
  follows: bare(follows),
  addenda: bare(addenda),
  readyBy: 'repairs.readyBy',
  partsDue: 'repairs.partsDue',
  declineReason: 'repairs.declineReason',
  awaitingReply: bare('repairs.awaitingReply'),
  otherSideGone: bare('side.otherSideGone'),
  pickupCodeChecked: bare('repairs.pickupCodeChecked'),
  messageCount: bare('repairs.messageCount'),
  version: bare('side.version'),
  createdAt: quoted(isoInstant('repairs.createdAt')),
  updatedAt: quoted(isoInstant('repairs.updatedAt')),
  closedAt: isoInstant('repairs.closedAt'),
};

const seen = jsonObject<Repair['seen']>({
  events: bare('side.seenEvents'),
  messages: bare('side.seenMessages'),
  addenda: bare('side.seenAddenda'),
});

const forBothSides = jsonObject<Omit<Repair, 'pickupCode' | 'staffNotes' | 'assigneeId'>>({
  ...facts,
  declineReason: sql`coalesce(repairs.decline_reason, timeline.decline_cause)`,
  seen: bare(seen),
  events: bare('timeline.events'),
  unread: bare('timeline.unread'),
});

const forStaff = jsonObject<Pick<Repair, 'staffNotes' | 'assigneeId'>>({
  staffNotes: bare(staffNotes),
  assigneeId: 'repairs.assigneeId',
});

const forOneSide = sql<JsonText<Partial<Repair>> | null>`case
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
export const repairFacts = asValue(
  jsonObject<RepairFacts>({
    ...facts,
    lastEvent: sql`(
    select json_build_object('note', note, 'cause', cause, 'detail', detail) from status_events
    where repair_id = repairs.id and position = repairs.event_count)`,
    turnaroundMinutes: sql`(select turnaround_minutes from record_figures where repair_id = repairs.id)`,
    readiedBy: sql`(
    select by_name from status_events where repair_id = repairs.id and kind = 'move' and "to" = 'ready'
    order by position desc limit 1)`,
    assignee: sql`(select name from users where id = repairs.assignee_id and side.role = 'staff')`,
  }),
);
