import type { Repair, Role } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconLine } from '@/components/ui/IconLine';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Section } from '@/components/ui/Section';
import { useRepairReview } from '@/hooks/discovery/useReview';
import { ReceivedReview } from './ReceivedReview';
import { ResponseSheet, type ReviewResponse } from './ResponseSheet';
import { ReviewCard } from './ReviewCard';

function OwnReview({ record }: { record: Repair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useRepairReview(record.id);
  const write = () => navigation.navigate('WriteReview', { repairId: record.id });

  if (data?.review) {
    return (
      <Section title={t('reviewForm.own')}>
        <ReviewCard review={data.review}>
          {data.review.hidden && (
            <IconLine icon="eye-off-outline" color="amber-text" text={t('reviewForm.hidden')} />
          )}
          <Button look="secondary" label={t('reviewForm.edit')} onPress={write} />
        </ReviewCard>
      </Section>
    );
  }
  if (!data || data.obstacle || record.otherSideGone) return null;
  return (
    <Menu>
      <MenuRow
        icon="star-outline"
        tone="amber"
        title={t('reviewForm.write')}
        subtitle={t('reviewForm.writeHelp')}
        onPress={write}
      />
    </Menu>
  );
}

function CustomersReview({ record }: { record: Repair }) {
  const { t } = useTranslation();
  const review = useRepairReview(record.id).data?.review;
  const [response, setResponse] = useState<ReviewResponse>();
  return (
    <>
      {review && (
        <Section title={t('receivedReviews.ofRecord')}>
          <ReceivedReview review={review} onRespond={setResponse} />
        </Section>
      )}
      {response && (
        <ResponseSheet
          response={response}
          current={review}
          onClose={() => setResponse(undefined)}
        />
      )}
    </>
  );
}

/** Shown beside a record, of which it is no part. */
export function RecordReview({ record, side }: { record: Repair; side: Role }) {
  if (record.status !== 'collected') return null;
  return side === 'customer' ? <OwnReview record={record} /> : <CustomersReview record={record} />;
}
