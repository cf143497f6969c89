import type { Repair } from '@mendlane/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FailureNotice } from '@/components/ui/FailureNotice';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useDeclineReviewRequest } from '@/hooks/discovery/useReview';
import { formatClosing } from '@/lib/records/recordFacts';
import { KIND_ICONS } from '@/theme/icons';
import { StarPicker } from './Stars';

/** Asks once: an answer either way takes it off every device. */
export function ReviewRequest({ record }: { record: Repair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const decline = useDeclineReviewRequest();
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-[12px]">
        <IconTile icon={KIND_ICONS[record.device.kind]} tone="emerald" />
        <View className="flex-1">
          <Text variant="rowTitle">{t('reviewForm.question', { shop: record.shop.name })}</Text>
          <Text variant="meta">
            {t('reviewRequest.help', { date: formatClosing(record, 'dayMonth') })}
          </Text>
        </View>
        <IconButton
          look="plain"
          icon="close"
          label={t('reviewRequest.decline')}
          disabled={decline.isPending}
          onPress={() => decline.mutate(record.id)}
        />
      </View>
      <StarPicker
        onChange={(stars) => navigation.navigate('WriteReview', { repairId: record.id, stars })}
      />
      <FailureNotice error={decline.error} />
    </Card>
  );
}
