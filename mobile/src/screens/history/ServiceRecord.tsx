import type { Repair, Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { RecordSummary } from '@/components/history/RecordSummary';
import { Screen } from '@/components/layout/Screen';
import { RepairDetails } from '@/components/repairs/RepairDetails';
import { Timeline } from '@/components/repairs/Timeline';
import { useNow } from '@/hooks/useNow';
import { Thread } from '@/screens/repairs/Thread';

export function ServiceRecord({ repair, side }: { repair: Repair; side: Role }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Screen title={t('record.title')}>
      <RecordSummary record={repair} />
      <RepairDetails repair={repair} />
      <Timeline repair={repair} now={now} />
      {repair.messageCount > 0 && <Thread repair={repair} side={side} now={now} />}
    </Screen>
  );
}
