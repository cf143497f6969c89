import { useAccountData } from '@context/SessionContext';
import { useEffect } from 'react';
import type { PushGateway } from '@/platform/pushGateway';

/** A notification is only a prompt to sync: what it is about comes from the feed. */
export function usePushGateway(gateway: PushGateway | undefined): void {
  const { refresh } = useAccountData();
  useEffect(() => {
    gateway?.register().catch((error: unknown) => console.warn('Carrying on without push.', error));
    return gateway?.onReceive(() => void refresh());
  }, [gateway, refresh]);
}
