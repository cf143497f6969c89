import type { Repair, StatusEvent } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/money';
import { formatMoment } from '@/lib/relativeTime';
import { STATUS_LOOKS } from '@/lib/repairStages';
import { formatSlot } from '@/lib/shopTime';

export function Timeline({ repair, now }: { repair: Repair; now: Date }) {
  const { t } = useTranslation();
  const detailsOf = ({ confirmedSlot, estimateMinor, note }: StatusEvent) =>
    [
      confirmedSlot &&
        t('repair.eventSlot', { slot: formatSlot(confirmedSlot, repair.shop.timezone) }),
      estimateMinor !== null &&
        t('repair.eventEstimate', { amount: formatMoney(estimateMinor, repair.currency) }),
      note,
    ]
      .filter(Boolean)
      .join('\n');

  return (
    <Section title={t('repair.timeline')}>
      <Card>
        <View role="list" aria-label={t('repair.timeline')} className="gap-3">
          {[...repair.events].reverse().map((event) => (
            <View key={event.id} role="listitem" className="flex-row gap-3">
              <View className="items-center gap-1 pt-1.5">
                <View
                  className={`h-2.5 w-2.5 rounded-full bg-${STATUS_LOOKS[event.to].tone}-dot`}
                />
                {event.from !== null && (
                  <View className="-mb-3.5 w-0.5 flex-1 rounded-full bg-grey-line" />
                )}
              </View>
              <View className="flex-1">
                <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                  <Text variant="label" weight="bold">
                    {t(`status.${event.to}`)}
                  </Text>
                  <Text variant="meta">{formatMoment(event.at, now)}</Text>
                </View>
                {detailsOf(event) !== '' && (
                  <Text variant="meta" color="ink">
                    {detailsOf(event)}
                  </Text>
                )}
                <Text variant="caption">{event.byName}</Text>
              </View>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}
