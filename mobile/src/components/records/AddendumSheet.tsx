import { zodResolver } from '@hookform/resolvers/zod';
import { countCharacters, LIMITS, newAddendumSchema, type Role } from '@mendlane/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/Field';
import { useAddAddendum } from '@/hooks/useAddNote';
import { toastSuccess } from '@/lib/toast';
import { haptics } from '@/platform/haptics';

const textSchema = newAddendumSchema.pick({ body: true });

interface Props {
  repairId: string;
  side: Role;
  onClose: () => void;
}

export function AddendumSheet({ repairId, side, onClose }: Props) {
  const { t } = useTranslation();
  const { add, busy, error } = useAddAddendum(repairId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(textSchema),
    defaultValues: { body: '' },
  });
  const used = countCharacters(useWatch({ control, name: 'body' }));
  const finish = () => {
    toastSuccess(t('record.addenda.added'));
    onClose();
  };

  return (
    <ConfirmSheet
      title={t('record.addenda.add')}
      subtitle={t(`record.addenda.notice.${side}`)}
      confirmLabel={t('record.addenda.confirm')}
      holdsInput={used > 0}
      busy={busy}
      error={error}
      onConfirm={handleSubmit(({ body }) => add(body).then(finish, haptics.failure))}
      onClose={onClose}
    >
      <FormField
        multiline
        control={control}
        name="body"
        label={t('record.addenda.field')}
        aside={t('common.counter', { used, limit: LIMITS.messageChars })}
      />
    </ConfirmSheet>
  );
}
