import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

/** The pager keeps other tabs just off screen, where a browser's Tab key would still reach them. */
export function TabPage({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return (
    <View role="main" className="flex-1" {...(Platform.OS === 'web' && { inert: !focused })}>
      {children}
    </View>
  );
}
