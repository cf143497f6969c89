import { type Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormField } from '@/components/ui/Field';
import { useNoteForm } from '@/hooks/useNoteForm';
import { toastThen } from '@/lib/toast';

interface Props {
  repairId: string;
  side: Role;
  onClose: () => void;
}

export function AddendumSheet({ repairId, side, onClose }: Props) {
  const { t } = useTranslation();
  const finish = toastThen(t('record.addenda.added'), onClose);
  const { field, sheet } = useNoteForm('addendum', repairId, finish);
  return (
    <ConfirmSheet
      title={t('record.addenda.add')}
      subtitle={t(`record.addenda.notice.${side}`)}
      confirmLabel={t('record.addenda.confirm')}
      {...sheet}
      onClose={onClose}
    >
      <FormField label={t('record.addenda.field')} {...field} />
    </ConfirmSheet>
  );
}
