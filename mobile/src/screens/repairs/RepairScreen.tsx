import { isClosed } from '@mendlane/domain';
import { ServiceRecord } from '@/components/records/ServiceRecord';
import { CustomerRepair } from '@/components/repairs/CustomerRepair';
import { QueuedRepair } from '@/components/repairs/QueuedRepair';
import { RepairLoader } from '@/components/repairs/RepairLoader';
import { useQueuedBooking } from '@/hooks/useOutbox';
import type { ScreenProps } from '@/navigation/routes';

export function RepairScreen({ route }: ScreenProps<'Repair'>) {
  const { repairId } = route.params;
  const queued = useQueuedBooking(repairId);
  if (queued) return <QueuedRepair queued={queued} />;
  return (
    <RepairLoader repairId={repairId} side="customer">
      {(repair) =>
        isClosed(repair.status) ? (
          <ServiceRecord repair={repair} side="customer" />
        ) : (
          <CustomerRepair repair={repair} />
        )
      }
    </RepairLoader>
  );
}
