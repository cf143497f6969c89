import type { NewShare, Share } from '@mendlane/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  createShare,
  fetchHistory,
  fetchShares,
  historyKey,
  revokeShare,
  sharesKey,
} from '@/api/deviceHistory';
import { loadable } from '@/hooks/loadable';

export const useHistoryPreview = (deviceId: string) =>
  loadable(
    useQuery({
      queryKey: historyKey(deviceId),
      queryFn: () => fetchHistory(deviceId),
      staleTime: 0,
    }),
  );

export const useShares = (deviceId: string) =>
  loadable(
    useQuery({ queryKey: sharesKey(deviceId), queryFn: () => fetchShares(deviceId), staleTime: 0 }),
  );

function useShareList(deviceId: string) {
  const queryClient = useQueryClient();
  const queryKey = sharesKey(deviceId);
  return {
    replace: (replaced: string, ...first: Share[]) =>
      queryClient.setQueryData<Share[]>(queryKey, (shares = []) => [
        ...first,
        ...shares.filter(({ id }) => id !== replaced),
      ]),
    // After a failure too: a call whose answer was lost may have gone through.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  };
}

export function useCreateShare(deviceId: string) {
  const { replace, onSettled } = useShareList(deviceId);
  return useMutation({
    mutationFn: (share: NewShare) => createShare(deviceId, share),
    onSuccess: (share) => replace(share.id, share),
    onSettled,
  });
}

export function useRevokeShare(deviceId: string) {
  const { replace, onSettled } = useShareList(deviceId);
  return useMutation({
    mutationFn: (id: string) => revokeShare(deviceId, id),
    onSuccess: (_, id) => replace(id),
    onSettled,
  });
}
