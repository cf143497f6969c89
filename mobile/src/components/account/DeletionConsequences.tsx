import type { Deletion } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/ui/Explanation';
import { Menu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { AffectedRepairs } from './AffectedRepairs';

function ShopOutcome({ shop }: { shop: NonNullable<Deletion['shop']> }) {
  const { t } = useTranslation();
  const { outcome, name, heirName, requests, devices } = shop;
  return (
    <Menu title={t('deletion.shop.title')}>
      <Explanation
        icon="storefront-outline"
        tone={outcome === 'closes' ? 'rose' : 'violet'}
        title={t(`deletion.shop.${outcome}.title`, { name, heirName })}
        text={t(`deletion.shop.${outcome}.text`)}
      />
      {requests > 0 && (
        <Explanation
          icon="calendar-outline"
          tone="amber"
          title={t('deletion.shop.requests', { count: requests })}
          text={t('deletion.shop.requestsHelp')}
        />
      )}
      {devices > 0 && (
        <Explanation
          icon="hardware-chip-outline"
          tone="amber"
          title={t('deletion.shop.devices', { count: devices })}
          text={t('deletion.shop.devicesHelp', { count: devices })}
        />
      )}
    </Menu>
  );
}

/** What a deletion would do to this person's own repairs and shop. */
export function DeletionConsequences({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const count = deletion.atShop.length;
  return (
    <>
      <AffectedRepairs deletion={deletion} which="atShop" />
      {count > 0 && (
        <Notice tone="amber" icon="mail-outline" text={t('deletion.atShopHelp', { count })} />
      )}
      <AffectedRepairs deletion={deletion} which="cancelled" />
      {deletion.shop && <ShopOutcome shop={deletion.shop} />}
    </>
  );
}
