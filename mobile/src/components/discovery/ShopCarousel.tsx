import type { Point, Shop } from '@mendlane/domain';
import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ShopCard } from './ShopCard';

const WIDEST_CARD = 400;
/** How much of the next card shows. */
const PEEK = 32;
const AT_REST_MS = 120;

interface Props {
  shops: Shop[];
  index: number;
  origin: Point | null;
  now: Date;
  onSwipeTo: (shop: Shop) => void;
  onOpen: (shop: Shop) => void;
  onEndReached: () => void;
}

export function ShopCarousel(props: Props) {
  const { shops, index, origin, now, onSwipeTo, onOpen, onEndReached } = props;
  const { width } = useWindowDimensions();
  const stride = Math.min(Math.round(width) - PEEK, WIDEST_CARD);
  const still = useReducedMotion();
  const [firstIndex] = useState(index);
  const list = useRef<FlatList<Shop>>(null);
  const scrolled = useRef(0);
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    const isNeighbour = Math.abs(index - Math.round(scrolled.current)) <= 1;
    list.current?.scrollToOffset({ offset: index * stride, animated: isNeighbour && !still });
    return () => clearTimeout(rest.current);
  }, [index, stride, still]);

  // Browsers report no end of a swipe, so it ends once the row has rested on a card.
  const follow = (offset: number) => {
    scrolled.current = offset / stride;
    const nearest = Math.round(offset / stride);
    const shop = shops[nearest];
    clearTimeout(rest.current);
    if (shop && nearest !== index && Math.abs(offset - nearest * stride) < 2) {
      rest.current = setTimeout(() => onSwipeTo(shop), AT_REST_MS);
    }
  };

  return (
    <FlatList
      ref={list}
      horizontal
      pagingEnabled
      snapToInterval={stride}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ paddingRight: width - stride }}
      data={shops}
      initialScrollIndex={firstIndex}
      initialNumToRender={5}
      windowSize={5}
      getItemLayout={(_, at) => ({ index: at, length: stride, offset: at * stride })}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.x)}
      onEndReached={onEndReached}
      renderItem={({ item, index: at }) => (
        <View className="grow justify-end py-1 pl-4" style={{ width: stride }}>
          <ShopCard
            shop={item}
            origin={origin}
            now={now}
            highlighted={at === index}
            onPress={() => onOpen(item)}
          />
        </View>
      )}
    />
  );
}
