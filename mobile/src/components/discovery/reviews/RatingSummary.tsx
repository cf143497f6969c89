import { STARS, type ReviewSummary } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeRating, formatAverage, formatCount } from '@/lib/discovery/rating';

const BEST_FIRST = [...STARS].reverse();

function SpreadRow({ stars, count, total }: Record<'stars' | 'count' | 'total', number>) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.spread', { stars, count })}
      className="flex-row items-center gap-[8px]"
    >
      <Text variant="caption" weight="bold" growth="slight" className="w-[12px] text-center">
        {formatCount(stars)}
      </Text>
      <View className="h-[8px] flex-1 overflow-hidden rounded-full bg-well">
        <View
          className="h-full rounded-full bg-amber-dot"
          style={{ width: `${(100 * count) / total}%` }}
        />
      </View>
      <Text
        variant="caption"
        growth="slight"
        style={{ minWidth: 10 * formatCount(total).length }}
        className="text-right"
      >
        {formatCount(count)}
      </Text>
    </View>
  );
}

/** The average beside how many gave each number of stars. */
export function RatingSummary({ summary: { rating, spread } }: { summary: ReviewSummary }) {
  const { t } = useTranslation();
  const { average, count } = rating;
  if (average === null) return null;
  return (
    <Card className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-2">
      <View accessible role="img" aria-label={describeRating(rating)} className="items-center px-1">
        <View className="flex-row items-center gap-1.5">
          <Icon name="star" size={22} color="amber-dot" growth="full" />
          <Text variant="display">{formatAverage(average)}</Text>
        </View>
        <Text variant="meta">{t('rating.reviews', { count })}</Text>
      </View>
      <View className="min-w-[140px] flex-1 gap-0.5">
        {BEST_FIRST.map((stars) => (
          <SpreadRow key={stars} stars={stars} count={spread[stars - 1] ?? 0} total={count} />
        ))}
      </View>
    </Card>
  );
}
