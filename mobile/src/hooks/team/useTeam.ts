import { useServices } from '@context/ServicesContext';
import { useUser } from '@context/SessionContext';
import type { Team } from '@mendlane/domain';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { refusal } from '@/api/failures';
import {
  dismissNews,
  fetchTeam,
  handOver,
  removeMember,
  resendInvite,
  revokeInvite,
  sendInvite,
} from '@/api/team';
import { loadable, type Loadable } from '@/hooks/loadable';
import { shopKey } from '@/hooks/useShops';
import { useStoredFlag } from '@/hooks/useStoredSetting';
import { LEFT_SHOP } from '@/offline/settings';

const WATCH_MS = 5000;

export const teamKey = (shopId: string | null) => ['team', shopId];

/** Members, roles and news follow the feed. While `watching`, the rest stays current too. */
export function useTeam({ watching = false } = {}): Loadable<Team> {
  const { session } = useServices();
  const { shopId } = useUser();
  const queryClient = useQueryClient();

  async function load(id: string, overtaken: AbortSignal) {
    const team = await fetchTeam(id);
    const { user } = session.store.getState();
    const shopRole = team.members.find((member) => member.id === user?.id)?.role;
    if (!overtaken.aborted && user?.shopId === id && shopRole && shopRole !== user.shopRole) {
      await session.setUser({ ...user, shopRole });
      // A new owner is asked to check the shop's details, which must be today's.
      void queryClient.invalidateQueries({ queryKey: shopKey(id) });
    }
    return team;
  }

  const query = useQuery({
    queryKey: teamKey(shopId),
    queryFn: shopId ? ({ signal }) => load(shopId, signal) : skipToken,
    ...(watching && { staleTime: 0, refetchInterval: WATCH_MS }),
  });
  return loadable(query);
}

/** The team is read again after a refusal too, since its usual cause is a list that is behind. */
function useTeamChange(change: (shopId: string, subject: string) => Promise<unknown>) {
  const { shopId } = useUser();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (subject: string) =>
      shopId ? change(shopId, subject) : Promise.reject(refusal('not_allowed')),
    onSettled: () => queryClient.invalidateQueries({ queryKey: teamKey(shopId) }),
  });
}

export const useSendInvite = () => useTeamChange(sendInvite);
export const useResendInvite = () => useTeamChange((_, id) => resendInvite(id));
export const useRevokeInvite = () => useTeamChange((_, id) => revokeInvite(id));
export const useRemoveMember = () => useTeamChange(removeMember);
export const useDismissNews = () => useTeamChange(dismissNews);
export const useHandOverShop = () => useTeamChange(handOver);

export const useLeftShop = () => useStoredFlag(LEFT_SHOP);

export function useLeaveShop() {
  const { session } = useServices();
  return useTeamChange((shopId, userId) => removeMember(shopId, userId).then(session.leaveShop));
}
