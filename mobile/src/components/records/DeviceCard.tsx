import { deviceName, type Device } from '@mendlane/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { KIND_ICONS } from '@/theme/icons';

interface Props {
  device: Device;
  onPress?: () => void;
  children: ReactNode;
}

export function DeviceCard({ device, onPress, children }: Props) {
  const { t } = useTranslation();
  const { kind, serial } = device;
  return (
    <Card onPress={onPress} className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={KIND_ICONS[kind]} />
        <View className="flex-1">
          <Text variant={onPress ? 'rowTitle' : 'heading'}>{deviceName(device)}</Text>
          <Text variant="meta">
            {t(`deviceKinds.${kind}`)}
            {serial && ` · ${t('devices.serial', { serial })}`}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={16} color="muted" />}
      </View>
      <View className="border-t border-hairline pt-3">{children}</View>
    </Card>
  );
}
