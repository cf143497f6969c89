import type { MapPlace, MapTile, TileAddress } from '@mendlane/domain';
import { queryOptions, useQueries, useQuery } from '@tanstack/react-query';
import { fetchMapTile } from '@/api/baseMap';

const RETRY_MS = 15_000;

const tileQuery = (address: TileAddress) =>
  queryOptions({
    queryKey: ['mapTile', address],
    queryFn: () => fetchMapTile(address),
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_MS,
  });

export const useMapTile = (address: TileAddress): MapTile | undefined =>
  useQuery(tileQuery(address)).data;

export const useMapPlaces = (addresses: TileAddress[]): MapPlace[] =>
  useQueries({ queries: addresses.map(tileQuery) }).flatMap(({ data }) => data?.places ?? []);
