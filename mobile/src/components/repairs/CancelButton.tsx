import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useMoveRepair } from '@/hooks/repairs/useRepairs';

export function CancelButton({ repairId, disabled }: { repairId: string; disabled: boolean }) {
  const { t } = useTranslation();
  const move = useMoveRepair(repairId);
  const [confirming, setConfirming] = useState(false);
  return (
    <>
      <Button
        look="caution"

        label={t('repair.cancel.action')}
        disabled={disabled}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmSheet
          destructive
          title={t('repair.cancel.question')}
          subtitle={t('repair.cancel.help')}
          keepLabel={t('repair.cancel.keep')}
          confirmLabel={t('repair.cancel.confirm')}
          busy={move.isPending}
          error={move.error}
          onConfirm={() => move.mutate({ to: 'cancelled' })}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
