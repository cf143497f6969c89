import { serialKey, serialOf, type Device, type Repair } from '@mendlane/domain';
import { useHistory, useRepairs } from '@/hooks/repairs/useRepairs';
import { useDevices } from './useDevices';

/** Finds a device's repairs, at whichever shops they were, and other devices with its serial. */
export function useDeviceRepairs() {
  const active = useRepairs();
  const history = useHistory();
  const devices = useDevices().data ?? [];
  const repairsOf = (deviceId: string) => {
    const among = (repairs: Repair[] = []) => repairs.filter((one) => one.deviceId === deviceId);
    return { open: among(active.data), records: among(history.data) };
  };

  const newestFirst = [...(active.data ?? []), ...(history.data ?? [])].sort(
    (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
  );
  const keys = new Map(devices.map((one) => [one.id, serialKey(serialOf(one, newestFirst))]));
  const doublesOf = ({ id }: Device) =>
    devices.filter(
      (other) => other.id !== id && keys.get(id) && keys.get(other.id) === keys.get(id),
    );
  return { source: history, repairsOf, doublesOf };
}
