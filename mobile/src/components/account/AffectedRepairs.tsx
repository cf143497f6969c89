import { deviceName, type Deletion } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/ui/Explanation';
import { Menu } from '@/components/ui/Menu';
import { Pill } from '@/components/ui/Pill';
import { KIND_ICONS } from '@/theme/icons';

interface Props {
  deletion: Deletion;
  which: 'atShop' | 'cancelled';
}

export function AffectedRepairs({ deletion, which }: Props) {
  const { t } = useTranslation();
  if (deletion[which].length === 0) return null;
  return (
    <Menu title={t(`deletion.${which}`)}>
      {deletion[which].map(({ id, device, shop, reference, pickupCode }) => (
        <Explanation
          key={id}
          icon={KIND_ICONS[device.kind]}
          tone={which === 'atShop' ? 'violet' : 'grey'}
          title={deviceName(device)}
          text={shop.name}
        >
          <Pill tone="grey" icon="receipt-outline" label={reference} />
          {which === 'atShop' && pickupCode && (
            <Pill tone="violet" icon="key-outline" label={t('deletion.code', { pickupCode })} />
          )}
        </Explanation>
      ))}
    </Menu>
  );
}
