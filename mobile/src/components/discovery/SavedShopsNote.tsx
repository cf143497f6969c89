import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import type { ShopResults } from '@/hooks/discovery/useShopResults';
import { useNow } from '@/hooks/useNow';
import { ageInSentence } from '@/lib/relativeTime';

export function SavedShopsNote({ results, savedAt }: { results: ShopResults; savedAt: Date }) {
  const { t } = useTranslation();
  const now = useNow();
  const { active, clear } = useShopFilters();

  // That none are saved does not show that there are none.
  if (results.data?.length === 0) {
    return (
      <Notice
        role="status"
        tone="grey"
        icon="cloud-offline-outline"
        title={t('shops.none.saved')}
        text={t('shops.none.savedHint')}
      >
        {active.length > 0 && <Button label={t('shops.filters.clear')} onPress={clear} />}
        <Button
          look="secondary"
          label={t('common.tryAgain')}
          busy={results.asking}
          onPress={results.refresh}
        />
      </Notice>
    );
  }
  return (
    <View className="flex-row items-center justify-between rounded-control bg-well pl-3.5">
      <IconLine icon="time-outline" text={t('shops.saved', ageInSentence(savedAt, now))} />
      <Button
        look="plain"
        label={t('common.tryAgain')}
        busy={results.asking}
        onPress={results.refresh}
      />
    </View>
  );
}
