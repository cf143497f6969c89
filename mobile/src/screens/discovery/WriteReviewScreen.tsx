import { REVIEWS, STARS } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ReviewForm } from '@/components/discovery/reviews/ReviewForm';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useRepairReview } from '@/hooks/discovery/useReview';
import { useRepair } from '@/hooks/repairs/useRepairs';
import type { ScreenProps } from '@/navigation/routes';

export function WriteReviewScreen({ navigation, route }: ScreenProps<'WriteReview'>) {
  const { t } = useTranslation();
  const { repairId, stars } = route.params;
  const record = useRepair(repairId);
  const source = useRepairReview(repairId);
  const title = t('reviewForm.title');
  if (!record.data) return <LoadingScreen title={title} source={record} />;
  if (!source.data) return <LoadingScreen title={title} source={source} />;

  const { review, obstacle } = source.data;
  // From an address, it is text.
  const firstStars = STARS.find((count) => String(count) === String(stars));
  if (!obstacle) return <ReviewForm record={record.data} review={review} firstStars={firstStars} />;
  return (
    <Screen title={title}>
      <EmptyState
        tone="amber"
        icon="star-outline"
        title={t(`problems.${obstacle}`, {
          count: REVIEWS.days,
          defaultValue: t('reviewForm.refused'),
        })}
      >
        <Button
          label={t('reviewForm.openRepair')}
          icon="arrow-forward"
          onPress={() => navigation.popTo('Repair', { repairId })}
        />
      </EmptyState>
    </Screen>
  );
}
