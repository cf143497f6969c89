import { bookingSchema } from '@mendlane/domain';
import { useEffect } from 'react';
import { useSessionValue } from '@/hooks/useSessionValue';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { SUBMITTED_PRICE } from '@/offline/signInPurpose';

/** The id of the draft that was submitted before signing in, until it is sent or something stops it. */
export const useSubmittedDraft = () => useSessionValue<string>('submitted-draft');

/** The price that stood beside its Submit, which may have changed by the time that it is sent. */
export const useSubmittedPrice = () =>
  useStoredSetting(SUBMITTED_PRICE, bookingSchema.shape.shownPrice, undefined);

/** A booking that was stopped must not go by itself when the obstacle does. */
export function useHoldSubmittedDraft(stopped: boolean): void {
  const [submittedId, setSubmittedId] = useSubmittedDraft();
  useEffect(() => {
    if (stopped && submittedId) setSubmittedId(null);
  }, [stopped, submittedId, setSubmittedId]);
}
