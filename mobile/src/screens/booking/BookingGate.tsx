import { LIMITS, REFUSALS, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBookingDraft } from '@/hooks/useBookingDraft';
import { useRepairs } from '@/hooks/useRepairs';
import { useShop } from '@/hooks/useShops';
import { translateProblem } from '@/lib/problems';

const [, LIMIT_MESSAGE] = REFUSALS.repair_limit;

/** Shows a booking step once its shop is known, unless the customer is at the limit. */
export function BookingGate({
  shopId,
  step: Step,
}: {
  shopId: string;
  step: ComponentType<{ shop: Shop }>;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shop = useShop(shopId);
  const { draft, loaded } = useBookingDraft();
  const others = useRepairs().data?.filter(({ id }) => id !== draft.id) ?? [];

  if (!shop.data || !loaded) return <LoadingScreen title={t('booking.title')} source={shop} />;
  if (others.length < LIMITS.activeRepairs) return <Step shop={shop.data} />;
  return (
    <Screen title={t('booking.title')}>
      <EmptyState
        tone="amber"
        icon="file-tray-full-outline"
        title={translateProblem(LIMIT_MESSAGE)}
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
