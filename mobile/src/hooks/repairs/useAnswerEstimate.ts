import { useAccountData } from '@context/SessionContext';
import type { EstimateAnswer } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import { answerEstimate } from '@/api/estimates';

export function useAnswerEstimate(repairId: string) {
  const { replica } = useAccountData();
  return useMutation({
    mutationFn: (answer: EstimateAnswer) => answerEstimate(repairId, answer),
    onSuccess: (repair) => replica.accept({ repairs: [repair] }),
  });
}
