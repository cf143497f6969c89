import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconLine } from '@/components/ui/IconLine';
import { Pill } from '@/components/ui/Pill';
import { useWhyBehind } from '@/hooks/useConnection';
import type { QueuedBooking } from '@/hooks/useOutbox';
import { describeQueued } from '@/lib/booking/queuedBooking';
import { DeviceHeadline } from './RepairHeadline';

export function QueuedCard({ queued, onPress }: { queued: QueuedBooking; onPress: () => void }) {
  const { tone, label, icon, text } = describeQueued(queued.reason, useWhyBehind());
  return (
    <Card onPress={onPress} className="gap-3">
      <DeviceHeadline device={queued.booking.device} subtitle={queued.shop.name} tone={tone}>
        <Pill tone={tone} label={label} />
      </DeviceHeadline>
      <View className="h-px bg-hairline" />
      <IconLine icon={icon} text={text} color={queued.reason ? 'rose-text' : undefined} />
    </Card>
  );
}
