import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { BlockingScreen } from './BlockingScreen';

export function OtherTabScreen({ onReclaim }: { onReclaim: () => void }) {
  const { t } = useTranslation();
  return (
    <BlockingScreen
      icon="browsers-outline"
      title={t('common.otherTab.title')}
      text={t('common.otherTab.text')}
    >
      <Button label={t('common.otherTab.reclaim')} icon="arrow-forward" onPress={onReclaim} />
    </BlockingScreen>
  );
}
