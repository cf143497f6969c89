import { isClosed, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { useQueuedBooking } from '@/hooks/useOutbox';
import { useMarkRead, useRepair } from '@/hooks/useRepairs';
import type { ScreenProps } from '@/navigation/routes';
import { StaffRepair } from '@/screens/bench/StaffRepair';
import { ServiceRecord } from '@/screens/history/ServiceRecord';
import { CustomerRepair } from './CustomerRepair';
import { QueuedRepair } from './QueuedRepair';

function LoadedRepair({ repair }: { repair: Repair }) {
  const side = useUser().id === repair.customerId ? 'customer' : 'staff';
  useMarkRead(repair);
  if (side === 'staff') return <StaffRepair repair={repair} />;
  if (isClosed(repair.status)) return <ServiceRecord repair={repair} side={side} />;
  return <CustomerRepair repair={repair} />;
}

function SentRepair({ repairId }: { repairId: string }) {
  const { t } = useTranslation();
  const source = useRepair(repairId);
  return source.data ? (
    <LoadedRepair key={source.data.id} repair={source.data} />
  ) : (
    <LoadingScreen title={t('repair.title')} source={source} />
  );
}

/** One address serves a repair for its whole life, and for both of its sides. */
export function RepairScreen({ route }: ScreenProps<'Repair'>) {
  const { repairId } = route.params;
  const queued = useQueuedBooking(repairId);
  return queued ? <QueuedRepair queued={queued} /> : <SentRepair repairId={repairId} />;
}
