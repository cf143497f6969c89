import { useServices } from '@context/ServicesContext';
import type { ReceivedInvite } from '@mendlane/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { changeUser } from '@/api/account';
import { acceptInvite, declineInvite, fetchReceivedInvites } from '@/api/team';
import { loadable, type Loadable } from '@/hooks/loadable';

const queryKey = ['receivedInvites'];

export function useReceivedInvites(): Loadable<ReceivedInvite[]> & { asked: boolean } {
  const query = useQuery({ queryKey, queryFn: fetchReceivedInvites, staleTime: 0 });
  return { ...loadable(query), asked: query.isFetched };
}

export function useAcceptInvite(id: string, onJoined: () => void) {
  const { session } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (name?: string) => {
      if (name) await changeUser({ name });
      return acceptInvite(id);
    },
    onSuccess: (user) => {
      onJoined();
      return session.setUser(user);
    },
    // It may have been accepted, and only the answer lost.
    onError: () => void session.refreshUser(),
    onSettled: () => void queryClient.invalidateQueries({ queryKey, refetchType: 'none' }),
  });
}

export function useDeclineInvite(id: string, onDeclined: () => void) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => declineInvite(id),
    onSuccess: () => {
      onDeclined();
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
