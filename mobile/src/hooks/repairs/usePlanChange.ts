import { useAccountData } from '@context/SessionContext';
import { useMutation } from '@tanstack/react-query';
import { changePlan, type PlanChanges } from '@/api/plans';
import { toastSuccess } from '@/lib/toast';
import { haptics } from '@/platform/haptics';

/** Sends a new slot, estimate or ready-by date, and says `done` once the server has it. */
export function usePlanChange<Plan extends keyof PlanChanges>(
  repairId: string,
  plan: Plan,
  done: string,
  onDone: () => void,
) {
  const { replica } = useAccountData();
  const { mutateAsync, isPending, error } = useMutation({
    mutationFn: (change: PlanChanges[Plan]) => changePlan(repairId, plan, change),
    onSuccess: (repair) => {
      replica.accept({ repairs: [repair] });
      toastSuccess(done);
    },
  });
  const send = (change: PlanChanges[Plan]) => mutateAsync(change).then(onDone, haptics.failure);
  return { send, busy: isPending, error };
}
