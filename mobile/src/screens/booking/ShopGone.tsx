import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useBookingDraft, useStoredDraft } from '@/hooks/useBookingDraft';

export function ShopGone() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { device, issue } = useBookingDraft().draft;
  const plain = useStoredDraft('plain');
  const findAnother = () => {
    plain.replace({ device, issue });
    navigation.navigate('CustomerHome', { screen: 'Shops' }, { pop: true });
  };
  return (
    <Screen title={t('booking.title')}>
      <EmptyState
        tone="amber"
        icon="storefront-outline"
        title={t('booking.gone.title')}
        text={t('booking.gone.text')}
      >
        <Button label={t('booking.gone.action')} icon="arrow-forward" onPress={findAnother} />
      </EmptyState>
    </Screen>
  );
}
