import { useSavedShops, useUser } from '@context/SessionContext';
import type { FoundShop, Need, Shop, ShopPage, ShopQuery } from '@mendlane/domain';
import {
  infiniteQueryOptions,
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { isRefusal } from '@/api/ApiError';
import { fetchShop, fetchShops } from '@/api/shops';
import { useKeepFoundShops } from '@/hooks/discovery/useNeedPrice';
import type { Loadable } from './loadable';

const APPROVAL_CHECK_MS = 5000;
/** A counter's screen stays open all day, while the owner or the admin may change the shop. */
const OWN_SHOP_CHECK_MS = 60_000;

/** The queries that hold what a search found. */
export const RESULT_QUERIES = ['shops', 'pins', 'savedShops', 'suggestions'];

export const shopKey = (id: string | null) => ['shop', id];

/** Shops that have been seen open at once, and read offline. */
export function useRememberShops() {
  const queryClient = useQueryClient();
  const keep = useKeepFoundShops();
  return (shops: FoundShop[], need?: Need) => {
    for (const shop of shops) {
      queryClient.setQueryData(shopKey(shop.id), { ...shop, price: undefined });
    }
    keep(shops, need);
  };
}

/** A shop that the server no longer shows leaves the lists at once, and the pins as they reload. */
function useForgetShop() {
  const queryClient = useQueryClient();
  const saved = useSavedShops();
  return (id: string) => {
    void saved.remove(id);
    const without = (page: ShopPage) => ({
      ...page,
      items: page.items.filter((shop) => shop.id !== id),
    });
    queryClient.setQueriesData<InfiniteData<ShopPage>>(
      { queryKey: ['shops'] },
      (list) => list && { ...list, pages: list.pages.map(without) },
    );
    for (const name of RESULT_QUERIES) void queryClient.invalidateQueries({ queryKey: [name] });
  };
}

export function useShopPages(search: Partial<ShopQuery>) {
  const remember = useRememberShops();
  return infiniteQueryOptions({
    queryKey: ['shops', search],
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = await fetchShops({ ...search, cursor }, signal);
      remember(page.items, search);
      return page;
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
  });
}

/** Only its own staff can see an unapproved shop, and they are waiting for that to change. */
export function useShop(id: string | null, checkEveryMs?: number): Loadable<Shop> {
  const shops = useSavedShops();
  const forget = useForgetShop();

  async function load(shopId: string) {
    try {
      const shop = await fetchShop(shopId);
      void shops.save([shop]);
      return shop;
    } catch (error) {
      if (isRefusal(error, 'not_found')) forget(shopId);
      throw error;
    }
  }

  const { data, error, refetch } = useQuery({
    queryKey: shopKey(id),
    queryFn: id ? () => load(id) : skipToken,
    refetchInterval: ({ state }) =>
      state.data?.approved === false ? APPROVAL_CHECK_MS : checkEveryMs,
  });
  const { data: saved } = useQuery({
    queryKey: ['savedShop', id],
    queryFn: id && !data ? () => shops.find(id) : skipToken,
    gcTime: 0,
  });

  return {
    data: isRefusal(error, 'not_found') ? undefined : (data ?? saved ?? undefined),
    error,
    refresh: () => refetch(),
  };
}

export const useOwnShop = (): Loadable<Shop> => useShop(useUser().shopId, OWN_SHOP_CHECK_MS);
