import type { Rating } from '@mendlane/domain';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { describeRating, formatAverage, formatRatingCount } from '@/lib/discovery/rating';

/** "★ 4.8 (126)", or "No reviews yet". */
export function RatingLine({ rating }: { rating: Rating }) {
  if (rating.average === null) return <Text variant="meta">{describeRating(rating)}</Text>;
  return (
    <View
      accessible
      role="img"
      aria-label={describeRating(rating)}
      className="flex-row items-center gap-1"
    >
      <Icon name="star" size={13} color="amber-dot" growth="full" />
      <Text variant="meta" weight="bold" color="ink">
        {formatAverage(rating.average)}
      </Text>
      <Text variant="meta">{formatRatingCount(rating.count)}</Text>
    </View>
  );
}
