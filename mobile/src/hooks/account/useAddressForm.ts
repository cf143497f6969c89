import { emailField } from '@mendlane/domain';
import { useState } from 'react';
import type { TextInput } from 'react-native';
import type { MailedCode } from './useMailedCode';
import { useRetryWait } from './useRetryWait';

/** Asks for the address that a code goes to. A form library would be a first visit's to download. */
export function useAddressForm(code: MailedCode, onSent: () => void) {
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const [input, setInput] = useState<TextInput | null>(null);
  const address = emailField.safeParse(text);
  const typed = address.data;
  // Another address may have no wait.
  const { timeLeft, error } = useRetryWait(typed === code.askedFor ? code.error : null);

  function submit() {
    setTried(true);
    if (!typed) input?.focus();
    else if (!timeLeft) code.sendIfNeeded(typed, onSent);
  }

  const problem = tried ? address.error?.issues[0]?.message : undefined;
  const field = { ref: setInput, value: text, onChangeText: setText, problem };
  return { field, typed, timeLeft, error, submit };
}
