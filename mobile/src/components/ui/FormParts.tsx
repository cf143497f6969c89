import { createContext, useEffect, useReducer, type ReactNode } from 'react';
import { ViewportContext, type Viewport } from './viewport';

/** What a main button calls once its press has been dealt with. */
export const AfterSubmit = createContext<(() => void) | null>(null);

interface Props {
  viewport: Viewport;
  children: ReactNode;
}

/** What scrolls in a screen or sheet. Each part sets both contexts, since a sheet can lie in either. */
export function FormBody({ viewport, children }: Props) {
  return (
    <ViewportContext value={viewport}>
      <AfterSubmit value={null}>{children}</AfterSubmit>
    </ViewportContext>
  );
}

/** The pinned actions. A press that leaves a problem standing goes to that problem. */
export function FormFoot({ viewport, children }: Props) {
  // Counted in state, so that the problems which the press caused are drawn first.
  const [submits, countSubmit] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (submits > 0) void viewport.focusFirstProblem();
  }, [submits, viewport]);
  return (
    <ViewportContext value={null}>
      <AfterSubmit value={countSubmit}>{children}</AfterSubmit>
    </ViewportContext>
  );
}
