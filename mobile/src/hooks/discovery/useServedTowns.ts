import type { Point, ServedTown } from '@mendlane/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchServedTowns } from '@/api/shops';

/** Towns that have shops: the nearest first, or else those of the user's country. */
export function useServedTowns(near: Point | null): ServedTown[] {
  const search = { lat: near?.lat, lng: near?.lng };
  const { data } = useQuery({
    queryKey: ['servedTowns', search],
    queryFn: ({ signal }) => fetchServedTowns(search, signal),
  });
  return data?.items ?? [];
}
