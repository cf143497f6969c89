import { useSavedShops } from '@context/SessionContext';
import { listOf, MINUTE_MS } from '@mendlane/domain';
import { focusManager, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '@/hooks/useNow';
import { useIsInView } from '@/hooks/usePane';
import { RESULT_QUERIES, useShopPages } from '@/hooks/useShops';
import { useShopFilters } from './useShopFilters';
import { joinPages } from './useShopSearch';

/** With the selected shop, which need not be on a loaded page. */
const RENEWED: unknown[] = [...RESULT_QUERIES, 'shop', 'price'];

/**
 * For a screen that shows results. Shops open, close and lose their approval while it is looked at,
 * so list and pins are asked for again together each minute, and the saved shops follow.
 */
export function useFreshResults(): void {
  const queryClient = useQueryClient();
  const isShown = useIsInView();
  const minute = Math.floor(useNow().getTime() / MINUTE_MS);
  useEffect(() => {
    if (!isShown || !focusManager.isFocused()) return;
    void queryClient.invalidateQueries(
      {
        predicate: ({ queryKey: [name], state }) =>
          RENEWED.includes(name) && state.dataUpdatedAt < minute * MINUTE_MS,
      },
      { cancelRefetch: false },
    );
  }, [queryClient, isShown, minute]);

  const saved = useSavedShops();
  const { filters, sort } = useShopFilters();
  const search = listOf(filters, sort);
  const { data: list, dataUpdatedAt } = useInfiniteQuery({
    ...useShopPages(search),
    select: joinPages,
    enabled: false,
  });
  const removeUnlisted = useEffectEvent(() => {
    // An earlier answer knows nothing of the shops that have been saved since.
    if (!list || dataUpdatedAt < minute * MINUTE_MS) return;
    void saved.removeUnlisted(search, list, new Date(dataUpdatedAt));
  });
  useEffect(() => removeUnlisted(), [list]);
}
