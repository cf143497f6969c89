import { foldText } from '@mendlane/domain';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';

const ROW_HEIGHT = 48;
const VISIBLE_ROWS = 7.5;
const ROWS_ABOVE_CHOICE = 3;

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  searchable?: boolean;
}

export function OptionSheet<Value>(props: OptionProps<Value> & { onClose: () => void }) {
  const { title, options, value, onChange, searchable, onClose } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const shown = options.filter(({ label }) => foldText(label).includes(foldText(search)));
  const firstRow = shown.findIndex((option) => option.value === value) - ROWS_ABOVE_CHOICE;

  return (
    <Sheet title={title} onClose={onClose} scrolls={false}>
      {searchable && (
        <View className="px-4 py-2">
          <SearchField label={t('common.search')} value={search} onChangeText={setSearch} />
        </View>
      )}
      <View
        role="radiogroup"
        aria-label={title}
        className="shrink px-2"
        style={{ height: Math.min(options.length, VISIBLE_ROWS) * ROW_HEIGHT }}
      >
        <FlashList
          key={search}
          data={shown}
          initialScrollIndex={shown.length > VISIBLE_ROWS && firstRow > 0 ? firstRow : undefined}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <Text color="muted" className="p-6 text-center">
              {t('common.noMatches')}
            </Text>
          }
          renderItem={({ item }) => {
            const chosen = item.value === value;
            return (
              <Tappable
                role="radio"
                aria-checked={chosen}
                haptic="select"
                onPress={() => {
                  onChange(item.value);
                  onClose();
                }}
                className={`min-h-12 flex-row items-center gap-3 rounded-tile px-3 ${chosen ? 'bg-blue-fill' : 'bg-card'}`}
              >
                <Text
                  weight={chosen ? 'bold' : 'regular'}
                  color={chosen ? 'link' : 'ink'}
                  className="flex-1"
                >
                  {item.label}
                </Text>
                {chosen && <Icon name="checkmark" color="link" />}
              </Tappable>
            );
          }}
        />
      </View>
    </Sheet>
  );
}
