import { MINUTE_MS, SIGN_IN, type CodeRequest } from '@mendlane/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { newId } from '@/platform/ids';

const RESEND_MS = SIGN_IN.resendSeconds * 1000;

const attemptSchema = z.object({ email: z.string(), attemptId: z.string() });
const askedSchema = attemptSchema.extend({ id: z.string() }).nullable();
const sentSchema = attemptSchema
  .extend({ resendAt: z.number(), usedUp: z.boolean().optional() })
  .nullable();

/** The attempt under way. Stored, so that it outlasts the app yet stays out of the URL. */
export function useCodeAttempt(name: string) {
  const [sent, setSent, loaded] = useStoredSetting(`${name}-sent`, sentSchema, null);
  // A request with no answer, which the server may have acted on all the same.
  const [asked, setAsked] = useStoredSetting(`${name}-asked`, askedSchema, null);
  const hasGoodCode = () =>
    sent !== null &&
    !sent.usedUp &&
    Date.now() < sent.resendAt - RESEND_MS + SIGN_IN.codeMinutes * MINUTE_MS;
  function forget() {
    setSent(null);
    setAsked(null);
  }
  return { sent, setSent, asked, setAsked, loaded, hasGoodCode, forget };
}

export type MailedCode = ReturnType<typeof useMailedCode>;

export function useMailedCode(
  name: string,
  requestCode: (request: CodeRequest) => Promise<unknown>,
) {
  const mutationKey = [name];
  const queryClient = useQueryClient();
  const { sent, setSent, asked, setAsked, loaded, hasGoodCode } = useCodeAttempt(name);
  const request = useMutation({
    mutationKey,
    mutationFn: (asking: NonNullable<typeof asked>) => requestCode(asking),
    onSuccess: (_, { email, attemptId }) => {
      setSent({ email, attemptId, resendAt: Date.now() + RESEND_MS });
      setAsked(null);
    },
  });

  function sendNew(email: string, onSent: () => void) {
    if (queryClient.isMutating({ mutationKey })) return;
    const attemptId = (asked ?? sent)?.attemptId ?? newId();
    const asking = asked?.email === email ? asked : { email, attemptId, id: newId() };
    setAsked(asking);
    request.mutate(asking, { onSuccess: onSent });
  }

  return {
    sent,
    loaded,
    sendNew,
    /** A new code would void the one that is already in that inbox. */
    sendIfNeeded(email: string, onSent: () => void) {
      if (sent?.email === email && hasGoodCode()) onSent();
      else sendNew(email, onSent);
    },
    noteUsedUp() {
      setSent(sent && { ...sent, usedUp: true });
      // Repeating a request that had no answer would leave this very code in place.
      setAsked(null);
    },
    sending: request.isPending,
    error: request.error,
    askedFor: request.variables?.email,
  };
}
