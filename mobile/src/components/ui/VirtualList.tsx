import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ROWS_AHEAD, type VirtualListProps } from './virtualListProps';

const FOOTER_CLEARANCE = 120;

const renderAboveKeyboard = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} {...props} />
);

export function VirtualList<Row>({
  subject,
  revealedKey,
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

  return (
    <FlashList
      {...rest}
      ref={list}
      renderScrollComponent={holdsFields ? renderAboveKeyboard : undefined}
      drawDistance={rowHeight * ROWS_AHEAD}
      getItemType={(row) => typeof row}
      // A card that arrives at the top should be seen, not scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
    />
  );
}
