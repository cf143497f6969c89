import { foldText } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Field } from '@/components/ui/Field';
import { useDeleteAccount } from '@/hooks/account/useDeletion';

const letters = (text: string) => foldText(text).replace(/\s/g, '');

interface Props {
  email: string;
  /** Of the consequences that were read. */
  version: string;
  onClose: () => void;
}

export function DeletionSheet({ email, version, onClose }: Props) {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const word = t('deletion.word');
  const matches = letters(typed) === letters(word);

  async function confirm() {
    setTried(true);
    // A failure shows through `deletion.error`.
    if (matches && !deletion.isPending) await deletion.mutateAsync(version).catch(() => undefined);
  }

  return (
    <ConfirmSheet
      destructive
      title={t('deletion.question')}
      subtitle={t('deletion.finalHelp', { email })}
      confirmLabel={t('deletion.title')}
      request={deletion}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Field
        label={t('deletion.typeWord', { word })}
        problem={tried && !matches ? t('deletion.wrongWord', { word }) : undefined}
        icon="trash-outline"
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    </ConfirmSheet>
  );
}
