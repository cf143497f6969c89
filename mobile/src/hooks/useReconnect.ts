import { useQuery } from '@tanstack/react-query';
import { fetchAbout } from '@/api/about';
import { useIsOffline } from './useConnection';

const RETRY_MS = 5000;

/** For a visitor, who has no feed that would notice the server's return. */
export function useReconnect(): void {
  useQuery({
    queryKey: ['reconnect'],
    queryFn: fetchAbout,
    enabled: useIsOffline(),
    refetchInterval: RETRY_MS,
  });
}
