import { useDeferredValue, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { Virtualizer, type VirtualizerHandle } from 'virtua';
import { ROWS_AHEAD, type VirtualListProps } from './virtualListProps';

function EndOfRows({ onDrawn }: { onDrawn?: () => void }) {
  const announce = useEffectEvent(() => onDrawn?.());
  useEffect(() => announce(), []);
  return null;
}

type ItemProps<Row> = Pick<VirtualListProps<Row>, 'renderItem'> & { item: Row };

/** A component, so that a row is not drawn again each time the list measures or scrolls. */
function Item<Row>({ item, renderItem }: ItemProps<Row>) {
  return <>{renderItem({ item })}</>;
}

/**
 * In a browser, a screen under another has no size. FlashList and FlatList both take its rows for
 * flat and lose their place, and FlashList's recycled rows also scramble the Tab and reading order.
 */
export function VirtualList<Row>(props: VirtualListProps<Row>) {
  const { data, keyExtractor, renderItem, rowHeight, subject, revealedKey, onEndReached } = props;
  const list = useRef<VirtualizerHandle>(null);
  const scroller = useRef<HTMLDivElement>(null);
  const entries = [null, ...data];
  const revealed = entries.findIndex((row) => row !== null && keyExtractor(row) === revealedKey);
  // These may hold the focus, so they stay drawn, and are not hidden while they are measured.
  const leading = [...Array(Math.max(1, revealed + 1)).keys()];
  const shownSubject = useRef(subject);
  useEffect(() => {
    if (shownSubject.current !== subject) scroller.current?.scrollTo({ top: 0 });
    shownSubject.current = subject;
  }, [subject]);
  useEffect(() => {
    // A smooth scroll fixes its goal at once, which is wrong while the list has no height yet.
    const smooth = Boolean(list.current?.viewportSize);
    if (revealed >= 0) list.current?.scrollToIndex(revealed, { align: 'end', smooth });
  }, [revealed, revealedKey]);

  const opened = entries.findIndex((row) => row !== null && keyExtractor(row) === props.openKey);
  const listedKey = opened >= 0 && props.openKey;
  const showOpened = useEffectEvent(() =>
    list.current?.scrollToIndex(opened, { align: 'nearest' }),
  );
  useEffect(() => {
    if (listedKey) showOpened();
  }, [listedKey]);

  // The rows in view are shown before the next are drawn.
  const drawsAhead = useDeferredValue(data.length > 0, false);

  return (
    <div ref={scroller} className="min-h-0 flex-1 overflow-y-auto overflow-x-hidden">
      <Virtualizer
        ref={list}
        data={entries}
        keepMounted={leading}
        itemSize={rowHeight}
        bufferSize={drawsAhead ? rowHeight * ROWS_AHEAD : 0}
      >
        {(row, index) =>
          row === null ? (
            <View key="">{props.ListHeaderComponent}</View>
          ) : (
            <View key={keyExtractor(row)} className={index < leading.length ? 'web:visible' : ''}>
              <Item item={row} renderItem={renderItem} />
              {index === data.length && <EndOfRows key={index} onDrawn={onEndReached} />}
            </View>
          )
        }
      </Virtualizer>
      <View>
        {data.length === 0 && props.ListEmptyComponent}
        {props.ListFooterComponent}
      </View>
    </div>
  );
}
