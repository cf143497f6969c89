import * as z from 'zod';
import { dateField, idField, instantField, roleField, statusField } from '../api/fields';
import { paymentSchema } from '../bench/payment';
import { staffNoteSchema } from '../bench/staff-note';
import { chargeLineSchema, intakeSchema, outcomeField } from '../bench/work';
import { deviceSchema } from '../records/device';
import { addendumSchema, recordLinkSchema } from '../records/record';
import { shopSchema } from '../shop/shop';
import { taxSchema } from '../shop/tax';
import { ENDING_CAUSES } from './ending';
import { estimateDecisionField } from './estimate';
import { eventDetailSchema } from './event-detail';
import { serviceField } from './services';

export const statusEventSchema = z.object({
  id: idField,
  repairId: idField,
  kind: z
    .enum([
      'move',
      'reschedule',
      'estimate',
      'estimate_approved',
      'estimate_declined',
      'decision_withdrawn',
      'ready_by',
      'address_changed',
      'drop_off_stranded',
      'drop_off_restored',
      'shop_closed',
      'payment',
      'refund',
      'payment_removed',
      'intake_corrected',
      'work_corrected',
      'parts_awaited',
      'parts_wait_ended',
    ])
    .describe('Any kind but a move leaves the status as it was'),
  from: statusField.nullable().describe('Null for the booking itself'),
  to: statusField,
  note: z
    .string()
    .nullable()
    .describe('The note, question or reason given with the move, or a new address'),
  cause: z
    .enum(ENDING_CAUSES)
    .nullish()
    .describe('Why it ended when a side left for good. The note then says so in English'),
  confirmedSlot: instantField.nullable().describe('The slot that this move set'),
  estimateMinor: z.int().nullable().describe('The estimate that was set or answered'),
  readyBy: dateField
    .nullable()
    .describe('The date that a ready_by event set, or that a later drop-off or parts withdrew'),
  detail: eventDetailSchema.nullish().describe('Of a payment, a correction or a wait for parts'),
  byUserId: idField,
  byName: z.string(),
  byRole: roleField,
  at: instantField,
});
export type StatusEvent = z.infer<typeof statusEventSchema>;

export const repairSchema = z.object({
  id: idField,
  reference: z.string().describe('Short and easy to read aloud, like ML-7K42-Q9'),
  status: statusField,
  customerId: idField,
  shopId: idField,
  deviceId: idField,
  customer: z.object({ name: z.string(), phone: z.string().nullable() }),
  reachPhone: z.string().nullish().describe('Another number for this repair, to be called first'),
  shop: shopSchema
    .pick({
      name: true,
      addressText: true,
      phone: true,
      lat: true,
      lng: true,
      timezone: true,
    })
    .extend({
      pinPrecision: shopSchema.shape.pinPrecision.optional().describe('Records of 0.1.0 have none'),
    }),
  device: deviceSchema,
  issue: z.string(),
  service: serviceField.nullish().describe('What the customer asked for'),
  shownPrice: z
    .object({
      fromMinor: z.int(),
      model: z.string().nullable().describe('Null for the price of any model'),
      plusTax: z.boolean().describe('Tax was to be added on top'),
    })
    .nullish()
    .describe('The “from” price that the customer saw when booking. It binds nobody'),
  photoPaths: z.array(z.string()),
  preferredSlot: instantField.nullable().describe('Null means any time'),
  confirmedSlot: instantField.nullable(),
  estimateMinor: z.int().nullable(),
  estimateDecision: estimateDecisionField.nullable().describe('The answer to the current estimate'),
  approvedMinor: z.int().nullable().describe('The last estimate that was approved'),
  currency: z.string(),
  intake: intakeSchema.nullable(),
  outcome: outcomeField.nullable(),
  services: z.array(serviceField).describe('What the shop did'),
  workDone: z.string().nullable(),
  summary: z.string().nullable().describe('What the shop wrote for future owners'),
  lines: z.array(chargeLineSchema),
  discountMinor: z.int(),
  tax: taxSchema.nullable().describe('The shop’s setting when the bill was made'),
  taxMinor: z.int(),
  totalMinor: z.int().nullable().describe('Null when the shop made no bill; 0 for no charge'),
  payments: z.array(paymentSchema).describe('Oldest first'),
  paidMinor: z.int().describe('Payments less refunds'),
  dueMinor: z.int().nullable().describe('The total less what is paid. Below 0, the shop owes it'),
  receiptNumber: z.int().nullable().describe('Given at collection to a repair with a total'),
  taxNumber: z.string().nullable().describe('The shop’s, when the receipt was numbered'),
  warrantyDays: z.int().nullable(),
  warrantyMonths: z.int().nullable().describe('In place of warrantyDays'),
  warrantyUntil: dateField.nullable().describe('Its last day in shop time, set at collection'),
  follows: recordLinkSchema.extend({ reference: z.string() }).nullable(),
  addenda: z.array(addendumSchema).describe('Oldest first'),
  readyBy: dateField.nullable().describe('When the shop expects to finish, in shop time'),
  partsDue: dateField.nullish().describe('While it waits for parts: when they are expected'),
  declineReason: z.string().nullable(),
  awaitingReply: z.boolean().describe('The shop’s latest question has no answer yet'),
  otherSideGone: z
    .boolean()
    .describe('The customer has deleted their account, or for a customer, the shop has closed'),
  walkIn: z.boolean().optional().describe('Staff entered it. That stays so after a claim'),
  awaitingClaim: z.boolean().optional().describe('A walk-in that is in no account yet'),
  pickupCode: z.string().optional().describe('For the customer alone, from acceptance on'),
  pickupCodeChecked: z.boolean().nullish().describe('Once collected: whether the code was shown'),
  assigneeId: idField.nullish().describe('For staff alone: the colleague who has it'),
  staffNotes: z.array(staffNoteSchema).optional().describe('For staff alone, oldest first'),
  events: z.array(statusEventSchema).describe('Oldest first'),
  messageCount: z.int(),
  unread: z
    .int()
    .describe('Events, messages and addenda from the other side that yours has not seen'),
  seen: z
    .object({ events: z.int(), messages: z.int(), addenda: z.int() })
    .describe('How many of each your side has marked read'),
  version: z.int().describe('Rises with every change, so the later of two copies can be told'),
  createdAt: instantField,
  updatedAt: instantField,
  closedAt: instantField.nullable(),
});
export type Repair = z.infer<typeof repairSchema>;
