import { useRoute } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Landmark } from '@/components/ui/Landmark';
import { PaneContext, useListPane } from '@/hooks/usePane';

/** Its key. `useNavigationState` misses a change of tab that comes by the home route's params. */
export const CurrentTab = createContext<string | undefined>(undefined);

/** Tabs that were opened stay mounted, and must not take the open item for theirs. */
export function TabPage({ children }: { children: ReactNode }) {
  const { key } = useRoute();
  const current = use(CurrentTab) === key;
  const pane = useListPane() ?? null;
  return (
    <View className="flex-1">
      <Landmark role={current && !pane ? 'main' : undefined}>
        <PaneContext value={pane && !current ? { ...pane, shown: false, open: undefined } : pane}>
          {children}
        </PaneContext>
      </Landmark>
    </View>
  );
}
