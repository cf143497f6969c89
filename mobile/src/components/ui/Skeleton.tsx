import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PulsingView } from '@/platform/motion';
import { Card } from './Card';

export function Skeleton({ cards = 3, hero }: { cards?: number; hero?: boolean }) {
  const { t } = useTranslation();
  return (
    <PulsingView role="progressbar" aria-label={t('common.loading')}>
      <View className="gap-3">
        {hero && <View className="h-[160px] rounded-hero bg-grey-line" />}
        {Array.from({ length: cards }, (_, index) => (
          <Card key={index} className="gap-3.5">
            <View className="flex-row items-center gap-3">
              <View className="h-[44px] w-[44px] rounded-tile bg-well" />
              <View className="flex-1 gap-2">
                <View className="h-3.5 w-3/5 rounded-full bg-grey-line" />
                <View className="h-3 w-2/5 rounded-full bg-well" />
              </View>
            </View>
            <View className="h-3 rounded-full bg-well" />
          </Card>
        ))}
      </View>
    </PulsingView>
  );
}
