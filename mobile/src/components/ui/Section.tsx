import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="gap-2.5 pt-1">
      <Text variant="overline" headingLevel={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
