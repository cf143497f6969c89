import type { Need, Price } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useNeedPrice } from '@/hooks/discovery/useNeedPrice';
import { useNeed } from '@/hooks/discovery/useShopFilters';
import { useDevices } from '@/hooks/records/useDevices';
import { draftWithNeed } from '@/lib/booking/draftNeed';
import { useStoredBookingDraft } from './useBookingDraft';

/** A price for any model leaves the model as it was searched for. */
const needOf = ({ kind, service, model }: Price, searched: Need): Need => ({
  kind,
  service,
  model: model ?? (kind === searched.kind ? searched.model : undefined),
});

/** Opens a booking that is filled in from a tapped price, or else from the need searched for. */
export function useBookFor(shopId: string): (price?: Price) => void {
  const navigation = useNavigation();
  const { draft, replace } = useStoredBookingDraft('plain');
  const { need } = useNeed();
  const devices = useDevices().data ?? [];
  const listed = useNeedPrice(shopId, need);
  return (price) => {
    const known = [need.model, listed?.model];
    const filled = draftWithNeed(draft, price ? needOf(price, need) : need, devices, known);
    if (filled !== draft) replace(filled);
    navigation.navigate('BookDevice', { shopId });
  };
}
