import { useStore } from 'zustand';
import type { LazyPart } from '@/lib/lazyPart';
import { useIsOffline } from './useConnection';

/** A part that keeps failing while the server answers is most likely one of an earlier release. */
export function useIsPartOutdated<Code>(part: LazyPart<Code>): boolean {
  const { failures } = useStore(part.store);
  return !useIsOffline() && failures > 1;
}
