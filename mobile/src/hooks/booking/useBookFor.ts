import type { Need } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useNeed } from '@/hooks/discovery/useShopFilters';
import { useDevices } from '@/hooks/records/useDevices';
import { draftWithNeed } from '@/lib/booking/draftNeed';
import { useStoredDraft } from './useBookingDraft';

/** Opens a booking that is filled in with a need: the given one, or else the one searched for. */
export function useBookFor(): (shopId: string, need?: Need) => void {
  const navigation = useNavigation();
  const { draft, replace } = useStoredDraft('plain');
  const searched = useNeed().need;
  const devices = useDevices().data ?? [];
  return (shopId, need = searched) => {
    const filled = draftWithNeed(draft, need, devices);
    if (filled !== draft) replace(filled);
    navigation.navigate('BookDevice', { shopId });
  };
}
