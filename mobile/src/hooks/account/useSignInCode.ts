import { SIGN_IN } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import * as z from 'zod';
import { requestCode } from '@/api/account';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { newId } from '@/platform/ids';

const sentSchema = z
  .object({ email: z.string(), attemptId: z.string(), resendAt: z.number() })
  .nullable();

/** Where the last code went. Stored, so that it survives a reload yet stays out of the URL. */
export function useSignInCode() {
  const [sent, setSent, loaded] = useStoredSetting('code-sent', sentSchema, null);
  const request = useMutation({ mutationFn: requestCode });

  const send = (email: string, onSent: () => void) => {
    // The code from a moment ago is still good, and the server would refuse another.
    if (sent?.email === email && Date.now() < sent.resendAt) {
      onSent();
      return;
    }
    const attemptId = sent?.email === email ? sent.attemptId : newId();
    request.mutate(
      { email, attemptId },
      {
        onSuccess: () => {
          setSent({ email, attemptId, resendAt: Date.now() + SIGN_IN.resendSeconds * 1000 });
          onSent();
        },
      },
    );
  };
  return {
    sent,
    loaded,
    send,
    sending: request.isPending,
    error: request.error,
    askedFor: request.variables?.email,
  };
}
