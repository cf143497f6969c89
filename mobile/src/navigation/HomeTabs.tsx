import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ComponentType, ReactNode } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useSession } from '@context/SessionContext';
import { useIsInPane } from '@/hooks/usePane';
import type { BarProps, CustomerTabRoutes, StaffTabRoutes } from './routes';
import { CurrentTab, TabPage } from './TabPage';

const Tabs = createMaterialTopTabNavigator<CustomerTabRoutes & StaffTabRoutes>();

export const Tab = Tabs.Screen;

// A browser scrolls hidden overflow to a control that takes the focus while its tab slides in.
const CLIPPED = { overflow: 'clip' } as unknown as ViewStyle;

interface Props {
  /** In a wide window the stack draws it, over every pane. */
  Bar: ComponentType<BarProps>;
  children: ReactNode;
}

export function HomeTabs({ Bar, children }: Props) {
  const { user } = useSession();
  const inPane = useIsInPane();
  return (
    <Tabs.Navigator
      // A browser's Back retraces every address. Android's goes to the first tab, then leaves.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      // Else it takes the keyboard as it mounts, from a sign-in that has reopened over it.
      // In a browser it does so again whenever a screen covers it.
      keyboardDismissMode={user && !inPane && Platform.OS !== 'web' ? 'auto' : 'none'}
      style={Platform.OS === 'web' && CLIPPED}
      tabBar={({ state, navigation }) =>
        !inPane && (
          <Bar
            current={state.routeNames[state.index]}
            onSelect={(tab) => navigation.navigate(tab)}
          />
        )
      }
      layout={(tabs) => (
        <CurrentTab value={tabs.state.routes[tabs.state.index]?.key}>{tabs.children}</CurrentTab>
      )}
      screenLayout={(screen) => <TabPage>{screen.children}</TabPage>}
      screenOptions={{
        lazy: true,
        ...(inPane && { swipeEnabled: false, animationEnabled: false }),
      }}
    >
      {children}
    </Tabs.Navigator>
  );
}
