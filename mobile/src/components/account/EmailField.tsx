import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/Field';

interface Props {
  control: Control<{ email: string }>;
  label?: string;
  /** Off for someone else's address or computer. */
  autoComplete: 'email' | 'off';
  onSubmit: () => unknown;
}

export function EmailField({ control, label, autoComplete, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="email"
      label={label ?? t('signIn.email')}
      placeholder={t('signIn.emailExample')}
      icon="at"
      inputMode="email"
      autoComplete={autoComplete}
      autoCapitalize="none"
      autoCorrect={false}
      autoFocus
      enterKeyHint="send"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
