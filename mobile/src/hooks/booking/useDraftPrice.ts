import { priceFor, type Shop } from '@mendlane/domain';
import { useNeedPrice } from '@/hooks/discovery/useNeedPrice';
import { useDevices } from '@/hooks/records/useDevices';
import { useShownPrices } from '@/hooks/shop/usePrices';
import { useBookingDraft } from './useBookingDraft';

/** The draft's service, and the shop's price for it on the device as that now stands. */
export function useDraftPrice(shop: Shop) {
  const { draft } = useBookingDraft();
  const saved = useDevices().data?.find(({ id }) => id === draft.device?.id);
  const { kind, brand, model } = saved ?? draft.device ?? {};
  const service = draft.services?.[0];
  const answered = useNeedPrice(model && shop.id, { kind, service, brand, model });
  // Offline, or until a slow server answers, the list that was seen on the shop's page tells.
  const listed = useShownPrices(shop).data?.items;
  const fromList = answered === undefined && listed && service && model;
  return {
    service,
    price: fromList ? priceFor(listed, { kind, service, brand, model }) : answered,
  };
}
