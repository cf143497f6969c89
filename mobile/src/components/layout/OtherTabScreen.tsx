import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Wordmark } from '@/components/ui/Wordmark';

export function OtherTabScreen({ onReclaim }: { onReclaim: () => void }) {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 items-center justify-center bg-page">
      <Wordmark />
      <EmptyState
        icon="browsers-outline"
        title={t('common.otherTab.title')}
        text={t('common.otherTab.text')}
      >
        <Button label={t('common.otherTab.reclaim')} icon="arrow-forward" onPress={onReclaim} />
      </EmptyState>
    </View>
  );
}
