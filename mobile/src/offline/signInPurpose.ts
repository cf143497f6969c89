import * as z from 'zod';
import { bookingDraftSchema } from '@/lib/booking/bookingDraft';
import { BOOKING_DRAFT_KEYS } from './drafts';

export const SIGN_IN_PURPOSE = 'sign-in-purpose';
export const SUBMITTED_PRICE = 'submitted-price';
const BOOKING_DRAFT = BOOKING_DRAFT_KEYS.plain;

/** What a sign-in was begun for. A booking has the draft as the visitor submitted it. */
export const purposeSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.enum(['business', 'deletion']) }),
    z.object({ kind: z.literal('link'), toClaim: z.boolean().optional() }),
    z.object({
      kind: z.literal('booking'),
      shopId: z.string(),
      shopName: z.string(),
      draft: z.lazy(() => bookingDraftSchema),
    }),
  ])
  .nullable();
export type SignInPurpose = z.infer<typeof purposeSchema>;

type Settings = Record<string, unknown>;

/** A booking that no account has taken on is still the visitor's, so it outlasts a sign-out. */
export function visitorsBooking(settings: Settings): Settings {
  const purpose = purposeSchema.safeParse(settings[SIGN_IN_PURPOSE]).data;
  if (purpose?.kind !== 'booking') return {};
  return {
    [SIGN_IN_PURPOSE]: purpose,
    [BOOKING_DRAFT]: purpose.draft,
    [SUBMITTED_PRICE]: settings[SUBMITTED_PRICE],
  };
}

/** A problem that was described before signing in stays in front of the account's older draft. */
export function withResumed(settings: Settings, resumed: Settings): Settings {
  const typed = bookingDraftSchema.safeParse(settings[BOOKING_DRAFT]).data;
  const { setAside = [], ...older } =
    bookingDraftSchema.safeParse(resumed[BOOKING_DRAFT]).data ?? {};
  if (!typed?.issue) return { ...settings, ...resumed };
  const waiting = [...(typed.setAside ?? []), older, ...setAside].filter(({ issue }) => issue);
  return { ...settings, ...resumed, [BOOKING_DRAFT]: { ...typed, setAside: waiting } };
}
