import { isClosed, type Repair, type Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { useUser } from '@context/SessionContext';
import { StaffRepair } from '@/components/bench/StaffRepair';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { ServiceRecord } from '@/components/records/ServiceRecord';
import { CustomerRepair } from '@/components/repairs/CustomerRepair';
import { QueuedRepair } from '@/components/repairs/QueuedRepair';
import { useRepair } from '@/hooks/repairs/useRepairs';
import { useQueuedBooking } from '@/hooks/useOutbox';
import { useListBeside } from '@/hooks/usePane';
import type { ListName } from '@/navigation/panes';
import type { ScreenProps } from '@/navigation/routes';

/** The lists that can hold a repair, its own first. The search of In progress finds any. */
function listsOf({ status }: Repair, side: Role): ListName[] {
  if (side === 'customer') return [isClosed(status) ? 'History' : 'Repairs', 'Updates'];
  if (isClosed(status)) return ['Records', 'InProgress', 'Updates'];
  const others: ListName[] = ['InProgress', 'Stranded', 'Updates'];
  return status === 'submitted' ? ['Queue', ...others] : others;
}

function LoadedRepair({ repair }: { repair: Repair }) {
  const side = useUser().id === repair.customerId ? 'customer' : 'staff';
  useListBeside(listsOf(repair, side));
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
