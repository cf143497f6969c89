import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchTool } from './SearchTool';
import { Text } from './Text';

interface Props {
  of: 'shops' | 'history';
  /** How many filters are on. */
  count: number;
  renderSheet: (close: () => void) => ReactNode;
}

/** Sits beside a search field and opens its filters. */
export function FilterToggle({ of, count, renderSheet }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const label = count > 0 ? t(`${of}.filters.titleWithCount`, { count }) : t(`${of}.filters.title`);
  return (
    <>
      <SearchTool icon="options-outline" label={label} onPress={() => setOpen(true)}>
        {count > 0 && (
          <View className="absolute -right-1.5 -top-1.5 min-h-[20px] min-w-[20px] items-center justify-center rounded-full bg-brand px-1">
            <Text variant="caption" weight="bold" color="white" growth="slight">
              {count}
            </Text>
          </View>
        )}
      </SearchTool>
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}
