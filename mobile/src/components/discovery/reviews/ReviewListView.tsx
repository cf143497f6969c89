import { STARS, type PublicReview } from '@mendlane/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '@/components/layout/CardList';
import { NextPage } from '@/components/layout/NextPage';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconLine } from '@/components/ui/IconLine';
import { Text } from '@/components/ui/Text';
import type { ReviewList } from '@/hooks/discovery/useReviewList';
import { RatingSummary } from './RatingSummary';

interface Props<Item> {
  list: ReviewList<Item>;
  shopName?: string;
  stars: number | undefined;
  onStars: (stars?: number) => void;
  emptyHelp: string;
  renderCard: (review: Item) => ReactElement;
}

export function ReviewListView<Item extends PublicReview>(props: Props<Item>) {
  const { list, shopName, stars, onStars, emptyHelp, renderCard } = props;
  const { t } = useTranslation();
  const { summary } = list;
  return (
    <CardList
      source={list}
      groups={[{ items: list.data ?? [] }]}
      renderCard={renderCard}
      onEndReached={list.loadMore}
      header={
        summary &&
        (summary.rating.count > 0 || stars) && (
          <>
            {shopName ? (
              <Text variant="heading" headingLevel={2}>
                {shopName}
              </Text>
            ) : null}
            <RatingSummary summary={summary} />
            <IconLine icon="shield-checkmark-outline" text={t('reviews.counted')} />
            <ChipRow>
              <Chip label={t('reviews.anyStars')} selected={!stars} onPress={() => onStars()} />
              {[...STARS].reverse().map((count) => (
                <Chip
                  key={count}
                  label={t('rating.stars', { count })}
                  selected={count === stars}
                  onPress={() => onStars(count === stars ? undefined : count)}
                />
              ))}
            </ChipRow>
          </>
        )
      }
      footer={<NextPage of="reviews" results={list} />}
      empty={
        <EmptyState
          icon="star-outline"
          tone="amber"
          title={stars ? t('reviews.noneWith', { count: stars }) : t('rating.none')}
          text={stars ? undefined : emptyHelp}
        />
      }
    />
  );
}
