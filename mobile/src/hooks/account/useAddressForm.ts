import { zodResolver } from '@hookform/resolvers/zod';
import { codeRequestSchema } from '@mendlane/domain';
import { useForm, useWatch } from 'react-hook-form';
import type { MailedCode } from './useMailedCode';
import { useRetryWait } from './useRetryWait';

/** Asks for the address that a code goes to. */
export function useAddressForm(code: MailedCode, onSent: () => void) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const typed = codeRequestSchema.safeParse(useWatch({ control })).data?.email;
  // Another address may have no wait.
  const { timeLeft, error } = useRetryWait(typed === code.askedFor ? code.error : null);
  const submit = handleSubmit(({ email }) => {
    if (!timeLeft) code.sendIfNeeded(email, onSent);
  });
  return { control, typed, timeLeft, error, submit };
}
