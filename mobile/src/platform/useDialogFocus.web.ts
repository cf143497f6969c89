import { useEffect, useState } from 'react';

/**
 * Modal loses the keyboard's place in two cases: when a field in it has `autoFocus`, and when a new
 * `step` removes the focused control.
 */
export function useDialogFocus(step: string): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);
  useEffect(() => {
    if (document.activeElement !== document.body) return;
    document.querySelector<HTMLElement>('[role=dialog] button')?.focus();
  }, [step]);
}
