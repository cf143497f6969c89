import { useTranslation } from 'react-i18next';
import { InterruptedIntake } from '@/components/bench/InterruptedIntake';
import { KeyboardScanner } from '@/components/bench/print/KeyboardScanner';
import { useUnreadReviews } from '@/hooks/discovery/useUnreadReviews';
import { useHistory, useRepairs } from '@/hooks/repairs/useRepairs';
import { useLiveTeamNews } from '@/hooks/team/useTeamNews';
import { hasUnreadAddendum } from '@/lib/records/recordFacts';
import { countUnread } from '@/lib/repairs/repairGroups';
import { InProgressScreen } from '@/screens/bench/InProgressScreen';
import { NewRepairScreen } from '@/screens/bench/NewRepairScreen';
import { QueueScreen } from '@/screens/bench/QueueScreen';
import { ScanScreen } from '@/screens/bench/ScanScreen';
import { StaffRepairScreen } from '@/screens/bench/StaffRepairScreen';
import { TagScreen } from '@/screens/bench/TagScreen';
import { ShopPricesScreen } from '@/screens/discovery/ShopPricesScreen';
import { ShopReviewsScreen } from '@/screens/discovery/ShopReviewsScreen';
import { WalkInScreen } from '@/screens/bench/WalkInScreen';
import { RecordsScreen } from '@/screens/records/RecordsScreen';
import { OwnShopScreen } from '@/screens/shop/OwnShopScreen';
import { PriceListScreen } from '@/screens/shop/PriceListScreen';
import { ReceivedReviewsScreen } from '@/screens/shop/ReceivedReviewsScreen';
import { ReportsScreen } from '@/screens/shop/ReportsScreen';
import { ShopEditScreen } from '@/screens/shop/ShopEditScreen';
import { ShopPreviewScreen } from '@/screens/shop/ShopPreviewScreen';
import { StrandedScreen } from '@/screens/shop/StrandedScreen';
import { TeamScreen } from '@/screens/team/TeamScreen';
import { UpdatesScreen } from '@/screens/updates/UpdatesScreen';
import { HomeBar } from './HomeBar';
import { HomeTabs, Tab } from './HomeTabs';
import type { BarProps } from './routes';
import { Stack } from './Stack';
import { accountScreens } from './sharedScreens';

function StaffBar(bar: BarProps) {
  const { t } = useTranslation();
  const repairs = useRepairs().data ?? [];
  const inProgress = repairs.filter(({ status }) => status !== 'submitted');
  const amended = (useHistory().data ?? []).filter(hasUnreadAddendum);
  const shopNews = useLiveTeamNews() + useUnreadReviews().length;
  return (
    <HomeBar
      {...bar}
      tabs={[
        { name: 'Queue', title: t('queue.tab'), unread: repairs.length - inProgress.length },
        {
          name: 'InProgress',
          title: t('bench.tab'),
          unread: countUnread(inProgress) + amended.length,
        },
        { name: 'OwnShop', title: t('ownShop.tab'), unread: shopNews },
      ]}
    />
  );
}

function StaffHome() {
  const { t } = useTranslation();
  return (
    <HomeTabs Bar={StaffBar}>
      <Tab name="Queue" component={QueueScreen} options={{ title: t('queue.tab') }} />
      <Tab name="InProgress" component={InProgressScreen} options={{ title: t('bench.tab') }} />
      <Tab name="OwnShop" component={OwnShopScreen} options={{ title: t('ownShop.tab') }} />
    </HomeTabs>
  );
}

export function StaffNavigator() {
  return (
    <>
      <KeyboardScanner />
      <Stack.Navigator Bar={StaffBar} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="StaffHome" component={StaffHome} />
        <Stack.Screen name="Repair" component={StaffRepairScreen} />
        <Stack.Screen name="Tag" component={TagScreen} />
        <Stack.Screen name="Scan" component={ScanScreen} />
        <Stack.Screen name="NewRepair" component={NewRepairScreen} />
        <Stack.Screen name="WalkIn" component={WalkInScreen} />
        <Stack.Screen name="Records" component={RecordsScreen} />
        <Stack.Screen name="ShopEdit" component={ShopEditScreen} />
        <Stack.Screen name="ShopPreview" component={ShopPreviewScreen} />
        <Stack.Screen name="PriceList" component={PriceListScreen} />
        <Stack.Screen name="ShopPrices" component={ShopPricesScreen} />
        <Stack.Screen name="ShopReviews" component={ShopReviewsScreen} />
        <Stack.Screen name="ReceivedReviews" component={ReceivedReviewsScreen} />
        <Stack.Screen name="Reports" component={ReportsScreen} />
        <Stack.Screen name="Stranded" component={StrandedScreen} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="Updates" component={UpdatesScreen} />
        {accountScreens}
      </Stack.Navigator>
      <InterruptedIntake />
    </>
  );
}
