import { useAccountData } from '@context/SessionContext';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { claimRepair, declineClaim, fetchClaimOffers, previewClaim } from '@/api/walkIns';
import { loadable } from '@/hooks/loadable';
import { useIsInView } from '@/hooks/usePane';

const OFFERS = 'claimOffers';
/** An offer is in nobody's feed until it is claimed. */
const OFFER_CHECK_MS = 60_000;

export const useClaimOffers = () =>
  useQuery({
    queryKey: [OFFERS],
    queryFn: fetchClaimOffers,
    subscribed: useIsInView(),
    staleTime: 0,
    refetchInterval: OFFER_CHECK_MS,
  }).data ?? [];

export const useClaimPreview = (token: string, enabled: boolean) =>
  loadable(
    useQuery({
      queryKey: ['claim', token],
      queryFn: () => previewClaim(token),
      gcTime: 0,
      enabled,
    }),
  );

export function useClaim(token: string) {
  const { replica } = useAccountData();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => claimRepair(token),
    onSuccess: (repair) => replica.accept({ repairs: [repair] }),
    onSettled: () => {
      for (const name of [OFFERS, 'devices', 'records']) {
        void queryClient.invalidateQueries({ queryKey: [name] });
      }
    },
  });
}

export function useDeclineClaim(token: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => declineClaim(token),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [OFFERS] }),
  });
}
