import { useServices } from '@context/ServicesContext';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { changeUser, revokeToken, verifyCode } from '@/api/account';
import { useSignInAttempt } from './useSignInCode';

export function useVerifyCode() {
  const { session } = useServices();
  const { setSent, setAsked } = useSignInAttempt();
  return useMutation({
    mutationFn: verifyCode,
    onSuccess: async (signedIn) => {
      await session.begin(signedIn);
      setSent(null);
      setAsked(null);
    },
  });
}

/** Set from when the server ends a session until someone signs in. */
export const useEndedSession = () => useStore(useServices().endedSession);

export function useChangeUser() {
  const { session } = useServices();
  return useMutation({ mutationFn: changeUser, onSuccess: session.setUser });
}

/** The token leaves the device at once. If the server can't be told, it lapses there unused. */
export function useSignOut() {
  const { signOut, accountDeletion } = useServices();
  return useMutation({
    mutationFn: () => {
      revokeToken().catch(() => undefined);
      accountDeletion.forget();
      return signOut();
    },
  });
}

/** Signs out and clears what the device has saved, but keeps the outbox for the next sign-in. */
export function useClearAndSignOut(): () => Promise<void> {
  const { session } = useServices();
  return () => {
    revokeToken().catch(() => undefined);
    return session.end();
  };
}
