import { useRoute } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Landmark } from '@/components/ui/Landmark';
import { PaneContext, useListPane } from '@/hooks/usePane';

/** Its key. `useNavigationState` misses a change of tab that comes by the home route's params. */
export const CurrentTab = createContext<string | undefined>(undefined);

/** The pager keeps other tabs just off screen, where a browser's Tab key would still reach them. */
export function TabPage({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const current = use(CurrentTab) === key;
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
