import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { Photos } from '@/components/repairs/photos/Photos';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useWhyBehind } from '@/hooks/useConnection';
import type { QueuedBooking } from '@/hooks/useOutbox';
import { useListBeside } from '@/hooks/usePane';
import { describeQueued } from '@/lib/booking/queuedBooking';
import { formatSlot } from '@/lib/shopTime';
import { AlreadyBooked } from './AlreadyBooked';
import { DeviceHero } from './DeviceHero';
import { QueuedActions } from './QueuedActions';

/** A booking that the server doesn't have, at the address that its repair will take. */
export function QueuedRepair({ queued }: { queued: QueuedBooking }) {
  const { t } = useTranslation();
  useListBeside(['Repairs']);
  const { booking, shop, reason } = queued;
  const { tone, label, icon, text } = describeQueued(reason, useWhyBehind());
  return (
    <Screen title={t('queued.title')} footer={<QueuedActions queued={queued} />}>
      <DeviceHero device={booking.device} subtitle={shop.name} status={label} stage={0} />
      <Notice
        role={reason ? 'alert' : 'status'}
        tone={tone}
        icon={icon}
        title={text}
        text={t(reason ? 'queued.refusedHelp' : 'queued.kept')}
      />
      {reason?.code === 'already_booked' && <AlreadyBooked queued={queued} />}
      <Section title={t('repair.details')}>
        <Card className="gap-2.5">
          <Text selectable>{booking.issue}</Text>
          <Photos paths={booking.photoPaths ?? []} />
          <View className="h-px bg-hairline" />
          <DetailRow
            label={t('repair.preferredSlot')}
            value={formatSlot(booking.preferredSlot ?? null, shop.timezone)}
          />
          <DetailRow label={t('booking.review.shop')} value={shop.addressText} />
        </Card>
      </Section>
    </Screen>
  );
}
