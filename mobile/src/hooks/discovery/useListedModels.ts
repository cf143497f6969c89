import type { DeviceKind } from '@mendlane/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchListedModels } from '@/api/shops';
import { loadable, type Loadable } from '@/hooks/loadable';
import { useOrigin } from './useOrigin';

/** The models of a kind that the shops around the origin have prices for. */
export function useListedModels(kind: DeviceKind): Loadable<string[]> {
  const { origin } = useOrigin();
  const query = { kind, lat: origin?.lat, lng: origin?.lng };
  return loadable(
    useQuery({
      queryKey: ['models', query],
      queryFn: ({ signal }) => fetchListedModels(query, signal),
    }),
  );
}
