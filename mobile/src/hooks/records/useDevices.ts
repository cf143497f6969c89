import { useSession } from '@context/SessionContext';
import { deviceSchema, type Device } from '@mendlane/domain';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { changeDevice, DEVICES_KEY, fetchDevices, removeDevice, saveDevice } from '@/api/devices';
import { refusal } from '@/api/failures';
import type { Loadable } from '@/hooks/loadable';
import { useSaveEdit, type SaveHandlers } from '@/hooks/useSaveEdit';
import { useStoredSetting } from '@/hooks/useStoredSetting';
import { DEVICE_EDITS } from '@/lib/records/deviceForm';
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

/** A visitor has none. */
export function useDevices(): Loadable<Device[]> {
  const enabled = useSession().user !== null;
  // Always asked afresh, since a booking sends the device as this list has it.
  const { data, error, refetch } = useQuery({ ...DEVICES_QUERY, staleTime: 0, enabled });
  const [kept] = useKeptDevices();
  return { data: enabled ? (data ?? kept) : [], error, refresh: () => refetch() };
}

function useChangeList() {
  const queryClient = useQueryClient();
  return (change: (devices: Device[]) => Device[]) => {
    queryClient.setQueryData<Device[]>(DEVICES_KEY, (devices) => devices && change(devices));
    void queryClient.invalidateQueries({ queryKey: DEVICES_KEY });
  };
}

const withFirst = (saved: Device) => (devices: Device[]) => [
  saved,
  ...devices.filter(({ id }) => id !== saved.id),
];

export function useSaveDevice() {
  const changeList = useChangeList();
  return useMutation({
    mutationFn: saveDevice,
    onSuccess: (saved) => changeList(withFirst(saved)),
  });
}

export function useEditDevice(id: string, handlers: SaveHandlers<Device>) {
  const changeList = useChangeList();
  function keep(device: Device | undefined) {
    if (!device) throw refusal('not_found');
    changeList(withFirst(device));
    return device;
  }
  return useSaveEdit({
    rules: DEVICE_EDITS,
    send: (change) => changeDevice(id, change).then(keep),
    read: async () => keep((await fetchDevices()).find((device) => device.id === id)),
    ...handlers,
  });
}

export function useRemoveDevice() {
  const changeList = useChangeList();
  return useMutation({
    mutationFn: removeDevice,
    onSuccess: (_, removed) => changeList((devices) => devices.filter(({ id }) => id !== removed)),
  });
}
