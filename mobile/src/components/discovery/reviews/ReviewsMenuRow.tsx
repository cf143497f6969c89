import { ratingOf, type Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MenuRow } from '@/components/ui/Menu';
import { Pill } from '@/components/ui/Pill';
import { useUnreadReviews } from '@/hooks/discovery/useUnreadReviews';
import { useOpensScreen } from '@/hooks/usePane';
import { describeRating } from '@/lib/discovery/rating';

export function ReviewsMenuRow({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  const count = useUnreadReviews().length;
  return (
    <MenuRow
      icon="star-outline"
      tone="amber"
      title={t('reviews.title')}
      subtitle={describeRating(ratingOf(shop))}
      {...opens('ReceivedReviews')}
    >
      {count > 0 && (
        <View className="flex-row pt-1">
          <Pill tone="blue" label={t('receivedReviews.unread', { count })} />
        </View>
      )}
    </MenuRow>
  );
}
