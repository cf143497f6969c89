import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useShopFilters } from '@/hooks/useShopFilters';
import { FilterSheet } from './FilterSheet';

export function FilterButton() {
  const { t } = useTranslation();
  const count = useShopFilters().active.length;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tappable
        aria-label={
          count > 0 ? t('shops.filters.titleWithCount', { count }) : t('shops.filters.title')
        }
        onPress={() => setOpen(true)}
        className="min-h-[48px] w-[48px] items-center justify-center rounded-control border border-outline bg-card"
      >
        <Icon name="options-outline" size={20} />
        {count > 0 && (
          <View className="absolute -right-1.5 -top-1.5 min-h-[20px] min-w-[20px] items-center justify-center rounded-full bg-brand px-1">
            <Text variant="caption" weight="bold" color="white">
              {count}
            </Text>
          </View>
        )}
      </Tappable>
      {open && <FilterSheet onClose={() => setOpen(false)} />}
    </>
  );
}
