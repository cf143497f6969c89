import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtualListProps';

const NEXT_STEP_MS = 80;

/**
 * Not FlashList: in a browser its recycled rows scramble the Tab and reading order, and under
 * another screen it measures every row as flat, and so draws them all.
 */
export function VirtualList<Row>({ subject, revealedKey, ...rest }: VirtualListProps<Row>) {
  const list = useRef<FlatList<Row>>(null);
  const nextStep = useRef<ReturnType<typeof setTimeout>>(undefined);
  const index = rest.data.findIndex((row) => rest.keyExtractor(row) === revealedKey);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  useEffect(() => {
    if (index >= 0) reveal(list.current, index);
    return () => clearTimeout(nextStep.current);
  }, [index, revealedKey]);

  return (
    <FlatList
      {...rest}
      ref={list}
      initialNumToRender={8}
      windowSize={5}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
      // A row has no place until those before it are drawn, so a far one is reached in steps.
      onScrollToIndexFailed={() => {
        list.current?.scrollToEnd({ animated: false });
        nextStep.current = setTimeout(() => reveal(list.current, index), NEXT_STEP_MS);
      }}
    />
  );
}

function reveal<Row>(list: FlatList<Row> | null, index: number) {
  list?.scrollToIndex({ index, viewPosition: 1, animated: true });
}
