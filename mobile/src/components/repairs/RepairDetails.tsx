import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photos } from '@/components/repairs/photos/Photos';
import { Card } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatSlot } from '@/lib/shopTime';
import { ShownPriceRows } from './ShownPriceRows';

export function RepairDetails({ repair }: { repair: Repair }) {
  const { t } = useTranslation();
  const { device, confirmedSlot, preferredSlot, intake } = repair;
  const { serial } = device;
  return (
    <Section title={t('repair.details')}>
      <Card className="gap-2.5">
        <Text selectable>{repair.issue}</Text>
        <Photos paths={repair.photoPaths} />
        <View className="h-px bg-hairline" />
        <DetailRow label={t('booking.review.device')} value={t(`deviceKinds.${device.kind}`)} />
        {serial !== null && (
          <DetailRow
            label={t(intake?.serial ? 'intake.checkedSerial' : 'repair.serial')}
            value={serial}
          />
        )}
        <ShownPriceRows repair={repair} />
        {repair.walkIn && <DetailRow label={t('walkIn.origin')} value={t('walkIn.atCounter')} />}
        {(confirmedSlot !== null || !repair.walkIn) && (
          <DetailRow
            label={t(confirmedSlot ? 'repair.confirmedSlot' : 'repair.preferredSlot')}
            value={formatSlot(confirmedSlot ?? preferredSlot, repair.shop.timezone)}
          />
        )}
        {intake?.condition ? (
          <DetailRow label={t('intake.condition')} value={intake.condition} />
        ) : null}
        {intake?.accessories ? (
          <DetailRow label={t('intake.accessories')} value={intake.accessories} />
        ) : null}
        {intake?.photoPaths.length ? (
          <>
            <Text variant="note" color="muted">
              {t('repair.intakePhotos')}
            </Text>
            <Photos paths={intake.photoPaths} />
          </>
        ) : null}
      </Card>
    </Section>
  );
}
