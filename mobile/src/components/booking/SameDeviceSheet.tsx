import { deviceName, type Device } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SavedDevices } from './SavedDevices';

interface Props {
  typed: Pick<Device, 'kind' | 'brand' | 'model'>;
  alike: Device[];
  /** With no device if the typed one is none of these. */
  onSubmit: (saved?: Device) => void;
  onClose: () => void;
}

/** A device that was typed in before signing in may be a saved one, whose history it should join. */
export function SameDeviceSheet({ typed, alike, onSubmit, onClose }: Props) {
  const { t } = useTranslation();
  const [chosenId, setChosenId] = useState(alike[0]?.id);
  const chosen = alike.find(({ id }) => id === chosenId);
  return (
    <ConfirmSheet
      title={t('sameDevice.title')}
      subtitle={t('sameDevice.help', { device: deviceName(typed) })}
      confirmLabel={t('booking.review.submit')}
      onConfirm={() => onSubmit(chosen)}
      onClose={onClose}
    >
      <SavedDevices
        devices={alike}
        repairable={[typed.kind]}
        chosen={chosen}
        onChoose={(device) => setChosenId(device?.id)}
      />
    </ConfirmSheet>
  );
}
