import { ERASURE, type Deletion } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/ui/Explanation';
import { Menu } from '@/components/ui/Menu';

const COUNTED = [
  ['requests', 'calendar-outline'],
  ['devices', 'hardware-chip-outline'],
  ['records', 'file-tray-full-outline'],
  ['invites', 'mail-outline'],
] as const;

interface Props {
  shop: NonNullable<Deletion['shop']>;
  records: number;
}

export function ShopOutcome({ shop, records }: Props) {
  const { t } = useTranslation();
  const { outcome, name, heirName } = shop;
  const counts = { ...shop, records };
  return (
    <Menu title={t('deletion.shop.title')}>
      <Explanation
        icon="storefront-outline"
        tone={outcome === 'closes' ? 'rose' : 'violet'}
        title={t(`deletion.shop.${outcome}.title`, { name, heirName })}
        text={t(`deletion.shop.${outcome}.text`)}
      />
      {COUNTED.filter(([what]) => counts[what] > 0).map(([what, icon]) => (
        <Explanation
          key={what}
          icon={icon}
          tone="amber"
          title={t(`deletion.shop.${what}`, { count: counts[what] })}
          text={t(`deletion.shop.${what}Help`, { ...ERASURE, count: counts[what] })}
        />
      ))}
      {shop.givesOwnPhone && (
        <Explanation
          icon="call-outline"
          tone="amber"
          title={t('deletion.shop.ownPhone')}
          text={t('deletion.shop.ownPhoneHelp')}
        />
      )}
    </Menu>
  );
}
