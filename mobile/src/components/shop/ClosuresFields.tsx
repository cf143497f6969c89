import { dateInZone, LIMITS } from '@mendlane/domain';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { comingClosures, formatClosure } from '@/lib/discovery/shopFacts';
import { withClosure } from '@/lib/shop/hoursEditing';
import type { ShopSectionProps } from '@/lib/shop/shopForm';
import { region } from '@/platform/region';
import { ClosureSheet } from './ClosureSheet';

export function ClosuresFields({ control }: ShopSectionProps) {
  const { t } = useTranslation();
  const { value = [], onChange } = useController({ control, name: 'closures' }).field;
  const today = dateInZone(useNow(), useWatch({ control, name: 'timezone' }) ?? region.timezone);
  const closures = comingClosures(
    value.map(({ reason = null, ...days }) => ({ ...days, reason })),
    today,
  );
  // A place in the list, or just past its end for a new closure.
  const [editing, setEditing] = useState<number | null>(null);
  const without = (index: number) => closures.filter((_, at) => at !== index);

  return (
    <>
      {closures.length === 0 ? (
        <EmptyState icon="calendar-outline" title={t('shopForm.closures.planned', { count: 0 })} />
      ) : (
        <Menu>
          {closures.map((closure, index) => (
            <View key={index} className="flex-row items-center pr-1">
              <View className="flex-1">
                <MenuRow
                  icon="calendar-outline"
                  tone="rose"
                  title={formatClosure(closure, today)}
                  subtitle={closure.reason ?? undefined}
                  onPress={() => setEditing(index)}
                />
              </View>
              <IconButton
                look="plain"
                icon="trash-outline"
                label={t('shopForm.closures.remove', { days: formatClosure(closure, today) })}
                onPress={() => onChange(without(index))}
              />
            </View>
          ))}
        </Menu>
      )}
      {closures.length < LIMITS.closures ? (
        <Button
          look="secondary"
          leadingIcon="add"
          label={t('shopForm.closures.add')}
          onPress={() => setEditing(closures.length)}
        />
      ) : (
        <Text variant="meta">{t('shopForm.closures.full', { limit: LIMITS.closures })}</Text>
      )}
      {editing !== null && (
        <ClosureSheet
          today={today}
          closure={closures[editing]}
          onClose={() => setEditing(null)}
          onDone={(closure) => {
            onChange(withClosure(without(editing), closure));
            setEditing(null);
          }}
        />
      )}
    </>
  );
}
