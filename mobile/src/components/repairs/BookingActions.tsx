import { canMove, canReschedule, type Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { NeedsConnection } from '@/components/layout/NeedsConnection';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useIsOffline } from '@/hooks/useConnection';

interface Props {
  repair: Repair;
  onStart: (sheet: 'reschedule' | 'cancel') => void;
}

/** What a customer may still change before handing the device over. */
export function BookingActions({ repair, onStart }: Props) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  if (!canMove(repair.status, 'cancelled', 'customer')) return null;
  return (
    <>
      <ButtonRow>
        {canReschedule(repair.status) && (
          <Button
            look="secondary"
            label={t('plans.reschedule.action')}
            disabled={offline}
            onPress={() => onStart('reschedule')}
          />
        )}
        <Button
          look="caution"
          label={t('repair.cancel.action')}
          disabled={offline}
          onPress={() => onStart('cancel')}
        />
      </ButtonRow>
      <NeedsConnection text={t('repair.needsConnection')} />
    </>
  );
}
