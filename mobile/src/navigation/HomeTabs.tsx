import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { useSession } from '@context/SessionContext';
import { useIsInPane } from '@/hooks/usePane';
import type { HomeTabsProps } from './homeTabsProps';
import type { CustomerTabRoutes, StaffTabRoutes } from './routes';
import { CurrentTab, TabPage } from './TabPage';

const Tabs = createMaterialTopTabNavigator<CustomerTabRoutes & StaffTabRoutes>();

export const Tab = Tabs.Screen;

export function HomeTabs({ Bar, children }: HomeTabsProps) {
  const { user } = useSession();
  const inPane = useIsInPane();
  return (
    <Tabs.Navigator
      // Android's Back goes to the first tab, then leaves.
      backBehavior="firstRoute"
      // Else it takes the keyboard as it mounts, from a sign-in that has reopened over it.
      keyboardDismissMode={user && !inPane ? 'auto' : 'none'}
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
