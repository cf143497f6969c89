import type { Deletion } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/ui/Explanation';
import { Menu } from '@/components/ui/Menu';
import { Notice } from '@/components/ui/Notice';
import { AffectedRepairs } from './AffectedRepairs';
import { ShopOutcome } from './ShopOutcome';
import { UnsentNotices } from './UnsentNotices';

const LOSSES = [
  ['records', 'document-text-outline'],
  ['savedDevices', 'hardware-chip-outline'],
] as const;

function Losses({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const losses = LOSSES.filter(([what]) => deletion[what] > 0);
  if (losses.length === 0) return null;
  return (
    <Menu title={t('deletion.lost')}>
      {losses.map(([what, icon]) => (
        <Explanation
          key={what}
          icon={icon}
          tone="amber"
          title={t(`deletion.${what}`, { count: deletion[what] })}
          text={t(`deletion.${what}Help`)}
        />
      ))}
    </Menu>
  );
}

/** What a deletion would do to this person's own repairs and shop. */
export function DeletionConsequences({ deletion }: { deletion: Deletion }) {
  const { t } = useTranslation();
  const { atShop, warranties, shop, records } = deletion;
  return (
    <>
      <AffectedRepairs deletion={deletion} which="atShop" />
      {atShop.length > 0 && (
        <Notice
          tone="amber"
          icon="mail-outline"
          text={t('deletion.atShopHelp', { count: atShop.length })}
        />
      )}
      <AffectedRepairs deletion={deletion} which="cancelled" />
      <UnsentNotices fate="lost" />
      <AffectedRepairs deletion={deletion} which="warranties" />
      {warranties.length > 0 && (
        <Notice
          tone="amber"
          icon="shield-checkmark-outline"
          text={t('deletion.warrantiesHelp', { count: warranties.length })}
        />
      )}
      {shop ? <ShopOutcome shop={shop} records={records} /> : <Losses deletion={deletion} />}
    </>
  );
}
