import { useServices } from '@context/ServicesContext';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { changeEmail, requestEmailCode } from '@/api/account';
import { useCodeAttempt, useMailedCode } from './useMailedCode';

const NAME = 'new-address-code';

export function useEmailChange(onChanged: () => void) {
  const { session } = useServices();
  const queryClient = useQueryClient();
  const { hasGoodCode, forget } = useCodeAttempt(NAME);
  const change = useMutation({
    mutationFn: changeEmail,
    onSuccess: async (user) => {
      await session.setUser(user);
      onChanged();
      forget();
      // Invites and waiting repairs go by the address.
      void queryClient.invalidateQueries();
    },
    // It may have changed, and only the answer been lost.
    onError: () => void session.refreshUser(),
  });
  return { code: useMailedCode(NAME, requestEmailCode), hasGoodCode, change };
}
