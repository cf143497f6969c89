import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useShopFilters } from '@/hooks/discovery/useShopFilters';
import { formatRadius, listRadii } from '@/lib/discovery/distance';

/** The foot of a list that ends because of its reach. */
export function ReachEnd() {
  const { t } = useTranslation();
  const { filters, change } = useShopFilters();
  const { withinKm } = filters;
  if (withinKm === undefined) return null;
  const wider = listRadii().find((km) => km > withinKm);
  return (
    <View className="gap-2.5 pt-1">
      <Text variant="meta" className="text-center">
        {t('explore.reach.end', { distance: formatRadius(withinKm) })}
      </Text>
      <Button
        look="secondary"
        leadingIcon="resize-outline"
        label={
          wider
            ? t('explore.reach.widen', { distance: formatRadius(wider) })
            : t('explore.reach.lift')
        }
        onPress={() => change({ withinKm: wider })}
      />
    </View>
  );
}
