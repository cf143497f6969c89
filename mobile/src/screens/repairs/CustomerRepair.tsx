import { canMove, type Repair } from '@mendlane/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Screen, type ScreenScroller } from '@/components/layout/Screen';
import { CallButton } from '@/components/repairs/CallButton';
import { CustomerBanner } from '@/components/repairs/CustomerBanner';
import { RepairDetails } from '@/components/repairs/RepairDetails';
import { RepairHero } from '@/components/repairs/RepairHero';
import { Timeline } from '@/components/repairs/Timeline';
import { WorkSummary } from '@/components/repairs/WorkSummary';
import { useNow } from '@/hooks/useNow';
import { CancelButton } from './CancelButton';
import { Composer } from './Composer';
import { EstimateCard } from './EstimateCard';
import { FollowsRow } from './FollowsRow';
import { Thread } from './Thread';

export function CustomerRepair({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const now = useNow();
  const scroller = useRef<ScreenScroller>(null);
  const composer = useRef<TextInput>(null);
  return (
    <Screen
      title={repair.reference}
      titleAction={<CallButton phone={repair.shop.phone} label={t('repair.callShop')} />}
      scrollerRef={scroller}
      footer={
        <Composer
          ref={composer}
          repairId={repair.id}
          side="customer"
          onSent={() => scroller.current?.scrollToEnd()}
        />
      }
    >
      <RepairHero repair={repair} subtitle={repair.shop.name} />
      <CustomerBanner repair={repair} onReply={() => composer.current?.focus()} />
      <EstimateCard repair={repair} />
      <WorkSummary repair={repair} />
      <FollowsRow repair={repair} />
      <Timeline repair={repair} now={now} />
      <RepairDetails repair={repair} />
      {canMove(repair.status, 'cancelled', 'customer') && <CancelButton repairId={repair.id} />}
      <Thread repair={repair} side="customer" now={now} />
    </Screen>
  );
}
