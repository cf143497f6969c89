import { ratingOf, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/Menu';
import { describeRating } from '@/lib/discovery/rating';

export function ReviewsMenuRow({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon="star-outline"
      tone="amber"
      title={t('reviews.title')}
      subtitle={describeRating(ratingOf(shop))}
      onPress={() => navigation.navigate('ReceivedReviews')}
    />
  );
}
