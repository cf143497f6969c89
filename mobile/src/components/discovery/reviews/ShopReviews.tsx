import { ratingOf, type Shop } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useShopReviews } from '@/hooks/discovery/useReviewList';
import { describeFailure } from '@/lib/problems';
import { RatingSummary } from './RatingSummary';
import { ReviewCard } from './ReviewCard';

const SHOWN = 3;
const LINES = 4;

function LatestReviews({ shopId }: { shopId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, summary, error, refresh } = useShopReviews(shopId);
  if (!data || !summary) {
    if (!error) return <Skeleton cards={1} />;
    return (
      <Notice tone="grey" {...describeFailure(error)} title={t('reviews.loadFailed')}>
        <Button look="secondary" label={t('reviews.retry')} icon="refresh" onPress={refresh} />
      </Notice>
    );
  }
  return (
    <>
      <RatingSummary summary={summary} />
      {data.slice(0, SHOWN).map((review) => (
        <ReviewCard key={review.id} review={review} lines={LINES} />
      ))}
      <Button
        look="secondary"
        label={t('reviews.all')}
        icon="arrow-forward"
        onPress={() => navigation.navigate('ShopReviews', { shopId })}
      />
    </>
  );
}

/** The part of a shop's page. */
export function ShopReviews({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  return (
    <Section title={t('reviews.title')}>
      {ratingOf(shop).count > 0 ? (
        <LatestReviews shopId={shop.id} />
      ) : (
        <Menu>
          <MenuRow
            icon="star-outline"
            tone="amber"
            title={t('reviews.none')}
            subtitle={t('reviews.earned')}
          />
        </Menu>
      )}
    </Section>
  );
}
