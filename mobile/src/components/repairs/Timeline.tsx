import type { Repair } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { describeEvent } from '@/lib/timeline';

export function Timeline({ repair, now }: { repair: Repair; now: Date }) {
  const { t } = useTranslation();
  return (
    <Section title={t('repair.timeline')}>
      <Card>
        <View role="list" aria-label={t('repair.timeline')} className="gap-3">
          {[...repair.events].reverse().map((event) => {
            const { title, tone, when, details } = describeEvent(event, repair, now);
            return (
              <View key={event.id} role="listitem" className="flex-row gap-3">
                <View className="items-center gap-1 pt-1.5">
                  <View className={`h-2.5 w-2.5 rounded-full bg-${tone}-dot`} />
                  {event !== repair.events[0] && (
                    <View className="-mb-3.5 w-0.5 flex-1 rounded-full bg-grey-line" />
                  )}
                </View>
                <View className="flex-1">
                  <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                    <Text variant="label" weight="bold">
                      {title}
                    </Text>
                    <Text variant="meta">{when}</Text>
                  </View>
                  {details !== '' && (
                    <Text variant="meta" color="ink">
                      {details}
                    </Text>
                  )}
                  <Text variant="caption">{event.byName}</Text>
                </View>
              </View>
            );
          })}
        </View>
      </Card>
    </Section>
  );
}
