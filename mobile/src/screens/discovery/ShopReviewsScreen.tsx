import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReviewCard } from '@/components/discovery/reviews/ReviewCard';
import { ReviewListView } from '@/components/discovery/reviews/ReviewListView';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useShopReviews } from '@/hooks/discovery/useReviewList';
import { useShop } from '@/hooks/useShops';
import type { ScreenProps } from '@/navigation/routes';

export function ShopReviewsScreen({ route }: ScreenProps<'ShopReviews'>) {
  const { t } = useTranslation();
  const { shopId } = route.params;
  const [stars, setStars] = useState<number>();
  const list = useShopReviews(shopId, stars);
  const shop = useShop(shopId).data;
  return (
    <ScreenFrame title={t('reviews.title')}>
      <ReviewListView
        list={list}
        shopName={shop?.name}
        stars={stars}
        onStars={setStars}
        emptyHelp={t('reviews.earned')}
        renderCard={(review) => <ReviewCard review={review} />}
      />
    </ScreenFrame>
  );
}
