import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

/** What a technician gets for following a link to one of the owner's screens. */
export function OwnerOnly({ title, text }: { title: string; text?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <EmptyState icon="lock-closed-outline" title={text ?? t('ownShop.ownerOnly')}>
        <Button
          label={t('ownShop.back')}
          onPress={() =>
            navigation.dispatch(StackActions.popTo('StaffHome', { screen: 'OwnShop' }))
          }
        />
      </EmptyState>
    </Screen>
  );
}
