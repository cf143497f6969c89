import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyClaim } from '@/components/layout/EmptyClaim';
import { ListPane } from '@/components/layout/ListPane';
import { ListRow } from '@/components/layout/ListRow';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { RescheduleSheet } from '@/components/repairs/RescheduleSheet';
import { BackToShopButton } from '@/components/shop/BackToShopButton';
import { StrandedCard } from '@/components/shop/StrandedCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useStranded } from '@/hooks/shop/useStranded';
import { useIsOffline } from '@/hooks/useConnection';
import { DROP_OFFS_LISTED } from '@/lib/shop/hoursEditing';
import type { ScreenProps } from '@/navigation/routes';

function StrandedList({ navigation }: ScreenProps<'Stranded'>) {
  const { t } = useTranslation();
  const stranded = useStranded();
  const online = !useIsOffline();
  const [movingId, setMovingId] = useState<string | null>(null);
  // From all repairs, since the sheet outlasts the move that takes its repair off this list.
  const moving = useRepairs().data?.find(({ id }) => id === movingId);
  const title = t('ownShop.stranded.title');
  if (!stranded.data) return <LoadingScreen title={title} source={stranded} />;

  const later = stranded.data.length - DROP_OFFS_LISTED;
  return (
    <Screen title={title}>
      {stranded.data.length > 0 ? (
        <Text color="muted">{t(`ownShop.stranded.${online ? 'listHelp' : 'offline'}`)}</Text>
      ) : (
        <EmptyClaim source={stranded}>
          <EmptyState tone="emerald" icon="checkmark-done" title={t('ownShop.stranded.none')}>
            <BackToShopButton />
          </EmptyState>
        </EmptyClaim>
      )}
      {stranded.data.slice(0, DROP_OFFS_LISTED).map((repair) => (
        <ListRow key={repair.id} opens={repair.id}>
          <StrandedCard
            repair={repair}
            online={online}
            onPress={() => navigation.navigate('Repair', { repairId: repair.id })}
            onReschedule={() => setMovingId(repair.id)}
          />
        </ListRow>
      ))}
      {later > 0 && <Text variant="meta">{t('ownShop.stranded.later', { count: later })}</Text>}
      {moving && <RescheduleSheet repair={moving} side="staff" onClose={() => setMovingId(null)} />}
    </Screen>
  );
}

export function StrandedScreen(props: ScreenProps<'Stranded'>) {
  return (
    <ListPane of="stranded">
      <StrandedList {...props} />
    </ListPane>
  );
}
