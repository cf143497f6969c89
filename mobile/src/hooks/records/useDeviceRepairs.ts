import type { Repair } from '@mendlane/domain';
import { useHistory, useRepairs } from '@/hooks/repairs/useRepairs';

/** Finds a device's repairs, at whichever shops they were. */
export function useDeviceRepairs() {
  const active = useRepairs();
  const history = useHistory();
  const repairsOf = (deviceId: string) => {
    const among = (repairs: Repair[] = []) => repairs.filter((one) => one.deviceId === deviceId);
    return { open: among(active.data), records: among(history.data) };
  };
  return { source: history, repairsOf };
}
