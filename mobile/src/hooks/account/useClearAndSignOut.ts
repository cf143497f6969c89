import { useServices } from '@context/ServicesContext';
import { revokeToken } from '@/api/account';

/** Signs out and clears what the device has saved, but keeps the outbox for the next sign-in. */
export function useClearAndSignOut(): () => Promise<void> {
  const { session } = useServices();
  return () => {
    revokeToken().catch(() => undefined);
    return session.end();
  };
}
