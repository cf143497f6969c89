import { foldText } from '@mendlane/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon } from './Icon';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { VirtualList } from './VirtualList';

const ROW_HEIGHT = 48;
const VISIBLE_ROWS = 9.5;
const ROWS_BELOW_CHOICE = 3;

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

const keyOf = ({ value }: Option<unknown>) => String(value);

/** So that the Tab key starts from the choice, and not from the top of the list. */
function focusInBrowser(row: View | null) {
  if (Platform.OS === 'web') row?.focus();
}

interface Props<Value> extends OptionProps<Value> {
  /** A choice leaves the closing to `onChange`. */
  staysOpen?: boolean;
  onClose: () => void;
  /** Shown beneath the options, as while more of them load. */
  children?: ReactNode;
}

export function OptionSheet<Value>(props: Props<Value>) {
  const { title, options, value, onChange, searchable, staysOpen, onClose, children } = props;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isChosen = (option: Option<Value>) => option.value === value;
  const shown = options.filter(({ label }) => foldText(label).includes(foldText(search)));
  // A list long enough to search starts with the choice. A shorter one opens around it.
  if (searchable) shown.sort((a, b) => Number(isChosen(b)) - Number(isChosen(a)));
  const lastInView = shown.slice(0, shown.findIndex(isChosen) + 1 + ROWS_BELOW_CHOICE).at(-1);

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
        className="mt-1.5 shrink px-2"
        style={{ height: Math.min(options.length, VISIBLE_ROWS) * ROW_HEIGHT }}
      >
        <VirtualList
          subject={search}
          data={shown}
          rowHeight={ROW_HEIGHT}
          keyExtractor={keyOf}
          revealedKey={lastInView && !searchable ? keyOf(lastInView) : undefined}
          ListEmptyComponent={
            <Text color="muted" className="p-6 text-center">
              {t('common.noMatches')}
            </Text>
          }
          renderItem={({ item }) => {
            const chosen = isChosen(item);
            return (
              <Tappable
                ref={chosen && !searchable ? focusInBrowser : undefined}
                role="radio"
                aria-checked={chosen}
                haptic="select"
                onPress={() => {
                  onChange(item.value);
                  if (!staysOpen) onClose();
                }}
                className={`min-h-12 flex-row items-center gap-3 rounded-tile px-3 web:!-outline-offset-2 ${chosen ? 'bg-blue-fill' : 'bg-card'}`}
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
      {children ? <View className="px-4 pt-2">{children}</View> : null}
    </Sheet>
  );
}
