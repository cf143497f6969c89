import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ReviewRequest } from '@/components/discovery/reviews/ReviewRequest';
import { CardList } from '@/components/layout/CardList';
import { ListPane } from '@/components/layout/ListPane';
import { ClaimOffers } from '@/components/repairs/ClaimOffers';
import { FindShopButton } from '@/components/repairs/FindShopButton';
import { QueuedCard } from '@/components/repairs/QueuedCard';
import { RepairCard } from '@/components/repairs/RepairCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useReviewRequest } from '@/hooks/discovery/useReview';
import { useOpenRepair } from '@/hooks/repairs/useOpenRepair';
import { useRepairs } from '@/hooks/repairs/useRepairs';
import { useUnanswered } from '@/hooks/repairs/useUnanswered';
import { useNow } from '@/hooks/useNow';
import { useQueuedBookings, type QueuedBooking } from '@/hooks/useOutbox';
import { useIsInPane } from '@/hooks/usePane';
import { groupForCustomer } from '@/lib/repairs/repairGroups';

function SentCard(props: { repair: Repair; now: Date; onPress: () => void }) {
  return <RepairCard {...props} unanswered={useUnanswered(props.repair, props.now)} />;
}

export function RepairsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const open = useOpenRepair();
  const repairs = useRepairs();
  const queued = useQueuedBookings();
  const toReview = useReviewRequest();
  const inPane = useIsInPane();
  const offers = (
    <>
      {toReview && <ReviewRequest key={toReview.id} record={toReview} />}
      <ClaimOffers now={now} />
    </>
  );
  return (
    <ListPane of="repairs" summary={offers}>
      <CardList<Repair | QueuedBooking>
        source={repairs}
        header={!inPane && offers}
        groups={groupForCustomer(repairs.data ?? [], queued, now)}
        renderCard={(item) =>
          'booking' in item ? (
            <QueuedCard queued={item} onPress={() => open(item.id)} />
          ) : (
            <SentCard repair={item} now={now} onPress={() => open(item.id)} />
          )
        }
        empty={
          <EmptyState icon="construct-outline" title={t('repairs.empty')}>
            <FindShopButton />
          </EmptyState>
        }
      />
    </ListPane>
  );
}
