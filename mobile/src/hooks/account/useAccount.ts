import { useServices } from '@context/ServicesContext';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { changeUser, verifyCode } from '@/api/account';
import { useSignInAttempt } from './useSignInCode';

export function useVerifyCode() {
  const { session } = useServices();
  const attempt = useSignInAttempt();
  return useMutation({
    mutationFn: verifyCode,
    onSuccess: async (signedIn) => {
      await session.begin(signedIn);
      attempt.forget();
    },
  });
}

/** Set from when the server ends a session until someone signs in. */
export const useEndedSession = () => useStore(useServices().endedSession);

export function useChangeUser() {
  const { session } = useServices();
  return useMutation({ mutationFn: changeUser, onSuccess: session.setUser });
}

/** The token leaves the device at once, whether or not the server can be told yet. */
export function useSignOut() {
  const { session, signOut, accountDeletion } = useServices();
  return useMutation({
    mutationFn: async () => {
      await session.revoke();
      accountDeletion.forget();
      return signOut();
    },
  });
}

/** Signs out and clears what the device has saved, but keeps the outbox for the next sign-in. */
export function useClearAndSignOut(): () => Promise<void> {
  const { session } = useServices();
  return () => session.revoke().then(session.end);
}
