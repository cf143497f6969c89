import { changePlan, type PlanChanges } from '@/api/repairs';
import { toastThen } from '@/lib/toast';
import { haptics } from '@/platform/haptics';
import { useRepairChange } from './useRepairChange';

/** Sends a new slot, estimate or ready-by date, and says `done` once the server has it. */
export function usePlanChange<Plan extends keyof PlanChanges>(
  repairId: string,
  plan: Plan,
  done: string,
  onDone: () => void,
) {
  const { mutateAsync, isPending, error } = useRepairChange(repairId, changePlan(plan));
  const send = (change: PlanChanges[Plan]) =>
    mutateAsync(change).then(toastThen(done, onDone), haptics.failure);
  return { send, isPending, error };
}
