import { deviceSchema, type Device } from '@mendlane/domain';
import { useMutation } from '@tanstack/react-query';
import {
  changeDevice,
  DEVICES_KEY,
  fetchDevices,
  mergeDevices,
  removeDevice,
  saveDevice,
} from '@/api/devices';
import { refusal } from '@/api/failures';
import { useSaveEdit, type SaveHandlers } from '@/hooks/useSaveEdit';
import { DEVICE_EDITS } from '@/lib/records/deviceForm';
import { tolerant } from '@/lib/tolerant';
import { useKeptList, useListChanges, useOfflineCopy, type KeptList } from './useKeptList';

const DEVICES: KeptList<Device> = {
  setting: 'devices',
  schema: tolerant(deviceSchema).array().optional(),
  query: { queryKey: DEVICES_KEY, queryFn: () => fetchDevices() },
};

export const useKeepDevices = () => useOfflineCopy(DEVICES);
export const useDevices = () => useKeptList(DEVICES);

export function useAddDevice() {
  const { put } = useListChanges(DEVICES);
  return useMutation({ mutationFn: saveDevice, onSuccess: put });
}

export function useEditDevice(id: string, handlers: SaveHandlers<Device>) {
  const { put } = useListChanges(DEVICES);
  function keep(device: Device | undefined) {
    if (!device) throw refusal('not_found');
    put(device);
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
  const { drop } = useListChanges(DEVICES);
  return useMutation({ mutationFn: removeDevice, onSuccess: (_, id) => drop(id) });
}

export function useMergeDevices(doubles: Device[]) {
  const { drop } = useListChanges(DEVICES);
  return useMutation({
    mutationFn: mergeDevices,
    onSuccess: () => drop(...doubles.map(({ id }) => id)),
  });
}
