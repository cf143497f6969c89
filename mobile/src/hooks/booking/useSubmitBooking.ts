import { isSameDevice, type Booking, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useNeed } from '@/hooks/discovery/useShopFilters';
import { useDevices } from '@/hooks/records/useDevices';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useNow } from '@/hooks/useNow';
import { useOutboxActions, useQueueBooking } from '@/hooks/useOutbox';
import { withoutEditOf } from '@/lib/booking/bookingDraft';
import { stillOffered } from '@/lib/shopTime';
import type { ScreenProps } from '@/navigation/routes';
import { useBookingDraft, useStoredBookingDraft } from './useBookingDraft';
import { useFreshBooking } from './useCelebration';
import { useEarlierBooking, type EarlierBooking } from './useEarlierBooking';
import { useReviewedBooking } from './useReviewedBooking';
import { useSubmittedDraft, useSubmittedPrice } from './useSubmittedDraft';

/**
 * Sends a customer's reviewed booking, unless there is something to ask first. One that was
 * submitted before signing in goes on by itself, once the account's repairs and devices are known.
 */
export function useSubmitBooking(shop: Shop) {
  const navigation = useNavigation<ScreenProps<'BookReview'>['navigation']>();
  const now = useNow();
  const { draft, finish, params } = useBookingDraft();
  const edits = useStoredBookingDraft('unsent');
  const book = useQueueBooking();
  const outbox = useOutboxActions();
  const [, setFreshBooking] = useFreshBooking();
  const { duplicateOf, canReplace } = useEarlierBooking();
  const [duplicate, setDuplicate] = useState<EarlierBooking>();
  const need = useNeed();
  const [submittedId, setSubmittedId] = useSubmittedDraft();
  const [submittedPrice] = useSubmittedPrice();
  const reviewed = useReviewedBooking(shop, !book.isIdle);
  const booking = reviewed && {
    ...reviewed,
    shownPrice: submittedId === draft.id ? submittedPrice : reviewed.shownPrice,
    // An edit keeps its booking's id, so that the two versions can never both exist.
    id: draft.replaces && canReplace(draft.replaces, shop.id) ? draft.replaces : reviewed.id,
  };

  const devices = useDevices();
  const accountKnown = [useRepairs(), devices].every(({ data, error }) => data ?? error);
  const submitted = submittedId === draft.id ? booking : undefined;
  const due = accountKnown ? submitted : undefined;
  const first = duplicate ?? (due && duplicateOf(due));
  const alike = (devices.data ?? []).filter(
    (saved) => saved.kind === due?.device.kind && isSameDevice(saved, due.device),
  );

  function show(repairId: string) {
    setFreshBooking(repairId);
    if (draft.replaces && draft.replaces !== repairId) void outbox.discard(draft.replaces);
    navigation.reset({
      routes: [
        { name: 'CustomerHome', params: { screen: 'Repairs' } },
        { name: 'Repair', params: { repairId } },
      ],
    });
    edits.replace(withoutEditOf(repairId, edits.draft));
    finish();
    need.forget();
  }

  function dismiss() {
    setDuplicate(undefined);
    setSubmittedId(null);
  }

  function send(sent: Booking) {
    setSubmittedId(null);
    book.mutate(
      { booking: sent, shop, edited: sent.id !== draft.id },
      { onSuccess: () => show(sent.id) },
    );
  }

  function submit(wanted: Booking) {
    const earlier = duplicateOf(wanted);
    if (earlier) setDuplicate(earlier);
    else send(wanted);
  }

  const slotGone = Boolean(due?.preferredSlot) && !stillOffered(due?.preferredSlot, shop, now);
  const canGoOn = due !== undefined && (slotGone || (!first && alike.length === 0));
  const goOn = useEffectEvent(() => {
    setSubmittedId(null);
    if (slotGone) navigation.popTo('BookIssue', params);
    else if (due) send(due);
  });
  useEffect(() => {
    if (canGoOn) goOn();
  }, [canGoOn]);

  return {
    booking,
    error: book.error,
    busy: book.isPending || (submitted !== undefined && !accountKnown),
    /** The booking that this device already has, to be asked about. */
    first,
    /** Saved devices that the typed one may be, to be asked about. */
    alike: first ? [] : alike,
    submit,
    send,
    dismiss,
  };
}
