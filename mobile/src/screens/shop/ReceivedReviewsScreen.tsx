import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { ReceivedReview } from '@/components/discovery/reviews/ReceivedReview';
import { ResponseSheet, type ReviewResponse } from '@/components/discovery/reviews/ResponseSheet';
import { ReviewListView } from '@/components/discovery/reviews/ReviewListView';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useReceivedReviews } from '@/hooks/discovery/useReviewList';
import { useReadReviews } from '@/hooks/discovery/useUnreadReviews';
import { useOpenRepair } from '@/hooks/repairs/useOpenRepair';

export function ReceivedReviewsScreen() {
  const { t } = useTranslation();
  const openRepair = useOpenRepair();
  const [stars, setStars] = useState<number>();
  const shopId = useUser().shopId ?? '';
  const list = useReceivedReviews(shopId, stars);
  const newIds = useReadReviews(shopId, list.data);
  // Held here, since the list reuses its cards as it scrolls.
  const [response, setResponse] = useState<ReviewResponse>();
  return (
    <ScreenFrame title={t('reviews.title')}>
      <ReviewListView
        list={list}
        stars={stars}
        onStars={setStars}
        emptyHelp={t('receivedReviews.emptyHelp')}
        renderCard={(review) => (
          <ReceivedReview
            review={review}
            isNew={newIds.includes(review.id)}
            onRespond={setResponse}
            onOpenRecord={() => openRepair(review.repairId)}
          />
        )}
      />
      {response && (
        <ResponseSheet
          response={response}
          current={list.data?.find(({ repairId }) => repairId === response.review.repairId)}
          onClose={() => setResponse(undefined)}
        />
      )}
    </ScreenFrame>
  );
}
