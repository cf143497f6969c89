import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { LazyPart } from '@/lib/lazyPart';
import { useIsOffline } from './useConnection';

/** Downloads a part of the app, and tries again when the connection changes. */
export function usePart<Code>({ store, load }: LazyPart<Code>) {
  const { code, failures, downloading } = useStore(store);
  const offline = useIsOffline();
  useEffect(() => void load(), [load, offline]);
  return { code, failed: !code && !downloading && failures > 0 };
}
