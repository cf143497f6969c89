import type { Device } from '@mendlane/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchDevices } from '@/api/devices';
import type { Loadable } from './loadable';

export const DEVICES_KEY = ['devices'];

export function useDevices(): Loadable<Device[]> {
  const { data, error, refetch } = useQuery({ queryKey: DEVICES_KEY, queryFn: fetchDevices });
  return { data: data?.items, error, refresh: () => refetch() };
}
