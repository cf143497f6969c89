import type { Review } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Chip, ChipWrap } from '@/components/ui/Chip';
import { IconLine } from '@/components/ui/IconLine';
import { Pill } from '@/components/ui/Pill';
import type { Response } from './ResponseSheet';
import { ReviewCard } from './ReviewCard';

interface Props {
  review: Review;
  isNew?: boolean;
  onRespond: (response: Response) => void;
  onOpenRecord?: () => void;
}

/** A review as its shop's team sees it. */
export function ReceivedReview({ review, isNew, onRespond, onOpenRecord }: Props) {
  const { t } = useTranslation();
  const { hidden, report, reply } = review;
  const state = hidden ? 'hidden' : report;
  const open = (task: Response['task']) => () => onRespond({ task, review });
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
      <ChipWrap className="-my-1">
        {!hidden && (
          <Chip
            label={t(reply ? 'reviewReply.edit' : 'reviewReply.open')}
            onPress={open('reply')}
          />
        )}
        {onOpenRecord && <Chip label={t('receivedReviews.record')} onPress={onOpenRecord} />}
        {!state && <Chip label={t('reviewReport.open')} onPress={open('report')} />}
        {state === 'waiting' && (
          <Chip label={t('reviewReport.withdraw.open')} onPress={open('withdraw')} />
        )}
      </ChipWrap>
    </ReviewCard>
  );
}
