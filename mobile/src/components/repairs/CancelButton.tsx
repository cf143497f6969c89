import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { useMoveRepair } from '@/hooks/repairs/useRepairs';

export function CancelButton({ repairId, disabled }: { repairId: string; disabled: boolean }) {
  const { t } = useTranslation();
  const move = useMoveRepair(repairId);
  return (
    <ConfirmButton
      button={{ label: t('repair.cancel.action'), disabled }}
      destructive
      title={t('repair.cancel.question')}
      subtitle={t('repair.cancel.help')}
      keepLabel={t('repair.cancel.keep')}
      confirmLabel={t('repair.cancel.confirm')}
      busy={move.isPending}
      error={move.error}
      onConfirm={() => move.mutate({ to: 'cancelled' })}
    />
  );
}
