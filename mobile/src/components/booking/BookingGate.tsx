import { isAtRepairLimit, LIMITS, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@context/SessionContext';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBookingDraft } from '@/hooks/booking/useBookingDraft';
import { useHoldSubmittedDraft } from '@/hooks/booking/useSubmittedDraft';
import { useSuspension } from '@/hooks/booking/useSuspension';
import { useDevices } from '@/hooks/records/useDevices';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useQueuedBookings } from '@/hooks/useOutbox';
import { useShop } from '@/hooks/useShops';
import { linkOf } from '@/lib/booking/bookingDraft';
import { isRefusal } from '@/lib/problems';
import { ShopGone } from './ShopGone';
import { Suspended } from './Suspended';

function AccountGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft } = useBookingDraft();
  const pending = useQueuedBookings().filter(({ state }) => state === 'pending');
  const active = useRepairs().data ?? [];
  const atLimit = isAtRepairLimit([...active, ...pending].filter(({ id }) => id !== draft.id));
  const suspension = useSuspension();
  useHoldSubmittedDraft(atLimit || suspension !== null);

  if (suspension) return <Suspended reason={suspension} />;
  if (!atLimit) return children;
  return (
    <Screen title={t('booking.title')}>
      <EmptyState
        tone="amber"
        icon="file-tray-full-outline"
        title={t('problems.repair_limit', { count: LIMITS.activeRepairs })}
        text={draft.issue ? t('booking.limitKept') : undefined}
      >
        <Button
          label={t('booking.limitAction')}
          icon="arrow-forward"
          onPress={() => navigation.navigate('CustomerHome', { screen: 'Repairs' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}

/** Shows a booking step once its shop is known, unless the customer is suspended or at the limit. */
export function BookingGate({ step: Step }: { step: ComponentType<{ shop: Shop }> }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { draft, loaded, params } = useBookingDraft();
  const shop = useShop(params.shopId);
  const devices = useDevices();
  const link = linkOf(draft);

  if (loaded && isRefusal(shop.error, 'not_found')) return <ShopGone />;
  if (!shop.data || !loaded) return <LoadingScreen title={t('booking.title')} source={shop} />;
  let { deviceKinds } = shop.data;
  if (link) {
    // The record has the device as it was then; only the saved list knows it as it is now.
    if (!devices.data) return <LoadingScreen title={t('booking.title')} source={devices} />;
    const kind = devices.data.find(({ id }) => id === link.deviceId)?.kind ?? draft.device?.kind;
    if (kind && !deviceKinds.includes(kind)) {
      if (link.reason !== 'warranty') return <ShopGone />;
      deviceKinds = [...deviceKinds, kind];
    }
  }
  const step = <Step shop={{ ...shop.data, deviceKinds }} />;
  return user ? <AccountGate>{step}</AccountGate> : step;
}
