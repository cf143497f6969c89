import type { Review } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLine } from '@/components/ui/IconLine';
import { Pill } from '@/components/ui/Pill';
import { TextLink } from '@/components/ui/TextLink';
import type { ReviewResponse } from './ResponseSheet';
import { ReviewCard } from './ReviewCard';

interface Props {
  review: Review;
  isNew?: boolean;
  onRespond: (response: ReviewResponse) => void;
  onOpenRecord?: () => void;
}

/** A review as its shop's team sees it. */
export function ReceivedReview({ review, isNew, onRespond, onOpenRecord }: Props) {
  const { t } = useTranslation();
  const { hidden, report, reply } = review;
  const state = hidden ? 'hidden' : report;
  const open = (task: ReviewResponse['task']) => () => onRespond({ task, review });
  return (
    <ReviewCard
      review={review}
      mark={isNew && <Pill tone="blue" label={t('receivedReviews.new')} />}
    >
      {state && (
        <IconLine
          icon={hidden ? 'eye-off-outline' : 'flag-outline'}
          color="amber-text"
          text={t(`receivedReviews.state.${state}`)}
        />
      )}
      <View className="-mb-3.5 flex-row flex-wrap gap-x-4 border-t border-hairline">
        {!hidden && (
          <TextLink
            icon="chatbubble-outline"
            label={t(reply ? 'reviewReply.edit' : 'reviewReply.open')}
            onPress={open('reply')}
          />
        )}
        {onOpenRecord && (
          <TextLink
            icon="document-text-outline"
            label={t('receivedReviews.record')}
            onPress={onOpenRecord}
          />
        )}
        {!state && (
          <TextLink icon="flag-outline" label={t('reviewReport.open')} onPress={open('report')} />
        )}
        {state === 'waiting' && (
          <TextLink
            icon="flag-outline"
            label={t('reviewReport.withdraw.open')}
            onPress={open('withdraw')}
          />
        )}
      </View>
    </ReviewCard>
  );
}
