import type { Point } from '@mendlane/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { askForLocation, locate, readLocationAccess } from '@/platform/location';

const ACCESS_KEY = ['location', 'access'];
const FIX_KEY = ['location', 'fix'];

export interface Position {
  state: 'checking' | 'unasked' | 'locating' | 'found' | 'denied' | 'blocked' | 'off' | 'timedOut';
  position: Point | null;
  /** Asks for permission if need be, then for a new fix. A caller that has gone by then is not told. */
  request: (onFound?: () => void) => void;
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
    queryFn: () => locate(),
    enabled: access === 'granted',
    refetchOnWindowFocus: ({ state }) => (state.data?.position ? true : 'always'),
  });
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const answer = await askForLocation();
      // A look that is under way may settle for an old position, so this one takes its place.
      await queryClient.cancelQueries({ queryKey: FIX_KEY });
      queryClient.setQueryData(ACCESS_KEY, answer);
      if (answer !== 'granted') return null;
      const queryFn = () => locate({ fresh: true });
      return (await queryClient.query({ queryKey: FIX_KEY, queryFn, staleTime: 0 })).position;
    },
  });
  const request = (onFound?: () => void) =>
    mutate(undefined, { onSuccess: (found) => found && onFound?.() });

  if (access !== 'granted') return { state: access ?? 'checking', position: null, request };
  const state = fix && !isPending ? fix.state : 'locating';
  return { state, position: fix?.position ?? null, request };
}
