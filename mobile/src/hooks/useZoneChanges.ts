import { useStore } from 'zustand';
import { zoneChanges } from '@/offline/zoneRules';

/** A key for whatever shows times. Memoised, it would otherwise keep those of the former rules. */
export const useZoneChanges = (): number => useStore(zoneChanges);
