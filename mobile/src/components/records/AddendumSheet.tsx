import { type Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ReplyField } from '@/components/bench/replies/ReplyField';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useNoteForm } from '@/hooks/useNoteForm';
import { toastThen } from '@/lib/toast';

interface Props {
  repairId: string;
  side: Role;
  /** A message that the closing of the repair overtook. */
  unsent?: { text: string; drop: () => void };
  onClose: () => void;
}

export function AddendumSheet({ repairId, side, unsent, onClose }: Props) {
  const { t } = useTranslation();
  const onAdded = toastThen(t('record.addenda.added'), () => {
    unsent?.drop();
    onClose();
  });
  const { field, sheet } = useNoteForm('addendum', repairId, {
    text: unsent?.text,
    onAdded,
    onClose,
  });
  return (
    <ConfirmSheet
      title={t('record.addenda.add')}
      subtitle={t(`record.addenda.notice.${side}`)}
      confirmLabel={t('record.addenda.confirm')}
      {...sheet}
    >
      <ReplyField label={t('record.addenda.field')} {...field} />
    </ConfirmSheet>
  );
}
