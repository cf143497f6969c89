import { useServices } from '@context/ServicesContext';
import { useAccountData, useUser } from '@context/SessionContext';
import type { Team } from '@mendlane/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { teamKey } from './useTeam';

/** Each page of a shop's feed names its team's version, so a read that failed is made again. */
export function useFollowTeam(): void {
  const { session } = useServices();
  const { syncStatus } = useAccountData();
  const { shopId } = useUser();
  const queryClient = useQueryClient();

  useEffect(
    () =>
      syncStatus.subscribe(({ teamVersion, error }) => {
        if (teamVersion === undefined || error) return;
        const queryKey = teamKey(shopId);
        // They have joined a shop on another device.
        if (!shopId) void session.refreshUser();
        else if (queryClient.getQueryData<Team>(queryKey)?.version !== teamVersion) {
          void queryClient.invalidateQueries({ queryKey });
        }
      }),
    [syncStatus, session, shopId, queryClient],
  );
}
