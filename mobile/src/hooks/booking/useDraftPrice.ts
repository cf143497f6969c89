import type { Shop } from '@mendlane/domain';
import { useNeedPrice } from '@/hooks/discovery/useNeedPrice';
import { useDevices } from '@/hooks/records/useDevices';
import { useBookingDraft } from './useBookingDraft';

/** The draft's service, and the shop's price for it on the device as that now stands. */
export function useDraftPrice(shop: Shop) {
  const { draft } = useBookingDraft();
  const saved = useDevices().data?.find(({ id }) => id === draft.device?.id);
  const { kind, brand, model } = saved ?? draft.device ?? {};
  const service = draft.services?.[0];
  return { service, price: useNeedPrice(model && shop.id, { kind, service, brand, model }) };
}
