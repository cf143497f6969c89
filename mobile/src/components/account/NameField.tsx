import type { UserChange } from '@mendlane/domain';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '@/components/ui/FormField';

interface Props {
  control: Control<UserChange>;
  hint?: string;
  onSubmit: () => unknown;
}

export function NameField({ control, hint, onSubmit }: Props) {
  const { t } = useTranslation();
  return (
    <FormField
      control={control}
      name="name"
      label={t('role.name')}
      hint={hint}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
