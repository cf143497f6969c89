import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Landmark } from '@/components/ui/Landmark';
import { PaneContext, useListPane } from '@/hooks/usePane';

/** The pager keeps other tabs just off screen, where a browser's Tab key would still reach them. */
export function TabPage({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const current = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  const pane = useListPane() ?? null;
  return (
    <View className="flex-1" {...(Platform.OS === 'web' && { inert: !current })}>
      <Landmark role={current && !pane ? 'main' : undefined}>
        <PaneContext value={pane && !current ? { ...pane, shown: false, open: undefined } : pane}>
          {children}
        </PaneContext>
      </Landmark>
    </View>
  );
}
