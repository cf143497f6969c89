import type { Deletion } from '@mendlane/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@context/ServicesContext';
import { previewDeletion } from '@/api/account';
import { loadable, type Loadable } from '@/hooks/loadable';

const queryKey = ['deletion'];
const WATCH_MS = 5000;

/** Never from an earlier visit, and kept current. The server checks it once more at the end. */
export function useDeletionPreview(): Loadable<Deletion> {
  const freshness = { staleTime: 0, gcTime: 0, refetchInterval: WATCH_MS };
  return loadable(useQuery({ queryKey, queryFn: previewDeletion, ...freshness }));
}

/** New consequences take the person back to reading, even from the last step. */
export function useDeletionStep(version: string | undefined) {
  const [step, setStep] = useState<'reading' | 'changed' | 'confirming'>('reading');
  const [shown, setShown] = useState(version);
  if (shown !== version) {
    setShown(version);
    if (shown && version) setStep('changed');
  }
  return [step, setStep] as const;
}

export function useDeleteAccount() {
  const { accountDeletion } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: accountDeletion.deleteAccount,
    // It shows what has changed, or finds that the account has gone and only the answer was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

export function useFarewell() {
  const { accountDeletion } = useServices();
  return { farewell: useStore(accountDeletion.store).farewell, dismiss: accountDeletion.forget };
}
