import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function BackToShopButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('ownShop.back')}
      onPress={() => navigation.dispatch(StackActions.popTo('StaffHome', { screen: 'OwnShop' }))}
    />
  );
}
