import { useServices } from '@context/ServicesContext';
import { useMutation } from '@tanstack/react-query';
import { changeUser, revokeToken, verifyCode } from '@/api/account';

export function useVerifyCode() {
  const { session } = useServices();
  return useMutation({ mutationFn: verifyCode, onSuccess: session.begin });
}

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
