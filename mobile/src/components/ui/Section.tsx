import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  /** A remark opposite the title. */
  aside?: string;
  children?: ReactNode;
}

export function Section({ title, aside, children }: Props) {
  const heading = (
    <Text variant="overline" headingLevel={2}>
      {title}
    </Text>
  );
  return (
    <View className="gap-2.5 pt-1">
      {aside ? (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          {heading}
          <Text variant="meta" className="shrink">
            {aside}
          </Text>
        </View>
      ) : (
        heading
      )}
      {children}
    </View>
  );
}
