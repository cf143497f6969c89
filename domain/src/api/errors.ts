import * as z from 'zod';
import { placeSchema } from '../discovery/place';
import { LIMITS, REVIEWS, TEAM } from '../limits';
import {
  problemSchema,
  writeProblem,
  type ParamsOf,
  type Problem,
  type ProblemCode,
} from '../problem';
import { repairSchema } from '../repairs/repair';

/** Every refusal that the API makes: its HTTP status, and what its sentence is filled in with. */
export const REFUSALS = {
  bad_request: [400],
  signed_out: [401],
  not_allowed: [403],
  left_shop: [403],
  account_suspended: [403],
  team_cannot_review: [403],
  not_found: [404],
  move_not_allowed: [409],
  reply_needed: [409],
  no_open_question: [409],
  repair_closed: [409],
  repair_open: [409],
  no_receipt: [409],
  already_booked: [409],
  edit_conflict: [409],
  estimate_changed: [409],
  estimate_approved: [409],
  estimate_lapsed: [409],
  no_recorded_decision: [409],
  bill_changed: [409],
  nothing_to_correct: [409],
  deletion_changed: [409],
  not_collected: [409],
  already_replied: [409],
  report_settled: [409],
  no_contact: [409],
  assignee_changed: [409],
  too_large: [413, { kilobytes: LIMITS.jsonBodyBytes / 1024 }],
  unsupported_type: [415],
  photo_too_large: [
    413,
    { megabytes: LIMITS.photoBytes / 1024 ** 2, megapixels: LIMITS.photoPixels / 1e6 },
  ],
  photo_not_jpeg: [415],
  photo_damaged: [422],
  photo_missing: [422],
  invalid: [422],
  wrong_code: [422],
  address_taken: [422],
  wrong_pickup_code: [422],
  id_taken: [422],
  role_fixed: [422],
  already_has_shop: [422],
  on_team: [422],
  invite_expired: [422],
  owner_needed: [422],
  team_limit: [422, { count: TEAM.size }],
  shop_unavailable: [422],
  kind_not_repaired: [422],
  slot_unavailable: [422],
  repair_limit: [422, { count: LIMITS.activeRepairs }],
  device_limit: [422, { count: LIMITS.savedDevices }],
  share_limit: [422, { count: LIMITS.shares }],
  added_repair_limit: [422, { count: LIMITS.addedRepairs }],
  addendum_limit: [422, { count: LIMITS.addendaPerSide }],
  message_limit: [422, { count: LIMITS.messagesPerSide }],
  event_limit: [422, { count: LIMITS.eventsPerSide }],
  note_limit: [422, { count: LIMITS.staffNotes }],
  saved_reply_limit: [422, { count: LIMITS.savedReplies }],
  payment_limit: [422, { count: LIMITS.payments }],
  not_in_warranty: [422],
  review_too_late: [422, { count: REVIEWS.days }],
  address_not_found: [422],
  address_ambiguous: [422],
  rate_limited: [429],
  server_error: [500],
  unavailable: [503],
} as const satisfies { [Code in ProblemCode]?: [status: number, ...ParamsOf<Code>] };

export type RefusalCode = keyof typeof REFUSALS;

export const usualProblem = (code: RefusalCode): Problem =>
  writeProblem({ code, params: REFUSALS[code][1] ?? {} });

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
    message: z.string(),
    problem: problemSchema.optional().describe('What message says'),
    /** A sentence for each faulty field, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
    fieldProblems: z.record(z.string(), problemSchema).optional().describe('What fields say'),
  }),
  /** With a 409 about a repair: that repair as it stands. */
  repair: repairSchema.optional(),
  /** With `address_ambiguous`: the places that the address could mean. */
  places: z.array(placeSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
