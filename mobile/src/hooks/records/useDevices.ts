import { deviceSchema, type Device } from '@mendlane/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { DEVICES_KEY, fetchDevices, removeDevice, saveDevice } from '@/api/devices';
import type { Loadable } from '@/hooks/loadable';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { tolerant } from '@/lib/tolerant';

const DEVICES_QUERY = { queryKey: DEVICES_KEY, queryFn: () => fetchDevices() };
const keptSchema = tolerant(deviceSchema).array().optional();

const useKeptDevices = () => useStoredSetting('devices', keptSchema, undefined);

/** Keeps a copy of the list for use offline, whether or not a screen has shown it. */
export function useKeepDevices(): void {
  const { data } = useQuery(DEVICES_QUERY);
  const keep = useEffectEvent(useKeptDevices()[1]);
  useEffect(() => {
    if (data) keep(data);
  }, [data]);
}

export function useDevices(): Loadable<Device[]> {
  // Always asked afresh, since a booking saves the device as this list has it.
  const { data, error, refetch } = useQuery({ ...DEVICES_QUERY, staleTime: 0 });
  const [kept] = useKeptDevices();
  return { data: data ?? kept, error, refresh: () => refetch() };
}

function useChangeList() {
  const queryClient = useQueryClient();
  return (change: (devices: Device[]) => Device[]) => {
    queryClient.setQueryData<Device[]>(DEVICES_KEY, (devices) => devices && change(devices));
    void queryClient.invalidateQueries({ queryKey: DEVICES_KEY });
  };
}

export function useSaveDevice() {
  const changeList = useChangeList();
  return useMutation({
    mutationFn: saveDevice,
    onSuccess: (saved) =>
      changeList((devices) => [saved, ...devices.filter(({ id }) => id !== saved.id)]),
  });
}

export function useRemoveDevice() {
  const changeList = useChangeList();
  return useMutation({
    mutationFn: removeDevice,
    onSuccess: (_, removed) => changeList((devices) => devices.filter(({ id }) => id !== removed)),
  });
}
