import type { Session } from '@mendlane/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { endOtherSessions, endSession, fetchSessions } from '@/api/account';
import { loadable, type Loadable } from '@/hooks/loadable';

const queryKey = ['sessions'];

export function useSessions(): Loadable<Session[]> {
  return loadable(useQuery({ queryKey, queryFn: fetchSessions, staleTime: 0 }));
}

export function useEndSessions(target: Session | 'others') {
  const queryClient = useQueryClient();
  const stays = ({ id, current }: Session) => (target === 'others' ? current : id !== target.id);
  return useMutation({
    mutationFn: () => (target === 'others' ? endOtherSessions() : endSession(target.id)),
    onSuccess: () => {
      queryClient.setQueryData<Session[]>(queryKey, (sessions) => sessions?.filter(stays));
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
