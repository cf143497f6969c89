import { useServices } from '@context/ServicesContext';
import { useUser } from '@context/SessionContext';
import type { Team } from '@mendlane/domain';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import * as z from 'zod';
import { refusal } from '@/api/failures';
import {
  fetchTeam,
  handOver,
  removeMember,
  resendInvite,
  revokeInvite,
  sendInvite,
} from '@/api/team';
import type { Loadable } from '@/hooks/loadable';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { LEFT_SHOP } from '@/offline/settings';

const WATCH_MS = 5000;

const teamKey = (shopId: string | null) => ['team', shopId];

/** While `watching`, people show up as they join. */
export function useTeam({ watching = false } = {}): Loadable<Team> {
  const { session } = useServices();
  const user = useUser();
  const { shopId } = user;

  async function load(id: string) {
    const team = await fetchTeam(id);
    const own = team.members.find((member) => member.id === user.id);
    // The shop has been handed over.
    if (own?.role !== user.shopRole) await session.refreshUser();
    return team;
  }

  const { data, error, refetch } = useQuery({
    queryKey: teamKey(shopId),
    queryFn: shopId ? () => load(shopId) : skipToken,
    staleTime: 0,
    refetchInterval: watching && WATCH_MS,
  });
  return { data, error, refresh: () => refetch() };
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
export const useHandOver = () => useTeamChange(handOver);

const flag = z.boolean();
export const useLeftShop = () => useStoredSetting(LEFT_SHOP, flag, false);

export function useLeaveShop() {
  const { session } = useServices();
  return useTeamChange((shopId, userId) => removeMember(shopId, userId).then(session.leaveShop));
}
