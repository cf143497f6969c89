import { DEVICE_KINDS, type DeviceKind } from '@mendlane/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '@/components/layout/Column';
import { EmptyClaim } from '@/components/layout/EmptyClaim';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Loadable } from '@/hooks/loadable';
import { useRefresh } from '@/hooks/useRefresh';
import type { PriceFilter, PriceRow } from '@/lib/shop/priceRows';

const ROW_HEIGHT = 64;

interface Props<Row> {
  source: Loadable<unknown>;
  all: Row[];
  /** Those that pass the filter. */
  shown: Row[];
  filter: PriceFilter;
  onFilter: (filter: PriceFilter) => void;
  renderRow: (row: Row, next: Row | undefined) => ReactElement;
  titleOf?: (kind: DeviceKind) => string;
  header: ReactNode;
  empty: ReactNode;
  /** Fields get all the width that there is. */
  holdsFields?: boolean;
}

/** A whole price list, with a card for each kind of device, a search and a choice of kind. */
export function PriceTable<Row extends PriceRow>(props: Props<Row>) {
  const { source, all, shown, filter, onFilter, renderRow, titleOf, header, empty } = props;
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [refreshing, refresh] = useRefresh(source);
  const kinds = DEVICE_KINDS.filter((kind) => all.some(({ price }) => price.kind === kind));
  const lines = shown.map((row, at) => ({ row, previous: shown[at - 1], next: shown[at + 1] }));

  return (
    <VirtualList
      data={lines}
      rowHeight={ROW_HEIGHT}
      holdsFields={props.holdsFields}
      keyExtractor={({ row }) => row.id}
      refreshing={refreshing}
      onRefresh={refresh}
      renderItem={({ item: { row, previous, next } }) => {
        const { kind } = row.price;
        const [first, last] = [previous?.price.kind !== kind, next?.price.kind !== kind];
        return (
          <Column full={props.holdsFields} className={first ? 'gap-2.5 pt-3' : ''}>
            {first && <Section title={titleOf?.(kind) ?? t(`kinds.many.${kind}`)} />}
            <View
              className={`overflow-hidden border-x border-t border-hairline bg-card ${
                first ? 'rounded-t-card' : ''
              } ${last ? 'rounded-b-card border-b' : ''}`}
            >
              {renderRow(row, next)}
            </View>
          </Column>
        );
      }}
      ListHeaderComponent={
        <Column full={props.holdsFields} className="gap-2.5 pt-3.5">
          {header}
          {all.length > 0 && (
            <SearchField
              label={t('prices.search')}
              value={filter.search}
              onChangeText={(search) => onFilter({ ...filter, search })}
            />
          )}
          {kinds.length > 1 && (
            <ChipRow>
              {[null, ...kinds].map((kind) => (
                <Chip
                  key={kind}
                  label={kind ? t(`kinds.many.${kind}`) : t('prices.everyKind')}
                  selected={kind === filter.kind}
                  onPress={() => onFilter({ ...filter, kind })}
                />
              ))}
            </ChipRow>
          )}
        </Column>
      }
      ListEmptyComponent={
        all.length === 0 ? (
          <EmptyClaim source={source}>{empty}</EmptyClaim>
        ) : (
          <EmptyState icon="search-outline" title={t('prices.noMatch')}>
            <Button
              look="secondary"
              label={t('prices.showAll')}
              onPress={() => onFilter({ kind: null, search: '' })}
            />
          </EmptyState>
        )
      }
      ListFooterComponent={<View style={{ height: bottom + 24 }} />}
    />
  );
}
