import { useSavedShops } from '@context/SessionContext';
import type { DeviceNeed, FoundShop, Need, NeedPrice } from '@mendlane/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchPricedShop } from '@/api/shops';
import { needKey } from '@/lib/discovery/need';

const priceKey = (shopId: string | undefined, need: DeviceNeed) => ['price', shopId, needKey(need)];

/** Keeps shops for use offline, with the prices that they were found with. */
export function useKeepFoundShops() {
  const queryClient = useQueryClient();
  const saved = useSavedShops();
  return (shops: FoundShop[], need: Need = {}) => {
    for (const { id, price } of shops) queryClient.setQueryData(priceKey(id, need), price);
    void saved.save(shops, need);
  };
}

/** Null if the shop lists none. Undefined with no service, or while it has never been seen. */
export function useNeedPrice(
  shopId: string | undefined,
  need: DeviceNeed,
): NeedPrice | null | undefined {
  const saved = useSavedShops();
  const id = need.service && shopId;
  const { data } = useQuery({
    queryKey: priceKey(id, need),
    queryFn: id
      ? async () => {
          const shop = await fetchPricedShop(id, need);
          void saved.save([shop], need);
          return shop.price ?? null;
        }
      : skipToken,
  });
  const { data: seen } = useQuery({
    queryKey: ['seen', ...priceKey(id, need)],
    queryFn: id && data === undefined ? () => saved.find(id, need) : skipToken,
    gcTime: 0,
  });
  return data === undefined ? seen?.price : data;
}
