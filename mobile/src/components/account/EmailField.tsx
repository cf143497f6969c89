import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from '@/components/ui/Field';

interface Props extends Pick<FieldProps, 'ref' | 'value' | 'onChangeText' | 'problem'> {
  label?: string;
  /** Off for someone else's address or computer. */
  autoComplete: 'email' | 'off';
  onSubmit: () => unknown;
}

export function EmailField({ label, autoComplete, onSubmit, ...field }: Props) {
  const { t } = useTranslation();
  return (
    <Field
      {...field}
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
