import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useStranded } from '@/hooks/shop/useStranded';

export function StrandedNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useStranded().data?.length;
  if (!count) return null;

  return (
    <Notice
      role="status"
      tone="amber"
      icon="calendar"
      title={t('ownShop.stranded.count', { count })}
      text={t('ownShop.stranded.help')}
    >
      <Button
        look="secondary"
        label={t('ownShop.stranded.review')}
        icon="arrow-forward"
        onPress={() => navigation.navigate('Stranded')}
      />
    </Notice>
  );
}
