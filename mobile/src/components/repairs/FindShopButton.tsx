import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function FindShopButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('repairs.findShop')}
      icon="arrow-forward"
      onPress={() => navigation.navigate('CustomerHome', { screen: 'Shops' }, { pop: true })}
    />
  );
}
