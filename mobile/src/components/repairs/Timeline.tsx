import { isClosed, type Repair } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { describeEvent } from '@/lib/repairs/timeline';

const NEWEST_SHOWN = 3;

/** Newest first. A long one is folded while the repair is open; a record shows it whole. */
export function Timeline({ repair, now }: { repair: Repair; now: Date }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const earlier = repair.events.length - NEWEST_SHOWN;
  const folds = earlier > 1 && !isClosed(repair.status);
  const events = repair.events.slice(folds && !unfolded ? earlier : 0).reverse();
  return (
    <Section title={t('repair.timeline')}>
      <Card>
        <View role="list" aria-label={t('repair.timeline')} className="gap-3">
          {events.map((event) => {
            const { title, tone, when, details } = describeEvent(event, repair, now);
            return (
              <View key={event.id} role="listitem" className="flex-row gap-3">
                <View className="items-center gap-1 pt-1.5">
                  <View className={`h-2.5 w-2.5 rounded-full bg-${tone}-dot`} />
                  {event !== events.at(-1) && (
                    <View className="-mb-3.5 w-0.5 flex-1 rounded-full bg-grey-line" />
                  )}
                </View>
                <View className="flex-1">
                  <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
                    <Text variant="strong">{title}</Text>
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
        {folds && (
          <Button
            look="plain"
            className="-mb-2.5"
            icon={unfolded ? 'chevron-up' : 'chevron-down'}
            label={
              unfolded ? t('repair.fewerEvents') : t('repair.earlierEvents', { total: earlier })
            }
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
      </Card>
    </Section>
  );
}
