import { useServices } from '@context/ServicesContext';
import { useUser } from '@context/SessionContext';
import { useEffect } from 'react';

/** Why the customer cannot book, if so. It asks anew, since the admin acts while the app is open. */
export function useSuspension(): string | null {
  const { session } = useServices();
  useEffect(() => void session.refreshUser(), [session]);
  return useUser().suspensionReason ?? null;
}
