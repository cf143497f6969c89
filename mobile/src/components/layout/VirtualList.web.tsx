import { useEffect, useEffectEvent, useRef } from 'react';
import { Virtualizer, type VirtualizerHandle } from 'virtua';
import type { VirtualListProps } from './virtualListProps';

const USUAL_ROW = 140;
/** Enough that Tab always has a next row to go to. */
const DRAWN_AHEAD = 500;
const HEADER = [0];

function EndOfRows({ onDrawn }: { onDrawn?: () => void }) {
  const announce = useEffectEvent(() => onDrawn?.());
  useEffect(() => announce(), []);
  return null;
}

/**
 * In a browser, a screen under another has no size. FlashList and FlatList both take its rows for
 * flat and lose their place, and FlashList's recycled rows also scramble the Tab and reading order.
 */
export function VirtualList<Row>(props: VirtualListProps<Row>) {
  const { data, keyExtractor, renderItem, subject, revealedKey, onEndReached } = props;
  const list = useRef<VirtualizerHandle>(null);
  const scroller = useRef<HTMLDivElement>(null);
  const entries = [null, ...data];
  const revealed = entries.findIndex((row) => row !== null && keyExtractor(row) === revealedKey);
  const shownSubject = useRef(subject);
  useEffect(() => {
    if (shownSubject.current !== subject) scroller.current?.scrollTo({ top: 0 });
    shownSubject.current = subject;
  }, [subject]);
  useEffect(() => {
    if (revealed >= 0) list.current?.scrollToIndex(revealed, { align: 'end', smooth: true });
  }, [revealed, revealedKey]);

  return (
    <div ref={scroller} className="min-h-0 flex-1 overflow-y-auto overflow-x-hidden">
      <Virtualizer
        ref={list}
        data={entries}
        keepMounted={HEADER}
        itemSize={USUAL_ROW}
        bufferSize={DRAWN_AHEAD}
      >
        {(row, index) =>
          row === null ? (
            <div key="">{props.ListHeaderComponent}</div>
          ) : (
            <div key={keyExtractor(row)}>
              {renderItem({ item: row })}
              {index === data.length && <EndOfRows key={index} onDrawn={onEndReached} />}
            </div>
          )
        }
      </Virtualizer>
      {data.length === 0 && props.ListEmptyComponent}
      {props.ListFooterComponent}
    </div>
  );
}
