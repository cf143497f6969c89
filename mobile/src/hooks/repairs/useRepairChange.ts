import { useAccountData } from '@context/SessionContext';
import type { Repair } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import {
  answerEstimate,
  assignRepair,
  moveRepair,
  notePayment,
  removePayment,
  setReachPhone,
  withdrawDecision,
} from '@/api/repairs';

/** Sends a change to a repair, and keeps the repair that comes back. */
export function useRepairChange<Body>(
  id: string,
  send: (id: string, body: Body) => Promise<Repair>,
) {
  const { replica } = useAccountData();
  return useMutation({
    mutationFn: (body: Body) => send(id, body),
    onSuccess: (repair) => replica.accept({ repairs: [repair] }),
  });
}

export const useMoveRepair = (id: string) => useRepairChange(id, moveRepair);
export const useAnswerEstimate = (id: string) => useRepairChange(id, answerEstimate);
export const useAssignRepair = (id: string) => useRepairChange(id, assignRepair);
export const useSetReachPhone = (id: string) => useRepairChange(id, setReachPhone);

export const useWithdrawDecision = (id: string) => useRepairChange(id, withdrawDecision);

export const useNotePayment = (id: string) => useRepairChange(id, notePayment);

export const useRemovePayment = (id: string) => useRepairChange(id, removePayment);
