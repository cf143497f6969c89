import { deviceName, type Device, type DeviceKind } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ChoiceCard } from '@/components/ui/ChoiceCard';
import { KIND_ICONS } from '@/theme/icons';

const SHOWN_AT_FIRST = 3;

interface Props {
  devices: Device[];
  repairable: DeviceKind[];
  chosen: Device | undefined;
  /** With no device for "A different device". */
  onChoose: (device?: Device) => void;
}

export function SavedDevices({ devices, repairable, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const fits = (device: Device) => repairable.includes(device.kind);
  const shown = [...devices]
    .sort((a, b) => Number(fits(b)) - Number(fits(a)))
    .filter((device, index) => showsAll || index < SHOWN_AT_FIRST || device === chosen);

  return (
    <View role="radiogroup" aria-label={t('booking.device.saved')} className="gap-2">
      {shown.map((device) => (
        <ChoiceCard
          key={device.id}
          icon={KIND_ICONS[device.kind]}
          title={deviceName(device)}
          text={
            fits(device)
              ? (device.serial ?? t(`deviceKinds.${device.kind}`))
              : t('booking.device.notRepaired')
          }
          selected={device === chosen}
          disabled={!fits(device)}
          onPress={() => onChoose(device)}
        />
      ))}
      {shown.length < devices.length && (
        <Button
          look="plain"
          label={t('booking.device.showAll', { total: devices.length })}
          icon="chevron-down"
          onPress={() => setShowsAll(true)}
        />
      )}
      <ChoiceCard
        icon="add"
        title={t('booking.device.another')}
        text={t('booking.device.anotherHelp')}
        selected={!chosen}
        onPress={() => chosen && onChoose()}
      />
    </View>
  );
}
