import type { Point } from '@mendlane/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { askForLocation, locate, readLocationAccess } from '@/platform/location';

const ACCESS_KEY = ['location', 'access'];
const FIX_KEY = ['location', 'fix'];

interface Position {
  state: 'checking' | 'unasked' | 'locating' | 'found' | 'denied' | 'blocked' | 'off' | 'timedOut';
  position: Point | null;
  /** Asks for permission if need be, then looks again. */
  request: () => void;
}

/** Prompts for nothing and reads no position, so it can be known before Shops is opened. */
export const useLocationAccess = () =>
  useQuery({ queryKey: ACCESS_KEY, queryFn: readLocationAccess, refetchOnWindowFocus: 'always' });

export function usePosition(): Position {
  const queryClient = useQueryClient();
  // Both are read again when the app comes to the front, perhaps back from Settings.
  const { data: access } = useLocationAccess();
  const { data: fix } = useQuery({
    queryKey: FIX_KEY,
    queryFn: locate,
    enabled: access === 'granted',
    refetchOnWindowFocus: ({ state }) => (state.data?.position ? true : 'always'),
  });
  const { mutate } = useMutation({
    mutationFn: askForLocation,
    onSuccess: (answer) => {
      queryClient.setQueryData(ACCESS_KEY, answer);
      void queryClient.resetQueries({ queryKey: FIX_KEY });
    },
  });
  const request = () => mutate();

  if (access !== 'granted') return { state: access ?? 'checking', position: null, request };
  return fix ? { ...fix, request } : { state: 'locating', position: null, request };
}
