import { canMove, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SheetSeries } from '@/components/ui/Overlay';
import { Sheet } from '@/components/ui/Sheet';
import { useMoveRepair } from '@/hooks/repairs/useRepairChange';
import { HeldMoneyNotice } from './HeldMoneyNotice';

export function CancelSheet({ repair, onClose }: { repair: Repair; onClose: () => void }) {
  const { t } = useTranslation();
  const move = useMoveRepair(repair.id);
  return (
    <SheetSeries>
      {canMove(repair.status, 'cancelled', 'customer') ? (
        <ConfirmSheet
          destructive
          title={t('repair.cancel.question')}
          subtitle={t('repair.cancel.help')}
          keepLabel={t('repair.cancel.keep')}
          confirmLabel={t('repair.cancel.confirm')}
          request={move}
          onConfirm={() => move.mutate({ to: 'cancelled' })}
          onClose={onClose}
        >
          <HeldMoneyNotice repair={repair} side="customer" />
        </ConfirmSheet>
      ) : (
        <Sheet
          title={t('repair.cancel.tooLate')}
          subtitle={t('repair.cancel.tooLateHelp', { shop: repair.shop.name })}
          onClose={onClose}
          actions={<Button label={t('moves.overtaken.close')} onPress={onClose} />}
        />
      )}
    </SheetSeries>
  );
}
