import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useHistory, useRepairs } from '@/hooks/useRepairs';
import { hasUnreadAddendum } from '@/lib/recordFacts';
import { countUnread } from '@/lib/repairGroups';
import { ProfileScreen } from '@/screens/account/ProfileScreen';
import { SessionsScreen } from '@/screens/account/SessionsScreen';
import { InProgressScreen } from '@/screens/bench/InProgressScreen';
import { QueueScreen } from '@/screens/bench/QueueScreen';
import { RecordsScreen } from '@/screens/history/RecordsScreen';
import { OwnShopScreen } from '@/screens/own-shop/OwnShopScreen';
import { ShopEditScreen } from '@/screens/own-shop/ShopEditScreen';
import { ShopPreviewScreen } from '@/screens/own-shop/ShopPreviewScreen';
import { StrandedScreen } from '@/screens/own-shop/StrandedScreen';
import { RepairScreen } from '@/screens/repairs/RepairScreen';
import { InviteScreen } from '@/screens/team/InviteScreen';
import { TeamScreen } from '@/screens/team/TeamScreen';
import { UpdatesScreen } from '@/screens/updates/UpdatesScreen';
import { HomeBar } from './HomeBar';
import { publicScreens } from './publicScreens';
import type { StaffRoutes, StaffTabRoutes } from './routes';
import { TabPage } from './TabPage';

const Stack = createNativeStackNavigator<StaffRoutes>();
const Tabs = createMaterialTopTabNavigator<StaffTabRoutes>();

function StaffHome() {
  const { t } = useTranslation();
  const repairs = useRepairs().data ?? [];
  const inProgress = repairs.filter(({ status }) => status !== 'submitted');
  const amended = (useHistory().data ?? []).filter(hasUnreadAddendum);
  const unread = {
    Queue: repairs.length - inProgress.length,
    InProgress: countUnread(inProgress) + amended.length,
  };
  return (
    <Tabs.Navigator
      tabBar={(bar) => <HomeBar {...bar} unread={unread} />}
      screenLayout={({ children }) => <TabPage>{children}</TabPage>}
      screenOptions={{ lazy: true }}
    >
      <Tabs.Screen name="Queue" component={QueueScreen} options={{ title: t('queue.tab') }} />
      <Tabs.Screen
        name="InProgress"
        component={InProgressScreen}
        options={{ title: t('bench.tab') }}
      />
      <Tabs.Screen name="OwnShop" component={OwnShopScreen} options={{ title: t('ownShop.tab') }} />
    </Tabs.Navigator>
  );
}

export function StaffNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="StaffHome" component={StaffHome} />
      <Stack.Screen name="Repair" component={RepairScreen} />
      <Stack.Screen name="Records" component={RecordsScreen} />
      <Stack.Screen name="ShopEdit" component={ShopEditScreen} />
      <Stack.Screen name="ShopPreview" component={ShopPreviewScreen} />
      <Stack.Screen name="Stranded" component={StrandedScreen} />
      <Stack.Screen name="Team" component={TeamScreen} />
      <Stack.Screen name="Invite" component={InviteScreen} />
      <Stack.Screen name="Updates" component={UpdatesScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Sessions" component={SessionsScreen} />
      {publicScreens}
    </Stack.Navigator>
  );
}
