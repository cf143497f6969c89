import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { notifications } from '@/platform/notifications';

const KEY = ['notificationPermission'];

/** Read again whenever the app comes to the front, as it does after a visit to Settings. */
export function useNotificationPermission() {
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: KEY, queryFn: notifications.permission, staleTime: 0 });
  const { mutate, isPending } = useMutation({
    mutationFn: notifications.ask,
    onSuccess: (answer) => queryClient.setQueryData(KEY, answer),
  });
  return {
    permission: data,
    ask: () => mutate(),
    asking: isPending,
    openSettings: notifications.openSettings,
  };
}
