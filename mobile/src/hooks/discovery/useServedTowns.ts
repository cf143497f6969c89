import type { Point, ServedTown } from '@mendlane/domain';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { fetchServedTowns } from '@/api/shops';

export function servedTownsQuery(near: Point | null) {
  const search = { lat: near?.lat, lng: near?.lng };
  return queryOptions({
    queryKey: ['servedTowns', search],
    queryFn: ({ signal }) => fetchServedTowns(search, signal),
  });
}

/** Towns that have shops: the nearest first, or else those of the user's country. */
export const useServedTowns = (near: Point | null): ServedTown[] =>
  useQuery(servedTownsQuery(near)).data?.items ?? [];
