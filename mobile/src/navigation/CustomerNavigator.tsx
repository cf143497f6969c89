import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeepAddedRepairs } from '@/hooks/records/useAddedRepairs';
import { useKeepDevices } from '@/hooks/records/useDevices';
import { useHistory, useRepairs } from '@/hooks/repairs/useRepairs';
import { countUnread } from '@/lib/repairs/repairGroups';
import { TagScreen } from '@/screens/bench/TagScreen';
import { ShopsScreen } from '@/screens/discovery/ShopsScreen';
import { WriteReviewScreen } from '@/screens/discovery/WriteReviewScreen';
import { DeviceScreen } from '@/screens/records/DeviceScreen';
import { DevicesScreen } from '@/screens/records/DevicesScreen';
import { HistoryScreen } from '@/screens/records/HistoryScreen';
import { ShareHistoryScreen } from '@/screens/records/ShareHistoryScreen';
import { RepairScreen } from '@/screens/repairs/RepairScreen';
import { RepairsScreen } from '@/screens/repairs/RepairsScreen';
import { UpdatesScreen } from '@/screens/updates/UpdatesScreen';
import { HomeBar } from './HomeBar';
import { HomeTabs, Tab } from './HomeTabs';
import type { BarProps } from './routes';
import { Stack } from './Stack';
import { accountScreens, discoveryScreens } from './sharedScreens';

function CustomerBar(bar: BarProps) {
  const { t } = useTranslation();
  const repairs = useRepairs().data ?? [];
  const history = useHistory().data ?? [];
  return (
    <HomeBar
      {...bar}
      tabs={[
        { name: 'Shops', title: t('shops.tab') },
        { name: 'Repairs', title: t('repairs.tab'), unread: countUnread(repairs) },
        { name: 'History', title: t('history.tab'), unread: countUnread(history) },
      ]}
    />
  );
}

function CustomerHome() {
  const { t } = useTranslation();
  return (
    <HomeTabs Bar={CustomerBar}>
      {/* The pager would otherwise take sideways drags from the chips. */}
      <Tab
        name="Shops"
        component={ShopsScreen}
        options={{ title: t('shops.tab'), swipeEnabled: false }}
      />
      <Tab name="Repairs" component={RepairsScreen} options={{ title: t('repairs.tab') }} />
      <Tab
        name="History"
        component={HistoryScreen}
        options={{ title: t('history.tab'), swipeEnabled: false }}
      />
    </HomeTabs>
  );
}

function OfflineCopies() {
  useKeepDevices();
  useKeepAddedRepairs();
  return null;
}

export function CustomerNavigator() {
  const hasDrawn = useDeferredValue(true, false);
  return (
    <>
      <Stack.Navigator Bar={CustomerBar} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="CustomerHome" component={CustomerHome} />
        {discoveryScreens}
        <Stack.Screen name="Repair" component={RepairScreen} />
        <Stack.Screen name="Tag" component={TagScreen} />
        <Stack.Screen name="WriteReview" component={WriteReviewScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="Device" component={DeviceScreen} />
        <Stack.Screen name="ShareHistory" component={ShareHistoryScreen} />
        <Stack.Screen name="Updates" component={UpdatesScreen} />
        {accountScreens}
      </Stack.Navigator>
      {hasDrawn && <OfflineCopies />}
    </>
  );
}
