import { ratingOf, type Shop } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/Menu';
import { useOpensScreen } from '@/hooks/usePane';
import { describeRating } from '@/lib/discovery/rating';

export function ReviewsMenuRow({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  return (
    <MenuRow
      icon="star-outline"
      tone="amber"
      title={t('reviews.title')}
      subtitle={describeRating(ratingOf(shop))}
      {...opens('ReceivedReviews')}
    />
  );
}
