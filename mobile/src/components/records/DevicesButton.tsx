import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function DevicesButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      look="secondary"
      leadingIcon="phone-portrait-outline"
      label={t('devices.title')}
      onPress={() => navigation.navigate('Devices')}
    />
  );
}
