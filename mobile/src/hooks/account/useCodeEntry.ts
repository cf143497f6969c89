import { readProblem, SIGN_IN, type EmailChange } from '@mendlane/domain';
import { useState } from 'react';
import { isRefusal } from '@/lib/problems';
import { haptics } from '@/platform/haptics';
import { useCountdown } from './useCountdown';
import type { MailedCode } from './useMailedCode';
import { useRetryWait } from './useRetryWait';

interface Verify {
  mutate: (guess: EmailChange, handlers: { onError: (error: Error) => void }) => void;
  reset: () => void;
  isPending: boolean;
  error: Error | null;
}

export type CodeEntry = ReturnType<typeof useCodeEntry>;

/** Typing a mailed code, which is checked as soon as it is whole. */
export function useCodeEntry(mailed: MailedCode, verify: Verify) {
  const { sent } = mailed;
  const verifying = useRetryWait(verify.error);
  const resending = useRetryWait(mailed.error);
  const usualPause = useCountdown(sent?.resendAt ?? 0);
  const [digits, setDigits] = useState('');

  function onError(error: Error) {
    haptics.failure();
    if (isRefusal(error, 'wrong_code')) setDigits('');
    if (readProblem(error.message)?.code !== 'code_used_up') return;
    mailed.noteUsedUp();
    verify.reset();
  }

  function check(code: string) {
    if (sent) verify.mutate({ email: sent.email, attemptId: sent.attemptId, code }, { onError });
  }

  function clear() {
    if (!verifying.timeLeft) verify.reset();
    setDigits('');
  }

  return {
    digits,
    verifying: { ...verifying, busy: verify.isPending },
    resending: { ...resending, timeLeft: resending.timeLeft ?? usualPause, busy: mailed.sending },
    invalid: verify.error !== null && digits === '',
    needsNewCode: sent?.usedUp === true && digits === '',
    check: () => check(digits),
    clear,
    type: (typed: string) => {
      setDigits(typed);
      if (typed.length === SIGN_IN.codeDigits && !verify.isPending && !verifying.timeLeft)
        check(typed);
    },
    sendAgain: (onSent: () => void) => {
      clear();
      if (sent) mailed.sendNew(sent.email, onSent);
    },
  };
}
