import { isSameSerial, serialsDiffer, type Repair, type Role } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { ConflictSheet } from '@/components/layout/ConflictSheet';
import { Button } from '@/components/ui/Button';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { Notice } from '@/components/ui/Notice';
import { useDevices, useEditDevice } from '@/hooks/records/useDevices';
import { toastSuccess } from '@/lib/toast';
import { haptics } from '@/platform/haptics';

function AdoptSerial({ repair: { deviceId, intake } }: { repair: Repair }) {
  const { t } = useTranslation();
  const saved = useDevices().data?.find(({ id }) => id === deviceId);
  const edit = useEditDevice(deviceId, {
    onSaved: () => toastSuccess(t('common.saved')),
    onError: haptics.failure,
  });
  if (!saved || !isSameSerial(saved.serial, intake?.bookedSerial)) return null;
  return (
    <>
      <FailureNotice error={edit.error} />
      <Button
        look="secondary"
        label={t('serialCheck.adopt')}
        busy={edit.isPending}
        onPress={() => edit.save(saved, { serial: intake?.serial })}
      />
      {edit.conflict && <ConflictSheet {...edit.conflict} />}
    </>
  );
}

/** Tells each side when the serial read at check-in is not the one that the customer gave. */
export function SerialNotice({ repair, side }: { repair: Repair; side: Role }) {
  const { t } = useTranslation();
  const { serial: read, bookedSerial: booked } = repair.intake ?? {};
  if (!serialsDiffer(read, booked)) return null;
  return (
    <Notice
      tone="amber"
      icon="barcode-outline"
      title={t('serialCheck.title')}
      text={t(`serialCheck.${side}`, { read, booked })}
    >
      {side === 'customer' && <AdoptSerial repair={repair} />}
    </Notice>
  );
}
