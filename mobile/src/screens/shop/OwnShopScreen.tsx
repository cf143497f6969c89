import type { Shop } from '@mendlane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '@context/SessionContext';
import { PrintingMenu } from '@/components/bench/print/PrintingMenu';
import { SavedRepliesMenuRow } from '@/components/bench/replies/SavedRepliesMenuRow';
import { ReviewsMenuRow } from '@/components/discovery/reviews/ReviewsMenuRow';
import { ShopHero } from '@/components/discovery/ShopHero';
import { Column } from '@/components/layout/Column';
import { ListPane } from '@/components/layout/ListPane';
import { LoadState } from '@/components/layout/LoadState';
import { ListsAhead } from '@/components/shop/ListsAhead';
import { PriceReviewNotice } from '@/components/shop/prices/PriceReviewNotice';
import { PricesMenuRow } from '@/components/shop/prices/PricesMenuRow';
import { SettingsMenu } from '@/components/shop/SettingsMenu';
import { SetupProgress } from '@/components/shop/SetupProgress';
import { StrandedNotice } from '@/components/shop/StrandedNotice';
import { UnlistedNotice } from '@/components/shop/UnlistedNotice';
import { TeamMenuRow } from '@/components/team/TeamMenuRow';
import { TeamNews } from '@/components/team/TeamNews';
import { BelowFold } from '@/components/ui/BelowFold';
import { Menu, MenuRow } from '@/components/ui/Menu';
import { createViewport, ViewportContext } from '@/components/ui/viewport';
import { useOpensScreen } from '@/hooks/usePane';
import { useOwnShop } from '@/hooks/useShops';

function ShopOverview({ shop }: { shop: Shop }) {
  const { t } = useTranslation();
  const opens = useOpensScreen();
  const isOwner = useUser().shopRole === 'owner';

  return (
    <>
      <ShopHero shop={shop} badge={t(shop.approved ? 'ownShop.live' : 'ownShop.hidden')} />
      {!shop.approved && <UnlistedNotice />}
      <StrandedNotice />
      {isOwner && <PriceReviewNotice shop={shop} />}
      {isOwner && <TeamNews shop={shop} />}
      {isOwner && !shop.suspended && <SetupProgress shop={shop} />}
      <Menu>
        <PricesMenuRow shop={shop} editable={isOwner} />
        <MenuRow
          icon="file-tray-full-outline"
          title={t('ownShop.records')}
          subtitle={t('ownShop.recordsHelp')}
          {...opens('Records')}
        />
        {isOwner && (
          <MenuRow
            icon="bar-chart-outline"
            tone="violet"
            title={t('reports.title')}
            subtitle={t('reports.help')}
            {...opens('Reports')}
          />
        )}
        <ReviewsMenuRow shop={shop} />
        <TeamMenuRow />
        <SavedRepliesMenuRow shopId={shop.id} />
        <MenuRow
          icon="eye-outline"
          tone="emerald"
          title={t('ownShop.preview.title')}
          subtitle={t('ownShop.preview.help')}
          {...opens('ShopPreview')}
        />
      </Menu>
      <BelowFold>
        <PrintingMenu shop={shop} />
        <SettingsMenu shop={shop} editable={isOwner} />
        <ListsAhead shopId={shop.id} />
      </BelowFold>
    </>
  );
}

export function OwnShopScreen() {
  const shop = useOwnShop();
  const { bottom } = useSafeAreaInsets();
  const [viewport] = useState(createViewport);
  return (
    <ListPane of="ownShop">
      <ScrollView className="flex-1 bg-page" {...viewport.scrollerProps}>
        <Column className="gap-3.5 pt-3.5" style={{ paddingBottom: bottom + 24 }}>
          <ViewportContext value={viewport}>
            {shop.data ? <ShopOverview shop={shop.data} /> : <LoadState hero source={shop} />}
          </ViewportContext>
        </Column>
      </ScrollView>
    </ListPane>
  );
}
