import type { Repair } from '@mendlane/domain';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Composer } from '@/components/repairs/thread/Composer';
import { Notice } from '@/components/ui/Notice';
import { NotificationOffer } from '@/components/updates/NotificationOffer';
import { useCelebration } from '@/hooks/booking/useCelebration';
import { useNow } from '@/hooks/useNow';
import { isUpcoming } from '@/lib/repairs/repairGroups';
import { ActiveRepairFrame } from './ActiveRepairFrame';
import { BeforeYouGo } from './BeforeYouGo';
import { BookingActions } from './BookingActions';
import { CancelSheet } from './CancelSheet';
import { Confetti } from './Confetti';
import { CustomerBanner } from './CustomerBanner';
import { EstimateCard } from './EstimateCard';
import { FollowsRow } from './FollowsRow';
import { MoneyCard } from './MoneyCard';
import { PartsNotice } from './PartsNotice';
import { ReachPhoneRow } from './ReachPhoneRow';
import { CorrectReachPhoneSheet } from './ReachPhoneSheet';
import { RepairDetails } from './RepairDetails';
import { RescheduleSheet } from './RescheduleSheet';
import { SerialNotice } from './SerialNotice';
import { Timeline } from './Timeline';
import { UnansweredNotice } from './UnansweredNotice';
import { UnsentDrafts } from './UnsentDrafts';
import { VisitCard } from './VisitCard';
import { VisitNotices } from './VisitNotices';
import { WorkSummary } from './WorkSummary';

export function CustomerRepair({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const now = useNow();
  const composer = useRef<TextInput>(null);
  // Held here, so that a sheet can say when the shop has overtaken its button.
  const [sheet, setSheet] = useState<'reschedule' | 'cancel'>();
  const close = () => setSheet(undefined);
  const celebrating = useCelebration(repair.id) && repair.status === 'submitted';
  const visitIsNext = isUpcoming(repair) || repair.status === 'ready' || repair.otherSideGone;
  const visit = (
    <VisitCard repair={repair}>
      <BookingActions repair={repair} onStart={setSheet} />
    </VisitCard>
  );
  const preparations = isUpcoming(repair) && (
    <>
      <BeforeYouGo />
      <NotificationOffer />
    </>
  );
  return (
    <>
      <ActiveRepairFrame
        repair={repair}
        side="customer"
        now={now}
        composer={
          !repair.otherSideGone && <Composer ref={composer} repairId={repair.id} side="customer" />
        }
      >
        {celebrating ? (
          <Notice
            role="status"
            tone="emerald"
            icon="checkmark-circle"
            title={t('repair.sent.title')}
            text={t('repair.sent.text', { shop: repair.shop.name })}
          />
        ) : (
          <UnansweredNotice repair={repair} now={now} />
        )}
        <UnsentDrafts repair={repair} side="customer" onContinue={() => setSheet('reschedule')} />
        <CustomerBanner repair={repair} onReply={() => composer.current?.focus()} />
        <SerialNotice repair={repair} side="customer" />
        <VisitNotices repair={repair} now={now} onReschedule={() => setSheet('reschedule')} />
        {!repair.otherSideGone && <EstimateCard repair={repair} />}
        <PartsNotice repair={repair} now={now} />
        <WorkSummary repair={repair} />
        <MoneyCard repair={repair} />
        {celebrating && preparations}
        {visitIsNext && visit}
        {!celebrating && preparations}
        <FollowsRow repair={repair} />
        <Timeline repair={repair} now={now} />
        <RepairDetails repair={repair} />
        {!repair.otherSideGone && (
          <ReachPhoneRow
            phone={repair.reachPhone}
            renderSheet={(onClose) => (
              <CorrectReachPhoneSheet repair={repair} side="customer" onClose={onClose} />
            )}
          />
        )}
        {!visitIsNext && visit}
      </ActiveRepairFrame>
      {sheet === 'reschedule' && (
        <RescheduleSheet repair={repair} side="customer" onClose={close} />
      )}
      {sheet === 'cancel' && <CancelSheet repair={repair} onClose={close} />}
      {celebrating && <Confetti />}
    </>
  );
}
