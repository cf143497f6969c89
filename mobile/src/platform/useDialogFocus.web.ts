import { useEffect, useState } from 'react';

/**
 * Modal loses the keyboard's place in two cases: when a field in it has `autoFocus`, and when a new
 * `step` removes the focused control.
 */
export function useDialogFocus(step: string): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => {
    // What is chosen in the sheet may take its opener away.
    const next = opener?.nextElementSibling as HTMLElement | null | undefined;
    return () => (opener?.isConnected ? opener : next)?.focus({ preventScroll: true });
  }, [opener]);
  useEffect(() => {
    if (document.activeElement !== document.body) return;
    document.querySelector<HTMLElement>('[role=dialog] button')?.focus();
  }, [step]);
}
