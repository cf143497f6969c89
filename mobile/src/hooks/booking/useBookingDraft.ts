import { useSession } from '@context/SessionContext';
import { useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { bookingDraftSchema, draftAfter, type BookingDraft } from '@/lib/booking/bookingDraft';
import type { ScreenProps } from '@/navigation/routes';
import { BOOKING_DRAFT_KEYS } from '@/offline/drafts';
import { newId } from '@/platform/ids';

const BLANK: BookingDraft = {};

/** What has been filled in so far. It outlives the screens; a plain one follows to another shop. */
export function useStoredBookingDraft(kind: keyof typeof BOOKING_DRAFT_KEYS) {
  const [draft, setDraft, loaded] = useStoredSetting(
    BOOKING_DRAFT_KEYS[kind],
    bookingDraftSchema,
    BLANK,
  );
  // A photo takes a moment to prepare, and must not undo what was typed meanwhile.
  const latest = useRef(draft);
  useEffect(() => {
    latest.current = draft;
  });
  // An unchanged draft keeps its id, so sending it again cannot book twice.
  const replace = (next: BookingDraft) => setDraft({ ...next, id: newId() });
  return {
    draft,
    loaded,
    replace,
    update: (change: BookingDraft) => replace({ ...latest.current, ...change }),
    finish: () => setDraft(draftAfter(latest.current)),
  };
}

/** The draft of the booking step on screen, with the params that lead to its other steps. */
export function useBookingDraft() {
  const { params } = useRoute<ScreenProps<'BookDevice'>['route']>();
  // A visitor has no record or unsent booking, whatever an old address says.
  const from = useSession().user ? params.from : undefined;
  return {
    ...useStoredBookingDraft(from === 'unsent' || from === 'record' ? from : 'plain'),
    params,
  };
}
