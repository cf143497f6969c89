import * as z from 'zod';
import { placeSchema } from '../discovery/place';
import { LIMITS, TEAM } from '../limits';
import { repairSchema } from '../repairs/repair';

/** Every refusal that the API makes: its HTTP status and the sentence that people read. */
export const REFUSALS = {
  bad_request: [400, 'The request could not be read.'],
  signed_out: [401, 'Sign in to continue.'],
  not_allowed: [403, 'Your account can’t do that.'],
  left_shop: [403, 'You’re no longer on this shop’s team.'],
  not_found: [404, 'We couldn’t find that.'],
  move_not_allowed: [409, 'That step isn’t possible from the repair’s current status.'],
  reply_needed: [409, 'Wait for the customer’s answer, or record one, before moving on.'],
  no_open_question: [409, 'There’s no open question to record an answer for.'],
  repair_closed: [409, 'This repair is closed, so its record can’t be changed.'],
  repair_open: [409, 'This repair is still open. Send a message instead.'],
  estimate_changed: [409, 'That isn’t the current estimate. Check the amount, then answer again.'],
  estimate_approved: [
    409,
    'This estimate is already approved. Send a message if plans have changed.',
  ],
  too_large: [413, `A request body is at most ${LIMITS.jsonBodyBytes / 1024} KB.`],
  unsupported_type: [415, 'Send the body as application/json.'],
  photo_too_large: [
    413,
    `A photo is at most ${LIMITS.photoBytes / 1024 ** 2} MB and ${LIMITS.photoPixels / 1e6} megapixels.`,
  ],
  photo_not_jpeg: [415, 'A photo must be a JPEG.'],
  photo_damaged: [422, 'That photo is damaged or incomplete. Choose another.'],
  photo_missing: [422, 'We don’t have that photo. Attach it again.'],
  invalid: [422, 'Some details need another look.'],
  wrong_code: [422, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  wrong_pickup_code: [422, 'That isn’t this repair’s pickup code.'],
  id_taken: [422, 'That id is already in use.'],
  role_fixed: [422, 'Your role can’t change once you have a repair or a shop.'],
  already_has_shop: [422, 'You already belong to a shop.'],
  on_team: [422, 'That person is already on your team.'],
  invite_expired: [422, 'This invite has expired. Ask the shop’s owner to send it again.'],
  owner_needed: [422, 'A shop needs an owner. Hand it over to someone before you leave.'],
  team_limit: [
    422,
    `A team has at most ${TEAM.size} people, counting invites. Revoke or remove one first.`,
  ],
  shop_unavailable: [422, 'This shop isn’t taking bookings right now.'],
  kind_not_repaired: [422, 'This shop doesn’t repair that kind of device.'],
  slot_unavailable: [422, 'That time has passed or is outside the shop’s hours. Choose another.'],
  repair_limit: [
    422,
    `You’ve reached the limit of ${LIMITS.activeRepairs} active repairs. Collect or cancel one to book another.`,
  ],
  device_limit: [
    422,
    `You’ve reached the limit of ${LIMITS.savedDevices} saved devices. Remove one to add another.`,
  ],
  addendum_limit: [422, `Each side can add at most ${LIMITS.addendaPerSide} addenda to a record.`],
  note_limit: [422, `A repair can have at most ${LIMITS.staffNotes} staff notes.`],
  not_in_warranty: [
    422,
    'That repair has no warranty running at this shop. Book a new repair instead.',
  ],
  address_not_found: [422, 'We couldn’t place that address. Add its town or postcode.'],
  address_ambiguous: [422, 'That address could be in more than one place. Choose the right one.'],
  rate_limited: [429, 'Too many tries. Wait a moment, then try again.'],
  server_error: [500, 'Something went wrong on our side. Please try again.'],
  unavailable: [503, 'Mendlane is unavailable for a moment. Please try again.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;

export const errorBodySchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
    message: z.string(),
    /** A sentence for each faulty field, by its dotted path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
  /** With a 409: the repair as it stands. */
  repair: repairSchema.optional(),
  /** With `address_ambiguous`: the places that the address could mean. */
  places: z.array(placeSchema).optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
