import { deviceSchema } from '@mendlane/domain';
import * as z from 'zod';
import { newId } from '@/platform/ids';
import { useStoredSetting } from './useStoredSetting';

const draftSchema = z.object({
  id: z.string().optional(),
  device: deviceSchema.partial().optional(),
  issue: z.string().optional(),
  preferredSlot: z.string().nullish(),
});
type BookingDraft = z.infer<typeof draftSchema>;

const BLANK: BookingDraft = {};

/** What has been filled in so far. It outlives the screens, and follows to another shop. */
export function useBookingDraft() {
  const [draft, setDraft, loaded] = useStoredSetting('booking-draft', draftSchema, BLANK);
  return {
    draft,
    loaded,
    // An unchanged draft keeps its id, so sending it again cannot book twice.
    update: (change: BookingDraft) => setDraft({ ...draft, ...change, id: newId() }),
    clear: () => setDraft(BLANK),
  };
}
