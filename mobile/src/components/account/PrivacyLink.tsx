import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';

export function PrivacyLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Tappable
      className="min-h-11 justify-center self-center px-3"
      onPress={() => navigation.navigate('Privacy')}
    >
      <Text variant="meta" className="text-center underline">
        {t('privacy.link')}
      </Text>
    </Tappable>
  );
}
