import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { HomeBar } from './HomeBar';
import type { CustomerTabRoutes, StaffTabRoutes } from './routes';
import { TabPage } from './TabPage';
import { VisitorBar } from './VisitorBar';

const Tabs = createMaterialTopTabNavigator<CustomerTabRoutes & StaffTabRoutes>();

export const Tab = Tabs.Screen;

interface Props {
  /** Left out for a visitor, who has one tab and so no row of them. */
  unread?: ComponentProps<typeof HomeBar>['unread'];
  children: ReactNode;
}

export function HomeTabs({ unread, children }: Props) {
  return (
    <Tabs.Navigator
      // A browser's Back retraces every address. Android's goes to the first tab, then leaves.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      // Else it takes the keyboard as it mounts, from a sign-in that has reopened over it.
      keyboardDismissMode={unread ? 'auto' : 'none'}
      tabBar={(bar) => (unread ? <HomeBar {...bar} unread={unread} /> : <VisitorBar />)}
      screenLayout={(screen) => <TabPage>{screen.children}</TabPage>}
      screenOptions={{ lazy: true }}
    >
      {children}
    </Tabs.Navigator>
  );
}
