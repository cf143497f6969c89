import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { ROWS_AHEAD, type VirtualListProps } from './virtualListProps';

export function VirtualList<Row>({
  subject,
  revealedKey,
  rowHeight,
  ...rest
}: VirtualListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const index = rest.data.findIndex((row) => rest.keyExtractor(row) === revealedKey);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  useEffect(() => {
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 1, animated: true });
  }, [index, revealedKey]);

  return (
    <FlashList
      {...rest}
      ref={list}
      drawDistance={rowHeight * ROWS_AHEAD}
      getItemType={(row) => typeof row}
      // A card that arrives at the top should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
