import { zodResolver } from '@hookform/resolvers/zod';
import { countCharacters, LIMITS, newAddendumSchema, type Role } from '@mendlane/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/Field';
import { useAddAddendum } from '@/hooks/useRecords';
import { toastSuccess } from '@/lib/toast';
import { newId } from '@/platform/ids';

interface Props {
  repairId: string;
  side: Role;
  onClose: () => void;
}

export function AddendumSheet({ repairId, side, onClose }: Props) {
  const { t } = useTranslation();
  const add = useAddAddendum(repairId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(newAddendumSchema),
    defaultValues: { id: newId(), body: '' },
  });
  const used = countCharacters(useWatch({ control, name: 'body' }));
  const onSuccess = () => {
    toastSuccess(t('record.addenda.added'));
    onClose();
  };

  return (
    <ConfirmSheet
      title={t('record.addenda.add')}
      subtitle={t(`record.addenda.notice.${side}`)}
      confirmLabel={t('record.addenda.confirm')}
      holdsInput={used > 0}
      busy={add.isPending}
      error={add.error}
      onConfirm={handleSubmit((addendum) => add.mutate(addendum, { onSuccess }))}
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
