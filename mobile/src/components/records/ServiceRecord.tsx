import type { Repair, Role } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffNotes } from '@/components/bench/StaffNotes';
import { RecordReview } from '@/components/discovery/reviews/RecordReview';
import { WalkInRow } from '@/components/bench/walk-in/WalkInRow';
import { CallButton } from '@/components/repairs/CallButton';
import { FollowsRow } from '@/components/repairs/FollowsRow';
import { RepairFrame } from '@/components/repairs/RepairFrame';
import { SerialNotice } from '@/components/repairs/SerialNotice';
import { Timeline } from '@/components/repairs/Timeline';
import { UnsentDrafts } from '@/components/repairs/UnsentDrafts';
import { Thread } from '@/components/repairs/thread/Thread';
import { IconLine } from '@/components/ui/IconLine';
import { Notice } from '@/components/ui/Notice';
import { Readable } from '@/components/updates/Readable';
import { useNow } from '@/hooks/useNow';
import { closingOf, earlyEnding, hasUnreadAddendum } from '@/lib/records/recordFacts';
import { STATUS_LOOKS } from '@/lib/repairs/repairStages';
import { differsFromOwnTime } from '@/lib/shopTime';
import { Addenda } from './Addenda';
import { ReceiptMenu } from './ReceiptMenu';
import { RecordActions } from './RecordActions';
import { RecordCharges } from './RecordCharges';
import { RecordNotes } from './RecordNotes';
import { RecordSummary } from './RecordSummary';
import { CallShopButton, ShopToday } from './ShopToday';
import { WarrantyNotice } from './WarrantyNotice';

export function ServiceRecord({ repair, side }: { repair: Repair; side: Role }) {
  const { t } = useTranslation();
  const now = useNow();
  const ending = earlyEnding(repair, side);
  // A new addendum is what the record was opened for.
  const [addendaFirst] = useState(hasUnreadAddendum(repair));
  const addenda = <Addenda record={repair} side={side} />;

  return (
    <RepairFrame
      repair={repair}
      side={side}
      title={t('record.title')}
      titleAction={
        side === 'customer' ? (
          <CallShopButton record={repair} />
        ) : (
          <CallButton
            phone={repair.customer.phone ?? repair.reachPhone ?? null}
            label={t('record.call.staff')}
          />
        )
      }
      footer={<RecordActions record={repair} side={side} />}
    >
      <UnsentDrafts repair={repair} side={side} />
      <Readable list="events">
        <RecordSummary record={repair} now={now} />
      </Readable>
      {addendaFirst && addenda}
      {ending && (
        <Notice
          icon="close-circle-outline"
          tone={STATUS_LOOKS[repair.status].tone}
          title={ending.title}
          text={ending.reason ?? undefined}
        />
      )}
      <FollowsRow repair={repair} />
      <RecordNotes record={repair} />
      <SerialNotice repair={repair} side={side} />
      <RecordCharges record={repair} side={side} />
      <ReceiptMenu record={repair} side={side} />
      <WarrantyNotice record={repair} side={side} now={now} />
      {side === 'customer' && <ShopToday record={repair} />}
      <RecordReview record={repair} side={side} />
      {!addendaFirst && addenda}
      <WalkInRow repair={repair} />
      {side === 'staff' && <StaffNotes repair={repair} />}
      <Timeline repair={repair} now={now} />
      <Thread repair={repair} side={side} now={now} />
      {differsFromOwnTime(closingOf(repair), repair.shop.timezone) && (
        <IconLine icon="time-outline" text={t('record.shopTime')} />
      )}
    </RepairFrame>
  );
}
