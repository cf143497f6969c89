import { useServices } from '@context/ServicesContext';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { BookingDraft } from '@/lib/bookingDraft';
import { toastSuccess } from '@/lib/toast';
import { useStoredDraft } from './useBookingDraft';
import { useShopFilters } from './useShopFilters';

/** Opens the shops that repair this kind of device, with a booking ready filled in. */
export function useTryAnotherShop() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { replace } = useStoredDraft('plain');
  const filters = useShopFilters();
  const { keptPhotos } = useServices();
  return useMutation({
    mutationFn: async ({ device, issue, photoPaths = [], replaces }: BookingDraft) => {
      replace({ device, issue, photoPaths: await keptPhotos.copy(photoPaths), replaces });
      if (device?.kind) {
        filters.change({ kind: device.kind });
        toastSuccess(t('repair.elsewhere.ready'));
      }
      navigation.navigate('CustomerHome', { screen: 'Shops' }, { pop: true });
    },
  });
}
