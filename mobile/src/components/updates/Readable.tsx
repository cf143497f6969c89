import type { Update } from '@mendlane/domain';
import { createContext, use, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

type Place = Pick<Update, 'list'> & { position?: number };

/** Where on the screen each update is drawn, by `placeOf`. */
export const ReadableViews = createContext<Map<string, View | null> | null>(null);

/** The head of the screen shows what all the events have led to. */
export const placeOf = ({ list, position = 0 }: Place): string =>
  list === 'events' ? list : `${list} ${position}`;

/** A view that shows an update, which counts as read once this has been in view. */
export function Readable({ list, position, ...view }: Place & ViewProps) {
  const views = use(ReadableViews);
  const ref = useRef<View>(null);
  const place = placeOf({ list, position });
  useLayoutEffect(() => {
    views?.set(place, ref.current);
    return () => void views?.delete(place);
  }, [views, place]);
  return <View ref={ref} collapsable={false} {...view} />;
}
