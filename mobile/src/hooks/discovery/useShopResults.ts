import { listOf } from '@mendlane/domain';
import { useHasLasted } from './useHasLasted';
import { useShopFilters } from './useShopFilters';
import { useShopSearch, type FoundShops } from './useShopSearch';

/** Most fixes come at once, and a list by name should not flash up just before one. */
const FIX_GRACE_MS = 1500;

export interface ShopResults extends FoundShops {
  /** The search is held back for a position that should come at any moment. */
  expectingFix: boolean;
}

export function useShopResults(): ShopResults {
  const { filters, sort, origin, locationState, settled } = useShopFilters();
  const locating = !origin && locationState === 'locating';
  const expectingFix = !useHasLasted(locating && 'fix', FIX_GRACE_MS) && locating;
  return { ...useShopSearch(listOf(filters, sort), settled && !expectingFix), expectingFix };
}
