import { createContext, use, useEffect, useRef, type ReactNode } from 'react';
import { ViewportContext } from './viewport';

const Locked = createContext(false);

export const useIsLocked = (): boolean => use(Locked);

/** Holds a form's controls still while it is sent, since a change made then would be lost. */
export function FormLock({ locked = false, children }: { locked?: boolean; children: ReactNode }) {
  const viewport = use(ViewportContext);
  const wasLocked = useRef(locked);
  // A phone cannot focus a locked field, so the server's objection to one has to wait until now.
  useEffect(() => {
    if (wasLocked.current && !locked) void viewport?.focusFirstProblem();
    wasLocked.current = locked;
  }, [locked, viewport]);
  return <Locked value={locked}>{children}</Locked>;
}
