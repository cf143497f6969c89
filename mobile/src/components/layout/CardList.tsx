import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Section } from '@/components/ui/Section';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Loadable } from '@/hooks/loadable';
import { useListPane, useOpenId } from '@/hooks/usePane';
import { useRefresh } from '@/hooks/useRefresh';
import type { Group } from '@/lib/groups';
import { Column } from './Column';
import { EmptyClaim } from './EmptyClaim';
import { ListRow } from './ListRow';
import { LoadState } from './LoadState';

const CARD_HEIGHT = 140;

interface Props<Item> {
  source: Loadable<unknown>;
  groups: Group<Item>[];
  renderCard: (item: Item) => ReactElement;
  /** A guess. One that is too low draws cards that turn out to be out of view. */
  cardHeight?: number;
  /** The id of what a card opens, if not its own. */
  opens?: (item: Item) => string;
  header?: ReactNode;
  empty?: ReactNode;
  footer?: ReactNode;
  onEndReached?: () => void;
  /** What is being listed. When it changes, the list goes back to its top. */
  subject?: string;
  /** One of the first cards, to bring into view. */
  revealedId?: string;
}

/** A virtualised list of cards under headings, with its loading, error and empty states. */
export function CardList<Item extends { id: string }>(props: Props<Item>) {
  const { source, groups, renderCard, header, empty, footer, onEndReached, subject, revealedId } =
    props;
  const { opens, cardHeight = CARD_HEIGHT } = props;
  const dense = useListPane() !== undefined;
  const openId = useOpenId();
  const { bottom } = useSafeAreaInsets();
  const [refreshing, refresh] = useRefresh(source);
  const rows = groups.flatMap(({ title, items }) =>
    title && items.length > 0 ? [title, ...items] : items,
  );

  return (
    <View className="flex-1 bg-page">
      <VirtualList<string | Item>
        subject={subject}
        revealedKey={revealedId}
        openKey={openId}
        data={rows}
        rowHeight={cardHeight}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        renderItem={({ item: row }) => (
          <Column className={dense ? 'pb-1.5' : 'pb-2.5'}>
            {typeof row === 'string' ? (
              <Section title={row} />
            ) : (
              <ListRow opens={opens?.(row) ?? row.id}>{renderCard(row)}</ListRow>
            )}
          </Column>
        )}
        refreshing={refreshing}
        onRefresh={refresh}
        onEndReached={onEndReached}
        ListHeaderComponent={
          <Column className={header ? 'gap-2.5 pb-2.5 pt-3.5' : 'pt-3'}>{header}</Column>
        }
        ListEmptyComponent={
          <Column>
            {source.data === undefined ? (
              <LoadState source={source} />
            ) : (
              <EmptyClaim source={source}>{empty}</EmptyClaim>
            )}
          </Column>
        }
        ListFooterComponent={<Column style={{ paddingBottom: bottom + 16 }}>{footer}</Column>}
      />
    </View>
  );
}
