import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtualListProps';

/**
 * Not FlashList: in a browser its recycled rows scramble the Tab and reading order, and under
 * another screen it measures every row as flat, and so draws them all.
 */
export function VirtualList<Row>({ subject, revealedKey, ...rest }: VirtualListProps<Row>) {
  const list = useRef<FlatList<Row>>(null);
  const revealedFoot = useRef<HTMLDivElement>(null);
  const revealed = rest.data.findIndex((row) => rest.keyExtractor(row) === revealedKey);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  useEffect(() => {
    revealedFoot.current?.scrollIntoView({ block: 'end', behavior: 'smooth' });
  }, [revealed, revealedKey]);

  return (
    <FlatList
      {...rest}
      ref={list}
      renderItem={({ item }) => (
        <>
          {rest.renderItem({ item })}
          {rest.keyExtractor(item) === revealedKey && <div ref={revealedFoot} />}
        </>
      )}
      initialNumToRender={Math.max(8, revealed + 1)}
      windowSize={5}
      onEndReachedThreshold={0.5}
      keyboardShouldPersistTaps="handled"
    />
  );
}
