import { DEVICE_KINDS, SERVICES, type Price, type PriceList, type Shop } from '@mendlane/domain';
import { fetchPrices } from '@/api/prices';
import type { Loadable } from '@/hooks/loadable';
import { useSeenAnswer } from '@/hooks/useSeenAnswer';

/** Keyed by the currency too, since a change of it hides the prices that were seen. */
export const usePrices = ({ id, currency }: Pick<Shop, 'id' | 'currency'>) =>
  useSeenAnswer(['prices', id, currency], () => fetchPrices(id));

/** The prices that can be booked: for a kind that the shop repairs, and in terms this app knows. */
export function useShownPrices(shop: Shop): Loadable<PriceList> {
  const { data, error, refresh } = usePrices(shop);
  const kinds = DEVICE_KINDS.filter((kind) => shop.deviceKinds.includes(kind));
  const isShown = ({ kind, service }: Price) => kinds.includes(kind) && SERVICES.includes(service);
  return { data: data && { ...data, items: data.items.filter(isShown) }, error, refresh };
}
