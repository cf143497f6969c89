import { useEffect } from 'react';
import { useSessionValue } from '@/hooks/useSessionValue';

/** The id of the draft that was submitted before signing in, until it is sent or something stops it. */
export const useSubmittedDraft = () => useSessionValue<string>('submitted-draft');

/** A booking that was stopped must not go by itself when the obstacle does. */
export function useHoldSubmittedDraft(stopped: boolean): void {
  const [submittedId, setSubmittedId] = useSubmittedDraft();
  useEffect(() => {
    if (stopped && submittedId) setSubmittedId(null);
  }, [stopped, submittedId, setSubmittedId]);
}
