import type { Point, Shop } from '@mendlane/domain';
import { useEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from '@/platform/motion';
import { ShopCard } from './ShopCard';

const WIDEST_CARD = 400;
/** How much of the next card shows. */
const PEEK = 32;
const AT_REST_MS = 120;

const isAt = (wanted: number, offset: number) => Math.abs(offset - wanted) < 2;
const isNear = (index: number, other: number) => Math.abs(index - Math.round(other)) <= 1;

interface Props {
  shops: Shop[];
  index: number;
  origin: Point | null;
  now: Date;
  onSwipeTo: (shop: Shop) => void;
  onOpen: (shop: Shop) => void;
  onEndReached: () => void;
}

function CardRow(props: Props) {
  const { shops, index, origin, now, onSwipeTo, onOpen, onEndReached } = props;
  const { width } = useWindowDimensions();
  const stride = Math.min(Math.round(width) - PEEK, WIDEST_CARD);
  const still = useReducedMotion();
  const [firstIndex] = useState(index);
  const list = useRef<FlatList<Shop>>(null);
  const scrolled = useRef(0);
  // Until the row has reached the card that it was sent to, where it rests is nobody's choice.
  const arrived = useRef(false);
  const rest = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    arrived.current = isAt(index * stride, scrolled.current);
    list.current?.scrollToOffset({
      offset: index * stride,
      animated: !still && isNear(index, scrolled.current / stride),
    });
    return () => clearTimeout(rest.current);
  }, [index, stride, still]);

  // Browsers report no end of a swipe, so it ends once the row has rested on a card.
  const follow = (offset: number) => {
    scrolled.current = offset;
    if (isAt(index * stride, offset)) arrived.current = true;
    clearTimeout(rest.current);
    rest.current = setTimeout(() => {
      const nearest = Math.round(offset / stride);
      const shop = shops[nearest];
      if (!arrived.current)
        list.current?.scrollToOffset({ offset: index * stride, animated: false });
      else if (shop && nearest !== index && isAt(nearest * stride, offset)) onSwipeTo(shop);
    }, AT_REST_MS);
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
      onScrollBeginDrag={() => {
        arrived.current = true;
      }}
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

/** A browser snaps only to cards that are drawn, so a far jump or a new first card starts a new row. */
export function ShopCarousel(props: Props) {
  const { shops, index } = props;
  const [last, setLast] = useState({ index, jumps: 0 });
  if (index !== last.index)
    setLast({ index, jumps: last.jumps + Number(!isNear(index, last.index)) });
  return <CardRow key={[shops[0]?.id, last.jumps].join()} {...props} />;
}
