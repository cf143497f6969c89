import { canMove, canReschedule, type Repair } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NeedsConnection } from '@/components/layout/NeedsConnection';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useIsOffline } from '@/hooks/useConnection';
import { CancelButton } from './CancelButton';
import { RescheduleSheet } from './RescheduleSheet';

/** What a customer may still change before handing the device over. */
export function BookingActions({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const [rescheduling, setRescheduling] = useState(false);
  const movable = canReschedule(repair.status);
  if (!canMove(repair.status, 'cancelled', 'customer')) return null;
  return (
    <>
      <ButtonRow>
        {movable && (
          <Button
            look="secondary"

            label={t('plans.reschedule.action')}
            disabled={offline}
            onPress={() => setRescheduling(true)}
          />
        )}
        <CancelButton repairId={repair.id} disabled={offline} />
      </ButtonRow>
      <NeedsConnection text={t('repair.needsConnection')} />
      {movable && rescheduling && (
        <RescheduleSheet repair={repair} side="customer" onClose={() => setRescheduling(false)} />
      )}
    </>
  );
}
