import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Size } from '@/lib/size';

interface Props {
  label: string;
  children: (size: Size) => ReactNode;
}

/** Fills its parent with plain land, and holds a map once there is a size to fit a frame to. */
export function MapGround({ label, children }: Props) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      role="group"
      aria-label={label}
      className="absolute inset-0 overflow-hidden bg-map-land"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen under another one measures nothing, and its map should stay as it was left.
        if (layout.width && layout.height) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size && children(size)}
    </View>
  );
}
