import { deviceName, type Deletion } from '@mendlane/domain';
import { useTranslation } from 'react-i18next';
import { Explanation } from '@/components/ui/Explanation';
import { Menu } from '@/components/ui/Menu';
import { Pill } from '@/components/ui/Pill';
import { formatDate } from '@/lib/dates';
import { KIND_ICONS } from '@/theme/icons';

const TONES = { atShop: 'violet', cancelled: 'grey', warranties: 'emerald' } as const;

interface Props {
  deletion: Deletion;
  which: keyof typeof TONES;
}

export function AffectedRepairs({ deletion, which }: Props) {
  const { t } = useTranslation();
  if (deletion[which].length === 0) return null;
  return (
    <Menu title={t(`deletion.${which}`)}>
      {deletion[which].map(({ id, device, shop, reference, ...more }) => (
        <Explanation
          key={id}
          icon={KIND_ICONS[device.kind]}
          tone={TONES[which]}
          title={deviceName(device)}
          text={shop.name}
        >
          <Pill tone="grey" icon="receipt-outline" label={reference} />
          {which === 'atShop' && 'pickupCode' in more && more.pickupCode && (
            <Pill
              tone="violet"
              icon="key-outline"
              label={t('deletion.code', { pickupCode: more.pickupCode })}
            />
          )}
          {'warrantyUntil' in more && (
            <Pill
              tone="emerald"
              icon="shield-checkmark-outline"
              label={t('deletion.warrantyUntil', { date: formatDate(more.warrantyUntil, 'date') })}
            />
          )}
        </Explanation>
      ))}
    </Menu>
  );
}
