import { useServices } from '@context/ServicesContext';
import type { Repair } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { draftForAnotherShop, servicesOf, type BookingDraft } from '@/lib/booking/bookingDraft';
import { toastFailure, toastSuccess } from '@/lib/toast';
import { useStoredBookingDraft } from './useBookingDraft';

/** Opens the shops that repair a draft's kind of device, with that draft ready for any of them. */
export function useFindShopFor(): (draft: BookingDraft) => void {
  const navigation = useNavigation();
  const { draft, replace } = useStoredBookingDraft('plain');
  const filters = useShopFilters();
  return (request) => {
    replace(draftForAnotherShop(request, draft));
    const { kind, model } = request.device ?? {};
    const service = request.services?.[0];
    if (kind) filters.change({ kind, service, model: service && model });
    navigation.navigate('CustomerHome', { screen: 'Shops' }, { pop: true });
  };
}

export function useTryAnotherShop() {
  const { t } = useTranslation();
  const { keptPhotos } = useServices();
  const findShopFor = useFindShopFor();
  return useMutation({
    mutationFn: (repair: Repair) => keptPhotos.copy(repair.photoPaths),
    onSuccess: (copies, repair) => {
      const { device, issue, photoPaths, reachPhone } = repair;
      findShopFor({ device, issue, services: servicesOf(repair), photoPaths: copies, reachPhone });
      if (copies.length < photoPaths.length) toastFailure(t('repair.elsewhere.photosLeft'));
      else toastSuccess(t('repair.elsewhere.ready'));
    },
  });
}
