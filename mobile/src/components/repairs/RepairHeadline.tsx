import { deviceName, type Repair, type TypedDevice } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { KIND_ICONS } from '@/theme/icons';
import type { Tone } from '@/theme/palette';
import { useTextRoom } from '@/theme/useTextRoom';
import { StatusPill } from './StatusPill';

export interface RepairCardProps {
  repair: Repair;
  now: Date;
  onPress: () => void;
}

interface Props {
  subtitle: string;
  tone?: Tone;
  /** The most that the name may take, and the subtitle. */
  lines?: number;
}

interface DeviceProps extends Props {
  device: Omit<TypedDevice, 'id'>;
  unread?: number;
  /** Its pill. */
  children: ReactNode;
}

/** The first row of every repair card. */
export function RepairHeadline({ repair, ...rest }: Props & { repair: Repair }) {
  return (
    <DeviceHeadline device={repair.device} unread={repair.unread} {...rest}>
      <StatusPill status={repair.status} />
    </DeviceHeadline>
  );
}

export function DeviceHeadline({
  device,
  unread = 0,
  subtitle,
  tone,
  lines = 2,
  children,
}: DeviceProps) {
  const { t } = useTranslation();
  const room = useTextRoom(lines === 1 ? 96 : 128);
  return (
    <View className="flex-row items-center gap-2.5">
      <View>
        <IconTile icon={KIND_ICONS[device.kind]} tone={tone} />
        <View className="absolute -right-1 -top-1">
          <CountBadge count={unread} label={t('common.unread', { count: unread })} />
        </View>
      </View>
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View style={room}>
          <Text variant="rowTitle" numberOfLines={lines}>
            {deviceName(device)}
          </Text>
          <Text variant="meta" numberOfLines={lines}>
            {subtitle}
          </Text>
        </View>
        {children}
      </View>
    </View>
  );
}
