import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from '@/platform/keyboard';
import { ROWS_AHEAD, type VirtualListProps } from './virtualListProps';

const FOOTER_CLEARANCE = 120;

const renderAboveKeyboard = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} {...props} />
);

export function VirtualList<Row>({
  subject,
  revealedKey,
  openKey,
  rowHeight,
  holdsFields,
  ...rest
}: VirtualListProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const index = rest.data.findIndex((row) => rest.keyExtractor(row) === revealedKey);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  useEffect(() => {
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 1, animated: true });
  }, [index, revealedKey]);

  // FlashList can't say what is in view until it has drawn its rows.
  const [drawn, setDrawn] = useState(false);
  const opened = rest.data.findIndex((row) => rest.keyExtractor(row) === openKey);
  const listedKey = drawn && opened >= 0 && openKey;
  const showOpened = useEffectEvent(() => {
    const inView = list.current?.computeVisibleIndices();
    if (inView && (opened < inView.startIndex || opened > inView.endIndex)) {
      void list.current?.scrollToIndex({ index: opened, viewPosition: 0.5 });
    }
  });
  useEffect(() => {
    if (listedKey) showOpened();
  }, [listedKey]);

  return (
    <FlashList
      {...rest}
      ref={list}
      onLoad={() => setDrawn(true)}
      renderScrollComponent={holdsFields ? renderAboveKeyboard : undefined}
      drawDistance={rowHeight * ROWS_AHEAD}
      getItemType={(row) => typeof row}
      // A card that arrives at the top should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      // A row that scrolls away is reused for another, and would take its focused field along.
      keyboardDismissMode={holdsFields ? 'on-drag' : 'none'}
    />
  );
}
