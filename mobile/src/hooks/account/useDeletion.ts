import type { Deletion } from '@mendlane/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '@context/ServicesContext';
import { previewDeletion } from '@/api/account';
import { loadable, type Loadable } from '@/hooks/loadable';
import { useStoredFlag } from '@/hooks/useStoredSetting';

/** Never from an earlier visit: what is confirmed must be what stands now. */
export function useDeletionPreview(): Loadable<Deletion> {
  const query = { queryKey: ['deletion'], queryFn: previewDeletion, staleTime: 0, gcTime: 0 };
  return loadable(useQuery(query));
}

export function useDeleteAccount() {
  const { accountDeletion } = useServices();
  return useMutation({ mutationFn: accountDeletion.deleteAccount });
}

export function useFarewell() {
  const { accountDeletion } = useServices();
  return { farewell: useStore(accountDeletion.store).farewell, dismiss: accountDeletion.forget };
}

/** Whether the sign-in under way began at "Delete my data", and so leads back there. */
export const useSigningInToDelete = () => useStoredFlag('sign-in-to-delete');
