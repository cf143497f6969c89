import { useEffect, useState } from 'react';

/** Whether a wait has gone on for this long. False is no wait, and another name is a new one. */
export function useHasLasted(wait: string | false, ms: number): boolean {
  const [lasted, setLasted] = useState<string>();
  if (lasted !== undefined && lasted !== wait) setLasted(undefined);
  useEffect(() => {
    if (!wait) return;
    const timer = setTimeout(() => setLasted(wait), ms);
    return () => clearTimeout(timer);
  }, [wait, ms]);
  return lasted === wait;
}
