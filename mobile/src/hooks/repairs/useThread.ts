import { useAccountData } from '@context/SessionContext';
import type { Message, NewMessage, Repair } from '@mendlane/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { sendMessage } from '@/api/messages';
import type { Loadable } from '@/hooks/loadable';

const NO_MESSAGES: Message[] = [];

/** A repair's whole thread, oldest first. */
export function useThread({ id, messageCount }: Repair): Loadable<Message[]> {
  const { replica } = useAccountData();
  const thread = useStore(replica.store, ({ threads }) => threads.get(id));

  const { error, refetch } = useQuery({
    queryKey: ['thread', id, messageCount],
    queryFn: () => replica.completeThread({ id, messageCount }).then(() => null),
    staleTime: 0,
    gcTime: 0,
  });

  return {
    data: thread ?? (messageCount === 0 ? NO_MESSAGES : undefined),
    error,
    refresh: () => refetch(),
  };
}

export function useSendMessage(repairId: string) {
  const { replica } = useAccountData();
  return useMutation({
    mutationFn: (message: NewMessage) => sendMessage(repairId, message),
    onSuccess: (message) => replica.accept({ messages: [message] }),
  });
}
