import { canMove, canReschedule, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { NeedsConnection } from '@/components/layout/NeedsConnection';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { SheetButton } from '@/components/ui/SheetButton';
import { useMoveRepair } from '@/hooks/repairs/useRepairs';
import { useIsOffline } from '@/hooks/useConnection';
import { RescheduleSheet } from './RescheduleSheet';

/** What a customer may still change before handing the device over. */
export function BookingActions({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const move = useMoveRepair(repair.id);
  if (!canMove(repair.status, 'cancelled', 'customer')) return null;
  return (
    <>
      <ButtonRow>
        {canReschedule(repair.status) && (
          <SheetButton
            look="secondary"

            label={t('plans.reschedule.action')}
            disabled={offline}
            renderSheet={(close) => (
              <RescheduleSheet repair={repair} side="customer" onClose={close} />
            )}
          />
        )}
        <ConfirmButton
          button={{ label: t('repair.cancel.action'), disabled: offline }}
          destructive
          title={t('repair.cancel.question')}
          subtitle={t('repair.cancel.help')}
          keepLabel={t('repair.cancel.keep')}
          confirmLabel={t('repair.cancel.confirm')}
          request={move}
          onConfirm={() => move.mutate({ to: 'cancelled' })}
        />
      </ButtonRow>
      <NeedsConnection text={t('repair.needsConnection')} />
    </>
  );
}
