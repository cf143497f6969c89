import type { Query, QueryClient } from '@tanstack/react-query';
import type { AccountData } from '@/offline/accountData';

const hasFailed = ({ state }: Query) => state.status === 'error';

/** A feed that recovers shows that the server has, so what failed meanwhile is asked for again. */
export const followFeedRecovery = ({ syncStatus }: AccountData, queryClient: QueryClient) =>
  syncStatus.subscribe(({ error }, before) => {
    if (error || !before.error) return;
    void queryClient.invalidateQueries({ predicate: hasFailed }, { cancelRefetch: false });
  });
